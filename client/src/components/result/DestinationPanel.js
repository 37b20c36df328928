import { Text, View } from 'react-native';
import { useSettingsStore } from '../../stores/settingsStore';
import { destinationPanelStyles as styles } from '../../styles/result.styles';
import { searchedPointOf } from '../../utils/destination';
import { formatCoordinates } from '../../utils/format';
import { fixType, shownResultType } from '../../utils/propTypes';
import ChoiceRow from '../common/ChoiceRow';
import Course from './Course';
import FactRow from './FactRow';

const AIMS = [
  { value: 'center', label: 'Centre' },
  { value: 'point', label: 'Point' },
];

/** Names the destination, with the way there once there is a fix. A searched point adds a switch. */
export default function DestinationPanel({ shown: { result, destination, aim, setAim }, fix }) {
  const coordFormat = useSettingsStore((settings) => settings.coordFormat);
  const switchable = Boolean(searchedPointOf(result));
  return (
    <View style={styles.panel}>
      <FactRow
        divided={false}
        label={`Destination: ${destination.name.toLowerCase()}`}
        value={formatCoordinates(destination, coordFormat)}
        copyAs="coordinates"
      />
      {(fix || switchable) && (
        <View style={styles.lower}>
          {fix ? (
            <Course result={result} destination={destination} fix={fix} />
          ) : (
            <Text style={styles.prompt}>Go to</Text>
          )}
          {switchable && (
            <ChoiceRow
              quiet
              hideLabel
              label="Destination"
              options={AIMS}
              value={aim}
              onChange={setAim}
            />
          )}
        </View>
      )}
    </View>
  );
}

DestinationPanel.propTypes = { shown: shownResultType.isRequired, fix: fixType };
