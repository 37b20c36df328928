import { create } from 'zustand';
import { onSignOut } from './sessionStore';

/**
 * What was typed in Search, and where the last search ended, which outlive the screen.
 * `lastFoundIn` is that search's state, until the form is next changed.
 */
export const useSearchStore = create(() => ({ draft: null, lastCenter: null, lastFoundIn: null }));

onSignOut(() => useSearchStore.setState(useSearchStore.getInitialState()));
