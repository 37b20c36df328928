import { formatMtrs, parseDescription } from '../../src/index.js';

/** A tract as "KS 6 12S 5W 14 NE", with "?" for a missing number or direction. */
function brief(tract) {
  const mtrs = formatMtrs(tract)
    .replace(/^null /, '')
    .replace(/null/g, '?');
  return tract.state ? `${tract.state} ${mtrs}` : mtrs;
}

/** How a text is read: its tracts joined by " + " (or " or " for rivals), then "@" and its counties. */
export function readingOf(text) {
  const { tracts, notices, counties, alternatives } = parseDescription(text);
  const land = tracts.map(brief).join(alternatives ? ' or ' : ' + ');
  return { reading: counties.length > 0 ? `${land} @${counties.join(',')}` : land, notices };
}

export function refusalOf(parse, ...input) {
  try {
    parse(...input);
  } catch (error) {
    return error;
  }
  return null;
}

/** The rows of a table with "=>" between its columns and "⏎" for a line break. */
export const rows = (table) =>
  table
    .trim()
    .split('\n')
    .map((row) => row.split('=>').map((cell) => cell.trim().replaceAll('⏎', '\n')));
