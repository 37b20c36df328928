import { create } from 'zustand';

/** `failure` is the ApiError that stopped the last sync, or null. */
export const useSyncStatusStore = create(() => ({ failure: null }));
