import { StyleSheet, View } from 'react-native';
import { useTapShieldStore } from '../../stores/tapShieldStore';

/** Catches the second half of a double tap, which was not meant for what has just appeared. */
export default function DoubleTapShield() {
  const raised = useTapShieldStore((state) => state.raised);
  return raised ? (
    <View
      testID="tap-shield"
      collapsable={false}
      style={[StyleSheet.absoluteFill, styles.shield]}
    />
  ) : null;
}

const styles = StyleSheet.create({
  // In a browser, a double click would select the text beneath.
  shield: { userSelect: 'none' },
});
