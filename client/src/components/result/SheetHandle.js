import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { styles } from '../../styles/result/SheetHandle.styles';
import Icon from '../common/Icon';
import Tappable from '../common/Tappable';

/** The top of the sheet. It can be dragged, or tapped by those who cannot drag. */
export default function SheetHandle({ place, expanded, onToggle, onDrag, onLayout }) {
  return (
    <View style={styles.handle} onLayout={onLayout} onTouchMove={onDrag}>
      <Text style={styles.place}>{place}</Text>
      <View aria-hidden style={styles.hint}>
        <Text style={styles.hintLabel}>{expanded ? 'Map' : 'Details'}</Text>
        <Icon name={expanded ? 'chevron-down' : 'chevron-up'} size={18} />
      </View>
      <Tappable
        aria-label={expanded ? 'Hide details' : 'Show details'}
        aria-expanded={expanded}
        onPress={onToggle}
        style={styles.target}
      >
        <View style={styles.grabber} />
      </Tappable>
    </View>
  );
}

SheetHandle.propTypes = {
  place: PropTypes.string.isRequired,
  expanded: PropTypes.bool.isRequired,
  onToggle: PropTypes.func.isRequired,
  onDrag: PropTypes.func.isRequired,
  onLayout: PropTypes.func.isRequired,
};
