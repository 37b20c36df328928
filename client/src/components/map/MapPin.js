import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { mapPinStyles as styles } from '../../styles/map.styles';

/** About the room that a pin takes, since a mark cannot be measured before it is drawn. */
export function boxOfPin({ label, caption = '' }, fontScale) {
  const letters = label.length + 0.9 * caption.length;
  const width = Math.min(styles.bubble.maxWidth, 24 + 7.5 * fontScale * letters);
  return [-width / 2, -styles.pin.minHeight, width / 2, 0];
}

/** A label on a stem, whose foot is the point. */
export default function MapPin({ label, caption, estimated = false }) {
  return (
    <View style={styles.pin}>
      <View style={[styles.bubble, estimated && styles.estimatedBubble]}>
        <Text numberOfLines={1} style={[styles.label, estimated && styles.estimatedLabel]}>
          {label}
        </Text>
        {caption && <Text style={styles.caption}>{caption}</Text>}
      </View>
      <View style={[styles.stem, estimated && styles.estimatedStem]} />
    </View>
  );
}

MapPin.propTypes = {
  label: PropTypes.string.isRequired,
  caption: PropTypes.string,
  estimated: PropTypes.bool,
};
