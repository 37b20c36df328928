import { LIMITS, numberFieldError } from '@land-locator/plss';
import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';
import { searchFormType } from '../../utils/propTypes';
import TextField from '../common/TextField';

/** A township, range or section. `onFull` is called when no further digit could follow. */
export default function NumberField({ form, name, onFull, ...rest }) {
  const { min, max } = LIMITS[name];

  function change(text) {
    form.change({ [name]: text });
    if (text.length === String(max).length && !numberFieldError(name, text)) onFull?.();
  }

  return (
    <TextField
      value={form.values[name]}
      onChangeText={change}
      error={form.problems?.errors[name]}
      placeholder={`${min}–${max}`}
      inputMode="numeric"
      returnKeyType="next"
      submitBehavior="submit"
      autoComplete="off"
      selectTextOnFocus
      inputStyle={styles.number}
      {...rest}
    />
  );
}

NumberField.propTypes = {
  form: searchFormType.isRequired,
  name: PropTypes.oneOf(['township', 'range', 'section']).isRequired,
  onFull: PropTypes.func,
};

const styles = StyleSheet.create({
  number: { fontSize: 18 },
});
