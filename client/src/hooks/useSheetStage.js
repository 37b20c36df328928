import { useState } from 'react';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/**
 * Whether a two-stop sheet is 'resting', 'lifted' or 'expanded'. It follows `animatedIndex`, since
 * the sheet's `onChange` is silent during a drag and misses moves made while its stops change.
 */
export function useSheetStage() {
  const [stage, setStage] = useState('resting');
  const animatedIndex = useSharedValue(0);
  useAnimatedReaction(
    () => {
      if (animatedIndex.get() > 0.5) return 'expanded';
      return animatedIndex.get() > 0.01 ? 'lifted' : 'resting';
    },
    (next, previous) => {
      if (next !== previous) scheduleOnRN(setStage, next);
    },
    [],
  );
  return { stage, animatedIndex };
}
