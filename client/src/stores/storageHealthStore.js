import { create } from 'zustand';
import { onWrite, write } from '../storage/writeQueue';

/** What has gone wrong with the phone's storage, for the user to see. */
export const useStorageHealthStore = create(() => ({
  writeFailed: false,
  foundNewerData: false,
  foundDamagedData: false,
}));

onWrite((written) => useStorageHealthStore.setState({ writeFailed: !written }));

export const retryFailedWrites = () => write();
