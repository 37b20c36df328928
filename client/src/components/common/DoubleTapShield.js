import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const SECOND_TAP_MS = 350;

/** Covers a screen as it opens, to catch the second half of the double tap that opened it. */
export default function DoubleTapShield() {
  const [raised, setRaised] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setRaised(false), SECOND_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return raised ? (
    <View collapsable={false} style={[StyleSheet.absoluteFill, styles.shield]} />
  ) : null;
}

const styles = StyleSheet.create({
  // In a browser, a double click would select the text beneath.
  shield: { userSelect: 'none' },
});
