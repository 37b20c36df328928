import { LIMITS } from '../../limits.js';
import { readMeasure } from './measures.js';
import { readAmount } from './numerals.js';
import { readSection } from './sectionsAndLots.js';

const WELL_LOG_QUARTERS = { a: 'NE', b: 'NW', c: 'SW', d: 'SE' };

export function addPart(scan, from, to, part, { signed = true, worded = false } = {}) {
  const item = scan.add('part', from, to, part);
  item.signed = signed;
  item.worded = worded;
  return to;
}

/** Whether a number is the section of a text such as "NE4-12N-5W". */
const opensDashedDescription = (scan, at) =>
  scan.text(at + 1) === '-' &&
  scan.token(at + 2).kind === 'number' &&
  /^[ns]$/.test(scan.text(at + 3)) &&
  scan.items.length < LIMITS.partLevels &&
  scan.items.every((item) => item.kind === 'part');

/** The sign after a compass word: "¼", "/4", "4", "quarter", "one-half (1/2)". */
function readSign(scan, at, letters) {
  const signAt = scan.skipFiller(scan.skipMark(at, '-'));
  const fraction = scan.fraction(signAt);
  if (fraction) {
    const repeat = scan.text(fraction.next) === '(' && scan.fraction(fraction.next + 1);
    const repeated = repeat && repeat.value === fraction.value && scan.text(repeat.next) === ')';
    return repeated ? { value: fraction.value, next: repeat.next + 1 } : fraction;
  }
  const digitAt = scan.skipMark(at, '/');
  const digit = scan.token(digitAt);
  if (digit.text !== '2' && digit.text !== '4') return null;
  const fits = (digit.text === '4') === (letters.length === 2);
  const slashed = digitAt > at;
  if (!slashed && digit.text === '4' && opensDashedDescription(scan, digitAt)) return null;
  // A spaced digit may be the section ("NE 4-12N-5W"), unless a section or a part comes next.
  const following = scan.term(digitAt + 1);
  const leadsOn =
    ['section', 'compass'].includes(following.type) || scan.text(digitAt + 1) === 'of';
  const isSign = slashed
    ? fits || letters !== 'S'
    : fits && (digit.glued || (leadsOn && !scan.token(digitAt + 1).glued));
  return isSign ? { value: 1 / digit.value, next: digitAt + 1 } : null;
}

/** "Northeast (NE) Quarter": the index after a bracket that repeats the compass word before a sign. */
function skipRepeatedCompass(scan, at, term) {
  const inner = scan.term(term.next + 1);
  if (scan.text(term.next) !== '(' || inner.type !== 'compass') return term.next;
  if (scan.text(inner.next) !== ')' || !scan.fraction(inner.next + 1)) return term.next;
  if (inner.value !== term.value) throw scan.report.disagreement(scan.quote(at, inner.next + 1));
  return inner.next + 1;
}

/** The index after a bearing such as `N 45°30'10" E`, from its first number; otherwise 0. */
function skipBearing(scan, at) {
  const degrees = readAmount(scan, at);
  if (!degrees) return 0;
  let next = degrees.next;
  if (scan.text(next) !== '°' && scan.term(next).type !== 'degrees') return 0;
  while (next < at + 10 && /^(\d+|[°'"]|deg\w*|min\w*|sec|seconds)$/.test(scan.text(next)))
    next += 1;
  return scan.term(next).type === 'compass' ? next + 1 : next;
}

/** Anything that starts with a compass word: a part, a corner, a strip, a bearing or "S14". */
export function readCompassPhrase(scan, at, term) {
  const letters = term.value;
  const worded = scan.text(at).length > 2;
  if (letters.length === 1) {
    const bearingEnd = skipBearing(scan, term.next);
    if (bearingEnd) return scan.take('unread', at, bearingEnd);
    const strip = readMeasure(scan, term.next);
    if (strip && strip.unit !== 'fromLine') return scan.take('portion', at, strip.next);
  }

  const afterWord = skipRepeatedCompass(scan, at, term);
  const sign = readSign(scan, afterWord, letters);
  const next = sign ? sign.next : afterWord;
  if (
    scan.term(next).type === 'corner' ||
    (scan.text(next) === '/' && scan.text(next + 1) === 'c')
  ) {
    const end = scan.skipMark(next, '/') + 1;
    return scan.take('corner', at, end, sign ? null : letters);
  }

  if (letters.length === 2) {
    if (sign && sign.value !== 0.25) {
      scan.report.notice(
        `${scan.quote(at, next)} is not a half or a quarter; read it as ${letters}¼.`,
      );
    }
    return addPart(scan, at, next, letters, { signed: sign !== null, worded });
  }
  if (sign?.value === 0.5) {
    addPart(scan, at, next, `${letters}2`, { worded });
    scan.lastItem.maybeSection =
      scan.text(at) === 's' && next === at + 2 && scan.text(at + 1) === '2';
    return next;
  }
  if (sign) return scan.take('portion', at, next);
  return (scan.text(at) === 's' && readSection(scan, at, term)) || scan.take('unread', at, next);
}

/** The ABCD code of well logs, which runs largest first: "AB" is the NW¼ of the NE¼. */
export function readWellLogCode(scan, at) {
  const code = scan.text(at);
  if (!/^[a-d]{2,4}$/.test(code) || !['section', 'number', 'range'].includes(scan.lastItem?.kind))
    return 0;
  const parts = [...code].reverse().map((letter) => WELL_LOG_QUARTERS[letter]);
  for (const part of parts) addPart(scan, at, at + 1, part);
  scan.report.notice(
    `Read ${scan.quote(at, at + 1)} as a well-log code (A = NE, B = NW, C = SW, D = SE, largest first).`,
  );
  return at + 1;
}
