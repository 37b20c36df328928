import { STATE_CODES, STATES } from '@land-locator/plss';
import { StyleSheet } from 'react-native';
import { useSettingsStore } from '../../stores/settingsStore';
import Card from '../common/Card';
import ChoiceRow from '../common/ChoiceRow';

const UNITS = [
  { value: 'mi', label: 'Miles' },
  { value: 'km', label: 'Kilometres' },
];

const FORMATS = [
  { value: 'dec', label: 'Decimal' },
  { value: 'dms', label: 'DMS', name: 'Degrees, minutes and seconds' },
];

const DEFAULT_STATES = [
  { value: null, label: 'None' },
  ...STATE_CODES.map((code) => ({ value: code, label: code, name: STATES[code].name })),
];

export default function Preferences() {
  const settings = useSettingsStore();
  const bind = (key) => ({
    value: settings[key],
    onChange: (value) => settings.update({ [key]: value }),
  });
  return (
    <Card>
      <ChoiceRow label="Units" options={UNITS} optionStyle={styles.twoAcross} {...bind('units')} />
      <ChoiceRow
        label="Coordinate format"
        options={FORMATS}
        optionStyle={styles.twoAcross}
        {...bind('coordFormat')}
      />
      <ChoiceRow
        label="Default state"
        options={DEFAULT_STATES}
        optionStyle={styles.fiveAcross}
        {...bind('defaultState')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  twoAcross: { flexBasis: '40%' },
  fiveAcross: { flexBasis: '17%', paddingHorizontal: 0 },
});
