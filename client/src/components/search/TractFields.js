import { describeParts, joinWithAnd, MERIDIANS, STATE_CODES, STATES } from '@land-locator/plss';
import { useRef } from 'react';
import { Keyboard, StyleSheet, Text, View } from 'react-native';
import { colors, spacing, typography } from '../../theme';
import { searchFormType } from '../../utils/propTypes';
import { meridianChange, tractOfForm } from '../../utils/searchForm';
import Card from '../common/Card';
import SelectField from '../common/SelectField';
import DirectedField from './DirectedField';
import NumberField from './NumberField';
import QuarterPicker from './QuarterPicker';

const STATE_OPTIONS = STATE_CODES.map((value) => ({ value, label: STATES[value].name }));

const meridianOptions = (state) =>
  (STATES[state]?.meridians ?? []).map((value) => ({ value, label: MERIDIANS[value].shortName }));

/** The Section and Quarter forms. */
export default function TractFields({ form }) {
  const { values, problems, change } = form;
  const rangeInput = useRef(null);
  const sectionInput = useRef(null);
  const isQuarter = values.mode === 'quarter';

  const stillNeeded = values.section && problems?.missing?.length > 0 ? problems.missing : null;
  const { parts } = tractOfForm(values);

  return (
    <Card style={styles.card}>
      <View style={styles.pair}>
        <SelectField
          label="State"
          options={STATE_OPTIONS}
          value={values.state}
          onChange={(state) => change(meridianChange(values, state))}
          style={styles.state}
        />
        <SelectField
          label="Meridian"
          options={meridianOptions(values.state)}
          value={values.meridian}
          onChange={(meridian) => change(meridianChange(values, values.state, meridian))}
          style={styles.meridian}
        />
      </View>
      <DirectedField form={form} name="township" nextInput={rangeInput} />
      <DirectedField ref={rangeInput} form={form} name="range" nextInput={sectionInput} />
      <View style={styles.pair}>
        <NumberField
          ref={sectionInput}
          form={form}
          name="section"
          label="Section"
          returnKeyType={isQuarter ? 'done' : 'search'}
          onFull={isQuarter ? Keyboard.dismiss : undefined}
          onSubmitEditing={problems ? Keyboard.dismiss : form.submit}
          style={styles.section}
        />
        {isQuarter && !problems?.errors.section && (
          <QuarterPicker
            label="Quarter"
            value={values.quarter}
            onChange={(quarter) => change({ quarter })}
            style={styles.quarter}
          />
        )}
      </View>
      {isQuarter && (
        <QuarterPicker
          label="Quarter-quarter (optional)"
          value={values.quarterQuarter}
          onChange={(quarterQuarter) => change({ quarterQuarter })}
        />
      )}
      {isQuarter && !problems && (
        <Text
          style={styles.reading}
        >{`${describeParts(parts)} of Section ${Number(values.section)}`}</Text>
      )}
      {stillNeeded && (
        <Text style={styles.hint}>{`Still needed: ${joinWithAnd(stillNeeded)}.`}</Text>
      )}
    </Card>
  );
}

TractFields.propTypes = { form: searchFormType.isRequired };

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.md },
  pair: { flexDirection: 'row', gap: spacing.sm },
  state: { flex: 1 },
  meridian: { width: '48%' },
  section: { flex: 1 },
  quarter: { width: '72%' },
  reading: { ...typography.heading, color: colors.primary, textAlign: 'center' },
  hint: typography.detail,
});
