import { Text, View } from 'react-native';
import { useSettingsStore } from '../../stores/settingsStore';
import { destinationPanelStyles as styles } from '../../styles/result.styles';
import { colors } from '../../theme';
import { courseTo } from '../../utils/course';
import { formatBearing } from '../../utils/format';
import { presenceMessage } from '../../utils/presence';
import { fixType, landResultType, pointType } from '../../utils/propTypes';
import Icon from '../common/Icon';

/** How far the destination is from the user, and which way. */
export default function Course({ result, destination, fix }) {
  const units = useSettingsStore((settings) => settings.units);
  const { distance, bearing } = courseTo(destination, fix, units);
  const presence = presenceMessage(result, fix);
  const aimed = bearing !== undefined;
  return (
    <View testID="distance-and-bearing" style={styles.course}>
      {aimed && (
        <View style={{ transform: [{ rotate: `${bearing}deg` }] }}>
          <Icon name="arrow-up-circle" size={22} color={colors.position} />
        </View>
      )}
      <Text style={styles.figure}>{distance}</Text>
      {aimed && <Text style={styles.figure}>{formatBearing(bearing)}</Text>}
      {presence && <Text style={styles.presence}>{presence}</Text>}
      {aimed && !presence && <Text style={styles.origin}>from you</Text>}
    </View>
  );
}

Course.propTypes = {
  result: landResultType.isRequired,
  destination: pointType.isRequired,
  fix: fixType.isRequired,
};
