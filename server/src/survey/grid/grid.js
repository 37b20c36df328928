import { boundsOf, boundsOverlap } from '#plss';
import { metresToEdge, padBounds } from '../geometry/measure.js';
import { cellOfTract } from './cells.js';
import { metresBetween, recordForRivals, sectionFrom, sectionGoverning } from './section.js';
import { Survey } from './survey.js';

// Two surveys can hold the same name. Within the first distance they agree on one section, and
// within the second they are rivals for it. Beyond that the name belongs to two places, as it does
// along the line between Kansas and Colorado.
const AGREE_M = 800;
const RIVAL_M = 5000;

// An estimate can stop this far short of a border or of the next survey.
const WIDEST_CRACK_M = 1200;
const OUTLINE_SLACK = { straight: 200, winding: 200 };

const EVERYWHERE = [-180, -90, 180, 90];

/** Groups items so that each is related to the first of its group. */
function cluster(items, areRelated) {
  const groups = [];
  for (const item of items) {
    const group = groups.find(([first]) => areRelated(first, item));
    if (group) group.push(item);
    else groups.push([item]);
  }
  return groups;
}

// Within one state nobody could choose between two places of one name, however far apart.
const areRivals = (a, b) =>
  metresBetween(a.center, b.center) < RIVAL_M ||
  a.record.states.some((state) => b.record.states.includes(state));

/** A source of estimated sections, from fitted surveys. */
export function createGrid(fittedSurveys) {
  const surveys = fittedSurveys.map((fitted) => new Survey(fitted));

  const surveysHolding = (meridian, column, row) =>
    surveys.filter((survey) => survey.meridian === meridian && survey.hasSection(column, row));

  function agreeingSurveys(meridian, column, row) {
    const centerIn = ({ lattice }) => lattice.centerOf(column, row);
    const agree = (a, b) => metresBetween(centerIn(a), centerIn(b)) < AGREE_M;
    return cluster(surveysHolding(meridian, column, row), agree);
  }

  function recordsNamed(meridian, column, row) {
    const sections = agreeingSurveys(meridian, column, row).map((agreeing) =>
      sectionFrom(agreeing, column, row),
    );
    return cluster(sections, areRivals).map(recordForRivals);
  }

  function* recordsTouching(bounds) {
    const sharedNames = new Set();
    for (const survey of surveys) {
      const { meridian } = survey;
      for (const [column, row] of survey.lattice.cellsAround(bounds)) {
        if (!survey.hasSection(column, row)) continue;
        if (surveysHolding(meridian, column, row).length > 1) {
          const name = `${meridian} ${column} ${row}`;
          if (sharedNames.has(name)) continue;
          sharedNames.add(name);
        }
        for (const record of recordsNamed(meridian, column, row)) {
          if (boundsOverlap(boundsOf(record.polygons), bounds)) yield record;
        }
      }
    }
  }

  function recordsBesideCrack(lon, lat) {
    const metresTo = ({ polygons }) => metresToEdge(polygons, lon, lat);
    const beside = [...recordsTouching(padBounds([lon, lat, lon, lat], WIDEST_CRACK_M))];
    const isGoverned = ({ territories }) =>
      territories.some(({ depthAt }) => depthAt(lon, lat, OUTLINE_SLACK) > 0);
    if (beside.length === 0 || !surveys.some(isGoverned)) return [];
    return beside.sort((a, b) => metresTo(a) - metresTo(b)).slice(0, 1);
  }

  return {
    findSections(tract) {
      const cell = cellOfTract(tract);
      return cell ? recordsNamed(tract.meridian, cell.column, cell.row) : [];
    },

    sectionsAt(lon, lat) {
      const found = [];
      for (const survey of surveys) {
        const cell = survey.lattice.cellAt(lon, lat);
        if (!cell || !survey.hasSection(cell.column, cell.row)) continue;
        const groups = agreeingSurveys(survey.meridian, cell.column, cell.row);
        const agreeing = groups.find((group) => group.includes(survey));
        found.push(sectionFrom(agreeing, cell.column, cell.row));
      }
      if (found.length === 0) return recordsBesideCrack(lon, lat);
      return [sectionGoverning(found, lon, lat).record];
    },

    sectionsIn(bounds, limit) {
      const records = [];
      for (const record of recordsTouching(bounds)) {
        if (records.length >= limit) break;
        records.push(record);
      }
      return records;
    },

    allSections: () => recordsTouching(EVERYWHERE),
  };
}
