import PropTypes from 'prop-types';
import { StyleSheet, Text, View } from 'react-native';
import { typography } from '../../theme';
import { withCommas } from '../../utils/format';
import TextField from '../common/TextField';

const lengthOf = (text) => [...text].length;

/** A form field with a length limit. It has no `maxLength`, which would cut pasted text unseen. */
export default function CountedField({ form, name, label, limit, ...rest }) {
  const checkLength = ({ value }) =>
    lengthOf(value) > limit
      ? `${label} must be at most ${withCommas(limit)} characters`
      : undefined;
  return (
    <form.Field name={name} validators={{ onChange: checkLength }}>
      {({ state, handleChange }) => (
        <View>
          <TextField
            label={label}
            value={state.value}
            error={state.meta.errors[0]}
            onChangeText={handleChange}
            {...rest}
          />
          <Text style={styles.count}>
            {withCommas(lengthOf(state.value))} / {withCommas(limit)}
          </Text>
        </View>
      )}
    </form.Field>
  );
}

CountedField.propTypes = {
  form: PropTypes.object.isRequired,
  name: PropTypes.string.isRequired,
  label: PropTypes.string.isRequired,
  limit: PropTypes.number.isRequired,
};

const styles = StyleSheet.create({
  count: { ...typography.detail, position: 'absolute', top: 0, right: 0 },
});
