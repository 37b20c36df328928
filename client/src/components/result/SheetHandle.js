import PropTypes from 'prop-types';
import { useRef } from 'react';
import { Text, View } from 'react-native';
import { sheetHandleStyles as styles } from '../../styles/result.styles';
import Icon from '../common/Icon';
import Tappable from '../common/Tappable';

const TAP_SLOP = 10;

/** The top of the sheet. It can be dragged, or tapped by those who cannot drag. */
export default function SheetHandle({
  heading,
  moreLabel = 'Details',
  expanded,
  onToggle,
  onLayout,
}) {
  // A browser ends a mouse drag with a click, which must not undo the drag.
  const grabbedAt = useRef(null);
  const grab = ({ nativeEvent }) => {
    grabbedAt.current = nativeEvent.pointerType === 'mouse' ? nativeEvent.pageY : null;
  };
  function release({ nativeEvent }) {
    const dragged =
      grabbedAt.current !== null && Math.abs(nativeEvent.pageY - grabbedAt.current) > TAP_SLOP;
    grabbedAt.current = null;
    if (!dragged) onToggle();
  }

  return (
    <View style={styles.handle} onLayout={onLayout}>
      <Text style={styles.heading}>{heading}</Text>
      <View aria-hidden style={styles.hint}>
        <Text style={styles.hintLabel}>{expanded ? 'Map' : moreLabel}</Text>
        <Icon name={expanded ? 'chevron-down' : 'chevron-up'} size={18} />
      </View>
      <Tappable
        aria-label={`${expanded ? 'Hide' : 'Show'} ${moreLabel.toLowerCase()}`}
        aria-expanded={expanded}
        onPointerDown={grab}
        onPress={release}
        style={styles.target}
      >
        <View style={styles.grabber} />
      </Tappable>
    </View>
  );
}

SheetHandle.propTypes = {
  heading: PropTypes.string.isRequired,
  moreLabel: PropTypes.string,
  expanded: PropTypes.bool.isRequired,
  onToggle: PropTypes.func.isRequired,
  onLayout: PropTypes.func.isRequired,
};
