import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { mapPinStyles as styles } from '../../styles/map.styles';

/** A label on a stem, whose foot is the point. */
export default function MapPin({ label, estimated = false }) {
  return (
    <View style={styles.pin}>
      <View style={[styles.bubble, estimated && styles.estimatedBubble]}>
        <Text numberOfLines={1} style={[styles.label, estimated && styles.estimatedLabel]}>
          {label}
        </Text>
        {estimated && <Text style={[styles.caption, styles.estimatedLabel]}>estimated</Text>}
      </View>
      <View style={[styles.stem, estimated && styles.estimatedStem]} />
    </View>
  );
}

MapPin.propTypes = { label: PropTypes.string.isRequired, estimated: PropTypes.bool };
