import PropTypes from 'prop-types';
import { useCallback, useLayoutEffect, useRef } from 'react';
import { Text, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { swipeToDeleteStyles as styles } from '../../styles/favorites.styles';
import { colors } from '../../theme';
import Icon from '../common/Icon';

const SWIPE_TO_DELETE_DP = 96;

const BACKDROP = (
  <View aria-hidden style={styles.backdrop}>
    <Icon name="trash" color={colors.onPrimary} />
    <Text style={styles.backdropLabel}>Delete</Text>
  </View>
);
const renderBackdrop = () => BACKDROP;

/** A card that is deleted by swiping it left. `onSwipeStart` must not change between renders. */
export default function SwipeToDelete({ itemId, onSwipeStart, onDelete, children }) {
  const swipeable = useRef(null);

  // A new callback would rebuild the gesture of every row at each keystroke in the filter.
  const latestOnDelete = useRef(onDelete);
  useLayoutEffect(() => {
    latestOnDelete.current = onDelete;
  });
  const finishSwipe = useCallback((direction) => {
    if (direction === 'left') latestOnDelete.current();
  }, []);

  // The list reuses a row for another item, which must not arrive swiped open.
  useLayoutEffect(() => swipeable.current?.reset(), [itemId]);

  return (
    <Swipeable
      ref={swipeable}
      testID={`favorite-${itemId}`}
      containerStyle={styles.frame}
      childrenContainerStyle={styles.card}
      renderRightActions={renderBackdrop}
      rightThreshold={SWIPE_TO_DELETE_DP}
      overshootRight={false}
      onSwipeableOpenStartDrag={onSwipeStart}
      onSwipeableWillOpen={finishSwipe}
    >
      {children}
    </Swipeable>
  );
}

SwipeToDelete.propTypes = {
  itemId: PropTypes.string.isRequired,
  onSwipeStart: PropTypes.func.isRequired,
  onDelete: PropTypes.func.isRequired,
  children: PropTypes.node.isRequired,
};
