import { useCallback, useRef } from 'react';
import { deleteWithUndo } from '../services/favorites/edits';

const DOUBLE_TAP_MS = 500;

/** The action of a row's bin. The next row's bin slides under the finger, so a double tap counts once. */
export function useRowDeletion() {
  const lastTapAt = useRef(-Infinity);
  return useCallback((favorite) => {
    const isSecondTap = performance.now() - lastTapAt.current < DOUBLE_TAP_MS;
    if (isSecondTap) return;
    lastTapAt.current = performance.now();
    deleteWithUndo(favorite);
  }, []);
}
