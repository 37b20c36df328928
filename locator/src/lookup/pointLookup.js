import { distanceMetres, formatMtrs, LocatorError } from '#plss';
import { measure } from '../geometry/measure.js';
import { divideSection } from './divideSection.js';
import { notInstalled } from './notInstalled.js';
import { landResult } from './result.js';

/** Turns a point into the section that holds it. */
export function createPointLookup({ survey, finder, countyIndex, allowsEstimates }) {
  function resultAt(point, section, notices) {
    const division = divideSection(section, survey);
    const land = division.landOf(section.tract);
    land.point = division.pointAt(point.lon, point.lat);
    land.notices = notices;
    return landResult(section, land, countyIndex());
  }

  function surveyedResult(point, sections) {
    const metresTo = ({ polygons }) => distanceMetres(point, measure(polygons));
    const [nearest, ...others] = sections.sort((a, b) => metresTo(a) - metresTo(b));
    const notices = others.map(
      ({ tract }) =>
        `Surveys overlap here; this point is also in ${formatMtrs(tract)} (${tract.state})`,
    );
    return resultAt(point, nearest, notices);
  }

  function estimatedResult(point) {
    const county = countyIndex().at(point.lon, point.lat);
    if (county && survey.isComplete(county.state)) throw new LocatorError('section_not_found');
    if (county && !allowsEstimates) throw notInstalled();

    // The built-in outline is coarse, so a section that crosses it may still be right.
    const mayBeInside = county || (allowsEstimates && !countyIndex().isFine);
    const section = mayBeInside && finder.estimatedAt(point.lon, point.lat);
    if (!section) throw new LocatorError(county ? 'section_not_found' : 'outside_coverage');
    const notices = county ? [] : ['This point is near a state line and may lie beyond it'];
    return resultAt(point, section, notices);
  }

  return function locate(point) {
    const sections = finder.surveyedAt(point.lon, point.lat);
    return sections.length > 0 ? surveyedResult(point, sections) : estimatedResult(point);
  };
}
