import { describeLots } from '@land-locator/plss';
import PropTypes from 'prop-types';
import { useSettingsStore } from '../../stores/settingsStore';
import ChoiceRow from '../common/ChoiceRow';

const LABELS = { quarter: 'Quarter', forty: 'Forty', ten: '10 acres' };

/** How much of the land around a point is the result. */
export default function DivisionPicker({ divisions, division }) {
  const update = useSettingsStore((settings) => settings.update);
  const options = Object.entries(LABELS)
    .filter(([value]) => divisions[value])
    .map(([value, label]) => {
      const { lots } = divisions[value].tract;
      return { value, label: value === 'forty' && lots.length > 0 ? describeLots(lots) : label };
    });
  if (options.length === 0) return null;
  return (
    <ChoiceRow
      quiet
      hideLabel
      label="Land around the point"
      options={[{ value: 'section', label: 'Section' }, ...options]}
      value={division}
      onChange={(chosen) => update({ division: chosen })}
    />
  );
}

DivisionPicker.propTypes = {
  divisions: PropTypes.object.isRequired,
  division: PropTypes.string.isRequired,
};
