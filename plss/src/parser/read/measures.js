import { OPPOSITE } from '../../layout.js';
import { LIMITS } from '../../limits.js';
import { readAmount } from './numerals.js';

const METER = 1 / 0.3048;
const SIDE = String.raw`\s+(?:the\s+)?(?:entire\s+|full\s+)?(?:north|south|east|west|[nsew])\.?\s+`;
const OFF = String.raw`(?:,? more or less,?\s*|of land\s+)?(?:taken\s+)?(?:evenly\s+)?off(?: of)?${SIDE}(?:side|end)\b`;
const ACRES_OFF_SIDE = new RegExp(OFF, 'iy');
const WIDTH_ALONG_SIDE = new RegExp(
  String.raw`${OFF}|(?:wide|in (?:even |uniform )?width|strip(?: of land)?),?\s+(?:lying\s+|running\s+)?(?:along|across|on|off(?: of)?)${SIDE}(?:side|end|line|edge|boundary)\b`,
  'iy',
);
const EXTENT = String.raw`\d[\d,.]{0,8} ?(?:'|(?:feet|ft|rods?)\b\.?)?(?: (?:wide|long|deep|north and south|east and west))?`;
const DIMENSIONS = new RegExp(
  String.raw`${EXTENT} ?(?:x|×|by) ?(?=[\d,. ]{1,10}['fr])${EXTENT}`,
  'iy',
);
const UNITS = ['length', 'miles', 'acres', 'fromLine'];

const cardinalAt = (scan, at) => {
  const term = scan.term(at);
  return (term.type === 'compass' || term.type === 'heading') && term.value.length === 1
    ? term
    : null;
};

const isAcreLetter = (scan, amountAt, at) =>
  scan.report.text[scan.token(at).start] === 'A' &&
  (scan.token(at - 1).dotted ||
    (/^(of|in)$/.test(scan.text(at + 1)) && scan.token(amountAt).kind === 'number'));

function readPlainMeasure(scan, at) {
  const amount = readAmount(scan, at);
  if (!amount) return null;
  const unitAt = scan.skipMark(amount.next, '-±');
  const measure = (unit, scale, next) => ({ amount: amount.value, unit, scale, next });
  if (scan.text(unitAt) === "'" && scan.token(unitAt).glued)
    return measure('length', 1, unitAt + 1);
  const { type, value, next } = scan.term(unitAt);
  // Tax rolls write "5 A" and "2.5A".
  if (scan.text(unitAt) === 'a' && isAcreLetter(scan, at, unitAt))
    return measure('acres', 'land', unitAt + 1);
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

/** An amount and its unit, as `{amount, unit, scale, next}`, or null. A length is given in feet. */
export function readMeasure(scan, at) {
  const measure = readPlainMeasure(scan, at);
  if (measure?.unit !== 'length') return measure;
  const inFeet = (amount, next) => ({
    amount: Math.round(amount * 100) / 100,
    unit: 'length',
    scale: 1,
    next,
  });
  const feet = measure.amount * measure.scale;
  const bracketed = scan.text(measure.next) === '(';
  const joined = bracketed || scan.text(measure.next) === 'and';
  const more = readPlainMeasure(scan, joined ? measure.next + 1 : measure.next);
  if (more?.unit !== 'length') return inFeet(feet, measure.next);
  // "91 meters (300 feet)" says it twice, and the feet were measured.
  if (bracketed && scan.text(more.next) === ')') {
    return inFeet(more.scale === 1 ? more.amount : feet, more.next + 1);
  }
  // "2 rods and 5 links" adds up.
  const isRest = !bracketed && more.scale < measure.scale && measure.scale !== METER;
  return isRest ? inFeet(feet + more.amount * more.scale, more.next) : inFeet(feet, measure.next);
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

function addCall(scan, from, to, typed, line, isOffset) {
  const hasStopForComma =
    /(?<![\d,])[1-5]\.\d{3} ?(?:'|f)/i.test(scan.quote(from, to)) && typed < 6;
  const feet = hasStopForComma ? Number(scan.quote(from, to).replace(/\D/g, '')) : typed;
  if (hasStopForComma) scan.notice(from, `Read ${scan.quote(from, to)} as ${feet} feet.`);
  scan.add('call', from, to, { feet, from: line }).isOffset = isOffset;
  return to;
}

function addAcreage(scan, from, to, acres) {
  const isAfter =
    scan.term(scan.skipMark(scan.skipFiller(scan.skipMark(to, ',')), ',')).value === 'total';
  const isTotal = isAfter || scan.items.slice(-3).some((item) => item.value === 'total');
  scan.add('acreage', from, to, acres).isTotal = isTotal;
  return to;
}

/** In "14 FNL 660 FWL 1320" each line comes before its distance, and 14 is something else. */
function linesComeFirst(scan, at) {
  const second = readMeasure(scan, scan.term(at).next);
  if (second?.unit !== 'fromLine') return false;
  const last = readAmount(scan, scan.term(second.next).next);
  return last !== null && last.value > LIMITS.township.max;
}

/** "20 acres off the east side", "33 feet wide along the north line". */
function readStripOffSide(scan, at, { amount, unit, scale, next }) {
  const isAcres = unit === 'acres' && scale === 'land';
  if ((!isAcres && unit !== 'length') || next >= scan.tokens.length || !(amount > 0)) return 0;
  const end = scan.skipPattern(next, isAcres ? ACRES_OFF_SIDE : WIDTH_ALONG_SIDE);
  if (!end) return 0;
  const side = scan.text(end - 2)[0].toUpperCase();
  return scan.take('strip', at, end, {
    side,
    size: isAcres ? { acres: amount } : { feet: amount },
  });
}

/** "100 x 200 feet": a parcel whose sides are not placed. */
export function readDimensions(scan, at) {
  const next = scan.skipPattern(at, DIMENSIONS);
  return next && scan.take('portion', at, next, 'parcel');
}

/** Acreage, a footage call, or the distance from a town. */
export function readMeasuredPhrase(scan, at) {
  const measure = readMeasure(scan, at);
  if (!measure) return 0;
  const { amount, unit, scale, next } = measure;
  const stripEnd = readStripOffSide(scan, at, measure);
  if (stripEnd) return stripEnd;
  if (scale === 'square') return scan.take('square', at, addAcreage(scan, at, next, amount));
  if (unit === 'acres') {
    const isShare = scale !== 'land' || /^undivided$/.test(scan.text(at - 1));
    return isShare ? scan.take('aside', at, next) : addAcreage(scan, at, next, amount);
  }
  const heading = scan.term(next);
  if (unit === 'length' && heading.type === 'square') {
    return scan.take('square', at, heading.next, amount);
  }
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
  return addAcreage(scan, at, amount.next, amount.value);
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
