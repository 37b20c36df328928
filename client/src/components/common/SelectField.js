import PropTypes from 'prop-types';
import { useState } from 'react';
import { Keyboard, Text, View } from 'react-native';
import { selectFieldStyles as styles } from '../../styles/controls.styles';
import FieldFrame from './FieldFrame';
import Icon from './Icon';
import PickerPanel from './PickerPanel';
import Tappable from './Tappable';

/** One choice from a list that opens. With fewer than two options it only shows its value. */
export default function SelectField({ label, options, value, onChange, style }) {
  const [open, setOpen] = useState(false);
  const fixed = options.length < 2;
  const chosen = options.find((option) => option.value === value);
  const shown = chosen?.label ?? (fixed ? '–' : 'Choose');

  function openList() {
    Keyboard.dismiss();
    setOpen(true);
  }

  function choose(option) {
    setOpen(false);
    if (option !== chosen) onChange(option.value);
  }

  return (
    <FieldFrame label={label} style={style}>
      <Tappable
        aria-label={`${label}: ${chosen?.label ?? 'not chosen'}`}
        disabled={fixed}
        onPress={openList}
        style={[styles.box, fixed && styles.fixed]}
      >
        <Text style={[styles.value, !chosen && !fixed && styles.prompt]}>{shown}</Text>
        {!fixed && <Icon name="chevron-down" size={18} />}
      </Tappable>
      {open && (
        <PickerPanel title={label} onClose={() => setOpen(false)}>
          <View role="radiogroup" aria-label={label}>
            {options.map((option) => (
              <Tappable
                key={option.value}
                role="radio"
                aria-checked={option === chosen}
                onPress={() => choose(option)}
                style={[styles.option, option === chosen && styles.chosen]}
              >
                <Text style={styles.value}>{option.label}</Text>
                {option === chosen && <Icon name="checkmark" />}
              </Tappable>
            ))}
          </View>
        </PickerPanel>
      )}
    </FieldFrame>
  );
}

const optionValue = PropTypes.oneOfType([PropTypes.string, PropTypes.number]);

SelectField.propTypes = {
  label: PropTypes.string.isRequired,
  options: PropTypes.arrayOf(PropTypes.shape({ value: optionValue, label: PropTypes.string }))
    .isRequired,
  value: optionValue,
  onChange: PropTypes.func.isRequired,
  style: PropTypes.any,
};
