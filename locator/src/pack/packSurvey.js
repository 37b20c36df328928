import { stateOfKey } from '../survey/keys.js';
import { fineCounty, readJson, surveyOver } from '../survey/readSurvey.js';
import { unitBoxOf } from '../survey/spatialIndex.js';
import { BeyondPacks } from './absent.js';
import { keysTouching } from './cells.js';
import { sectionsNamed } from './names.js';
import { PACK_EXTRAS } from './packFile.js';

const holdsBox = (outer, inner) =>
  inner[0] >= outer[0] && inner[1] >= outer[1] && inner[2] <= outer[2] && inner[3] <= outer[3];

/** Record 0 lists the counties with their boxes, and record N is the shape of the Nth. */
function countiesOf(tables) {
  if (!tables.counties.get(0)) return null;
  return readJson(tables, 'counties', 0).map((county, index) =>
    fineCounty(county, () => tables.counties.get(index + 1)),
  );
}

/**
 * The server's survey, as far as `packs` hold it. Each is `{tables, state, ground}`, and all were
 * cut from the same data. A read gives just what it would on the server, or throws BeyondPacks.
 */
export function readPackSurvey(packs) {
  const [{ tables: shared }] = packs;

  function firstFound(find) {
    for (const { tables } of packs) {
      const found = find(tables);
      if (found) return found;
    }
    return undefined;
  }

  // A pack that holds one record of an MTRS holds them all.
  const sections = {
    get: (key) => firstFound((tables) => tables.sections.get(key)),
    between: (first, last) =>
      firstFound((tables) => {
        const records = tables.sections.between(first, last);
        return records.length > 0 && records;
      }) ?? [],
  };

  // A neighbour's section that has no forties has an empty record, to tell it from one left out.
  function bundleOf(key) {
    const bundle = firstFound((tables) => tables.subdivisions.get(key));
    const state = stateOfKey(key);
    if (bundle || packs.some((pack) => pack.state === state)) return bundle;
    throw new BeyondPacks(state);
  }

  // Which keys the server would pick, of too many, depends on its own index.
  function keysIn(bounds, limit) {
    const pack = packs.find(({ ground }) => holdsBox(ground, bounds));
    const keys = pack && keysTouching(pack.tables.cells, unitBoxOf(bounds), limit);
    if (!keys) throw new BeyondPacks();
    return keys;
  }

  const held = surveyOver(
    { sections, subdivisions: { get: bundleOf }, damaged: shared.damaged },
    {
      states: readJson(shared, 'extras', PACK_EXTRAS.states),
      keysIn,
      readCounties: () => countiesOf(shared),
    },
  );
  return {
    ...held,
    findSections(tract) {
      const records = held.findSections(tract);
      return records.length > 0 ? records : sectionsNamed(shared.surveyedNames, tract);
    },
  };
}
