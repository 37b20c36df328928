import { describeTract, joinWithAnd, missingFields, parseDescription, STATES } from '#plss';
import { answerInputs } from './answerInputs.js';

function describeReading(tract) {
  const missing = missingFields(tract);
  const words = [describeTract(tract), STATES[tract.state]?.name].filter(Boolean).join(', ');
  return missing.length > 0 ? `${words} (no ${joinWithAnd(missing)})` : words;
}

const describe = ({ tracts, notices, alternatives }) =>
  [
    tracts.map(describeReading).join(alternatives ? '\nor ' : '\n'),
    ...notices.map((notice) => `Note: ${notice}`),
  ].join('\n');

export function addParseCommand(program) {
  program
    .command('parse')
    .description('show how a land description is read')
    .argument('[text...]', 'what to read; without it, one input a line from standard input')
    .option('--json', 'print one line of JSON for each input')
    .action((words, { json }) => answerInputs({ words, json, answer: parseDescription, describe }));
}
