import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ActionButton from '../components/common/ActionButton';
import EmptyState from '../components/common/EmptyState';
import RoundButton from '../components/common/RoundButton';
import ExportDialog from '../components/favorites/ExportDialog';
import FavoriteRow from '../components/favorites/FavoriteRow';
import ListControls from '../components/favorites/ListControls';
import SyncBanner from '../components/favorites/SyncBanner';
import UnfinishedBanner from '../components/favorites/UnfinishedBanner';
import Page from '../components/shell/Page';
import PausedWhenCovered from '../components/shell/PausedWhenCovered';
import StorageBanner from '../components/shell/StorageBanner';
import { useOpenFavorite } from '../hooks/useOpenFavorite';
import { usePageFrame } from '../hooks/usePageFrame';
import { useRowDeletion } from '../hooks/useRowDeletion';
import { useShownFavorites } from '../hooks/useShownFavorites';
import { catchUpFavorites } from '../services/favorites/sync';
import { useSearchAccess } from '../stores/accessStore';
import { spacing } from '../theme';

const idOf = ({ id }) => id;

// Otherwise a new favourite would be added above the top of the screen.
const KEEP_TOP_IN_VIEW = { disabled: true };

const NO_MATCH = (
  <EmptyState icon="search-outline" message="No saved location matches. Try fewer words." />
);

const syncOnOpening = () => void catchUpFavorites();

export default function FavoritesScreen() {
  const navigation = useNavigation();
  const frame = usePageFrame();
  const { canSearch } = useSearchAccess();
  const { shown, total, fix, choices } = useShownFavorites();
  const openFavorite = useOpenFavorite();
  const deleteRow = useRowDeletion();
  const rows = useRef(null);
  const [exporting, setExporting] = useState(false);
  const [refreshing, setRefreshing] = useState(false);
  const renderRow = useCallback(
    ({ item }) => (
      <FavoriteRow favorite={item} fix={fix} onOpen={openFavorite} onDelete={deleteRow} />
    ),
    [fix, openFavorite, deleteRow],
  );

  useFocusEffect(syncOnOpening);

  useEffect(() => {
    rows.current?.scrollToOffset({ offset: 0, animated: false });
  }, [choices.filter, choices.list, choices.order]);

  async function refresh() {
    setRefreshing(true);
    await catchUpFavorites({ retryFailed: true });
    setRefreshing(false);
  }

  const openImport = () => navigation.navigate('Import');
  const noneSaved = (
    <EmptyState icon="star-outline" message="No saved locations yet — search and tap the star.">
      {canSearch && (
        <ActionButton kind="outlined" label="Import" icon="download-outline" onPress={openImport} />
      )}
    </EmptyState>
  );

  const actions = (
    <View style={styles.actions}>
      {shown.length > 0 && (
        <>
          <RoundButton
            label="Show all on a map"
            icon="map-outline"
            onPress={() => navigation.navigate('FavoritesMap', { ids: shown.map(idOf) })}
          />
          <RoundButton label="Export" icon="share-outline" onPress={() => setExporting(true)} />
        </>
      )}
      {canSearch && total > 0 && (
        <RoundButton label="Import" icon="download-outline" onPress={openImport} />
      )}
    </View>
  );

  return (
    <Page title="Favourites" scroll={false} accessory={actions} {...frame}>
      <StorageBanner />
      <SyncBanner />
      {total > 0 && <ListControls choices={choices} canOrder={Boolean(fix)} />}
      <PausedWhenCovered>
        <FlashList
          ref={rows}
          data={shown}
          keyExtractor={idOf}
          renderItem={renderRow}
          ListHeaderComponent={UnfinishedBanner}
          ListEmptyComponent={total > 0 ? NO_MATCH : noneSaved}
          refreshing={refreshing}
          onRefresh={refresh}
          maintainVisibleContentPosition={KEEP_TOP_IN_VIEW}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
        />
      </PausedWhenCovered>
      {exporting && (
        <ExportDialog favorites={shown} list={choices.list} onClose={() => setExporting(false)} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
});
