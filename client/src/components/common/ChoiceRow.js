import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { choiceRowStyles, quietChoiceRowStyles } from '../../styles/controls.styles';
import FieldFrame from './FieldFrame';
import Tappable from './Tappable';

/**
 * One choice from a few, all in view. An option's `name` is what screen readers say for it.
 * A `quiet` row does not compete with a screen's main action.
 */
export default function ChoiceRow({
  label,
  hideLabel,
  options,
  value,
  onChange,
  error,
  style,
  optionStyle,
  quiet = false,
}) {
  const styles = quiet ? quietChoiceRowStyles : choiceRowStyles;
  return (
    <FieldFrame label={hideLabel ? undefined : label} error={error} style={style}>
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {options.map((option) => {
          const checked = option.value === value;
          return (
            <Tappable
              key={String(option.value)}
              role="radio"
              aria-checked={checked}
              aria-label={option.name ?? option.label}
              onPress={() => onChange(option.value)}
              style={[styles.option, optionStyle, checked && styles.checked]}
            >
              <Text style={[styles.label, checked && styles.checkedLabel]}>{option.label}</Text>
            </Tappable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const choiceValue = PropTypes.oneOfType([PropTypes.string, PropTypes.number]);

ChoiceRow.propTypes = {
  label: PropTypes.string.isRequired,
  hideLabel: PropTypes.bool,
  options: PropTypes.arrayOf(
    PropTypes.shape({
      value: choiceValue,
      label: PropTypes.string.isRequired,
      name: PropTypes.string,
    }),
  ).isRequired,
  value: choiceValue,
  onChange: PropTypes.func.isRequired,
  error: PropTypes.string,
  style: PropTypes.any,
  optionStyle: PropTypes.any,
  quiet: PropTypes.bool,
};
