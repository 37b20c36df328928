import { bearingDegrees, distanceMetres } from '@land-locator/plss';
import { Text, View } from 'react-native';
import { useSettingsStore } from '../../stores/settingsStore';
import { destinationPanelStyles as styles } from '../../styles/result.styles';
import { colors } from '../../theme';
import { destinationOf } from '../../utils/destination';
import { formatBearing, formatCoordinates, formatDistance } from '../../utils/format';
import { presenceMessage } from '../../utils/presence';
import { fixType, landResultType } from '../../utils/propTypes';
import Icon from '../common/Icon';
import FactRow from './FactRow';

/** Names the destination and, once there is a fix, says how far it is and which way. */
export default function DestinationPanel({ result, fix }) {
  const { units, coordFormat } = useSettingsStore();
  const destination = destinationOf(result);
  const bearing = fix && bearingDegrees(fix, destination);
  const presence = fix && presenceMessage(result, fix);
  return (
    <View style={styles.panel}>
      <FactRow
        divided={false}
        label={`Destination: ${destination.name.toLowerCase()}`}
        value={formatCoordinates(destination, coordFormat)}
        copyAs="coordinates"
      />
      {fix && (
        <View testID="distance-and-bearing" style={styles.course}>
          <View style={{ transform: [{ rotate: `${bearing}deg` }] }}>
            <Icon name="arrow-up-circle" size={24} color={colors.position} />
          </View>
          <Text style={styles.figure}>
            {formatDistance(distanceMetres(fix, destination), units)}
          </Text>
          <Text style={styles.figure}>{formatBearing(bearing)}</Text>
          <Text style={presence ? styles.presence : styles.origin}>{presence ?? 'from you'}</Text>
        </View>
      )}
    </View>
  );
}

DestinationPanel.propTypes = { result: landResultType.isRequired, fix: fixType };
