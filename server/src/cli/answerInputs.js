import { LocatorError } from '#plss';
import { inputLines, print } from './standardStreams.js';

const describeRefusal = ({ message, details }) =>
  [
    message,
    ...(details.candidates ?? []).map(({ mtrs, state, county }) =>
      state ? `  ${mtrs}  (${county} County, ${state})` : `  ${mtrs}`,
    ),
    ...(details.notices ?? []).map((notice) => `Note: ${notice}`),
  ].join('\n');

/**
 * Answers the words given, or else each line of standard input. With `json` there is exactly one
 * line an input, refusals included. Any refusal makes the exit status 1.
 */
export async function answerInputs({ words, json, answer, describe }) {
  const isBatch = words.length === 0;

  function outputFor(input) {
    if (isBatch && !json && input.trim() === '') return '';
    const gap = isBatch ? '\n\n' : '\n';
    try {
      return json ? `${JSON.stringify(answer(input))}\n` : describe(answer(input)) + gap;
    } catch (error) {
      if (!(error instanceof LocatorError)) throw error;
      process.exitCode = 1;
      if (json) return `${JSON.stringify(error)}\n`;
      if (isBatch) return `${input.trim()}\nError: ${describeRefusal(error)}${gap}`;
      console.error(describeRefusal(error));
      return '';
    }
  }

  if (!isBatch) await print(outputFor(words.join(' ')));
  else for await (const lines of inputLines()) await print(lines.map(outputFor).join(''));
}
