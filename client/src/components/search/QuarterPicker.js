import PropTypes from 'prop-types';
import ChoiceRow from '../common/ChoiceRow';

const IN_READING_ORDER = ['NW', 'NE', 'SW', 'SE'];

/** Tapping the chosen quarter clears it. */
export default function QuarterPicker({ label, value, onChange, style }) {
  return (
    <ChoiceRow
      label={label}
      options={IN_READING_ORDER.map((quarter) => ({ value: quarter, label: quarter }))}
      value={value}
      onChange={(quarter) => onChange(quarter === value ? null : quarter)}
      style={style}
    />
  );
}

QuarterPicker.propTypes = {
  label: PropTypes.string.isRequired,
  value: PropTypes.string,
  onChange: PropTypes.func.isRequired,
  style: PropTypes.any,
};
