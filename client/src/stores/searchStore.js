import { create } from 'zustand';
import { onSignOut } from './sessionStore';

/** What was typed in Search, and where the last search ended. Both outlive the screen. */
export const useSearchStore = create(() => ({ draft: null, lastCenter: null, lastFoundIn: null }));

onSignOut(() => useSearchStore.setState(useSearchStore.getInitialState()));
