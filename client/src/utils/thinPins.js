const MOST_MARKERS = 200;
const CELLS_ACROSS = 14;

/** All the pins, or where so many would stall the map, an even spread of those in view. */
export function thinPins(pins, [west, south, east, north]) {
  if (pins.length <= MOST_MARKERS) return pins;
  const inView = pins.filter(
    ({ lat, lon }) => lon >= west && lon <= east && lat >= south && lat <= north,
  );
  if (inView.length <= MOST_MARKERS) return inView;

  const step = (value, from, to) => Math.floor(((value - from) / (to - from)) * CELLS_ACROSS);
  const byCell = new Map();
  for (const pin of inView) {
    const cell = `${step(pin.lon, west, east)} ${step(pin.lat, south, north)}`;
    if (!byCell.has(cell)) byCell.set(cell, pin);
  }
  return [...byCell.values()];
}
