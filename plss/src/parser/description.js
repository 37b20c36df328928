import { invalidQuery } from '../errors.js';
import { LIMITS } from '../limits.js';
import { groupTracts } from './group/groupTracts.js';
import { noteLeftovers } from './leftovers.js';
import { readItems } from './read/readItems.js';
import { Report } from './report.js';
import { settleItems } from './settle/settleItems.js';
import { plainTypography } from './typography.js';

const EXAMPLE = 'Try a form such as “NE 14-12N-5W” or “6 12N 5W 14”.';
const LAND = ['townshipRange', 'section', 'part', 'lots'];
const WORD_BROKEN_AT_LINE_END = /([a-z]{2})-\r?\n *(?=[a-z]{2})/g;

/** Which of township, range and section a tract lacks. */
export const missingFields = (tract) =>
  ['township', 'range', 'section'].filter((field) => tract[field] === null);

function read(text, order) {
  const report = new Report(text);
  const { items, twoWays } = settleItems(readItems(report), order, report);
  if (!items.some((item) => LAND.includes(item.kind))) {
    const quoted = report.quote({ start: 0, end: text.length });
    throw invalidQuery(`Found no section, township or range in ${quoted}. ${EXAMPLE}`);
  }
  const tracts = groupTracts(items, report);
  noteLeftovers(items, report);
  const unusual = tracts.find((tract) => tract.section > LIMITS.section.max && !tract.meridian);
  if (unusual)
    report.notice(`Check Section ${unusual.section}: nearly all sections are numbered 1 to 36.`);
  if (twoWays && tracts.length > 1) {
    throw invalidQuery(
      `${report.quote(...twoWays)} may start with the section or the township. Add letters, as in 14-12N-5W.`,
    );
  }
  const counties = items.filter((item) => item.kind === 'county').map((item) => item.value.name);
  return {
    tracts,
    notices: report.notices,
    counties: counties.length > 1 ? [...new Set(counties)] : counties,
    alternatives: twoWays !== null,
  };
}

/**
 * Reads a land description into `{tracts, notices, counties, alternatives}`. What the text does not
 * say is null in its tracts. `alternatives` is true when they are rival readings of one tract.
 * Throws only `invalid_query`.
 */
export function parseDescription(input) {
  const typed = typeof input === 'string' ? input : '';
  if (typed.length > LIMITS.descriptionLength) {
    throw invalidQuery(
      `The description is over ${LIMITS.descriptionLength} characters long. Keep only the part that names the land.`,
    );
  }
  let text = plainTypography(typed).trim();
  if (text === '') throw invalidQuery(`Enter a land description. ${EXAMPLE}`);
  if (text.includes('\n')) text = text.replace(WORD_BROKEN_AT_LINE_END, '$1');

  const result = read(text, 'section');
  if (!result.alternatives) return result;
  const [rival] = read(text, 'township').tracts;
  const [tract] = result.tracts;
  if (rival.section === tract.section && rival.township === tract.township) {
    return { ...result, alternatives: false };
  }
  return { ...result, tracts: [tract, rival] };
}
