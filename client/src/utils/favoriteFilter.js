import { LocatorError, parseDescription, STATES } from '@land-locator/plss';
import { memoized } from './memoized';

const ADDRESS = ['state', 'meridian', 'township', 'townshipDir', 'range', 'rangeDir', 'section'];
const DEED_WORDS = ['all', 'the', 'of', 'in'];
// Each run of words is tried as a description, so a longer query is tried only whole.
const MOST_WORDS_TO_SPLIT = 8;

// Ignores case, accents and punctuation, and sets numbers apart: "6-12s" and "6 12S" are "6 12 s".
const fold = (text) =>
  text
    .replace(/[¼½]/g, ' $& ')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/0*(\d+)/g, ' $1 ')
    .replace(/[\s,.:;!?"“”#()/⁄-]+/g, ' ')
    .trim();

const searchTextOf = memoized(({ label, note, list, result }) => {
  const { description, mtrs, county, state } = result;
  const fields = [label, note, list, description, mtrs, county, state, STATES[state]?.name];
  return ` ${fold(fields.join(' | '))} `;
});

/** A word may be only begun, but a number is whole. */
const holdsAll = (phrases) => {
  const needles = phrases.map((phrase) => (/\d$/.test(phrase) ? ` ${phrase} ` : ` ${phrase}`));
  return (favorite) => needles.every((needle) => searchTextOf(favorite).includes(needle));
};

/** Joins each number to the word before it, so that "Well 12" is not any well in Township 12. */
const withNumbersBound = (words) =>
  words
    .join('\n')
    .replace(/\n(?=\d)/g, ' ')
    .split('\n');

function liesIn({ tract, counties }, asked) {
  if (!tract?.parts || !tract.lots) return false;
  const parts = tract.parts.slice(tract.parts.length - asked.parts.length);
  return (
    ADDRESS.every((field) => asked[field] === null || asked[field] === tract[field]) &&
    parts.join() === asked.parts.join() &&
    asked.lots.every((lot) => tract.lots.includes(lot)) &&
    (!asked.footage || JSON.stringify(asked.footage) === JSON.stringify(tract.footage)) &&
    (!asked.counties?.length || asked.counties.some((name) => counties?.includes(name)))
  );
}

function readTracts(text) {
  // The parser takes a number by itself for a section, but here it is more often a well's.
  if (/^\W*\d+\W*$/.test(text)) return { tracts: [] };
  try {
    const { tracts, notices } = parseDescription(text);
    const isWhollyRead = notices.length === 0 && tracts.every((tract) => !tract.notices?.length);
    return { tracts, isWhollyRead };
  } catch (error) {
    if (error instanceof LocatorError) return { tracts: [] };
    throw error;
  }
}

const meaningOf = ({ tracts }) =>
  JSON.stringify(tracts, (key, value) => (key === 'text' ? undefined : value));

/** The most that a run of the words describes, as `tracts`, and the `others`, which add nothing to it. */
function findDescription(words) {
  if (words.length > MOST_WORDS_TO_SPLIT) return { ...readTracts(words.join(' ')), others: [] };
  const longestFirst = [];
  for (let length = words.length; length > 0; length -= 1) {
    for (let start = 0; start + length <= words.length; start += 1) {
      const others = [...words];
      const run = readTracts(others.splice(start, length).join(' '));
      if (run.isWhollyRead) longestFirst.push({ ...run, others });
    }
  }
  // The parser passes over words such as "pasture", which the shortest run leaves out.
  const shortest = longestFirst.findLast((run) => meaningOf(run) === meaningOf(longestFirst[0]));
  return shortest ?? { tracts: [], others: [] };
}

const foldAll = (words) => words.map(fold).filter(Boolean);

/** Those that hold the query's words or lie in the land that it describes; failing that, a looser match. */
export function filterFavorites(favorites, query) {
  const typed = query.trim().split(/\s+/);
  const words = foldAll(typed);
  if (words.length === 0) return favorites;
  const { tracts, others } = findDescription(typed);
  const holdsWords = holdsAll(withNumbersBound(words));
  const holdsOthers = holdsAll(foldAll(others).filter((word) => !DEED_WORDS.includes(word)));
  const isDescribed = (favorite) =>
    tracts.some((tract) => liesIn(favorite.result, tract)) && holdsOthers(favorite);
  const found = favorites.filter((favorite) => holdsWords(favorite) || isDescribed(favorite));
  return found.length > 0 ? found : favorites.filter(holdsAll(words));
}
