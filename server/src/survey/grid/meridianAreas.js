// Where meridians meet inside a state, as [lon, lat]. The lines follow rivers, county lines and
// guide meridians and are good to about a mile. Each area is closed beyond the state's border.

const MINNESOTA_FOURTH = [
  // Up the Mississippi, taking in three ranges on its west bank at Minneapolis.
  [-92.4, 44.73], [-92.85, 44.75], [-93.02, 44.776], [-93.329, 44.776], [-93.329, 45.035],
  [-93.28, 45.04], [-93.28, 45.12], [-93.39, 45.19], [-93.57, 45.29], [-93.79, 45.31],
  [-94.05, 45.42], [-94.14, 45.48], [-94.15, 45.56], [-94.2, 45.62], [-94.24, 45.74],
  [-94.35, 45.82], [-94.38, 45.96], [-94.33, 46.08], [-94.38, 46.18], [-94.34, 46.27],
  [-94.21, 46.36], [-94.13, 46.45], [-94.05, 46.53], [-93.95, 46.57], [-93.81, 46.55],
  // North along the third guide meridian.
  [-93.776, 46.59], [-93.776, 47.9], [-93.81, 48.7], [-88, 48.7], [-88, 44.73],
]; // prettier-ignore

// Down the Missouri from North Dakota, then round Lower Brule to the White River.
const BLACK_HILLS_EAST = [
  [-100.55, 46.2], [-100.51, 45.94], [-100.42, 45.88], [-100.32, 45.72], [-100.43, 45.65],
  [-100.49, 45.55], [-100.33, 45.46], [-100.28, 45.37], [-100.32, 45.28], [-100.26, 45.24],
  [-100.31, 45.13], [-100.28, 45.02], [-100.42, 45.01], [-100.41, 44.9], [-100.53, 44.77],
  [-100.7, 44.78], [-100.61, 44.68], [-100.62, 44.57], [-100.52, 44.55], [-100.58, 44.46],
  [-100.4, 44.44], [-100.36, 44.36], [-100.16, 44.33], [-100.16, 44.28], [-100.37, 44.28],
  [-100.34, 43.71],
]; // prettier-ignore

// Up the White River, then round Pine Ridge to Nebraska.
const BLACK_HILLS_SOUTH = [
  [-100.34, 43.71], [-100.55, 43.72], [-100.7, 43.73], [-100.9, 43.79], [-101.06, 43.84],
  [-101.23, 43.79], [-101.5, 43.75], [-101.75, 43.72], [-101.98, 43.69], [-102.14, 43.69],
  [-102.81, 43.69], [-102.9, 43.6], [-103, 43.48], [-103, 42.5],
]; // prettier-ignore

const TRIPP_COUNTY_WEST = [[-100.34, 43.71], [-100.23, 43.71], [-100.2, 42.5]]; // prettier-ignore

const COLORADO_NEW_MEXICO = [
  [-110, 38.68], [-105.6, 38.69], [-105.58, 38.26], [-105.6, 37.75], [-105.55, 37.45],
  [-105.72, 37.3], [-105.72, 36.5], [-110, 36.5],
]; // prettier-ignore

// Thirteen townships of the Grand Valley, in townships from the initial point.
const COLORADO_UTE = [
  [-3, 2], [-1, 2], [-1, 1], [1, 1], [1, 0], [2, 0], [2, -3], [3, -3], [3, -4], [2, -4], [2, -3],
  [1, -3], [1, -2], [0, -2], [0, -1], [-1, -1], [-1, 0], [-3, 0],
].map(([u, v]) => [-108.533 + u * 0.1116, 39.1064 + v * 0.087]); // prettier-ignore

const OKLAHOMA_PANHANDLE = [[-100, 36], [-100, 38], [-104, 38], [-104, 36]]; // prettier-ignore

const backwards = (line) => [...line].reverse();

/** By `STATE MERIDIAN`: the rings that a survey lies `inside` and `outside`. */
export const MERIDIAN_AREAS = {
  'CO 6': { outside: [COLORADO_NEW_MEXICO, COLORADO_UTE] },
  'CO 23': { inside: [COLORADO_NEW_MEXICO] },
  'CO 31': { inside: [COLORADO_UTE] },
  'MN 5': { outside: [MINNESOTA_FOURTH] },
  'MN 46': { inside: [MINNESOTA_FOURTH] },
  'OK 11': { inside: [OKLAHOMA_PANHANDLE] },
  'OK 17': { outside: [OKLAHOMA_PANHANDLE] },
  'SD 5': { inside: [[...BLACK_HILLS_EAST, ...TRIPP_COUNTY_WEST, [-95, 42], [-95, 46.2]]] },
  'SD 6': { inside: [[...BLACK_HILLS_SOUTH, ...backwards(TRIPP_COUNTY_WEST)]] },
  'SD 7': { inside: [[...BLACK_HILLS_EAST, ...BLACK_HILLS_SOUTH, [-105, 42.5], [-105, 46.2]]] },
};

/** State lines that are township lines, as limits of `v`. They are sharper than any outline. */
export const TOWNSHIP_LIMITS = {
  'IA 5': { north: 100 },
  'KS 6': { north: 0 },
  'MN 5': { south: 100 },
  'ND 5': { south: 128 },
  'NE 6': { south: 0 },
  'SD 5': { north: 128 },
};
