import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useDeferredValue, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import EmptyState from '../components/common/EmptyState';
import RoundButton from '../components/common/RoundButton';
import TextField from '../components/common/TextField';
import ExportDialog from '../components/favorites/ExportDialog';
import FavoriteRow from '../components/favorites/FavoriteRow';
import SyncBanner from '../components/favorites/SyncBanner';
import Page from '../components/shell/Page';
import PausedWhenCovered from '../components/shell/PausedWhenCovered';
import StorageBanner from '../components/shell/StorageBanner';
import { useFavoriteList } from '../hooks/useFavoriteList';
import { useOpenFavorite } from '../hooks/useOpenFavorite';
import { usePageFrame } from '../hooks/usePageFrame';
import { spacing } from '../theme';
import { filterFavorites } from '../utils/favoriteList';

const idOf = ({ id }) => id;

// Otherwise a new favourite would be added above the top of the screen.
const KEEP_TOP_IN_VIEW = { disabled: true };

const NO_MATCH = (
  <EmptyState icon="search-outline" message="No saved location matches. Try fewer words." />
);

export default function FavoritesScreen() {
  const navigation = useNavigation();
  const frame = usePageFrame();
  const favorites = useFavoriteList();
  const openFavorite = useOpenFavorite();
  const list = useRef(null);
  const [exporting, setExporting] = useState(false);
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  const shown = useMemo(() => filterFavorites(favorites, query), [favorites, query]);
  const renderRow = useCallback(
    ({ item }) => <FavoriteRow favorite={item} onOpen={openFavorite} />,
    [openFavorite],
  );

  function changeFilter(text) {
    setTyped(text);
    list.current.scrollToOffset({ offset: 0, animated: false });
  }

  const hasFavorites = favorites.length > 0;
  const actions = hasFavorites && (
    <View style={styles.actions}>
      <RoundButton
        label="Show all on a map"
        icon="map-outline"
        onPress={() => navigation.navigate('FavoritesMap')}
      />
      <RoundButton label="Export" icon="share-outline" onPress={() => setExporting(true)} />
    </View>
  );

  return (
    <Page title="Favourites" scroll={false} accessory={actions} {...frame}>
      <StorageBanner />
      <SyncBanner />
      {hasFavorites && (
        <TextField
          label="Filter"
          placeholder="Label or description"
          value={typed}
          onChangeText={changeFilter}
          autoCapitalize="none"
          autoCorrect={false}
          clearButtonMode="while-editing"
          enterKeyHint="done"
        />
      )}
      {!hasFavorites && (
        <EmptyState
          icon="star-outline"
          message="No saved locations yet — search and tap the star."
        />
      )}
      {hasFavorites && (
        <PausedWhenCovered>
          <FlashList
            ref={list}
            data={shown}
            keyExtractor={idOf}
            renderItem={renderRow}
            ListEmptyComponent={NO_MATCH}
            maintainVisibleContentPosition={KEEP_TOP_IN_VIEW}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
          />
        </PausedWhenCovered>
      )}
      {exporting && <ExportDialog onClose={() => setExporting(false)} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
});
