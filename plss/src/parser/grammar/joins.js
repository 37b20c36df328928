import { aliquot } from '../../land.js';
import { isAddress, isPart, isPlace, isProse, ofKind } from '../items.js';
import {
  APART,
  BREAK,
  COLON,
  COMMA,
  linked,
  linkedByOf,
  LYING,
  NAMELY,
  NEW_LINE,
  ON,
  OPEN,
  SLASH,
  STOP,
  THROUGH,
} from '../links.js';
import { mayOverlap } from '../sketch.js';

// Whether two items belong to one term, across a space, a line break or other words.

export const MOST_WORDS_BETWEEN = 16;
const NOT_JOINED = APART | COLON | THROUGH | OPEN | ON | NAMELY | NEW_LINE;

const isAsideWord = ofKind('word', 'aside', 'unread', 'relation', 'direction', 'thereof');

/** How many parts are written with no space, from `at` on, in the direction of `step`. */
function gluedCount(items, at, step) {
  const touches = (index) =>
    isPart(items[index - 1]) && isPart(items[index]) && items[index - 1].end >= items[index].start;
  let count = 1;
  while (count < 3 && touches(step > 0 ? at + count : at - count + 1)) count += 1;
  return count;
}

/** Whether the space before a part lies between two groups, as in "SWNE SENW" and "SE N2SW". */
export function opensGroup(items, at) {
  const [before, item] = [items[at - 1], items[at]];
  if (!isPart(before) || !isPart(item) || before.end >= item.start) return false;
  // Weld County writes "NE4/E2NW4" for two.
  if (item.link === SLASH)
    return before.signed && gluedCount(items, at, 1) + gluedCount(items, at - 1, -1) > 2;
  if (item.link !== 0) return false;
  if (gluedCount(items, at, 1) === 1) return false;
  const isHalf = (part) => part.value.endsWith('2');
  return gluedCount(items, at - 1, -1) > 1 || (isHalf(item) && !isHalf(before));
}

/** A line that ends in a half which the next line's part would overlap was only wrapped. */
const isWrapped = (before, item) =>
  item.link === NEW_LINE &&
  (!isPart(before) ||
    (before.value.endsWith('2') &&
      isPart(item) &&
      mayOverlap(aliquot([before.value]), aliquot([item.value]))));

/** The index of the "of" after an aside ("66 feet of even width of"), or else of the item after `at`. */
export function skipAside(items, at) {
  for (let next = at + 1; next < at + MOST_WORDS_BETWEEN && items[next]; next += 1) {
    const item = items[next];
    const isPair = item.kind === 'direction' && items[next - 1].kind === 'direction';
    if (linked(item, BREAK | STOP | LYING | NEW_LINE) && !linkedByOf(item) && !isPair) break;
    if (isAsideWord(item) && !(item.kind === 'thereof' && next === at + 1)) continue;
    const isShort = next < at + 4 || linked(item, COMMA) || items[at].kind === 'strip';
    const before = items[next - 1];
    const isPointedAt =
      before.kind === 'direction' || (before.kind === 'relation' && items[at].kind !== 'strip');
    return linkedByOf(item) && isShort && !isPointedAt && !linked(item, BREAK) && !isAddress(item)
      ? next
      : at + 1;
  }
  return at + 1;
}

/** The index of the first item after `at` that is not prose or a place, unless a link stops it. */
export function skipProse(items, at, stops) {
  for (let next = at + 1; next <= at + MOST_WORDS_BETWEEN && items[next]; next += 1) {
    if (linked(items[next], stops)) return 0;
    if (!isProse(items[next]) && !isPlace(items[next])) return next;
  }
  return 0;
}

/** Whether the item at `at` is what the step before it is cut from, though no "of" says so. */
export function followsDirectly(items, at) {
  const [step, item] = [items[at - 1], items[at]];
  if (linked(item, NOT_JOINED) && !isWrapped(step, item)) return false;
  return isPart(step) ? isPart(item) && !opensGroup(items, at) : item.kind !== 'acreage';
}
