import { boundsOf, boundsOverlap, containsPoint, MERIDIANS, STATES, statesOfMeridian } from '#plss';
import { unite } from '../../survey/geometry/clip.js';
import { acresOf, metresToEdge, padBounds, roundTo } from '../../survey/geometry/measure.js';

// A "place" is one real section: `{tract, polygons, states, pieces, accuracyM}`. Surveyed places have
// `pieces`, one record a state; estimated ones have `accuracyM`.

const RIVER_WIDTH_M = 800;
const LARGEST_CUT_SECTION_ACRES = 1000;
const ALL_MERIDIANS = Object.keys(MERIDIANS).map(Number);
const STATES_BY_MERIDIAN = new Map(ALL_MERIDIANS.map((code) => [code, statesOfMeridian(code)]));
// Half a metre each way: enough to step off a boundary line or across a rounding gap.
const NUDGES = [0, 5e-6, -5e-6].flatMap((east) => [0, 5e-6, -5e-6].map((north) => [east, north]));

const sameCodes = (a, b) => a.townshipDup === b.townshipDup && a.sectionDup === b.sectionDup;
const adjoins = (a, b) =>
  boundsOverlap(padBounds(boundsOf(a.polygons), RIVER_WIDTH_M), boundsOf(b.polygons));

// Along the Kansas-Colorado line both states have a whole section of the same name.
const areOneSection = (a, b) =>
  sameCodes(a.tract, b.tract) &&
  adjoins(a, b) &&
  acresOf(a.polygons) + acresOf(b.polygons) < LARGEST_CUT_SECTION_ACRES;

/** Joins the pieces of a section that a state line cuts. */
function surveyedPlaces(records) {
  const groups = [];
  for (const record of records) {
    const group = groups.find((pieces) => pieces.some((piece) => areOneSection(piece, record)));
    if (group) group.push(record);
    else groups.push([record]);
  }
  return groups.map((pieces) => ({
    tract: pieces[0].tract,
    polygons: unite(pieces),
    states: pieces.map(({ tract }) => tract.state),
    pieces,
  }));
}

/** Every complete address that a tract with a missing meridian or direction could mean. */
function addressesOf(tract) {
  if (tract.meridian && tract.townshipDir && tract.rangeDir) return [tract];
  const meridians = tract.state ? STATES[tract.state].meridians : ALL_MERIDIANS;
  return (tract.meridian ? [tract.meridian] : meridians).flatMap((meridian) =>
    [...(tract.townshipDir ?? 'NS')].flatMap((townshipDir) =>
      [...(tract.rangeDir ?? 'EW')].map((rangeDir) => ({
        ...tract,
        meridian,
        townshipDir,
        rangeDir,
      })),
    ),
  );
}

/** Finds sections in the survey store first, and in the grid where the store cannot say. */
export function createPlaceFinder({ store, grid }) {
  const isOpen = (state) => !store.isComplete(state);

  /** A grid record as a place, in those of its states that the store has not settled. */
  function estimatedPlace(record, stored) {
    const states = record.states.filter(
      (state) => isOpen(state) && !stored.some(({ tract }) => tract.state === state),
    );
    if (states.length === 0) return null;
    const ring = record.polygons[0][0].map(([lon, lat]) => [roundTo(6, lon), roundTo(6, lat)]);
    return { tract: record.tract, polygons: [[ring]], states, accuracyM: record.accuracyM };
  }

  const unstoredPlace = (record) => estimatedPlace(record, store.findSections(record.tract));

  function atAddress(address) {
    const stored = store.findSections(address);
    const places = surveyedPlaces(stored);
    if (!STATES_BY_MERIDIAN.get(address.meridian).some(isOpen)) return places;
    for (const record of grid.findSections(address)) {
      const place = estimatedPlace(record, stored);
      const isStored = (piece) =>
        record.states.includes(piece.tract.state) || areOneSection(piece, record);
      if (place && !stored.some(isStored)) places.push(place);
    }
    return places;
  }

  /** Every section that fits a tract, whatever its duplicate codes. */
  function fitting(tract) {
    const places = [];
    for (const address of addressesOf(tract)) places.push(...atAddress(address));
    return tract.state ? places.filter(({ states }) => states.includes(tract.state)) : places;
  }

  /** Whether a section that is nowhere to be found might be in a state that is not yet imported. */
  function couldBeMissing(tract) {
    return addressesOf(tract).some((address) => {
      const township = Math.ceil(address.township);
      const range = Math.ceil(address.range);
      return [1, 6, 31, 36]
        .flatMap((section) => grid.findSections({ ...address, township, range, section }))
        .flatMap(({ states }) => states)
        .some((state) => isOpen(state) && (!tract.state || state === tract.state));
    });
  }

  /** The surveyed sections at a point: more than one only where surveys overlap. */
  function surveyedAt(lon, lat) {
    const places = [];
    for (const [east, north] of NUDGES) {
      const holdsPoint = ({ polygons }) => containsPoint(polygons, lon + east, lat + north);
      for (const records of store.namesakesAround(lon + east, lat + north)) {
        places.push(...surveyedPlaces(records).filter(holdsPoint));
      }
      if (places.length > 0) break;
    }
    return places;
  }

  /** The estimated section at a point that no surveyed section holds. */
  function estimatedAt(lon, lat) {
    const [record] = grid.sectionsAt(lon, lat);
    if (!record) return null;
    const nearby = grid.sectionsIn(padBounds([lon, lat, lon, lat], 2 * record.accuracyM), 100);
    const holdsPoint = ({ polygons }) => containsPoint(polygons, lon, lat);
    // A forty or lot imported without its section knows better than the grid.
    const surveyedPart = nearby.find(({ tract }) => store.subdivisionsOf(tract).some(holdsPoint));
    const own = unstoredPlace(surveyedPart ?? record);
    if (own) return own;
    // The survey says that the point is not in that section, so it can only be in an estimated neighbour.
    const metresTo = (place) => (holdsPoint(place) ? 0 : metresToEdge(place.polygons, lon, lat));
    return nearby
      .map(unstoredPlace)
      .filter((place) => place && metresTo(place) <= place.accuracyM)
      .sort((a, b) => metresTo(a) - metresTo(b))[0];
  }

  return { fitting, couldBeMissing, surveyedAt, estimatedAt, unstoredPlace };
}
