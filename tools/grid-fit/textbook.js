// A zone as the manual lays it out, six miles to a township. The fit corrects this.
import { METRES_PER_MILE, metresPerDegree } from '#plss';
import { SECTIONS_PER_SIDE } from '../../locator/src/grid/cells.js';

export const TOWNSHIP_M = SECTIONS_PER_SIDE * METRES_PER_MILE;
const MOST_TOWNSHIPS_BETWEEN_LON_ROWS = 5;
const LAT_STEP_DEGREES = 0.25;

function textbookLat({ origin }, v) {
  const halfway = origin[1] + (v * TOWNSHIP_M) / metresPerDegree(origin[1]).lat / 2;
  return origin[1] + (v * TOWNSHIP_M) / metresPerDegree(halfway).lat;
}

/** The `v` of each row of longitude knots, with the `v` at which its ranges are six miles wide. */
function lonRowsOf({ townships: [south, north], correctionLines }) {
  const lines = [south, ...correctionLines.filter((v) => v > south && v < north), north];
  return lines.slice(1).flatMap((top, band) => {
    const bottom = lines[band];
    const steps = Math.ceil((top - bottom) / MOST_TOWNSHIPS_BETWEEN_LON_ROWS);
    return Array.from({ length: steps + 1 }, (_, step) => ({
      v: Math.round(bottom + ((top - bottom) * step) / steps),
      fullWidthAt: bottom,
    }));
  });
}

/** `{layout, lon, lat}`, as knots.js describes them. */
export function textbookLattice(zone) {
  const [west, east] = zone.ranges;
  const [south, north] = zone.townships;
  const lonRows = lonRowsOf(zone);
  const lon = lonRows.map(({ fullWidthAt }) => {
    const width = TOWNSHIP_M / metresPerDegree(textbookLat(zone, fullWidthAt)).lon;
    return Array.from({ length: east - west + 1 }, (_, at) => zone.origin[0] + (west + at) * width);
  });
  const latWest = Math.floor(Math.min(...lon.flat()) * 10) / 10;
  const latColumns = Math.ceil((Math.max(...lon.flat()) - latWest) / LAT_STEP_DEGREES) + 2;
  const lat = Array.from({ length: north - south + 1 }, (_, at) =>
    Array(latColumns).fill(textbookLat(zone, south + at)),
  );
  const layout = { west, east, south, north, lonRows: lonRows.map(({ v }) => v) };
  return { layout: { ...layout, latWest, latStep: LAT_STEP_DEGREES, latColumns }, lon, lat };
}
