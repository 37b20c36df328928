import { describeLots, describeParts, parseCoordinates, STATES } from '#plss';
import { commonSettings } from '../settings/common.js';
import { answerInputs } from './answerInputs.js';
import { addTableOptions, answerTable } from './locateTable.js';

const BASIS_WORDS = {
  surveyed: () => 'the official survey',
  computed: () => 'computed from the surveyed section',
  estimated: (accuracyM) => `estimate, usually within ${accuracyM} m`,
};

const formatPoint = (lat, lon) => `${lat.toFixed(6)}, ${lon.toFixed(6)}`;

function describePoint({ lat, lon, parts, lot, footage = [] }) {
  const piece = lot ? describeLots([lot]) : describeParts(parts);
  const calls = footage.map(({ feet, from }) => `${feet} F${from}L`).join(' ');
  return [formatPoint(lat, lon), piece && `in ${piece}`, calls].filter(Boolean).join(', ');
}

function describeAcres({ areaAcres, statedAcres }, isUpperBound) {
  const stated = statedAcres ? ` (the text says ${statedAcres})` : '';
  return `${isUpperBound ? 'up to ' : ''}${areaAcres}${stated}`;
}

function describeResult(result) {
  const rows = [
    ['MTRS', result.mtrs],
    ['County', `${result.counties.join(', ')}; ${STATES[result.state].name}`],
    ['Centre', formatPoint(result.centerLat, result.centerLon)],
    ['Point', result.point && describePoint(result.point)],
    ['Acres', describeAcres(result, result.extent === 'within')],
    ['Basis', BASIS_WORDS[result.basis](result.accuracyM)],
    ...result.notices.map((notice) => ['Note', notice]),
  ].filter(([, value]) => value);
  return [result.description, ...rows.map(([name, value]) => `  ${name.padEnd(8)}${value}`)].join(
    '\n',
  );
}

const describeFailure = ({ text, error }) => `${text}\n  Error   ${error.message}`;

function describeAll(answer) {
  const { tracts, notices } = answer;
  if (tracts.length === 1) return describeResult(tracts[0]);
  const isUpperBound = tracts.some(({ extent }) => extent === 'within');
  return [
    ...tracts.map(
      (tract, index) => `${index + 1}. ${(tract.error ? describeFailure : describeResult)(tract)}`,
    ),
    `Total acres: ${describeAcres(answer, isUpperBound)}`,
    ...notices.map((notice) => `Note: ${notice}`),
  ].join('\n');
}

function locateOne(lookup, text, state) {
  const point = parseCoordinates(text);
  return point ? lookup.locatePoint(point) : lookup.locateText(text, { state });
}

function locateAll(lookup, text, state) {
  const answer = lookup.locateAll(text, { state });
  if (answer.tracts.some(({ error }) => error)) process.exitCode = 1;
  return answer;
}

export function addLocateCommand(program) {
  addTableOptions(program.command('locate'))
    .description('locate a land description, or a point given as "lat, lon"')
    .argument('[text...]', 'what to locate; without it, one input a line from standard input')
    .option('--state <XX>', 'the state that the land is in')
    .option('--all', 'locate every tract of each input, and add up their acres')
    .option('--json', 'print one line of JSON for each input')
    .action(async (words, options) => {
      const { state, json, all } = options;
      const { createLookupService } = await import('../services/lookup.js');
      const lookup = createLookupService(commonSettings());
      const answer = (text) => (all ? locateAll : locateOne)(lookup, text, state);
      if (options.table) await answerTable(lookup, { ...options, words });
      else
        await answerInputs({ words, json, answer, describe: all ? describeAll : describeResult });
      lookup.close();
    });
}
