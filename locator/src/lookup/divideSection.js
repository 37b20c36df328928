import {
  containsPoint,
  describeLots,
  describeParts,
  invalidQuery,
  metresToEdge,
  partBox,
} from '#plss';
import { unite } from '../geometry/clip.js';
import { calledPosition, cutBox, fortyAt } from '../geometry/cut.js';
import { frameSection } from '../geometry/frame.js';
import { roundTo } from '../geometry/measure.js';
import {
  aliquotsFilling,
  piecesFilling,
  readSubdivisions,
  regularForties,
  subdivisionAt,
} from '../geometry/subdivisions.js';

const ON_THE_LINE_M = 15;
const BASES_WEAKEST_FIRST = ['estimated', 'computed', 'surveyed'];

const once = (compute) => {
  let value;
  return () => (value ??= compute());
};

const isOnOrIn = (polygons, lon, lat) =>
  containsPoint(polygons, lon, lat) || metresToEdge(polygons, lon, lat) < ON_THE_LINE_M;

/** Divides one section: the land that a tract names in it, and the forty or lot at a point. */
export function divideSection(section, survey) {
  const isSurveyed = section.pieces !== undefined;
  const subdivisions = once(() =>
    readSubdivisions(
      section.states.flatMap((state) => survey.subdivisionsOf({ ...section.tract, state })),
    ),
  );
  const frame = once(() =>
    frameSection({
      polygons: section.polygons,
      section: section.tract.section,
      forties: isSurveyed ? regularForties(subdivisions()) : [],
      hasNeighbourAt: (lon, lat) =>
        !isSurveyed ||
        survey
          .sectionsAt(lon, lat)
          .some(
            ({ tract }) =>
              tract.meridian === section.tract.meridian && section.states.includes(tract.state),
          ),
    }),
  );
  const wholeAs = (tract, notices) => ({
    polygons: section.polygons,
    basis: isSurveyed ? 'surveyed' : 'estimated',
    tract,
    notices,
  });

  /** `{polygons, basis, notice}`, or `{refusal}` with the reason that the part cannot be shown. */
  function findParts(parts) {
    const box = partBox(parts);
    const surveyed = (pieces) => ({ polygons: unite(pieces), basis: 'surveyed' });
    const aliquots = aliquotsFilling(subdivisions(), box);
    if (aliquots && !aliquots.some((piece) => piece.isRemainder)) return surveyed(aliquots);

    const name = `The ${describeParts(parts)}`;
    if (!frame()) return { refusal: `${name} cannot be placed in this irregular section` };
    const cut = cutBox(frame(), box);
    if (cut.length === 0) return { refusal: `${name} is not in this fractional section` };
    const pieces = (isSurveyed && piecesFilling(subdivisions(), box, frame(), cut)) || aliquots;
    if (pieces) return surveyed(pieces);
    return {
      polygons: cut,
      basis: isSurveyed ? 'computed' : 'estimated',
      notice:
        frame().isFractional &&
        'This section is fractional; the part is measured from the section lines that remain',
    };
  }

  function findLots(lots) {
    const pieces = subdivisions().filter(({ lot }) => lots.includes(lot));
    const missing = lots.filter((lot) => !pieces.some((piece) => piece.lot === lot));
    if (missing.length === 0) return { polygons: unite(pieces), basis: 'surveyed' };
    const verb = missing.length > 1 ? 'are' : 'is';
    return { refusal: `${describeLots(missing)} ${verb} not in the survey data` };
  }

  function pointAt(lon, lat) {
    const { parts, lot } = subdivisionAt(subdivisions(), lon, lat) ?? {
      parts: frame() ? fortyAt(frame(), lon, lat) : [],
      lot: null,
    };
    return { lat, lon, parts, lot };
  }

  function namedLand(tract) {
    const found = [];
    if (tract.parts.length > 0) found.push(findParts(tract.parts));
    if (tract.lots.length > 0) found.push(findLots(tract.lots));
    if (found.length === 0) return wholeAs(tract, []);

    const refusals = found.map(({ refusal }) => refusal).filter(Boolean);
    if (refusals.length > 0) {
      const notices = refusals.map((refusal) => `${refusal}; showing the section`);
      return wholeAs({ ...tract, parts: [], lots: [] }, notices);
    }
    return {
      polygons: unite(found),
      basis: BASES_WEAKEST_FIRST.find((basis) => found.some((piece) => piece.basis === basis)),
      tract,
      notices: found.map(({ notice }) => notice).filter(Boolean),
    };
  }

  function withCalledPoint(land) {
    const { footage, parts, lots } = land.tract;
    const calls = footage.map(({ feet, from }) => `${feet} F${from}L`).join(' ');
    if (!frame()) throw invalidQuery(`"${calls}" cannot be measured in this irregular section`);
    const [lon, lat] = calledPosition(frame(), footage).map((degrees) => roundTo(6, degrees));
    if (!isOnOrIn(section.polygons, lon, lat)) {
      throw invalidQuery(`"${calls}" falls outside the section; check the footages`);
    }
    const called = { ...land, point: pointAt(lon, lat) };
    if (isOnOrIn(land.polygons, lon, lat)) return called;
    const name = parts.length > 0 ? `the ${describeParts(parts)}` : describeLots(lots);
    return { ...called, notices: [...land.notices, `The footage call falls outside ${name}`] };
  }

  /** `{tract, polygons, basis, notices, point}`. Its tract is what was found, which may be less exact. */
  function landOf({ parts, lots, footage }) {
    const tract = { ...section.tract, parts, lots };
    if (!footage) return namedLand(tract);
    const land = withCalledPoint(namedLand({ ...tract, footage }));
    // Surveyed lots can stand in an estimated section, whose lines the call is measured from.
    return isSurveyed ? land : { ...land, basis: 'estimated' };
  }

  return { landOf, pointAt };
}
