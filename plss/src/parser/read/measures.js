import { LIMITS } from '../../limits.js';
import { readAmount } from './numerals.js';

const OPPOSITE = { N: 'S', S: 'N', E: 'W', W: 'E' };
const UNITS = ['length', 'miles', 'acres', 'fromLine'];

const cardinalAt = (scan, at) => {
  const term = scan.term(at);
  return term.type === 'compass' && term.value.length === 1 ? term : null;
};

/** An amount and its unit, as `{amount, unit, scale, next}`, or null. */
export function readMeasure(scan, at) {
  const amount = readAmount(scan, at);
  if (!amount) return null;
  const unitAt = scan.skipMark(amount.next, '-±');
  const measure = (unit, scale, next) => ({ amount: amount.value, unit, scale, next });
  if (scan.text(unitAt) === "'" && scan.token(unitAt).glued)
    return measure('length', 1, unitAt + 1);
  const { type, value, next } = scan.term(unitAt);
  if (type === 'fromLine') return measure(type, 1, unitAt);
  if (UNITS.includes(type)) return measure(type, value, next);
  // Well records leave out the unit ("2310 North, 330 West"); no township is that large.
  const unitless =
    scan.text(unitAt) === 'from' ||
    (cardinalAt(scan, unitAt) &&
      !scan.token(unitAt).glued &&
      scan.text(unitAt + 1) !== '2' &&
      scan.text(at)[0] !== '0');
  return unitless && amount.value > LIMITS.township.max ? measure('length', 1, unitAt) : null;
}

/** "from the north line", "FNL", "south of the north line": the line, as `{from, next}`. */
function readLine(scan, at) {
  const term = scan.term(at);
  if (term.type === 'fromLine') return { from: term.value, next: term.next };
  const heading = cardinalAt(scan, at);
  const prepositionAt = heading ? heading.next : at;
  if (!/^(from|of|off|f|fr)$/.test(scan.text(prepositionAt))) return null;
  const side = cardinalAt(scan, scan.skipFiller(scan.skipMark(prepositionAt + 1, '/')));
  if (!side || (heading && heading.value !== OPPOSITE[side.value])) return null;
  const line = scan.term(side.next);
  if (line.type === 'line') return { from: side.value, next: line.next };
  const unnamed = !scan.fraction(side.next) && !/^[/2]$/.test(scan.text(side.next));
  return unnamed && line.type !== 'corner' ? { from: side.value, next: side.next } : null;
}

function addCall(scan, from, to, feet, line, isOffset) {
  scan.add('call', from, to, { feet: Math.round(feet * 100) / 100, from: line }).isOffset =
    isOffset;
  return to;
}

/** In "14 FNL 660 FWL 1320" each line comes before its distance, and 14 is something else. */
function linesComeFirst(scan, at) {
  const second = readMeasure(scan, scan.term(at).next);
  if (second?.unit !== 'fromLine') return false;
  const last = readAmount(scan, scan.term(second.next).next);
  return last !== null && last.value > LIMITS.township.max;
}

/** Acreage, a footage call, or the distance from a town. */
export function readMeasuredPhrase(scan, at) {
  const measure = readMeasure(scan, at);
  if (!measure) return 0;
  const { amount, unit, scale, next } = measure;
  if (unit === 'acres') return scan.take(scale === 'land' ? 'acreage' : 'aside', at, next, amount);
  const heading = scan.term(next);
  if (unit === 'miles') {
    return scan.take('travel', at, heading.type === 'compass' ? heading.next : next);
  }
  if (unit === 'fromLine' && amount <= LIMITS.section.max && linesComeFirst(scan, next)) return 0;
  const line = readLine(scan, next);
  if (line) return addCall(scan, at, line.next, amount * scale, line.from, false);
  if (!cardinalAt(scan, next)) {
    return scan.take('unread', at, heading.type === 'compass' ? heading.next : next);
  }
  return addCall(scan, at, heading.next, amount * scale, OPPOSITE[heading.value], true);
}

/** "ACRES 160", as assessors write it. */
export function readAcresFirst(scan, at, term) {
  const amountAt = scan.skipMark(term.next, ':=');
  const amount = readAmount(scan, amountAt);
  // Not in "Sunny Acres 14 12N 5W", nor in "acres 14-12N-5W".
  const endsAName = scan.lastItem?.kind === 'word' && scan.link === 0;
  if (!amount || endsAName || scan.text(amount.next) === '-')
    return scan.take('word', at, term.next);
  return scan.take('acreage', at, amount.next, amount.value);
}

/** "FNL 1350", "FWL: 1280 ft". */
export function readLineFirstCall(scan, at, term) {
  const amountAt = scan.skipMark(term.next, ':=');
  const amount = readAmount(scan, amountAt);
  if (!amount) return 0;
  const measure = readMeasure(scan, amountAt);
  const { scale, next } = measure?.unit === 'length' ? measure : { scale: 1, next: amount.next };
  return addCall(scan, at, next, amount.value * scale, term.value, false);
}
