// A section here is `{record, center, territories}`: what callers get, and what chooses among rivals.
import { boundsOf, distanceMetres } from '#plss';
import { measure } from '../geometry/measure.js';
import { tractOfCell } from './cells.js';
import { NO_SLACK } from './territory.js';

// Where zones overlap, a section keeps the ground this close to its centre, whoever governs it.
const CENTER_CLAIM_M = 10;

export const metresBetween = (from, to) =>
  distanceMetres({ lon: from[0], lat: from[1] }, { lon: to[0], lat: to[1] });

const roundUp = (metres) => Math.ceil(metres / 10) * 10;
const distinct = (values) => [...new Set(values)];

function centerOfRing(ring) {
  const { lon, lat } = measure([[ring]]);
  return [lon, lat];
}

function build({ meridian, column, row }, ring, accuracyM, territories) {
  const center = centerOfRing(ring);
  const states =
    territories.length === 1
      ? [territories[0].state]
      : distinct(deepestFirst(territories, center).map(({ state }) => state));
  const tract = tractOfCell(states[0], meridian, column, row);
  return {
    record: { tract, polygons: [[ring]], accuracyM, states, territories },
    center,
    territories,
  };
}

function deepestFirst(territories, center) {
  const depthIn = (territory) => territory.depthAt(...center, NO_SLACK);
  return [...territories].sort((a, b) => depthIn(b) - depthIn(a));
}

/** One section from the zones that agree on it: one, or two that meet at a state line. */
export function sectionFrom(zones, column, row) {
  const name = { meridian: zones[0].meridian, column, row };
  if (zones.length === 1) {
    const [zone] = zones;
    const ring = zone.lattice.ringOf(column, row);
    const accuracyM = zone.lattice.radiusOf(column, row);
    return build(name, ring, accuracyM, zone.territoriesOf(column, row));
  }
  // The box round both estimates leaves no gap against either zone's next section.
  const pieces = zones.map((zone) => sectionFrom([zone], column, row));
  const [west, south, east, north] = boundsOf(pieces.flatMap(({ record }) => record.polygons));
  const ring = [[west, south], [east, south], [east, north], [west, north], [west, south]]; // prettier-ignore
  const territories = pieces.flatMap((piece) => piece.territories);
  return build(name, ring, radiusReaching(pieces, centerOfRing(ring)), territories);
}

const radiusReaching = (sections, from) =>
  Math.max(
    ...sections.map(
      ({ record, center }) => record.accuracyM + roundUp(metresBetween(from, center)),
    ),
  );

/**
 * Zones that are out of step can each put one name near their common edge. The estimate that is
 * deepest in its own ground answers for all, with a radius that reaches the others.
 */
export function recordForRivals(sections) {
  if (sections.length === 1) return sections[0].record;
  const depthOf = ({ center, territories }) =>
    Math.max(...territories.map((territory) => territory.depthAt(...center, NO_SLACK)));
  const ranked = [...sections].sort((a, b) => depthOf(b) - depthOf(a));
  return {
    ...ranked[0].record,
    accuracyM: radiusReaching(ranked, ranked[0].center),
    states: distinct(ranked.flatMap(({ record }) => record.states)),
  };
}

/** Of sections that overlap at a point, the one whose zone governs it, and then the nearest. */
export function sectionGoverning(sections, lon, lat) {
  if (sections.length === 1) return sections[0];
  const ranked = sections.map((section) => {
    const distance = metresBetween(section.center, [lon, lat]);
    const governs =
      distance < CENTER_CLAIM_M || section.territories.some(({ holds }) => holds(lon, lat));
    return { section, distance, governs };
  });
  return ranked.sort((a, b) => b.governs - a.governs || a.distance - b.distance)[0].section;
}
