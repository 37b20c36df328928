import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { GRID_FILE } from '../../../server/src/builtIn/builtIn.js';
import { containsPoint, metresPerDegree } from '#plss';
import { between } from '../../src/geometry/sideCorners.js';
import { Lattice } from '../../src/grid/lattice.js';
import { decodeModel } from '../../src/grid/modelFile.js';

const RUNS = { seed: 1796, numRuns: 300 };
const zones = decodeModel(readFileSync(GRID_FILE, 'utf8'));

const whole = (min, max) => fc.noBias(fc.integer({ min, max }));
const fraction = whole(1, 999).map((count) => count / 1000);

describe.each(zones.map((zone) => [zone.territories[0], new Lattice(zone)]))(
  'the lattice of %s',
  (_, lattice) => {
    const { west, east, south, north } = lattice.layout;
    // Clear of the lattice's ends, which a jog leaves ragged.
    const inset = east - west > 10 ? 12 : 1;
    const anyColumn = whole(west * 6 + inset, east * 6 - 1 - inset);
    const rowsBelowJogs = [...lattice.correctionLines].map((v) => v * 6 - 1);
    const anyRow = fc.oneof(
      whole(south * 6, north * 6 - 2),
      fc.constantFrom(south * 6, ...rowsBelowJogs),
    );

    function holdersOf([lon, lat]) {
      return [...lattice.cellsAround([lon, lat, lon, lat])].filter((cell) =>
        containsPoint([[lattice.ringOf(...cell)]], lon, lat),
      );
    }

    test('has no gap and no overlap along any line, correction lines included', () => {
      const check = (column, row, along, metresNorth) => {
        const [, , northEast, northWest] = lattice.ringOf(column, row);
        const [lon, edgeLat] = between(northWest, northEast, along);
        const point = [lon, edgeLat + metresNorth / metresPerDegree(edgeLat).lat];
        const holders = holdersOf(point);
        const found = lattice.cellAt(...point);
        expect(holders).toContainEqual([found.column, found.row]);
        expect(holders).toHaveLength(1);
      };
      // The southern side of a correction line is tucked under the northern by a few metres at most.
      const offsets = fc.constantFrom(-10, 0.001, 0.05, 1);
      fc.assert(fc.property(anyColumn, anyRow, fraction, offsets, check), RUNS);
    });

    test('gives a corner to exactly one section', () => {
      const check = (column, row) => {
        fc.pre(!lattice.correctionLines.has(row / 6));
        expect(lattice.cellAt(...lattice.ringOf(column, row)[0])).not.toBeNull();
        expect(holdersOf(lattice.ringOf(column, row)[0])).toHaveLength(1);
      };
      fc.assert(fc.property(anyColumn, whole(south * 6 + 1, north * 6 - 1), check), RUNS);
    });
  },
);
