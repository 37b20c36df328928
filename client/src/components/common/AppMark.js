import PropTypes from 'prop-types';
import { View } from 'react-native';
import { markStyles } from '../../styles/common/AppMark.styles';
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
