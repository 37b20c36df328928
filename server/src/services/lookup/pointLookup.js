import { distanceMetres, formatMtrs, LocatorError } from '#plss';
import { measure } from '../../survey/geometry/measure.js';
import { divideSection } from './land.js';
import { notInstalled } from './notInstalled.js';
import { landResult } from './result.js';

/** Turns a point into the section that holds it. */
export function createPointLookup({ store, finder, countyIndex, production }) {
  function resultAt(point, place, notices) {
    const section = divideSection(place, store);
    const land = section.landOf(place.tract);
    land.point = section.pointAt(point.lon, point.lat);
    land.notices = notices;
    return landResult(place, land, countyIndex());
  }

  function surveyedResult(point, places) {
    const metresTo = ({ polygons }) => distanceMetres(point, measure(polygons));
    const [nearest, ...others] = places.sort((a, b) => metresTo(a) - metresTo(b));
    const notices = others.map(
      ({ tract }) =>
        `Surveys overlap here; this point is also in ${formatMtrs(tract)} (${tract.state})`,
    );
    return resultAt(point, nearest, notices);
  }

  function estimatedResult(point) {
    const county = countyIndex().at(point.lon, point.lat);
    if (county && store.isComplete(county.state)) throw new LocatorError('section_not_found');
    if (county && production) throw notInstalled();

    // The built-in outline is coarse, so a section that crosses it may still be right.
    const mayBeInside = county || !(countyIndex().isFine || production);
    const place = mayBeInside && finder.estimatedAt(point.lon, point.lat);
    if (!place) throw new LocatorError(county ? 'section_not_found' : 'outside_coverage');
    const notices = county ? [] : ['This point is near a state line and may lie beyond it'];
    return resultAt(point, place, notices);
  }

  return function locate(point) {
    const places = finder.surveyedAt(point.lon, point.lat);
    return places.length > 0 ? surveyedResult(point, places) : estimatedResult(point);
  };
}
