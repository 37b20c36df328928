import fc from 'fast-check';
import { aliquot, landFields, less, makeTract, QUARTERS, SECTION, strip, union } from '#plss';
import { metresByAxis } from '../../src/geometry/lines.js';
import { Division } from '../../src/land/division.js';
import { drawTract } from '../../src/land/drawTract.js';

// Plats are drawn in feet from the south-west corner of a section in Kansas.
const ORIGIN = [-97.8541, 39.0019];
const FEET = metresByAxis(ORIGIN[1]).map((metres) => metres / 0.3048);
export const SQUARE_MILE = [[0, 0], [5280, 0], [5280, 5280], [0, 5280]]; // prettier-ignore
export const ADDRESS = { state: 'KS', meridian: 6, township: 12, townshipDir: 'S', range: 5, rangeDir: 'W' }; // prettier-ignore

export const polygonsThrough = (corners) => [
  [
    [...corners, corners[0]].map((feet) =>
      feet.map((each, axis) => ORIGIN[axis] + each / FEET[axis]),
    ),
  ],
];

export const feetOf = ({ lon, lat }) =>
  [lon, lat].map((degrees, axis) => (degrees - ORIGIN[axis]) * FEET[axis]);

/** A surveyed section by itself. `lots` are corners by number. */
export function plat(corners = SQUARE_MILE, { section = 14, lots = {} } = {}) {
  const rows = Object.entries(lots).map(([label, ring]) => ({
    type: 'L',
    label,
    polygons: polygonsThrough(ring),
  }));
  return new Division(
    {
      tract: makeTract({ ...ADDRESS, section }),
      polygons: polygonsThrough(corners),
      states: ['KS'],
      pieces: [],
    },
    { subdivisionsOf: () => rows, sectionsAt: () => [] },
  );
}

export const draw = (division, land, fields) =>
  drawTract(division, { ...landFields(land), ...fields }, () => division);

/** Sections whose corners and quarter corners are each up to 100 ft astray. */
export const anyOutline = fc
  .array(fc.integer({ min: -100, max: 100 }), { minLength: 16, maxLength: 16 })
  .map((shifts) =>
    [[0, 0], [1, 0], [2, 0], [2, 1], [2, 2], [1, 2], [0, 2], [0, 1]] // prettier-ignore
      .map((halves, index) => halves.map((half, axis) => half * 2640 + shifts[2 * index + axis])),
  );

export const anySide = fc.constantFrom('N', 'S', 'E', 'W');
const anyPart = fc.constantFrom(...QUARTERS, 'N2', 'S2', 'E2', 'W2');
export const anyAliquot = fc.array(anyPart, { maxLength: 2 }).map(aliquot);

/** No larger than a forty. */
export const anySize = fc.oneof(
  fc.record({ feet: fc.integer({ min: 30, max: 1000 }) }),
  fc.record({ acres: fc.integer({ min: 1, max: 30 }) }),
  fc.record({ share: fc.constantFrom(1 / 3, 2 / 3) }),
);

const anyStrip = fc.tuple(anySide, anySize, anyAliquot).map((each) => strip(...each));
const anyForty = fc.constantFrom(...QUARTERS.flatMap((a) => QUARTERS.map((b) => aliquot([a, b]))));

/** Lands whose words fix their outline. */
export const anyLand = fc.oneof(
  anyAliquot,
  anyStrip,
  fc.tuple(anySide, anyStrip).map(([side, land]) => strip(side, { share: 1 / 3 }, land)),
  anyStrip.map((cut) => less(cut.land, [cut])),
  fc.uniqueArray(anyForty, { minLength: 1, maxLength: 3 }).map((cuts) => less(SECTION, cuts)),
  fc.tuple(anyStrip, anyForty).map(union),
);
