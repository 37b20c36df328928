import { create } from 'zustand';

/**
 * `phase` is 'starting', 'unreadable' (storage could not be read), 'signedOut' or 'signedIn'.
 * `notice` names why the user is at the Sign-in screen, which has the words for it.
 */
export const useSessionStore = create(() => ({ phase: 'starting', notice: null }));

/** Runs `forget` at each sign-out, so that the next account sees nothing of this one. */
export const onSignOut = (forget) =>
  useSessionStore.subscribe((state, previous) => {
    if (previous.phase === 'signedIn' && state.phase !== 'signedIn') forget();
  });
