import { cornerPositions, metresPerDegree, sectionCell } from '#plss';
import { between, sideCorners } from './sideCorners.js';
import { wholeSquare } from './wholeSquare.js';

const SIXTEENTH_LINES = [1, 3];

/** Where the line from `a` to `b` meets the line from `c` to `d`. */
function crossing(a, b, c, d) {
  const runX = d[0] - c[0];
  const runY = d[1] - c[1];
  const share =
    ((c[0] - a[0]) * runY - (c[1] - a[1]) * runX) / ((b[0] - a[0]) * runY - (b[1] - a[1]) * runX);
  return between(a, b, share);
}

/** How far along from the first corner to the last the middle one lies, on one axis. */
const shareOf = (side, index, axis) =>
  (side[index][axis] - side[index - 1][axis]) / (side[index + 1][axis] - side[index - 1][axis]);

/**
 * The surveyors' rule: lines between opposite quarter corners meet at the centre, and each
 * quarter is then divided in the same way.
 */
function fillLattice({ south, north, west, east }) {
  const columnAt = (column) => [south[column], null, null, null, north[column]];
  const lattice = [west, columnAt(1), columnAt(2), columnAt(3), east];
  lattice[2][2] = crossing(south[2], north[2], west[2], east[2]);
  for (const odd of SIXTEENTH_LINES) {
    const eastward = (shareOf(south, odd, 0) + shareOf(north, odd, 0)) / 2;
    const northward = (shareOf(west, odd, 1) + shareOf(east, odd, 1)) / 2;
    lattice[odd][2] = between(lattice[odd - 1][2], lattice[odd + 1][2], eastward);
    lattice[2][odd] = between(lattice[2][odd - 1], lattice[2][odd + 1], northward);
  }
  for (const column of SIXTEENTH_LINES) {
    for (const row of SIXTEENTH_LINES) {
      lattice[column][row] = crossing(
        lattice[column][row - 1],
        lattice[column][row + 1],
        lattice[column - 1][row],
        lattice[column + 1][row],
      );
    }
  }
  return lattice;
}

const isBareQuadrangle = (polygons) =>
  polygons.length === 1 && polygons[0].length === 1 && polygons[0][0].length === 5;

function pinToForty(lattice, { box, polygons }) {
  const corners = cornerPositions(polygons);
  lattice[box.west * 4][box.south * 4] = corners.SW;
  lattice[box.east * 4][box.south * 4] = corners.SE;
  lattice[box.west * 4][box.north * 4] = corners.NW;
  lattice[box.east * 4][box.north * 4] = corners.NE;
}

/**
 * The 25 corners of a section's sixteen forties, as `lattice[column][row]` from the south-west.
 * `sides` are from `fourSides`, and `forties` are the surveyed ones, whose corners win.
 * Null when the section's lines cannot be placed.
 */
export function frameSection({ polygons, sides, section, forties = [], hasNeighbourAt }) {
  const scale = metresPerDegree(polygons[0][0][0][1]);
  const metres = [scale.lon, scale.lat];
  const square = wholeSquare({ polygons, sides, section, forties, hasNeighbourAt, metres });
  if (!square) return null;

  const { NE, NW, SE, SW } = square.corners;
  const cell = sectionCell(section);
  // The vertices of a meander are not corners.
  const verticesOn = (side) =>
    square.isFractional ? [] : (sides?.[side] ?? polygons.flatMap(([outer]) => outer));
  const northward = { scale, closing: cell.row === 5 };
  const westward = { scale, closing: cell.column === 0 && section <= 36 };
  const lattice = fillLattice({
    south: sideCorners(SE, SW, verticesOn('S'), westward).reverse(),
    north: sideCorners(NE, NW, verticesOn('N'), westward).reverse(),
    west: sideCorners(SW, NW, verticesOn('W'), northward),
    east: sideCorners(SE, NE, verticesOn('E'), northward),
  });
  for (const forty of forties) pinToForty(lattice, forty);
  const { isFractional, isWhole } = square;
  // A ring of four corners alone says nothing that the lattice does not.
  const isAllLattice = isWhole && forties.length === 0 && isBareQuadrangle(polygons);
  return { lattice, polygons, isFractional, isWhole, isAllLattice };
}
