import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';

/** Scrolls a header out of view when the keyboard opens, leaving room for what is under the field. */
export function useHeaderAwayWhileTyping(enabled) {
  const scrollRef = useRef(null);
  const headerBottom = useRef(0);
  const active = useIsFocused() && enabled;

  useEffect(() => {
    if (!active) return undefined;
    const scrollPastHeader = () => scrollRef.current.scrollTo({ y: headerBottom.current });
    const subscription = Keyboard.addListener('keyboardDidShow', scrollPastHeader);
    return () => subscription.remove();
  }, [active]);

  const onHeaderLayout = ({ nativeEvent: { layout } }) => {
    headerBottom.current = layout.y + layout.height;
  };
  return { scrollRef, onHeaderLayout };
}
