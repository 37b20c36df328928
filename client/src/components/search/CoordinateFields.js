import { useRef } from 'react';
import { Platform, StyleSheet, Text } from 'react-native';
import { useSettled } from '../../hooks/useSettled';
import { pasteText } from '../../services/clipboard';
import { showToast } from '../../stores/toastStore';
import { typography } from '../../theme';
import { searchFormType } from '../../utils/propTypes';
import { readCoordinates, readPair } from '../../utils/readings';
import ActionButton from '../common/ActionButton';
import Card from '../common/Card';
import TextField from '../common/TextField';

const fieldsOf = ({ lat, lon }) => ({
  lat: String(Number(lat.toFixed(7))),
  lon: String(Number(lon.toFixed(7))),
});

export default function CoordinateFields({ form }) {
  const { values, change } = form;
  const lonInput = useRef(null);
  const errors = useSettled(values) ? form.problems?.errors : undefined;

  function edit(name, text) {
    // A pair that is being typed out is left alone, since more digits may follow.
    const wasTyped = text.slice(0, -1) === values[name] || text === values[name].slice(0, -1);
    const { point } = wasTyped ? {} : readCoordinates(text, '');
    change(point ? fieldsOf(point) : { [name]: text });
  }

  function pastePair(text) {
    const { point, error } = readPair(text);
    if (point) change(fieldsOf(point));
    else if (error) change({ lat: text, lon: '' });
    else showToast('The clipboard does not hold a latitude and longitude.');
  }

  const fieldProps = (name) => ({
    value: values[name],
    error: errors?.[name],
    onChangeText: (text) => edit(name, text),
    // Every longitude here is negative, and iOS's decimal pad has no minus key.
    keyboardType: Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation',
    autoComplete: 'off',
    autoCorrect: false,
    inputStyle: styles.coordinate,
  });

  return (
    <Card>
      <TextField
        label="Latitude"
        placeholder="39.0083"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => lonInput.current.focus()}
        {...fieldProps('lat')}
      />
      <TextField
        ref={lonInput}
        label="Longitude"
        placeholder="-97.8431"
        returnKeyType="search"
        onSubmitEditing={form.submit}
        {...fieldProps('lon')}
      />
      <ActionButton
        kind="outlined"
        label="Paste coordinates"
        icon="clipboard-outline"
        onPress={() => pasteText(pastePair)}
      />
      <Text style={styles.hint}>
        Paste “lat, lon” in decimals, or in degrees, minutes and seconds.
      </Text>
    </Card>
  );
}

CoordinateFields.propTypes = { form: searchFormType.isRequired };

const styles = StyleSheet.create({
  coordinate: { fontSize: 18 },
  hint: typography.detail,
});
