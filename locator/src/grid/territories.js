// Where zones meet inside a state, as [lon, lat]. The lines follow rivers, county lines and guide
// meridians, and are good to a mile or two. Each area is closed beyond the state's border.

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
  [-100.73, 44.78], [-100.61, 44.68], [-100.62, 44.57], [-100.52, 44.55], [-100.58, 44.46],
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
  [-110, 38.7], [-105.6, 38.698], [-105.58, 38.26], [-105.6, 37.75], [-105.55, 37.45],
  [-105.72, 37.3], [-105.72, 36.5], [-110, 36.5],
]; // prettier-ignore

// Thirteen townships of the Grand Valley, in townships from the initial point.
const COLORADO_UTE = [
  [-3, 2], [-1, 2], [-1, 1], [1, 1], [1, 0], [2, 0], [2, -3], [3, -3], [3, -4], [2, -4], [2, -3],
  [1, -3], [1, -2], [0, -2], [0, -1], [-1, -1], [-1, 0], [-3, 0],
].map(([u, v]) => [-108.533 + u * 0.1116, 39.1064 + v * 0.087]); // prettier-ignore

const OKLAHOMA_PANHANDLE = [[-100, 36], [-100, 38], [-104, 38], [-104, 36]]; // prettier-ignore

// The Lake Traverse reservation was surveyed on its own, miles out of step with its neighbours.
const LAKE_TRAVERSE = [[-97.16, 44.94], [-96.84, 45.6], [-96.4, 45.88], [-97.54, 46.045]]; // prettier-ignore

// Between the reservation and Big Stone Lake, South Dakota carries on Minnesota's grid.
const BIG_STONE = [[-97.015, 45.24], [-96, 45.24], [-96, 45.6], [-96.84, 45.6]]; // prettier-ignore
const LAKE_TRAVERSE_AND_BIG_STONE = [
  LAKE_TRAVERSE[0],
  ...BIG_STONE.slice(0, 3),
  ...LAKE_TRAVERSE.slice(2),
];

// Iowa's townships run on across South Dakota, and end short on the parallel of its northern border.
const SOUTH_OF_IOWA_LINE = [[-102, 43.5], [-95, 43.5], [-95, 42], [-102, 42]]; // prettier-ignore

const SOUTH_DAKOTA_FIFTH = [...BLACK_HILLS_EAST, ...TRIPP_COUNTY_WEST, [-95, 42], [-95, 46.2]];
const SOUTH_DAKOTA_SIXTH = [...BLACK_HILLS_SOUTH, ...[...TRIPP_COUNTY_WEST].reverse()];
const BLACK_HILLS = [...BLACK_HILLS_EAST, ...BLACK_HILLS_SOUTH, [-105, 42.5], [-105, 46.2]];

/**
 * The ground that one zone governs in one state: what lies `inside` some rings and `outside`
 * others. `south` and `north` are limits of `v`, for a state line that is a township line.
 */
export const TERRITORIES = {
  'CO sixth': { state: 'CO', outside: [COLORADO_NEW_MEXICO, COLORADO_UTE] },
  'CO New Mexico': { state: 'CO', inside: [COLORADO_NEW_MEXICO] },
  'CO Ute': { state: 'CO', inside: [COLORADO_UTE] },
  IA: { state: 'IA' },
  KS: { state: 'KS' },
  'MN fifth': { state: 'MN', outside: [MINNESOTA_FOURTH] },
  'MN fourth': { state: 'MN', inside: [MINNESOTA_FOURTH] },
  MT: { state: 'MT' },
  NE: { state: 'NE' },
  ND: { state: 'ND', outside: [LAKE_TRAVERSE], south: 128 },
  'ND Lake Traverse': { state: 'ND', inside: [LAKE_TRAVERSE] },
  'OK Cimarron': { state: 'OK', inside: [OKLAHOMA_PANHANDLE] },
  'OK Indian': { state: 'OK', outside: [OKLAHOMA_PANHANDLE] },
  'SD fifth south': { state: 'SD', inside: [SOUTH_DAKOTA_FIFTH, SOUTH_OF_IOWA_LINE] },
  'SD fifth north': {
    state: 'SD',
    inside: [SOUTH_DAKOTA_FIFTH],
    outside: [LAKE_TRAVERSE_AND_BIG_STONE],
    north: 128,
  },
  'SD Big Stone': { state: 'SD', inside: [BIG_STONE], south: 120 },
  'SD Lake Traverse': { state: 'SD', inside: [LAKE_TRAVERSE] },
  'SD sixth': { state: 'SD', inside: [SOUTH_DAKOTA_SIXTH] },
  'SD Black Hills': { state: 'SD', inside: [BLACK_HILLS] },
};
