import { joinWithAnd } from '../wording.js';
import { BREAK, COMMA, IN, linked, OF } from './links.js';
import { list } from './words/dictionary.js';

const MOST_QUOTES = 3;
const LAND = ['part', 'lots', 'section', 'townshipRange'];
const KEYWORDS =
  list(`north, south, east, west, northeast, northwest, southeast, southwest, quarter,
  half, except, excepting, excluding, less, part, portion, section, corner, block, wyoming`);

const isLand = (item) => LAND.includes(item?.kind);

/** Whether a word is one slip of the finger away from a keyword. */
function isNearKeyword(word) {
  return KEYWORDS.some((keyword) => {
    if (Math.abs(keyword.length - word.length) > 1) return false;
    let head = 0;
    while (head < word.length && word[head] === keyword[head]) head += 1;
    const [typed, meant] = [word.slice(head), keyword.slice(head)];
    const swapped = typed[1] + typed[0] + typed.slice(2);
    return (
      [typed, typed.slice(1)].some((rest) => rest === meant || rest === meant.slice(1)) ||
      swapped === meant
    );
  });
}

/** A capitalised name before or after the description, such as an owner, a well or a town. */
function isPassingName(item, after, report) {
  const word = report.source(item);
  const ownsLand = isLand(after) && linked(after, OF) && !linked(after, IN);
  return (
    /^[A-Z][a-z'][A-Za-z' .]+$/.test(word) &&
    !ownsLand &&
    !/^[nsew]+$/i.test(word) &&
    !isNearKeyword(word.toLowerCase())
  );
}

/** Which notice an item that no tract used deserves: 'portion', 'subdivision', 'unread' or none. */
function concernOf(items, index, isInside, report) {
  const [item, after] = [items[index], items[index + 1]];
  const leadsIntoLand = isLand(after) && !linked(after, COMMA | BREAK | IN);
  switch (item.kind) {
    case 'portion':
    case 'subdivision':
    case 'corner':
    case 'unknownCounty':
      return item.kind;
    case 'number':
    case 'unread':
      return 'unread';
    case 'travel':
      return leadsIntoLand && linked(after, OF) ? 'unread' : null;
    case 'region':
      return leadsIntoLand || !after ? 'unread' : null;
    case 'center':
      return leadsIntoLand || after?.kind === 'part' || items[index - 1]?.kind === 'part' || !after
        ? null
        : 'unread';
    case 'word':
      if (
        after?.kind === 'townshipWord' ||
        (items[index - 1]?.kind === 'travel' && linked(item, OF))
      )
        return null;
      return !isInside && isPassingName(item, after, report) ? null : 'unread';
    default:
      return null;
  }
}

const SENTENCES = {
  portion: (quotes) => `Only some of this land is meant (${quotes}); showing all of it.`,
  subdivision: (quotes) =>
    `Plats are not in the survey data (${quotes}); showing the land around them.`,
  corner: (quotes) => `Showing the land, not its corner (${quotes}).`,
  unknownCounty: (quotes) => `${quotes} is not a county of the nine supported states.`,
  unread: (quotes) => `Did not use ${quotes}. Check that this is the land you mean.`,
};

/** Gives a notice for the words that no tract used and that could change the land. */
export function noteLeftovers(items, report) {
  if (items.every((item) => isLand(item) || item.kind === 'meridian')) return;
  const landFlags = items.map(isLand);
  const [firstLand, lastLand] = [landFlags.indexOf(true), landFlags.lastIndexOf(true)];
  const spans = {};
  let open = null;
  items.forEach((item, index) => {
    const concern = concernOf(items, index, index > firstLand && index < lastLand, report);
    const extendsName = open?.concern === 'subdivision' && item.kind === 'word';
    if (open && (concern === open.concern || extendsName)) {
      open.last = item;
    } else {
      open = concern && { concern, first: item, last: item };
      if (open) (spans[concern] ??= []).push(open);
    }
  });
  for (const [concern, found] of Object.entries(spans)) {
    const quotes = found.slice(0, MOST_QUOTES).map(({ first, last }) => report.quote(first, last));
    if (found.length > MOST_QUOTES) quotes.push(`${found.length - MOST_QUOTES} more`);
    report.notice(SENTENCES[concern](joinWithAnd([...new Set(quotes)])));
  }
}
