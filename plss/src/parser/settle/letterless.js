import { invalidQuery } from '../../errors.js';
import { LIMITS } from '../../limits.js';
import { BREAK, CLOSE, COMMA, linked, OPEN, THROUGH, TIE } from '../links.js';
import { meridianCode } from '../../states.js';
import { becomeDivision } from './townships.js';

const isFigure = (item) => item?.kind === 'number' && item.digits > 0;
const couldBeSection = (item) => item.value <= LIMITS.section.max;

function runsOf(items, from, to, holds) {
  const runs = [];
  for (let index = from; index < to; index += 1) {
    if (!isFigure(items[index])) continue;
    const last = runs[runs.length - 1];
    if (last?.to === index && holds(items[index])) last.to += 1;
    else runs.push({ from: index, to: index + 1 });
  }
  return runs;
}

/** Runs of bare numbers as `{from, to}`. Where a run has dashes, only they hold it together. */
function numberRuns(items) {
  const isTied = (item) => linked(item, TIE);
  const isNear = (item) => !linked(item, BREAK | THROUGH | OPEN | CLOSE);
  return runsOf(items, 0, items.length, isNear).flatMap((run) =>
    items.slice(run.from + 1, run.to).some(isTied) ? runsOf(items, run.from, run.to, isTied) : run,
  );
}

function label(township, range, section) {
  becomeDivision(township, 'township');
  if (range) becomeDivision(range, 'range');
  if (section) Object.assign(section, { kind: 'section', value: [section.value] });
}

/** "Section 14-12" is on its way to "Section 14-12N-5W". */
const opensTownship = (before, numbers, atEnd) =>
  atEnd && numbers.length === 1 && before?.kind === 'section' && linked(numbers[0], TIE);

/** Labels three numbers, and says whether the other order is possible too. */
function labelThree(numbers, order, preferred, report) {
  const [first, second, third] = numbers;
  const orders = [couldBeSection(first) && 'section', couldBeSection(third) && 'township'].filter(
    Boolean,
  );
  if (!order && orders.length === 0) {
    throw invalidQuery(
      `Neither end of ${report.quote(first, third)} is a section from 1 to 36. Add letters, as in 14-154N-97W.`,
    );
  }
  const chosen = order ?? (orders.length === 1 ? orders[0] : preferred);
  if (chosen === 'section') label(second, third, first);
  else label(first, second, third);
  return !order && orders.length === 2;
}

/**
 * Finds township and range in a text that marks neither: "152-94-35", "Sec 14 154 97". Returns the
 * first and last number of a run that reads both ways round, labelled in the `preferred` order.
 */
export function labelLetterless(items, preferred, report) {
  if (items.some((item) => item.kind === 'township' || item.kind === 'range')) return null;
  const heading = items.find((item) => item.kind === 'heading')?.value;
  const hasSection = items.some((item) => item.kind === 'section');
  let twoWays = null;
  for (const { from, to } of numberRuns(items)) {
    const numbers = items.slice(from, to);
    const [first, second] = numbers;
    const before = items[from - 1];
    const listsSections =
      before?.kind === 'section' &&
      (before.plural || linked(first, COMMA | BREAK)) &&
      numbers.every(couldBeSection) &&
      !(linked(second, TIE) && (numbers.length === 3 || !before.plural));
    const listsLots =
      before?.kind === 'lots' && first.link !== 0 && (linked(first, TIE) || !linked(second, TIE));
    if (listsSections || listsLots) continue;
    if (numbers.length === 4 && meridianCode(first.value) && !hasSection) {
      label(...numbers.slice(1));
    } else if (numbers.length === 3 && (!hasSection || linked(second, TIE))) {
      const order = before?.kind === 'section' ? 'section' : heading;
      if (labelThree(numbers, order, preferred, report)) twoWays = [first, numbers[2]];
    } else if (
      hasSection &&
      (numbers.length === 2 || opensTownship(before, numbers, to === items.length))
    ) {
      label(first, second);
    } else if (
      numbers.length <= 2 &&
      to === items.length &&
      !hasSection &&
      items.slice(0, from).every((item) => item.kind === 'part')
    ) {
      // Still being typed.
      if (!couldBeSection(first)) label(first, second);
      else if (second) label(second, null, first);
      else Object.assign(first, { kind: 'section', value: [first.value] });
    }
  }
  return twoWays;
}
