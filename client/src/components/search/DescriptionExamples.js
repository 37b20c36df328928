import PropTypes from 'prop-types';
import { StyleSheet, Text, View } from 'react-native';
import { spacing, typography } from '../../theme';
import ChoiceItem from './ChoiceItem';

const EXAMPLES = [
  { text: '6 12S 5W 14 NE', form: 'Meridian, township, range, section' },
  { text: 'SW/4 NE/4 Sec 22, T154N R97W', form: 'From a lease or a well record' },
  {
    text: 'The North Half of Section 9, Township 15 North, Range 5 West, Indian Meridian',
    form: 'From a deed',
  },
];

export default function DescriptionExamples({ onPick }) {
  return (
    <View style={styles.examples}>
      <Text style={styles.heading}>Try an example</Text>
      {EXAMPLES.map(({ text, form }) => (
        <ChoiceItem
          key={text}
          label={`Example: ${text}`}
          icon="arrow-up"
          onPress={() => onPick(text)}
        >
          <Text style={styles.text}>{text}</Text>
          <Text style={styles.form}>{form}</Text>
        </ChoiceItem>
      ))}
    </View>
  );
}

DescriptionExamples.propTypes = { onPick: PropTypes.func.isRequired };

const styles = StyleSheet.create({
  examples: { gap: spacing.sm },
  heading: typography.label,
  text: { ...typography.strong, fontSize: 15 },
  form: typography.detail,
});
