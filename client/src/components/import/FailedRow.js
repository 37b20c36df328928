import { LIMITS } from '@land-locator/plss';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { Text } from 'react-native';
import { useTask } from '../../hooks/useTask';
import { importStyles as styles } from '../../styles/import.styles';
import { formatCountyAndState } from '../../utils/format';
import { errorOf, rowTitle } from '../../utils/importWording';
import ActionButton from '../common/ActionButton';
import TextField from '../common/TextField';

/** A row that was not found, with its text to mend, or the places that it could mean. */
export default function FailedRow({ row, onFix }) {
  const [text, setText] = useState(row.query.text);
  const fixing = useTask((change) => onFix(row, change));
  const { message, candidates = [] } = errorOf(row);
  const places = text === row.query.text ? candidates.filter(({ choice }) => choice) : [];
  return (
    <>
      <Text style={styles.strong}>{rowTitle(row)}</Text>
      <TextField
        hideLabel
        multiline
        label={`Description in row ${row.number}`}
        placeholder="Type its description"
        value={text}
        onChangeText={setText}
        maxLength={LIMITS.textLength}
        autoCapitalize="none"
        autoCorrect={false}
        inputStyle={styles.rowText}
        error={fixing.error ?? message}
      />
      {places.map((place) => (
        <ActionButton
          key={place.choice}
          kind="outlined"
          label={`${formatCountyAndState(place)} (${place.mtrs})`}
          disabled={fixing.running}
          onPress={() => fixing.run({ choice: place.choice })}
        />
      ))}
      {places.length === 0 && (
        <ActionButton
          kind="outlined"
          label="Try again"
          aria-label={`Try row ${row.number} again`}
          disabled={text.trim() === ''}
          loading={fixing.running}
          onPress={() => fixing.run({ text, choice: undefined })}
        />
      )}
    </>
  );
}

FailedRow.propTypes = { row: PropTypes.object.isRequired, onFix: PropTypes.func.isRequired };
