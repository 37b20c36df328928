import { containsPoint, describeTract, formatMtrs, geometryOf, MERIDIANS } from '#plss';
import { centerOf, roundTo } from '../geometry/measure.js';

const SLIVER_ACRES = 40;

/** Coarse county lines cannot say which side of a state line land is on, but the survey's pieces can. */
function statesToSearch(section, center, countyIndex) {
  if (countyIndex.isFine || section.states.length === 1) return section.states;
  const piece = section.pieces?.find(({ polygons }) =>
    containsPoint(polygons, center.lon, center.lat),
  );
  return piece ? [piece.tract.state] : section.states;
}

function cautionsAbout(section, land, center) {
  const cautions = [...land.notices];
  if (land.polygons === section.polygons && center.acres < SLIVER_ACRES) {
    const size = center.acres < 1.5 ? 'an acre or less' : `only ${Math.round(center.acres)} acres`;
    cautions.push(`The survey data has ${size} of this section`);
  }
  if (!center.isCentroid && !land.point?.called) {
    cautions.push('The middle of this shape is off the land, so a point inside it is used');
  }
  return cautions;
}

/** The API's LandResult for land in a section, as `drawTract` gives it. */
export function landResult(section, land, countyIndex) {
  const center = centerOf(land.polygons);
  const states = statesToSearch(section, center, countyIndex);
  const counties = countyIndex.of(land.polygons, center, states);
  const state = counties[0]?.state ?? states[0];
  const tract = land.tract.state === state ? land.tract : { ...land.tract, state };
  return {
    description: describeTract(tract),
    mtrs: formatMtrs(tract),
    state,
    county: counties[0]?.name ?? null,
    counties: counties.map(({ name }) => name),
    meridianName: MERIDIANS[tract.meridian].name,
    centerLat: center.lat,
    centerLon: center.lon,
    polygon: geometryOf(land.polygons),
    areaAcres: roundTo(2, center.acres),
    statedAcres: land.statedAcres,
    extent: land.isExact ? 'exact' : 'within',
    basis: land.basis,
    accuracyM: land.basis === 'estimated' ? section.accuracyM : undefined,
    tract,
    point: land.point,
    traverse: land.traverse,
    notices: cautionsAbout(section, land, center),
  };
}
