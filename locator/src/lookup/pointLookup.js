import { distanceMetres, formatMtrs, LocatorError, polygonsOf } from '#plss';
import { fortyAt, tenAt } from '../geometry/cut.js';
import { measure } from '../geometry/measure.js';
import { isOnOrIn } from '../land/calledPoint.js';
import { Division } from '../land/division.js';
import { drawTract } from '../land/drawTract.js';
import { notInstalled } from './notInstalled.js';
import { landResult } from './result.js';

/** The smaller lands that hold a point, as the `parts` and `lots` of each. */
function landsAround({ frame }, { lon, lat, parts, lot }) {
  const quarter = parts.length > 0 ? parts : frame && fortyAt(frame, lon, lat);
  const lands = {};
  if (quarter) lands.quarter = { parts: quarter.slice(1), lots: [] };
  if (lot || parts.length > 0) lands.forty = { parts, lots: lot ? [lot] : [] };
  if (frame && parts.length > 0) lands.ten = { parts: tenAt(frame, parts, lon, lat), lots: [] };
  return lands;
}

/** Turns a point into the section that holds it. */
export function createPointLookup({ survey, finder, countyIndex, allowsEstimates }) {
  function surveyedAt(point, sections) {
    if (sections.length === 1) return { section: sections[0], notices: [] };
    const metresTo = ({ polygons }) => distanceMetres(point, measure(polygons));
    const [section, ...others] = sections.sort((a, b) => metresTo(a) - metresTo(b));
    const notices = others.map(
      ({ tract }) =>
        `Surveys overlap here; this point is also in ${formatMtrs(tract)} (${tract.state})`,
    );
    return { section, notices };
  }

  function estimatedAt(point) {
    const county = countyIndex().at(point.lon, point.lat);
    if (county && survey.isComplete(county.state)) return { refusal: 'section_not_found' };
    if (county && !allowsEstimates) return { refusal: 'survey_not_installed' };

    // The built-in outline is coarse, so a section that crosses it may still be right.
    const mayBeInside = county || (allowsEstimates && !countyIndex().isFine);
    const section = mayBeInside && finder.estimatedAt(point.lon, point.lat);
    if (!section) return { refusal: county ? 'section_not_found' : 'outside_coverage' };
    const notices = county ? [] : ['This point is near a state line and may lie beyond it'];
    return { section, notices };
  }

  /** `{section, notices}`, or the code of a `refusal`. */
  function find(point) {
    const sections = finder.surveyedAt(point.lon, point.lat);
    return sections.length > 0 ? surveyedAt(point, sections) : estimatedAt(point);
  }

  function findOrRefuse(point) {
    const found = find(point);
    if (found.refusal === 'survey_not_installed') throw notInstalled();
    if (found.refusal) throw new LocatorError(found.refusal);
    return found;
  }

  function resultOf(division, tract, point, notices) {
    const land = drawTract(division, tract);
    land.point = point;
    if (notices.length > 0) land.notices.unshift(...notices);
    return landResult(division.section, land, countyIndex());
  }

  function locate(position, withDivisions) {
    const { section, notices } = findOrRefuse(position);
    const division = new Division(section, survey);
    const point = division.pointAt(position.lon, position.lat);
    const result = resultOf(division, section.tract, point, notices);
    if (!withDivisions) return result;

    const holdsPoint = ({ extent, polygon, accuracyM }) =>
      extent === 'exact' && isOnOrIn(polygonsOf(polygon), point.lon, point.lat, accuracyM);
    const divisions = Object.entries(landsAround(division, point))
      .map(([name, land]) => [name, resultOf(division, land, point, notices)])
      .filter(([, each]) => holdsPoint(each));
    return { ...result, divisions: Object.fromEntries(divisions) };
  }

  return {
    locate,
    sectionAt: (lon, lat) => find({ lon, lat }).section,
    requireSection: (point) => findOrRefuse(point).section,
  };
}
