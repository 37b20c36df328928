const MOST_MARKERS = 200;
const CELLS_ACROSS = 14;

/** All the places, or where so many would stall the map, an even spread of those in view. */
export function thinPlaces(places, [west, south, east, north]) {
  if (places.length <= MOST_MARKERS) return places;
  const inView = places.filter(
    ({ lat, lon }) => lon >= west && lon <= east && lat >= south && lat <= north,
  );
  if (inView.length <= MOST_MARKERS) return inView;

  const step = (value, from, to) => Math.floor(((value - from) / (to - from)) * CELLS_ACROSS);
  const byCell = new Map();
  for (const place of inView) {
    const cell = `${step(place.lon, west, east)} ${step(place.lat, south, north)}`;
    if (!byCell.has(cell)) byCell.set(cell, place);
  }
  return [...byCell.values()];
}
