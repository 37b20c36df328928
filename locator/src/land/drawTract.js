import { describeLots, describeParts, distanceMetres, landOf, METRES_PER_MILE } from '#plss';
import { measure } from '../geometry/measure.js';
import { acreageNotices, contradicts } from './acreage.js';
import { calledPosition, isOnOrIn } from './calledPoint.js';
import { Draft } from './drawLand.js';

// The odd acres of a township lie in its lots, which the usual numbering draws without them.
const USUAL_LOT_TOLERANCE = 0.25;

// Older records are in NAD27, which is about this far from today's datum.
const DATUM_SHIFT_M = 30;

const isWholeSection = ({ parts, lots, land, footage, point }) =>
  parts.length === 0 && lots.length === 0 && !land && !footage && !point;

/** The section's full address, with the land and the point that were asked for. */
export function tractIn(section, { parts, lots, land, footage, point }) {
  const tract = { ...section.tract, parts, lots };
  if (footage) tract.footage = footage;
  if (land) tract.land = land;
  if (point) tract.point = point;
  return tract;
}

function nameOf({ parts, lots, land }) {
  if (land || parts.length + lots.length === 0) return 'this land';
  return parts.length > 0 ? `the ${describeParts(parts)}` : describeLots(lots);
}

/** Coordinates beside a description are a second witness, so they count only where the two agree. */
function addGivenPoint(land, { division, notices }, [lon, lat]) {
  if (isOnOrIn(land.polygons, lon, lat, DATUM_SHIFT_M + (division.section.accuracyM ?? 0))) {
    land.point = division.pointAt(lon, lat);
    return;
  }
  delete land.tract.point;
  const miles = distanceMetres({ lon, lat }, measure(land.polygons)) / METRES_PER_MILE;
  notices.add(
    `Did not use the coordinates ${lat}, ${lon}: they are off this land, ${miles.toFixed(1)} miles from its centre`,
  );
}

function addCalledPoint(land, draft) {
  const { division, notices } = draft;
  const position = calledPosition(draft, land.tract);
  if (!position) {
    notices.add('The point cannot be placed without the land that it is measured from');
    return;
  }
  if (land.tract.point?.lat !== undefined) return addGivenPoint(land, draft, position);

  const [lon, lat] = position;
  const isInSection = isOnOrIn(division.section.polygons, lon, lat);
  const point = isInSection ? division.pointAt(lon, lat) : { lat, lon, parts: [], lot: null };
  land.point = { ...point, called: true };
  // Surveyed lots can stand in an estimated section, whose lines the call is measured from.
  if (!division.isSurveyed) land.basis = 'estimated';
  if (!isOnOrIn(land.polygons, lon, lat)) {
    const call = land.tract.point?.corner ? 'point' : 'footage call';
    notices.add(`The ${call} falls outside ${nameOf(land.tract)}`);
  }
}

/** An outline with much more land than the text says can only hold that land. */
function checkAcreage(land, draft, notices = []) {
  const { statedAcres } = land;
  const { acres } = measure(land.polygons);
  const tolerance = draft.usualLots.size > 0 ? USUAL_LOT_TOLERANCE : undefined;
  if (!contradicts(statedAcres, acres, tolerance)) return;
  if (!land.isExact && statedAcres < acres) return;
  if (statedAcres < acres) land.isExact = false;
  for (const notice of acreageNotices(statedAcres, acres, notices)) draft.notices.add(notice);
}

/**
 * What a tract names in a section: `{tract, polygons, basis, isExact, notices}`, and `point`,
 * `statedAcres` and `traverse` where they apply. For `divisionOf`, see `Draft`.
 */
export function drawTract(division, asked, divisionOf) {
  const { section } = division;
  const { statedAcres } = asked;
  if (isWholeSection(asked) && !statedAcres) {
    const { polygons, basis } = division.whole();
    return { tract: section.tract, polygons, basis, isExact: true, notices: [] };
  }

  const draft = new Draft(division, divisionOf, asked);
  const drawn = draft.draw(landOf(asked));
  const land = {
    ...(drawn.polygons.length > 0 ? drawn : { ...division.whole(), isExact: false }),
    tract: tractIn(section, asked),
    statedAcres: statedAcres ?? undefined,
    traverse: draft.traverse,
  };
  const showsSection = !land.isExact && land.polygons === section.polygons;
  if (showsSection && draft.refusals.size > 0) {
    Object.assign(land.tract, { parts: [], lots: [], land: landOf(asked) });
  }
  if (statedAcres) checkAcreage(land, draft, asked.notices);
  if (asked.footage || asked.point) addCalledPoint(land, draft);
  land.notices = draft.sentences(showsSection);
  return land;
}
