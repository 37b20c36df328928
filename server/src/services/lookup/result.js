import { containsPoint, describeTract, formatMtrs, geometryOf, MERIDIANS } from '#plss';
import { centreOf, roundTo } from '../../survey/geometry/measure.js';

/** Coarse county lines cannot say which side of a state line land is on, but the survey's pieces can. */
function statesToSearch(place, centre, countyIndex) {
  if (countyIndex.isFine || place.states.length === 1) return place.states;
  const piece = place.pieces?.find(({ polygons }) =>
    containsPoint(polygons, centre.lon, centre.lat),
  );
  return piece ? [piece.tract.state] : place.states;
}

/** The API's LandResult for land in a place. */
export function landResult(place, land, countyIndex) {
  const centre = centreOf(land.polygons);
  const states = statesToSearch(place, centre, countyIndex);
  const counties = countyIndex.of(land.polygons, centre, states);
  const state = counties[0]?.state ?? states[0];
  const tract = { ...land.tract, state };
  return {
    description: describeTract(tract),
    mtrs: formatMtrs(tract),
    state,
    county: counties[0]?.name ?? null,
    counties: counties.map(({ name }) => name),
    meridianName: MERIDIANS[tract.meridian].name,
    centerLat: centre.lat,
    centerLon: centre.lon,
    polygon: geometryOf(land.polygons),
    areaAcres: roundTo(2, centre.acres),
    basis: land.basis,
    accuracyM: land.basis === 'estimated' ? place.accuracyM : undefined,
    tract,
    point: land.point,
    notices: centre.isCentroid
      ? land.notices
      : [...land.notices, 'The middle of this shape is off the land, so a point inside it is used'],
  };
}
