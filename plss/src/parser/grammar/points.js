import { OPPOSITE } from '../../layout.js';
import { isProse, isSection, isTownshipRange, readAs } from '../items.js';
import { APART, linked, linkedByOf, NEW_LINE } from '../links.js';
import { openClause, skipMentions } from './mentions.js';
import { completeSaid } from './pieces.js';
import { termAt } from './terms.js';

/*
 * point = (calls ["from"] [corner] | corner [calls]) ["of" (term | section)]
 */

/** "north 200 feet" before a corner is an offset from it, and no strip. */
const asCall = (item) =>
  item.kind === 'strip'
    ? {
        ...readAs(item, 'call', { feet: item.value.size.feet, from: OPPOSITE[item.value.side] }),
        isOffset: true,
      }
    : item;

const isDistance = (item) =>
  item?.kind === 'call' || (item?.kind === 'strip' && item.value.size.feet > 0);

/** The calls and the corner that start at an item, as `{calls, corner, next}`, or null. */
function pointAt(items, at) {
  const calls = [];
  let corner = null;
  let next = at;
  for (;;) {
    const skips = calls.length > 0 && !corner && ['relation', 'aside'].includes(items[next]?.kind);
    const item = items[skips ? next + 1 : next];
    const isCenter = item?.kind === 'center' && calls.length > 0 && (skips || linkedByOf(item));
    if (isDistance(item) && calls.length < 2) calls.push(item);
    else if (!corner && (item?.kind === 'corner' || isCenter)) corner = item.value ?? 'C';
    else break;
    next += skips ? 2 : 1;
  }
  const hasStrips = calls.some((call) => call.kind === 'strip');
  return next === at || (hasStrips && !corner) ? null : { calls: calls.map(asCall), corner, next };
}

/** Reads a corner or footages. False if a strip is there instead. */
export function readPoint(cursor) {
  const { items, context } = cursor;
  const first = cursor.peek();
  const found = pointAt(items, cursor.at);
  if (!found) return false;
  const { calls, corner, next } = found;
  const object = items[next];
  // "whence the south quarter corner bears …" only ties the land to it.
  if (calls.length === 0 && isProse(object) && object.link === 0) return false;
  const isOf =
    linkedByOf(object) || (corner !== null && object !== undefined && !linked(object, APART));
  const term =
    isOf && (object.kind === 'thereof' ? { steps: [object], next: next + 1 } : termAt(items, next));
  const section = items[term ? term.next : next];
  const namesOther =
    isOf && isSection(section) && !context.lacksSection && !context.isCurrent(section);
  const isNewLand = term && object.kind !== 'thereof' && context.pieces.length === 0;
  const isAnother = context.hasPoint && ((first.link | cursor.carried) & (APART | NEW_LINE)) !== 0;
  const leads = !context.hasSubject || namesOther || Boolean(isNewLand) || isAnother;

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
    isOfSection: isOf && !term && (isSection(object) || isTownshipRange(object)),
  });
  point.isElsewhere = linkedByOf(object) && !term && !point.isOfSection;
  cursor.moveTo(term && (!leads || object.kind === 'thereof') ? term.next : next);
  if (term && !leads)
    skipMentions(cursor, clause, (item) => !isSection(item) && !isTownshipRange(item), true);
  context.hasPoint = true;
  return true;
}
