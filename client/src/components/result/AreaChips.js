import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { useSettingsStore } from '../../stores/settingsStore';
import { isInexact } from '../../utils/destination';
import { formatArea, formatStatedArea } from '../../utils/format';
import FactChip from '../common/FactChip';

/** A row of chips: `children`, and then the acres drawn beside the text's own. */
export default function AreaChips({ land, children }) {
  const units = useSettingsStore((settings) => settings.units);
  const stated = formatStatedArea(land);
  return (
    <View style={styles.chips}>
      {children}
      {land.areaAcres !== undefined && (
        <FactChip kind={isInexact(land) ? 'notice' : 'fact'} label={formatArea(land, units)} />
      )}
      {stated && <FactChip label={stated} />}
    </View>
  );
}

AreaChips.propTypes = {
  land: PropTypes.shape({ areaAcres: PropTypes.number }).isRequired,
  children: PropTypes.node,
};

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
