import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';
import ChoiceRow from '../common/ChoiceRow';

const AS_ON_A_MAP = ['NW', 'NE', 'SW', 'SE'];

/** Four quarters, laid out as they lie. Tapping the chosen one clears it. */
export default function QuarterPicker({ label, value, onChange }) {
  return (
    <ChoiceRow
      label={label}
      options={AS_ON_A_MAP.map((quarter) => ({ value: quarter, label: quarter }))}
      value={value}
      onChange={(quarter) => onChange(quarter === value ? null : quarter)}
      style={styles.picker}
      optionStyle={styles.quarter}
    />
  );
}

QuarterPicker.propTypes = {
  label: PropTypes.string.isRequired,
  value: PropTypes.string,
  onChange: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
  picker: { flex: 1, justifyContent: 'space-between' },
  quarter: { flexBasis: '40%' },
});
