import { boundsOf, distanceMetres, METRES_PER_MILE } from '#plss';
import { cellOfTract, tractOfCell } from './cells.js';
import { Survey } from './survey.js';

// Two states' estimates of one name are one section when this close. Further apart, the name
// belongs to two places, as it does along the line between Kansas and Colorado.
const SAME_SECTION_M = METRES_PER_MILE;

// Where surveys overlap, a section keeps the ground this close to its centre, whoever governs it.
const CENTER_CLAIM_M = 10;

const EVERYWHERE = [-180, -90, 180, 90];

const metresBetween = (from, to) =>
  distanceMetres({ lon: from[0], lat: from[1] }, { lon: to[0], lat: to[1] });

function centerOfRing(ring) {
  const mean = (axis) => (ring[0][axis] + ring[1][axis] + ring[2][axis] + ring[3][axis]) / 4;
  return [mean(0), mean(1)];
}

function ringAround(rings) {
  const [west, south, east, north] = boundsOf(rings.map((ring) => [ring]));
  return [[west, south], [east, south], [east, north], [west, north], [west, south]]; // prettier-ignore
}

/** One real section, from the surveys that estimate it: two on some state lines, otherwise one. */
function sectionFrom(surveys, column, row) {
  const rings = surveys.map(({ lattice }) => lattice.ringOf(column, row));
  const ring = rings.length === 1 ? rings[0] : ringAround(rings);
  const center = centerOfRing(ring);
  let territories = surveys[0].territoriesOf(column, row);
  let accuracyM = surveys[0].lattice.radiusOf(column, row);
  if (surveys.length > 1) {
    territories = surveys.flatMap((survey) => survey.territoriesOf(column, row));
    accuracyM = Math.max(...surveys.map(({ lattice }) => lattice.radiusOf(column, row)));
    accuracyM += Math.round(metresBetween(center, centerOfRing(rings[0])) / 10) * 10;
  }
  if (territories.length > 1) {
    territories = [...territories].sort((a, b) => b.holds(...center) - a.holds(...center));
  }
  const states = territories.map(({ state }) => state);
  const tract = tractOfCell(states[0], surveys[0].meridian, column, row);
  return { record: { tract, polygons: [[ring]], accuracyM, states }, center, territories };
}

/** Of overlapping sections, the one whose survey governs the point, and then the nearest. */
function bestAt(sections, lon, lat) {
  const ranked = sections.map(({ record, center, territories }) => {
    const distance = metresBetween(center, [lon, lat]);
    const governs = distance < CENTER_CLAIM_M || territories.some(({ holds }) => holds(lon, lat));
    return { record, distance, governs };
  });
  return ranked.sort((a, b) => b.governs - a.governs || a.distance - b.distance)[0].record;
}

function touches(polygons, [west, south, east, north]) {
  const box = boundsOf(polygons);
  return box[0] <= east && box[1] <= north && box[2] >= west && box[3] >= south;
}

/** A source of estimated sections, from fitted surveys. */
export function createGrid(fittedSurveys) {
  const surveys = fittedSurveys.map((fitted) => new Survey(fitted));
  const exists = (survey, column, row) => survey.territoriesOf(column, row).length > 0;

  function surveysSharing(survey, column, row) {
    const centerIn = ({ lattice }) => lattice.centerOf(column, row);
    return surveys.filter(
      (other) =>
        other === survey ||
        (other.meridian === survey.meridian &&
          exists(other, column, row) &&
          metresBetween(centerIn(other), centerIn(survey)) < SAME_SECTION_M),
    );
  }

  /** Undefined when the section does not exist, or when an earlier survey lists it. */
  function recordListedBy(survey, column, row) {
    if (!exists(survey, column, row)) return undefined;
    const sharing = surveysSharing(survey, column, row);
    return sharing[0] === survey ? sectionFrom(sharing, column, row).record : undefined;
  }

  function* sectionsTouching(bounds) {
    for (const survey of surveys) {
      for (const [column, row] of survey.lattice.cellsAround(bounds)) {
        const record = recordListedBy(survey, column, row);
        if (record && touches(record.polygons, bounds)) yield record;
      }
    }
  }

  return {
    findSections(tract) {
      const cell = cellOfTract(tract);
      if (!cell) return [];
      return surveys
        .filter(({ meridian }) => meridian === tract.meridian)
        .map((survey) => recordListedBy(survey, cell.column, cell.row))
        .filter(Boolean);
    },

    sectionsAt(lon, lat) {
      const found = [];
      for (const survey of surveys) {
        const cell = survey.lattice.cellAt(lon, lat);
        if (!cell || !exists(survey, cell.column, cell.row)) continue;
        const { column, row } = cell;
        found.push(sectionFrom(surveysSharing(survey, column, row), column, row));
      }
      return found.length > 1 ? [bestAt(found, lon, lat)] : found.map(({ record }) => record);
    },

    sectionsIn(bounds, limit) {
      const records = [];
      for (const record of sectionsTouching(bounds)) {
        if (records.length >= limit) break;
        records.push(record);
      }
      return records;
    },

    allSections: () => sectionsTouching(EVERYWHERE),
  };
}
