import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { styles } from '../../styles/land/LandTitle.styles';
import { splitDescription } from '../../utils/format';

// A line must not break between a number and its direction.
const keepTogether = (text) =>
  text.replace(/(Township|Range) \S+( [NSEW]\w+)?|\S+ P\.M\./g, (words) =>
    words.replaceAll(' ', '\u00A0'),
  );

/** A description with the land stressed, over its township, range and meridian. */
export default function LandTitle({ description, large = false }) {
  const [land, survey] = splitDescription(description);
  return (
    <View
      accessible
      role={large ? 'heading' : undefined}
      aria-label={description}
      style={styles.title}
    >
      <Text style={[styles.land, large && styles.large]}>{land}</Text>
      {Boolean(survey) && <Text style={styles.survey}>{keepTogether(survey)}</Text>}
    </View>
  );
}

LandTitle.propTypes = { description: PropTypes.string.isRequired, large: PropTypes.bool };
