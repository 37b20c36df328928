import { useLayoutEffect } from 'react';
import { create } from 'zustand';

const SECOND_TAP_MS = 350;

export const useTapShieldStore = create(() => ({ raised: false }));

let timer;

function raiseTapShield() {
  clearTimeout(timer);
  useTapShieldStore.setState({ raised: true });
  timer = setTimeout(() => useTapShieldStore.setState({ raised: false }), SECOND_TAP_MS);
}

/** Raises the shield as a screen, panel or dialog opens, and again as it closes. */
export function useTapShield() {
  useLayoutEffect(() => {
    raiseTapShield();
    return raiseTapShield;
  }, []);
}
