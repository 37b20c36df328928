import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';

/** The logo: a section cut into quarters, with a point in the north-east one. */
export default function AppMark({ size = 96, color = colors.onPrimary, ground = colors.primary }) {
  const styles = markStyles(size, color, ground);
  return (
    <View aria-hidden style={styles.section}>
      <View style={styles.northSouthLine} />
      <View style={styles.eastWestLine} />
      <View style={styles.quarter}>
        <View style={styles.point} />
      </View>
    </View>
  );
}

AppMark.propTypes = { size: PropTypes.number, color: PropTypes.string, ground: PropTypes.string };

function markStyles(size, color, ground) {
  const stroke = size / 14;
  const inside = size - 2 * stroke;
  const line = { position: 'absolute', backgroundColor: color };
  const middle = (inside - stroke) / 2;
  return StyleSheet.create({
    section: {
      width: size,
      height: size,
      borderWidth: stroke,
      borderColor: color,
      borderRadius: size / 7,
    },
    northSouthLine: { ...line, left: middle, top: -1, bottom: -1, width: stroke },
    eastWestLine: { ...line, top: middle, left: -1, right: -1, height: stroke },
    quarter: {
      ...line,
      top: -stroke,
      right: -stroke,
      width: middle + 2 * stroke,
      height: middle + 2 * stroke,
      borderTopRightRadius: size / 7,
      alignItems: 'center',
      justifyContent: 'center',
    },
    point: { width: size / 5, height: size / 5, borderRadius: size, backgroundColor: ground },
  });
}
