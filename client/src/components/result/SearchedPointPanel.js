import { describeLots, describeParts } from '@land-locator/plss';
import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { navigateTo } from '../../services/handOffs';
import { useSettingsStore } from '../../stores/settingsStore';
import { searchedPointPanelStyles as styles } from '../../styles/result.styles';
import { formatCoordinates, formatFixAccuracy } from '../../utils/format';
import ActionButton from '../common/ActionButton';

function pieceOf({ lot, parts }) {
  if (lot) return describeLots([lot]);
  return parts?.length > 0 ? `the ${describeParts(parts)}` : undefined;
}

/** The point that a search started from, and the forty or lot in which it lies. */
export default function SearchedPointPanel({ point, estimated, fixAccuracyM }) {
  const coordFormat = useSettingsStore((settings) => settings.coordFormat);
  const piece = pieceOf(point);
  const accuracy = fixAccuracyM === undefined ? '' : ` ± ${formatFixAccuracy(fixAccuracyM)}`;
  return (
    <View style={styles.panel}>
      <View style={styles.words}>
        <Text style={styles.piece}>
          {piece ? `Your point is ${estimated ? 'in or near' : 'in'} ${piece}` : 'Your point'}
        </Text>
        <Text selectable style={styles.coordinates}>
          {formatCoordinates(point, coordFormat) + accuracy}
        </Text>
      </View>
      <ActionButton
        kind="text"
        label="Navigate to this point"
        icon="navigate-outline"
        onPress={() => navigateTo(point)}
        style={styles.navigate}
      />
    </View>
  );
}

SearchedPointPanel.propTypes = {
  point: PropTypes.shape({
    parts: PropTypes.arrayOf(PropTypes.string),
    lot: PropTypes.oneOfType([PropTypes.number, PropTypes.string]),
  }).isRequired,
  estimated: PropTypes.bool.isRequired,
  fixAccuracyM: PropTypes.number,
};
