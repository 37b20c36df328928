import { isAddress, isSection, ofKind } from '../items.js';
import { APART, BREAK, CLOSE, linked, OPEN, STOP } from '../links.js';
import { termAt } from './terms.js';

const MOST_WORDS_BETWEEN = 5;
const isBetween = ofKind('aside', 'section', 'townshipRange', 'meridian');

/** The index of the "excluded" that closes the words from `from` on, or 0. */
function verbAt(items, from) {
  let at = from;
  while (at < from + MOST_WORDS_BETWEEN && isBetween(items[at]) && !linked(items[at], BREAK | STOP))
    at += 1;
  const after = items[at + 1];
  const hasObject = after && !linked(after, APART | CLOSE) && after.kind !== 'aside';
  return items[at]?.value === 'past' && !linked(items[at], APART) && !hasObject ? at : 0;
}

/** "…, the NE/4 NE/4 excepted", "Lot 1 is excluded": reads it, and says whether it is there. */
export function readExcluded(cursor) {
  const { items, context } = cursor;
  const first = cursor.peek();
  const isSetOff = context.hasSubject && (first.link | cursor.carried) & (APART | OPEN);
  const term = isSetOff && termAt(items, cursor.at);
  const at = term && verbAt(items, term.next);
  if (!at) return false;
  const section = context.lacksSection ? undefined : items.slice(term.next, at).find(isSection);
  const { link, start } = first;
  cursor.emit({
    kind: 'cut',
    link,
    start,
    end: items[at].end,
    steps: term.steps,
    section,
    isOfSection: true,
  });
  cursor.moveTo(section ? at : term.next);
  while (cursor.at <= at) {
    if (isAddress(cursor.peek())) cursor.keep();
    else cursor.take();
  }
  return true;
}
