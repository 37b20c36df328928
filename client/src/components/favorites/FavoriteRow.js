import PropTypes from 'prop-types';
import { memo, useCallback, useRef } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { deleteWithUndo } from '../../services/favorites/edits';
import { colors, spacing, TOUCH_TARGET, typography } from '../../theme';
import { isEstimate } from '../../utils/destination';
import { titleOf } from '../../utils/favoriteList';
import { landResultType } from '../../utils/propTypes';
import FactChip from '../common/FactChip';
import RoundButton from '../common/RoundButton';
import Tappable from '../common/Tappable';
import SwipeToDelete from './SwipeToDelete';

// More than two lines can show. Laying out a whole note would slow the filter.
const NOTE_PREVIEW_LENGTH = 240;

const SYNC_CHIPS = {
  synced: { label: 'Synced', icon: 'cloud-done-outline' },
  pending: { label: 'Pending', icon: 'cloud-upload-outline' },
  failed: { label: 'Failed', icon: 'cloud-offline-outline', kind: 'error' },
};

function FavoriteRow({ favorite, onOpen }) {
  const { id, note, result, syncState, syncError } = favorite;
  const title = titleOf(favorite);
  const swiped = useRef(false);
  const noteSwipe = useCallback(() => {
    swiped.current = true;
  }, []);
  const remove = () => deleteWithUndo(favorite);

  return (
    <SwipeToDelete itemId={id} onSwipeStart={noteSwipe} onDelete={remove}>
      <Tappable
        style={styles.summary}
        onPressIn={() => {
          swiped.current = false;
        }}
        // In a browser, a drag ends in a click.
        onPress={() => swiped.current || onOpen(favorite)}
      >
        <Text numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        <Text style={styles.description}>{result.description}</Text>
        {Boolean(note) && (
          <Text numberOfLines={2} style={styles.note}>
            {note.slice(0, NOTE_PREVIEW_LENGTH)}
          </Text>
        )}
        <View style={styles.chips}>
          <FactChip label={[result.county, result.state].filter(Boolean).join(', ')} />
          {isEstimate(result) && <FactChip kind="notice" label="Estimate" />}
          <FactChip {...SYNC_CHIPS[syncState]} />
        </View>
        {syncError && <Text style={styles.error}>{syncError}</Text>}
      </Tappable>
      <RoundButton
        plain
        label={`Delete ${title}`}
        icon="trash-outline"
        style={styles.delete}
        onPress={remove}
      />
    </SwipeToDelete>
  );
}

FavoriteRow.propTypes = {
  favorite: PropTypes.shape({
    id: PropTypes.string.isRequired,
    note: PropTypes.string,
    result: landResultType.isRequired,
    syncState: PropTypes.oneOf(Object.keys(SYNC_CHIPS)).isRequired,
    syncError: PropTypes.string,
  }).isRequired,
  onOpen: PropTypes.func.isRequired,
};

export default memo(FavoriteRow);

const styles = StyleSheet.create({
  summary: { gap: spacing.xs, padding: spacing.lg },
  title: { ...typography.heading, marginRight: TOUCH_TARGET - spacing.md },
  description: { ...typography.detail, lineHeight: 20 },
  note: { ...typography.detail, color: colors.text, lineHeight: 20 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: spacing.xs },
  error: typography.error,
  delete: { position: 'absolute', top: 0, right: spacing.xs },
});
