import { distanceMetres, formatMtrs, LocatorError, polygonsOf, STATES } from '#plss';
import { fortyAt, tenAt } from '../geometry/cut.js';
import { measure } from '../geometry/measure.js';
import { isOnOrIn } from '../land/calledPoint.js';
import { Division } from '../land/division.js';
import { drawTract } from '../land/drawTract.js';
import { notInstalled } from './notInstalled.js';
import { landResult } from './result.js';

const OTHER_STATE_M = 2500;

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
export function createPointLookup({ survey, finder, coarseIndex, countyIndex, allowsEstimates }) {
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
    return { section, notices: [] };
  }

  /** The survey knows its own state, but the grid has only a coarse outline to go by. */
  function stateLineNotices({ territories }, point, state) {
    const own = territories?.find((territory) => territory.state === state);
    if (!own?.mayBeBeyondState(point.lon, point.lat)) return [];
    const other = coarseIndex.near(point, OTHER_STATE_M).find((county) => county.state !== state);
    const whereabouts = other ? `be in ${STATES[other.state].name}` : 'lie beyond it';
    return [`This point is near a state line and may ${whereabouts}`];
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
    const result = landResult(division.section, land, countyIndex());
    result.notices.unshift(...notices, ...stateLineNotices(division.section, point, result.state));
    return result;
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
