import { soleDirections } from '@land-locator/plss';
import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';
import { searchFormType } from '../../utils/propTypes';
import Banner from '../common/Banner';
import ChoiceRow from '../common/ChoiceRow';
import NumberField from './NumberField';

const directions = (...names) => names.map((name) => ({ value: name[0], label: name[0], name }));

const FIELDS = {
  township: { label: 'Township', options: directions('North', 'South'), next: 'range' },
  range: { label: 'Range', options: directions('East', 'West'), next: 'section' },
};

/** A township or range with its direction. Once both are given, focus moves to `nextInput`. */
export default function DirectedField({ ref, form, name, nextInput }) {
  const { values } = form;
  const { label, options, next } = FIELDS[name];
  const field = `${name}Dir`;
  const direction = values[field];
  const sole = soleDirections(values.state, values.meridian)[field];
  const expected = sole !== direction && options.find(({ value }) => value === sole);
  const moveOn = () => nextInput.current.focus();

  function choose(letter) {
    form.change({ [field]: letter });
    if (values[name] && !values[next]) moveOn();
  }

  return (
    <>
      <NumberField
        ref={ref}
        form={form}
        name={name}
        label={label}
        onFull={direction ? moveOn : undefined}
        onSubmitEditing={moveOn}
        beside={
          <ChoiceRow
            hideLabel
            label={`${label} direction`}
            options={options}
            value={direction}
            onChange={choose}
            style={styles.directions}
          />
        }
      />
      {expected && (
        <Banner>{`${label}s here are all ${expected.name}. Check the state and meridian.`}</Banner>
      )}
    </>
  );
}

DirectedField.propTypes = {
  ref: PropTypes.object,
  form: searchFormType.isRequired,
  name: PropTypes.oneOf(Object.keys(FIELDS)).isRequired,
  nextInput: PropTypes.object.isRequired,
};

const styles = StyleSheet.create({
  directions: { width: '48%' },
});
