import { offersOf } from '@land-locator/plss';
import PropTypes from 'prop-types';
import { memo, useCallback, useRef } from 'react';
import { Text, View } from 'react-native';
import { deleteWithUndo } from '../../services/favorites/edits';
import { useSettingsStore } from '../../stores/settingsStore';
import { favoriteRowStyles as styles } from '../../styles/favorites.styles';
import { colors } from '../../theme';
import { courseTo } from '../../utils/course';
import { destinationOf, isEstimate, isInexact } from '../../utils/destination';
import { titleOf } from '../../utils/favoriteList';
import { formatMove } from '../../utils/favoriteWording';
import { fixType, landResultType } from '../../utils/propTypes';
import FactChip from '../common/FactChip';
import Icon from '../common/Icon';
import RoundButton from '../common/RoundButton';
import Tappable from '../common/Tappable';
import SwipeToDelete from './SwipeToDelete';

// More than two lines can show. Laying out a whole note would slow the filter.
const NOTE_PREVIEW_LENGTH = 240;

const SYNC_CHIPS = {
  pending: { label: 'Pending', icon: 'cloud-upload-outline' },
  failed: { label: 'Failed', icon: 'cloud-offline-outline', kind: 'error' },
};

function FavoriteRow({ favorite, fix, onOpen, onDelete }) {
  const { id, note, result, history, syncState, syncError } = favorite;
  const units = useSettingsStore((settings) => settings.units);
  const region = [result.county, result.state].filter(Boolean).join(', ');
  const title = titleOf(favorite);
  const swiped = useRef(false);
  const noteSwipe = useCallback(() => {
    swiped.current = true;
  }, []);

  return (
    <SwipeToDelete itemId={id} onSwipeStart={noteSwipe} onDelete={() => deleteWithUndo(favorite)}>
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
            {note.slice(0, NOTE_PREVIEW_LENGTH).replace(/\n\s*\n/g, '\n')}
          </Text>
        )}
        <View style={styles.chips}>
          {fix && (
            <FactChip
              icon="navigate-outline"
              label={courseTo(destinationOf(result), fix, units).distance}
            />
          )}
          {Boolean(region) && <FactChip label={region} />}
          {isEstimate(result) && <FactChip kind="notice" label="Estimate" />}
          {isInexact(result) && <FactChip kind="notice" label="Within outline" />}
          {history?.moved && <FactChip kind="notice" label={formatMove(history.moved, units)} />}
          {offersOf(favorite).length > 0 && <FactChip kind="notice" label="Other text kept" />}
          {SYNC_CHIPS[syncState] ? (
            <FactChip {...SYNC_CHIPS[syncState]} />
          ) : (
            <View role="img" aria-label="Synced" style={styles.synced}>
              <Icon name="cloud-done-outline" size={18} color={colors.detail} />
            </View>
          )}
        </View>
        {syncError && <Text style={styles.error}>{syncError}</Text>}
      </Tappable>
      <RoundButton
        plain
        label={`Delete ${title}`}
        icon="trash-outline"
        style={styles.delete}
        onPress={() => onDelete(favorite)}
      />
    </SwipeToDelete>
  );
}

FavoriteRow.propTypes = {
  favorite: PropTypes.shape({
    id: PropTypes.string.isRequired,
    note: PropTypes.string,
    result: landResultType.isRequired,
    history: PropTypes.shape({ moved: PropTypes.object }),
    syncState: PropTypes.oneOf(['synced', 'pending', 'failed']).isRequired,
    syncError: PropTypes.string,
  }).isRequired,
  fix: fixType,
  onOpen: PropTypes.func.isRequired,
  onDelete: PropTypes.func.isRequired,
};

export default memo(FavoriteRow);
