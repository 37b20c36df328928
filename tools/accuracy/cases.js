// Each row of cases.jsonl is a text with what its answer must hold, on the built-in grid.
import { isDeepStrictEqual } from 'node:util';
import { containsPoint, polygonsOf } from '#plss';
import { feetFrom, sectionOf } from './inSection.js';
import { attempt, readJsonLines, withImported } from './reference.js';

export const CASES = readJsonLines(new URL('./cases.jsonl', import.meta.url));

const distinct = (values) => [...new Set(values)];
const destinationOf = ({ point, centerLat, centerLon }) =>
  point ?? { lat: centerLat, lon: centerLon };

/** Each takes the expected value, and the answer with `first`, its first tract, and `allNotices`. */
const CHECKS = {
  sections: (sections, { tracts }) =>
    isDeepStrictEqual(distinct(tracts.map(({ tract }) => tract.section)), sections),
  counties: (counties, { tracts }) =>
    isDeepStrictEqual(distinct(tracts.map(({ county }) => county)), counties),
  acres: (acres, { areaAcres }) => Math.abs(areaAcres / acres - 1) <= 0.05,
  at: (at, { first }, lookup) => feetFrom(lookup, first, destinationOf(first), at) <= 120,
  point: (point, { first }) => isDeepStrictEqual([first.point?.lat, first.point?.lon], point),
  inside: (_, { first }, lookup) =>
    first.point &&
    containsPoint(polygonsOf(sectionOf(lookup, first).polygon), first.point.lon, first.point.lat),
  extent: (extent, { tracts }) =>
    tracts.some((tract) => tract.extent === 'within') === (extent === 'within'),
  quiet: (_, { allNotices }) => allNotices.length === 0,
  quietSections: (sections, { tracts }) =>
    tracts
      .filter(({ tract }) => sections.includes(tract.section))
      .every(({ notices, extent }) => notices.length === 0 && extent === 'exact'),
  notice: (word, { tracts }) =>
    tracts.every(({ notices }) => notices.some((notice) => notice.includes(word))),
  doubt: (_, { allNotices }) => allNotices.length > 0,
};

/** The fields of a case that its answer does not satisfy. */
export function missesOf(lookup, row) {
  const answer = attempt(() => lookup.locateAll(row.text));
  const refusal = answer.refused ?? answer.tracts.find(({ error }) => error)?.error.code;
  if (refusal) return row.doubt || row.orDoubt ? [] : [refusal];
  const allNotices = [answer, ...answer.tracts].flatMap(({ notices }) => notices);
  if (row.orDoubt && allNotices.length > 0) return [];
  const seen = { ...answer, first: answer.tracts[0], allNotices };
  return Object.keys(CHECKS).filter(
    (field) => field in row && !CHECKS[field](row[field], seen, lookup),
  );
}

export const report = () =>
  withImported([], (lookup) => {
    const failures = CASES.map((row) => [missesOf(lookup, row), row.text]).filter(
      ([misses]) => misses.length > 0,
    );
    console.log(
      `\nCases that hold (model-labelled): ${CASES.length - failures.length} of ${CASES.length}`,
    );
    for (const [misses, text] of failures)
      console.log(`    ${misses.join(', ')}: ${JSON.stringify(text)}`);
  });
