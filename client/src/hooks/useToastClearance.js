import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useToastStore } from '../stores/toastStore';

/** Keeps toasts above the lowest `height` of this screen, so that Undo never lies on its button. */
export function useToastClearance(height) {
  useFocusEffect(
    useCallback(() => {
      const clearance = { height };
      useToastStore.setState({ clearance });
      // The next screen may have set its own already.
      return () =>
        useToastStore.setState((state) =>
          state.clearance === clearance ? { clearance: null } : state,
        );
    }, [height]),
  );
}
