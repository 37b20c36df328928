import { sectionAtCell } from '@land-locator/plss';
import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { townshipDiagramStyles as styles } from '../../styles/land.styles';
import Tappable from '../common/Tappable';

const STEPS = [0, 1, 2, 3, 4, 5];
const ROWS = STEPS.map((fromNorth) => STEPS.map((column) => sectionAtCell(column, 5 - fromNorth)));

/** The 36 sections of a regular township, with north up. */
export default function TownshipDiagram({ section, onSectionPress }) {
  return (
    <View style={styles.township}>
      {ROWS.map((row) => (
        <View key={row[0]} style={styles.row}>
          {row.map((number) => (
            <Tappable
              key={number}
              aria-label={`Open section ${number}${number === section ? ', the current one' : ''}`}
              onPress={() => onSectionPress(number)}
              style={[styles.cell, number === section && styles.current]}
            >
              <Text style={[styles.number, number === section && styles.currentNumber]}>
                {number}
              </Text>
            </Tappable>
          ))}
        </View>
      ))}
    </View>
  );
}

TownshipDiagram.propTypes = {
  section: PropTypes.number.isRequired,
  onSectionPress: PropTypes.func.isRequired,
};
