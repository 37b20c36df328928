import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { mapBadgeStyles as styles } from '../../styles/map.styles';

/** A number in a disc, in the middle of a target that a thumb can hit. */
export default function MapBadge({ text, large = false }) {
  return (
    <View style={styles.target}>
      <View style={[styles.disc, large && styles.large]}>
        <Text style={styles.text}>{text}</Text>
      </View>
    </View>
  );
}

MapBadge.propTypes = { text: PropTypes.string.isRequired, large: PropTypes.bool };
