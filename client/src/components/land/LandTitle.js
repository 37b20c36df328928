import { describeTract } from '@land-locator/plss';
import PropTypes from 'prop-types';
import { StyleSheet, Text, View } from 'react-native';
import { colors, typography } from '../../theme';
import { titleLines } from '../../utils/format';
import { tractType } from '../../utils/propTypes';

// A line must not break between a number and its word, unit or direction.
const keepTogether = (text) =>
  text.replace(/(Township|Range) \S+( [NSEW]\w+)?|Section \d|\d ft|\S+ P\.M\./g, (words) =>
    words.replaceAll(' ', '\u00A0'),
  );

/** A tract with its land stressed, over its township. Without one, `description` is shown whole. */
export default function LandTitle({ tract, description = describeTract(tract), large = false }) {
  const [land, township] = titleLines({ tract, description });
  return (
    <View
      accessible
      role={large ? 'heading' : undefined}
      aria-label={description}
      style={styles.title}
    >
      <Text style={[styles.land, large && styles.large]}>{keepTogether(land)}</Text>
      {Boolean(township) && <Text style={styles.township}>{keepTogether(township)}</Text>}
    </View>
  );
}

LandTitle.propTypes = { tract: tractType, description: PropTypes.string, large: PropTypes.bool };

const styles = StyleSheet.create({
  title: { flexShrink: 1, gap: 2 },
  land: { ...typography.heading, color: colors.primary },
  large: typography.title,
  township: { ...typography.detail, fontSize: 15, color: colors.text },
});
