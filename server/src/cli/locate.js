import { describeLots, describeParts, parseCoordinates, STATES } from '#plss';
import { commonSettings } from '../settings/common.js';
import { answerInputs } from './answerInputs.js';

const BASIS_WORDS = {
  surveyed: () => 'the official survey',
  computed: () => 'computed from the surveyed section',
  estimated: (accuracyM) => `estimate, usually within ${accuracyM} m`,
};

const formatPoint = (lat, lon) => `${lat.toFixed(6)}, ${lon.toFixed(6)}`;

function describePoint({ lat, lon, parts, lot }) {
  const piece = lot ? describeLots([lot]) : describeParts(parts);
  return formatPoint(lat, lon) + (piece && `, in ${piece}`);
}

function describeResult(result) {
  const rows = [
    ['MTRS', result.mtrs],
    ['County', `${result.counties.join(', ')}; ${STATES[result.state].name}`],
    ['Centre', formatPoint(result.centerLat, result.centerLon)],
    ['Point', result.point && describePoint(result.point)],
    ['Acres', String(result.areaAcres)],
    ['Basis', BASIS_WORDS[result.basis](result.accuracyM)],
    ...result.notices.map((notice) => ['Note', notice]),
  ].filter(([, value]) => value);
  return [result.description, ...rows.map(([name, value]) => `  ${name.padEnd(8)}${value}`)].join(
    '\n',
  );
}

export function addLocateCommand(program) {
  program
    .command('locate')
    .description('locate a land description, or a point given as "lat, lon"')
    .argument('[text...]', 'what to locate; without it, one input a line from standard input')
    .option('--state <XX>', 'the state that the land is in')
    .option('--json', 'print one line of JSON for each input')
    .action(async (words, { state, json }) => {
      const { createLookupService } = await import('../services/lookup.js');
      const lookup = createLookupService(commonSettings());
      const answer = (text) => {
        const point = parseCoordinates(text);
        return point ? lookup.locatePoint(point) : lookup.locateText(text, { state });
      };
      await answerInputs({ words, json, answer, describe: describeResult });
      lookup.close();
    });
}
