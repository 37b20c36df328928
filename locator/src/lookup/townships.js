import { METRES_PER_MILE, metresPerDegree, sectionCell } from '#plss';
import { measure, roundPosition } from '../geometry/measure.js';

// Under six miles at any of our latitudes, so that every whole township is met.
const STEP_DEGREES = { lon: 0.09, lat: 0.075 };
const MOST_SAMPLES = 1100;

/** "12S 5W". */
export const townshipLabel = ({ township, townshipDir, range, rangeDir }) =>
  `${township}${townshipDir} ${range}${rangeDir}`;

const nameOf = ({ tract }) => `${tract.meridian} ${townshipLabel(tract)}`;

/** Whole multiples of the step, so that a label stays put as the map moves. */
function samplesBetween(low, high, step) {
  const first = Math.floor(low / step);
  const length = Math.ceil(high / step) - first + 1;
  return Array.from({ length }, (_, index) => (first + index) * step);
}

/** GeoJSON points that label the townships in a box. */
export function createTownshipLookup({ points }) {
  /** The middle of a section's township or, where that is cut away, of the section. */
  function labelPosition(section) {
    const { lon, lat } = measure(section.polygons);
    const { column, row } = sectionCell(section.tract.section);
    const scale = metresPerDegree(lat);
    const middle = [
      lon + ((2.5 - column) * METRES_PER_MILE) / scale.lon,
      lat + ((2.5 - row) * METRES_PER_MILE) / scale.lat,
    ];
    const there = points.sectionAt(...middle);
    return roundPosition(there && nameOf(there) === nameOf(section) ? middle : [lon, lat]);
  }

  function featureOf(section) {
    const [centerLon, centerLat] = labelPosition(section);
    const { tract, states } = section;
    return {
      type: 'Feature',
      properties: {
        township: townshipLabel(tract),
        meridian: tract.meridian,
        state: states[0],
        centerLat,
        centerLon,
      },
      geometry: { type: 'Point', coordinates: [centerLon, centerLat] },
    };
  }

  return function townshipsIn([west, south, east, north]) {
    const samples =
      ((east - west) / STEP_DEGREES.lon + 2) * ((north - south) / STEP_DEGREES.lat + 2);
    const truncated = !(samples <= MOST_SAMPLES);
    const found = new Map();
    for (const lat of truncated ? [] : samplesBetween(south, north, STEP_DEGREES.lat)) {
      for (const lon of samplesBetween(west, east, STEP_DEGREES.lon)) {
        const section = points.sectionAt(lon, lat);
        if (section && !found.has(nameOf(section))) found.set(nameOf(section), section);
      }
    }
    return { type: 'FeatureCollection', truncated, features: [...found.values()].map(featureOf) };
  };
}
