import { withCommas } from './format';

/** "1 row", "5,000 rows". */
export const countOf = (count, noun) => `${withCommas(count)} ${noun}${count === 1 ? '' : 's'}`;

export const rowTitle = ({ number, words }) =>
  [`Row ${number}`, words.label].filter(Boolean).join(' · ');

/** The refusal of a row, or of the first of its tracts that was not found. */
export const errorOf = ({ answer }) =>
  answer.error ?? answer.tracts.find(({ error }) => error)?.error;

export const noticesOf = ({ answer }) => [
  ...new Set([answer, ...(answer.tracts ?? [])].flatMap(({ notices = [] }) => notices)),
];
