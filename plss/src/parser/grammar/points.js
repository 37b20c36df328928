import { OPPOSITE } from '../../layout.js';
import { isAddress, isProse, isSection, readAs } from '../items.js';
import { APART, linked, linkedByOf, NEW_LINE, ON } from '../links.js';
import { openClause, skipMentions } from './mentions.js';
import { completeSaid } from './pieces.js';
import { termAt } from './terms.js';

/*
 * point = (calls ["from"] [corner] | corner [calls]) ["of" (term | section)]
 */

/** Before a corner, "north 200 feet" and "1/4 mile north" are offsets from it. */
function asCall(item) {
  if (item.kind === 'call') return item;
  const value =
    item.kind === 'strip'
      ? { feet: item.value.size.feet, from: OPPOSITE[item.value.side] }
      : item.value;
  return { ...readAs(item, 'call', value), isOffset: true };
}

const isDistance = (item) =>
  item?.kind === 'call' ||
  (item?.kind === 'strip' && item.value.size.feet > 0) ||
  (item?.kind === 'travel' && item.value !== null);

/** The calls and the corner that start at an item, as `{calls, corner, next}`, or null. */
function pointAt(items, at) {
  const calls = [];
  let corner = null;
  let next = at;
  for (;;) {
    const isBetween =
      calls.length === 1 && items[next]?.kind === 'thereof' && items[next + 1]?.kind === 'call';
    const skips =
      isBetween ||
      (calls.length > 0 && !corner && ['relation', 'aside'].includes(items[next]?.kind));
    const item = items[skips ? next + 1 : next];
    const isCenter =
      item?.kind === 'center' &&
      calls.length > 0 &&
      (skips || linkedByOf(item) || linked(item, ON));
    if (isDistance(item) && calls.length < 2) calls.push(item);
    else if (!corner && (item?.kind === 'corner' || isCenter)) corner = item.value ?? 'C';
    else break;
    next += skips ? 2 : 1;
  }
  const needsCorner = calls.some((call) => call.kind !== 'call');
  return next === at || (needsCorner && !corner)
    ? null
    : { calls: calls.map(asCall), corner, next };
}

/** Reads a corner or footages. False if a strip is there instead. */
export function readPoint(cursor) {
  const { items, context } = cursor;
  const first = cursor.peek();
  const found = pointAt(items, cursor.at);
  if (!found) return false;
  const { calls, corner, next } = found;
  const object = items[next];
  // "whence the SW corner of Section 20 bears …" gives the corner first, and its distance later.
  const { point: earlier } = context;
  if (!corner && calls[0].isOffset && earlier?.calls.length === 0) {
    Object.assign(earlier, { calls, end: items[next - 1].end });
    cursor.moveTo(next);
    return true;
  }
  // "150 m east of the road" only tells where something is.
  const isOfThing = linkedByOf(object) && isProse(object);
  if (!corner && calls.length === 1 && calls[0].isOffset && isOfThing) return false;
  // "the NE corner marker" is no destination.
  if (calls.length === 0 && isProse(object) && object.link === 0) return false;
  const isOf =
    linkedByOf(object) || (corner !== null && object !== undefined && !linked(object, APART));
  const term =
    isOf && (object.kind === 'thereof' ? { steps: [object], next: next + 1 } : termAt(items, next));
  const section = items[term ? term.next : next];
  const namesOther =
    isOf && isSection(section) && !context.lacksSection && !context.isCurrent(section);
  const isNewLand = term && object.kind !== 'thereof' && context.pieces.length === 0;
  const isAnother = context.point && ((first.link | cursor.carried) & (APART | NEW_LINE)) !== 0;
  const leads = !context.hasSubject || namesOther || Boolean(isNewLand || isAnother);

  const clause = openClause(cursor);
  const point = cursor.emit({
    kind: 'point',
    link: first.link,
    start: first.start,
    end: items[next - 1].end,
    calls,
    corner,
    leads,
    steps: term ? completeSaid(term.steps, context) : null,
    isOfSection: isOf && !term && isAddress(object),
  });
  point.isElsewhere = linkedByOf(object) && !term && !point.isOfSection;
  cursor.moveTo(term && (!leads || object.kind === 'thereof') ? term.next : next);
  if (term && !leads) skipMentions(cursor, clause, (item) => !isAddress(item), true);
  context.point = point;
  return true;
}
