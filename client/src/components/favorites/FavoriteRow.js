import PropTypes from 'prop-types';
import { memo, useLayoutEffect, useRef } from 'react';
import { Text, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { deleteWithUndo } from '../../services/favorites/edits';
import { styles } from '../../styles/favorites/FavoriteRow.styles';
import { colors } from '../../theme';
import { isEstimate } from '../../utils/destination';
import { titleOf } from '../../utils/favoriteList';
import { landResultType } from '../../utils/propTypes';
import FactChip from '../common/FactChip';
import Icon from '../common/Icon';
import RoundButton from '../common/RoundButton';
import Tappable from '../common/Tappable';

const SWIPE_TO_DELETE_DP = 96;

const SYNC_CHIPS = {
  synced: { label: 'Synced', icon: 'cloud-done-outline' },
  pending: { label: 'Pending', icon: 'cloud-upload-outline' },
  failed: { label: 'Failed', icon: 'cloud-offline-outline', kind: 'error' },
};

const renderDeleteBackdrop = () => (
  <View aria-hidden style={styles.backdrop}>
    <Icon name="trash" color={colors.onPrimary} />
    <Text style={styles.backdropLabel}>Delete</Text>
  </View>
);

function FavoriteRow({ favorite, onOpen }) {
  const { id, note, result, syncState, syncError } = favorite;
  const title = titleOf(favorite);
  const swipeable = useRef(null);
  const swiped = useRef(false);

  // The list reuses a row for another favourite, which must not arrive swiped open.
  useLayoutEffect(() => swipeable.current?.reset(), [id]);

  return (
    <Swipeable
      ref={swipeable}
      testID={`favorite-${id}`}
      containerStyle={styles.frame}
      childrenContainerStyle={styles.card}
      renderRightActions={renderDeleteBackdrop}
      rightThreshold={SWIPE_TO_DELETE_DP}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => {
        swiped.current = true;
      }}
      onSwipeableWillOpen={() => deleteWithUndo(favorite)}
    >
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
            {note}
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
        onPress={() => deleteWithUndo(favorite)}
      />
    </Swipeable>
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
