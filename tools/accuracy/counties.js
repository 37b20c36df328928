import path from 'node:path';
import { distanceMetres, formatMtrs, makeTract } from '#plss';
import { loadBoundaries } from '../../server/src/builtIn/builtIn.js';
import { createCountyIndex } from '../../locator/src/counties/countyIndex.js';
import { groupBy } from '../grid-fit/statistics.js';
import { attempt, readCsv, share, withImported } from './reference.js';

const COUNTIES = loadBoundaries().counties;
const SAME_PLACE_M = 2000;
const NEAR_LINE_M = 1600;

const comparable = (name) =>
  name
    .toLowerCase()
    .replace(/^saint/, 'st')
    .replace(/county$|[^a-z]/g, '');

function causeOfMiss({ row, result }, countyIndex) {
  const isNamed = ({ name }) => comparable(name) === comparable(row.county);
  if (!COUNTIES.some(isNamed)) return 'the record names no real county (a misspelling)';
  if (result.refused) return `the section is refused (${result.refused})`;
  const center = { lat: result.centerLat, lon: result.centerLon };
  if (distanceMetres(center, { lat: Number(row.lat), lon: Number(row.lon) }) > SAME_PLACE_M) {
    return "the record's own coordinates are over 2 km from its section";
  }
  return countyIndex.near(center, NEAR_LINE_M).some(isNamed)
    ? 'the section is within a mile of the line of the county on record'
    : 'the county on record is over a mile from the section and from its coordinates';
}

export async function report(referenceDir) {
  const rows = readCsv(path.join(referenceDir, 'control-points.csv')).filter(
    ({ section, county }) => section && county,
  );
  const countyIndex = createCountyIndex(COUNTIES, { isFine: false });

  await withImported([], (lookup) => {
    const checks = rows.map((row) => {
      const { meridian, township, townshipDir, range, rangeDir, section, state } = row;
      const tract = makeTract({ meridian, township, townshipDir, range, rangeDir, section });
      const result = attempt(() => lookup.locateText(formatMtrs(tract), { state }));
      return { row, result, agrees: comparable(result.county ?? '') === comparable(row.county) };
    });

    console.log('\nCounties, from the built-in grid and boundaries');
    for (const [title, group] of [
      [
        'Records of a whole section',
        checks.filter(({ row }) => !row.part && row.kind === 'centre'),
      ],
      [
        'With those of a point or lot somewhere in a section',
        checks.filter(({ row }) => !row.part),
      ],
      ['With those of a named part, asking for its whole section', checks],
    ]) {
      const misses = group.filter(({ agrees }) => !agrees);
      console.log(`  ${title}: ${share(group.length - misses.length, group.length)}`);
      for (const [cause, { length }] of groupBy(misses, (miss) => causeOfMiss(miss, countyIndex))) {
        console.log(`    ${String(length).padStart(4)}  ${cause}`);
      }
    }
  });
}
