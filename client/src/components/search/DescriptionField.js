import { StyleSheet, Text, View } from 'react-native';
import { useSettled } from '../../hooks/useSettled';
import { pasteText } from '../../services/clipboard';
import { spacing, typography } from '../../theme';
import { searchFormType } from '../../utils/propTypes';
import { readDescription } from '../../utils/readings';
import ActionButton from '../common/ActionButton';
import Card from '../common/Card';
import RoundButton from '../common/RoundButton';
import TextField from '../common/TextField';
import DescriptionExamples from './DescriptionExamples';
import DescriptionPreview from './DescriptionPreview';

const LABEL = 'Land description';
const SHORT_TEXT = 90;

/** The MTRS form. It has no `maxLength`, since a deed cut short could name other land. */
export default function DescriptionField({ form }) {
  const { text } = form.values;
  const reading = readDescription(text);
  const settled = useSettled(text);
  const setText = (typed) => form.change({ text: typed });

  return (
    <>
      <Card style={styles.card}>
        <View style={styles.tools}>
          <Text style={styles.label}>{LABEL}</Text>
          <ActionButton
            kind="text"
            label="Paste"
            icon="clipboard-outline"
            onPress={() => pasteText(setText)}
          />
          {text !== '' && (
            <RoundButton
              plain
              label="Clear"
              icon="close-circle-outline"
              onPress={() => setText('')}
            />
          )}
        </View>
        <TextField
          hideLabel
          label={LABEL}
          placeholder="6 12N 5W 14, or the words of a deed"
          value={text}
          onChangeText={setText}
          error={settled ? reading.error : undefined}
          multiline
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          returnKeyType="search"
          submitBehavior="blurAndSubmit"
          blurOnSubmit
          onSubmitEditing={form.submit}
          inputStyle={text.length > SHORT_TEXT ? styles.tall : styles.short}
        />
      </Card>
      {text.trim() ? (
        <DescriptionPreview text={text} reading={reading} />
      ) : (
        <DescriptionExamples onPick={setText} />
      )}
    </>
  );
}

DescriptionField.propTypes = { form: searchFormType.isRequired };

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.xs },
  short: { minHeight: 88, maxHeight: 150 },
  tall: { minHeight: 128, maxHeight: 150 },
  tools: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  label: { ...typography.label, flex: 1 },
});
