import PropTypes from 'prop-types';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { mapControlsStyles as styles } from '../../styles/map.styles';
import RoundButton from '../common/RoundButton';
import { HAS_BASE_MAP } from './mapKit';

/** The buttons that float on a map: Back on the left; satellite and `children` on the right. */
export default function MapControls({ onBack, satellite, onSatelliteChange, children }) {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.controls, { top }]}>
      <RoundButton label="Back" icon="arrow-back" onPress={onBack} />
      <View style={styles.tools}>
        {HAS_BASE_MAP && (
          <RoundButton
            label={satellite ? 'Show road map' : 'Show satellite'}
            icon={satellite ? 'map-outline' : 'earth'}
            onPress={() => onSatelliteChange(!satellite)}
          />
        )}
        {children}
      </View>
    </View>
  );
}

MapControls.propTypes = {
  onBack: PropTypes.func.isRequired,
  satellite: PropTypes.bool.isRequired,
  onSatelliteChange: PropTypes.func.isRequired,
  children: PropTypes.node,
};
