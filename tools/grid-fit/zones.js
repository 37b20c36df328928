const every = (step, from, to) =>
  Array.from({ length: (to - from) / step + 1 }, (_, index) => from + index * step);

const FIFTH = { meridian: 5, origin: [-91.052, 34.646] };
const SIXTH = { meridian: 6, origin: [-97.369, 40.002] };
const FIVES_SOUTH_FOURS_NORTH = [...every(5, -35, 0), ...every(4, 4, 44)];

/**
 * What is fitted as one piece. Territories are together only where their grids run on across the line.
 * `origin` is the initial point. `ranges` and `townships` reach past the land, west and south
 * negative; `correctionLines` are counted in townships from the base line.
 */
export const ZONES = [
  {
    ...FIFTH,
    territories: ['IA', 'SD fifth south'],
    ranges: [-81, 9],
    townships: [63, 100],
    correctionLines: [78, 88],
  },
  {
    ...FIFTH,
    territories: ['MN fifth', 'SD Big Stone'],
    ranges: [-53, -1],
    townships: [100, 170],
    correctionLines: every(4, 104, 164),
  },
  {
    ...FIFTH,
    territories: ['ND', 'SD fifth north'],
    ranges: [-109, -44],
    townships: [100, 165],
    correctionLines: every(4, 104, 160),
  },
  {
    ...FIFTH,
    territories: ['SD Lake Traverse', 'ND Lake Traverse'],
    ranges: [-57, -45],
    townships: [116, 131],
    correctionLines: every(4, 120, 128),
  },
  {
    ...SIXTH,
    territories: ['KS'],
    ranges: [-45, 27],
    townships: [-36, 0],
    correctionLines: FIVES_SOUTH_FOURS_NORTH,
  },
  {
    ...SIXTH,
    territories: ['NE', 'SD sixth'],
    ranges: [-61, 21],
    townships: [0, 47],
    correctionLines: FIVES_SOUTH_FOURS_NORTH,
  },
  {
    ...SIXTH,
    territories: ['CO sixth'],
    ranges: [-106, -39],
    townships: [-36, 13],
    correctionLines: FIVES_SOUTH_FOURS_NORTH,
  },
  {
    meridian: 7,
    origin: [-104.055, 43.996],
    territories: ['SD Black Hills'],
    ranges: [0, 34],
    townships: [-13, 24],
    correctionLines: every(4, -12, 20),
  },
  {
    meridian: 11,
    origin: [-103.002, 36.5],
    territories: ['OK Cimarron'],
    ranges: [0, 29],
    townships: [-1, 7],
    correctionLines: [4],
  },
  {
    meridian: 17,
    origin: [-97.247, 34.507],
    territories: ['OK Indian'],
    ranges: [-28, 29],
    townships: [-12, 30],
    correctionLines: every(4, -8, 28),
  },
  {
    meridian: 20,
    origin: [-111.66, 45.787],
    territories: ['MT'],
    ranges: [-37, 65],
    townships: [-18, 37],
    correctionLines: FIVES_SOUTH_FOURS_NORTH,
  },
  {
    meridian: 23,
    origin: [-106.894, 34.26],
    territories: ['CO New Mexico'],
    ranges: [-22, 15],
    townships: [30, 51],
    correctionLines: [34, ...every(4, 36, 48)],
  },
  {
    meridian: 31,
    origin: [-108.533, 39.106],
    territories: ['CO Ute'],
    ranges: [-3, 3],
    townships: [-4, 2],
    correctionLines: [],
  },
  {
    meridian: 46,
    origin: [-90.427, 42.507],
    territories: ['MN fourth'],
    ranges: [-34, 9],
    townships: [24, 72],
    correctionLines: [30, 40, 47, 52, 56, 60, 64],
  },
];
