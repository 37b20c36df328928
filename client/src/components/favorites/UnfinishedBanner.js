import { offersOf } from '@land-locator/plss';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useDraftStore } from '../../stores/draftStore';
import { useFavoritesStore } from '../../stores/favoritesStore';
import { spacing } from '../../theme';
import { titleOf } from '../../utils/favoriteList';
import { memoized } from '../../utils/memoized';
import Banner from '../common/Banner';

const findDeletedWithText = memoized((favorites) =>
  Object.values(favorites).find((favorite) => favorite.deleted && offersOf(favorite).length > 0),
);

const findDraftId = (drafts) => Object.keys(drafts).find((id) => drafts[id]);

/** Leads to text that no row shows: a draft, or else what a deleted favorite offers back. */
export default function UnfinishedBanner() {
  const navigation = useNavigation();
  const draftId = useDraftStore(findDraftId);
  const deleted = useFavoritesStore(findDeletedWithText);
  const openEditor = (favoriteId, result) => () =>
    navigation.navigate('NoteEditor', { favoriteId, result });

  if (draftId) {
    const { result, seen } = useDraftStore.getState()[draftId];
    return (
      <Banner
        style={styles.banner}
        action={{ label: 'Continue', onPress: openEditor(draftId, result) }}
      >
        {`Your note on “${titleOf(seen ?? { result })}” is not saved yet.`}
      </Banner>
    );
  }
  if (!deleted) return null;
  const { result, edits } = deleted.history;
  const label = edits.find(({ field }) => field === 'label')?.text;
  return (
    <Banner
      style={styles.banner}
      action={{ label: 'Review', onPress: openEditor(deleted.id, result) }}
    >
      {`“${titleOf({ label, result })}” was deleted, but another device had changed its text.`}
    </Banner>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.md },
});
