import { invalidQuery } from '../../errors.js';
import {
  AND,
  CLOSE,
  COLON,
  COMMA,
  DASH,
  linked,
  OF,
  OPEN,
  SEMICOLON,
  THROUGH,
  TIE,
} from '../links.js';

const LONGEST_RUN = 100;

const isNumber = (item) => item?.kind === 'number';

function extendRun(list, item, report) {
  const first = list.value[list.value.length - 1];
  if (item.value <= first || item.value - first >= LONGEST_RUN) {
    throw invalidQuery(
      `${report.quote(list, item)} is not a run from a lower number to a higher, at most ${LONGEST_RUN} long. List the numbers with commas.`,
    );
  }
  // Horizontal wells write "Sec 14-23" for just the two.
  if (list.plural === false && item.link === DASH && item.value > first + 1) {
    report.notice(
      `Read ${report.quote(list, item)} as every section from ${first} to ${item.value}.`,
    );
  }
  for (let number = first + 1; number <= item.value; number += 1) list.value.push(number);
}

/** Whether the number at `index` carries on the list of sections or lots before it. */
function continues(list, items, index, acrossSpaces) {
  const [item, after] = [items[index], items[index + 1]];
  if (linked(item, OPEN) || list.inBrackets) return list.value.includes(item.value);
  if (linked(item, SEMICOLON | COLON | OF)) return false;
  const tiedToTownship = after?.kind === 'townshipRange' && linked(after, TIE);
  if (list.kind === 'lots' && tiedToTownship) return false;
  // The 2 of "Sec 14, 2 wells" counts something else.
  const countsAWord = (after?.kind === 'word' || after?.kind === 'aside') && after.link === 0;
  if (countsAWord && !list.plural && !linked(item, AND | THROUGH | TIE)) return false;
  if (linked(item, AND | COMMA | THROUGH | TIE)) return true;
  return acrossSpaces && (list.kind === 'lots' || list.plural === true);
}

/**
 * Folds "13, 14 and 24", "5 to 8" and "1-4" into the sections or lots before them. Numbers parted
 * only by spaces are taken on a second call, once the townships have claimed theirs.
 */
export function gatherLists(items, report, acrossSpaces) {
  const gathered = [];
  let previous = null;
  items.forEach((item, index) => {
    const list = gathered[gathered.length - 1];
    const inList = list?.kind === 'section' || list?.kind === 'lots';
    if (inList && linked(item, CLOSE)) list.inBrackets = false;
    if (!inList || !isNumber(item) || !continues(list, items, index, acrossSpaces)) {
      gathered.push(item);
      previous = null;
      return;
    }
    // "1-4" is a run, but "1-2-4" is a list.
    const after = items[index + 1];
    const dashedList =
      linked(previous ?? undefined, DASH) || (isNumber(after) && linked(after, DASH));
    if (linked(item, OPEN) || list.inBrackets) list.inBrackets = true;
    else if (linked(item, THROUGH) || (item.link === DASH && !dashedList))
      extendRun(list, item, report);
    else list.value.push(item.value);
    list.end = item.end;
    previous = item;
  });
  return gathered;
}

/** "Sec. 1 through Sec. 4" and "Lot 1 to Lot 4": runs whose keyword is repeated. */
export function reopenRuns(items) {
  items.forEach((item, index) => {
    const repeatsKeyword = item.kind === 'section' || item.kind === 'lots';
    const isRun = linked(item, THROUGH) || (item.kind === 'lots' && item.link === DASH);
    if (repeatsKeyword && isRun && items[index - 1]?.kind === item.kind) {
      Object.assign(item, { kind: 'number', value: item.value[0], digits: 1 });
    }
  });
}
