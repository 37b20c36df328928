import { formatMtrs, sectionAtCell, sectionCell } from '@land-locator/plss';
import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { townshipDiagramStyles as styles } from '../../styles/land.styles';
import { tractType } from '../../utils/propTypes';
import Tappable from '../common/Tappable';

const WEST_TO_EAST = [-1, 0, 1, 2, 3, 4, 5, 6];
const NORTH_TO_SOUTH = [...WEST_TO_EAST].reverse();

const isInRing = (column, row) => [column, row].some((step) => step < 0 || step > 5);

const townshipOf = (mtrs) => mtrs.split(' ').slice(0, 3).join(' ');

/**
 * A township and the ring of sections around it, with north up. Without `cells`, which say what
 * really lies where, it shows the usual numbering and opens nothing.
 */
export default function TownshipDiagram({ tract, cells, onSectionPress }) {
  const home = sectionCell(tract.section);

  function drawCell(column, row) {
    const cell = cells?.find((found) => found.column === column && found.row === row);
    const number = cells || isInRing(column, row) ? cell?.section : sectionAtCell(column, row);
    if (!number) return <View key={column} style={[styles.cell, styles.empty]} />;

    const current = column === home.column && row === home.row;
    // A township that a state line cuts short has others' sections inside its square.
    const beyond = Boolean(cell) && townshipOf(cell.mtrs) !== townshipOf(formatMtrs(tract));
    const name = beyond ? `${number} beyond the township, ${cell.mtrs}` : number;
    return (
      <Tappable
        key={column}
        aria-label={`Open section ${name}${current ? ', the current one' : ''}`}
        disabled={!cell}
        onPress={() => onSectionPress(cell)}
        style={[styles.cell, beyond && styles.beyond, current && styles.current]}
      >
        <Text
          style={[styles.number, beyond && styles.beyondNumber, current && styles.currentNumber]}
        >
          {number}
        </Text>
      </Tappable>
    );
  }

  return (
    <View style={styles.diagram}>
      {NORTH_TO_SOUTH.map((row) => (
        <View key={row} style={styles.row}>
          {WEST_TO_EAST.map((column) => drawCell(column, row))}
        </View>
      ))}
      <View style={styles.townshipLine} />
    </View>
  );
}

TownshipDiagram.propTypes = {
  tract: tractType.isRequired,
  cells: PropTypes.array,
  onSectionPress: PropTypes.func.isRequired,
};
