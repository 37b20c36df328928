import { retryFailedWrites, useStorageHealthStore } from '../../stores/storageHealthStore';
import Banner from '../common/Banner';

const dismissDamage = () => useStorageHealthStore.setState({ foundDamagedData: false });

export default function StorageBanner() {
  const { writeFailed, foundNewerData, foundDamagedData } = useStorageHealthStore();
  return (
    <>
      {writeFailed && (
        <Banner kind="error" action={{ label: 'Try again', onPress: retryFailedWrites }}>
          This phone could not store your latest changes. Free some space before closing the app.
        </Banner>
      )}
      {foundNewerData && (
        <Banner>
          Some data was saved by a newer version of this app. Update the app to use it.
        </Banner>
      )}
      {foundDamagedData && (
        <Banner action={{ label: 'OK', onPress: dismissDamage }}>
          Some data on this phone was damaged and has been set aside. Places that had synced come
          back from your account.
        </Banner>
      )}
    </>
  );
}
