import { syncFavorites } from '../../services/favorites/sync';
import { unsyncedFavorites, useFavoritesStore } from '../../stores/favoritesStore';
import { useSyncStatusStore } from '../../stores/syncStatusStore';
import Banner from '../common/Banner';

const RETRY = { label: 'Sync now', onPress: () => syncFavorites({ retryFailed: true }) };

const countRefused = (favorites) =>
  unsyncedFavorites(favorites).filter(({ syncState }) => syncState === 'failed').length;

export default function SyncBanner() {
  const failure = useSyncStatusStore((state) => state.failure);
  const refused = useFavoritesStore(countRefused);

  if (failure?.code === 'offline') {
    return <Banner>{`${failure.message}. Changes are kept on this phone and sync later.`}</Banner>;
  }
  if (failure) return <Banner action={RETRY}>{`Not synced. ${failure.message}`}</Banner>;
  if (refused === 0) return null;
  return (
    <Banner kind="error" action={RETRY}>
      {refused === 1
        ? 'The server refused 1 change. It is kept on this phone.'
        : `The server refused ${refused} changes. They are kept on this phone.`}
    </Banner>
  );
}
