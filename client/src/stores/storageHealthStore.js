import { create } from 'zustand';

/** What has gone wrong with the phone's storage, for the user to see. */
export const useStorageHealthStore = create(() => ({
  writeFailed: false,
  foundNewerData: false,
  foundDamagedData: false,
}));
