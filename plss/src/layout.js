export const QUARTERS = ['NE', 'NW', 'SE', 'SW'];
export const OPPOSITE = { N: 'S', S: 'N', E: 'W', W: 'E' };

/** Where parts lie in a section, as fractions of its sides from the south-west corner. */
export function partBox(parts) {
  const box = { west: 0, south: 0, east: 1, north: 1 };
  for (const part of [...parts].reverse()) {
    if (part.includes('N')) box.south = (box.south + box.north) / 2;
    if (part.includes('S')) box.north = (box.south + box.north) / 2;
    if (part.includes('E')) box.west = (box.west + box.east) / 2;
    if (part.includes('W')) box.east = (box.west + box.east) / 2;
  }
  return box;
}

/** A section's place in its township, counted from 0 at the south-west. Numbers snake from the north-east. */
export function sectionCell(section) {
  const rowsFromNorth = Math.floor((section - 1) / 6);
  const step = (section - 1) % 6;
  return { column: rowsFromNorth % 2 === 0 ? 5 - step : step, row: 5 - rowsFromNorth };
}

export function sectionAtCell(column, row) {
  const rowsFromNorth = 5 - row;
  return rowsFromNorth * 6 + (rowsFromNorth % 2 === 0 ? 5 - column : column) + 1;
}
