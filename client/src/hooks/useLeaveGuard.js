import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

/** Holds back every way of leaving a screen (button, gesture, Android's Back) until asked. */
export function useLeaveGuard(guarded) {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState(null);
  usePreventRemove(guarded, ({ data }) => setHeldAction(data.action));
  return {
    asking: heldAction !== null,
    stay: () => setHeldAction(null),
    leave: () => navigation.dispatch(heldAction),
  };
}
