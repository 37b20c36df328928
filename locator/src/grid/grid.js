import { boundsOf, boundsOverlap, metresToEdge, padBounds } from '#plss';
import { cellOfTract } from './cells.js';
import { metresBetween, recordForRivals, sectionFrom, sectionGoverning } from './section.js';
import { Zone } from './zone.js';

// Two zones can hold the same name. Within the first distance they agree on one section, and
// within the second they are rivals for it. Beyond that the name belongs to two places, as it does
// along the line between Kansas and Colorado.
const AGREE_M = 800;
const RIVAL_M = 5000;

// An estimate can stop this far short of a border or of the next zone.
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

/** A source of estimated sections, from fitted zones and each state's polygons. */
export function createGrid(fittedZones, stateOutlines) {
  const zones = fittedZones.map((fitted) => new Zone(fitted, stateOutlines));

  const zonesHolding = (meridian, column, row) =>
    zones.filter((zone) => zone.meridian === meridian && zone.hasSection(column, row));

  function agreeingZones(meridian, column, row) {
    const centerIn = ({ lattice }) => lattice.centerOf(column, row);
    const agree = (a, b) => metresBetween(centerIn(a), centerIn(b)) < AGREE_M;
    return cluster(zonesHolding(meridian, column, row), agree);
  }

  function recordsNamed(meridian, column, row) {
    const sections = agreeingZones(meridian, column, row).map((agreeing) =>
      sectionFrom(agreeing, column, row),
    );
    return cluster(sections, areRivals).map(recordForRivals);
  }

  function* recordsTouching(bounds) {
    const sharedNames = new Set();
    for (const zone of zones) {
      const { meridian } = zone;
      for (const [column, row] of zone.lattice.cellsAround(bounds)) {
        if (!zone.hasSection(column, row)) continue;
        if (zonesHolding(meridian, column, row).length > 1) {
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
    if (beside.length === 0 || !zones.some(isGoverned)) return [];
    return beside.sort((a, b) => metresTo(a) - metresTo(b)).slice(0, 1);
  }

  return {
    findSections(tract) {
      const cell = cellOfTract(tract);
      return cell ? recordsNamed(tract.meridian, cell.column, cell.row) : [];
    },

    sectionsAt(lon, lat) {
      const found = [];
      for (const zone of zones) {
        const cell = zone.lattice.cellAt(lon, lat);
        if (!cell || !zone.hasSection(cell.column, cell.row)) continue;
        const groups = agreeingZones(zone.meridian, cell.column, cell.row);
        const agreeing = groups.find((group) => group.includes(zone));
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
