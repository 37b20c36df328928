import { SECTION } from '../../land.js';
import { isProse, isSection, isTownshipRange, ofKind } from '../items.js';
import {
  AND,
  APART,
  BREAK,
  COLON,
  COMMA,
  IN,
  linked,
  NAMELY,
  NEW_LINE,
  OF,
  ON,
  startsAfresh,
} from '../links.js';
import { isBeyond, isHeading, openClause, skipMentions } from './mentions.js';
import { isAnotherCut } from './ownership.js';
import { completeSaid } from './pieces.js';
import { landOfSteps } from './termLand.js';
import { namesLand, termAt } from './terms.js';

/*
 * exception = "except" cut {("and" | "," | ";") cut}
 * cut       = section [township] | term [section [township]] words | words
 */

const isPreamble = ofKind('aside', 'following');
const isThing = ofKind('ground', 'portion', 'plat', 'acreage', 'traverse');

/** Whether "but", "not" or "outside" leaves land out here. */
export function excepts(cursor) {
  const [item, after] = [cursor.peek(), cursor.peek(1)];
  if (item.value === 'firm') return true;
  const isLand = (isThing(after) || termAt(cursor.items, cursor.at + 1)) && after.kind !== 'all';
  return (
    Boolean(isLand) &&
    !linked(after, APART | IN) &&
    (cursor.context.hasSubject || after.kind === 'part')
  );
}

/** The term that is left out, after any "for" or "unto the grantor". "Land in the NE/4" is none. */
function cutTermAt({ items, at }) {
  let from = at;
  while (from < at + 6 && isPreamble(items[from])) from += 1;
  if (from > at && linked(items[from], IN | ON | (items[from - 1].kind === 'aside' ? OF : 0)))
    return null;
  if (from > at && linked(items[from], APART) && !linked(items[from], COLON)) return null;
  const term = termAt(items, from);
  const isShareOfRights =
    term && items[term.next]?.kind === 'rights' && !linked(items[term.next], APART);
  if (isShareOfRights && (linked(items[term.next], OF) || !namesLand(term))) return null;
  return term && term.steps[0].kind === 'all' && term.steps.length === 1 ? null : term;
}

/** Reads the section and township that a cut names for itself. */
function readAddress(cursor, cut, isWholeSection) {
  const { context, items } = cursor;
  const section = cursor.peek();
  if (!isSection(section) || (linked(section, BREAK) && !isWholeSection)) return;
  const isKnown = context.piecesIn(section) && !isHeading(items, cursor.at);
  if (!isWholeSection && (context.lacksSection || !(linked(section, OF) || isKnown))) return;
  cut.section = cursor.take();
  if (isTownshipRange(cursor.peek()) && !context.lacksTownship && !startsAfresh(cursor.peek())) {
    cut.township = cursor.take();
  }
}

/** Words that start another cut: "…and the road". */
function startsCut(item, found) {
  if (linked(item, NAMELY)) return false;
  if (item.kind === 'acreage' || item.kind === 'portion') return linked(item, AND);
  const isSettled = found.hasRights || !found.hasGround;
  return (
    isSettled && (isThing(item) ? linked(item, AND | COMMA) && item.kind !== 'traverse' : false)
  );
}

function readCut(cursor, clause, isFirst) {
  const { context } = cursor;
  const first = isFirst ? clause.opener : cursor.peek();
  const term = isBeyond(cursor.peek(), clause) ? null : cutTermAt(cursor);
  const isWholeSection = isSection(cursor.peek()) && !isBeyond(cursor.peek(), clause);
  const steps = term && completeSaid(term.steps, context);
  const cut = cursor.emit({
    kind: 'cut',
    link: first.link & ~AND,
    start: first.start,
    steps: isWholeSection ? [] : steps,
  });
  if (term) cursor.moveTo(term.next);
  if (cut.steps) readAddress(cursor, cut, isWholeSection);
  const found = skipMentions(cursor, clause, startsCut, Boolean(cut.steps));

  const isOfRights = found.hasRights && !found.hasSite && !found.quoted;
  cut.end = found.end;
  cut.quoted = found.quoted;
  cut.traverse = found.traverse;
  cut.isLimited = Boolean(found.isLimited || found.quoted);
  cut.isHarmless =
    !cut.steps &&
    (isOfRights ||
      found.isRestated ||
      !(isFirst || found.hasGround || found.quoted || found.traverse));
  const isParcel = !cut.steps || landOfSteps(cut.steps, SECTION, cursor.report).isVague;
  context.openCut =
    isParcel && !cut.isHarmless && !cut.traverse && clause.limit === Infinity ? cut : null;
  return cut;
}

function continuesException(cursor, clause, cutLands) {
  const item = cursor.peek();
  if (isBeyond(item, clause) || !cursor.context.hasSubject || item.kind === 'proviso') return false;
  const isBracketed = clause.limit < Infinity;
  if (isSection(item)) return isBracketed;
  const term = termAt(cursor.items, cursor.at);
  if (!term) return isBracketed || (!startsAfresh(item) && (isThing(item) || isProse(item)));
  if (isBracketed) return true;
  if (!linked(item, APART | COLON | NEW_LINE) || (startsAfresh(item) && !namesLand(term)))
    return false;
  return isAnotherCut(cursor, term, cutLands);
}

/** "less and except …", up to where the next tract begins. */
export function readException(cursor) {
  const clause = openClause(cursor);
  while (cursor.peek()?.kind === 'exclusion') cursor.take();
  const cutLands = [];
  let isFirst = true;
  do {
    const from = cursor.at;
    const { steps } = readCut(cursor, clause, isFirst);
    if (steps?.length > 0 && namesLand({ steps })) {
      const { land, isVague } = landOfSteps(steps, SECTION, cursor.report);
      if (!isVague) cutLands.push(land);
    }
    if (cursor.at === from) break;
    isFirst = false;
  } while (continuesException(cursor, clause, cutLands));
}
