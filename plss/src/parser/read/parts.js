import { LIMITS } from '../../limits.js';
import { readBearing } from './calls.js';
import { readSection } from './sectionsAndLots.js';
import { readStrip } from './strips.js';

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
  // A scanner leaves strays in "northeast, quarter" and "northeast (quarter".
  const isStray = scan.text(at + 1) === 'quarter' && !/^[:)]$/.test(scan.text(at + 2));
  const signAt = scan.skipFiller(scan.skipMark(at, isStray ? '-,(' : '-'));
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

/** Anything that starts with a compass word: a part, a corner, a strip, a bearing or "S14". */
export function readCompassPhrase(scan, at, term) {
  const letters = term.value;
  const worded = scan.text(at).length > 2;
  if (letters.length === 1) {
    const end = readBearing(scan, at) || readStrip(scan, at, term);
    if (end) return end;
  }

  const afterWord = skipRepeatedCompass(scan, at, term);
  const sign = readSign(scan, afterWord, letters);
  const next = sign ? sign.next : afterWord;
  if (
    scan.term(next).type === 'corner' ||
    (scan.text(next) === '/' && scan.text(next + 1) === 'c')
  ) {
    const end = scan.term(next).next || next + 2;
    return scan.take('corner', at, end, letters);
  }

  if (letters.length === 2) {
    if (sign && sign.value !== 0.25) {
      scan.notice(
        at,
        `${scan.quote(at, next)} is not a half or a quarter; read it as ${letters}¼.`,
      );
    }
    return addPart(scan, at, next, letters, { signed: sign !== null, worded });
  }
  // The two "north quarters" are the north half.
  if (sign?.value === 0.5 || scan.text(next - 1) === 'quarters') {
    addPart(scan, at, next, `${letters}2`, { worded });
    scan.lastItem.maybeSection =
      scan.text(at) === 's' && next === at + 2 && scan.text(at + 1) === '2';
    return next;
  }
  if (sign && scan.text(next) !== 'of' && scan.text(next) !== ')') {
    scan.notice(
      at,
      `Read ${scan.quote(at, next)} as a strip along that side. For the quarter corner, add “corner”.`,
    );
  }
  if (sign) return scan.take('strip', at, next, { side: letters, size: { share: sign.value } });
  const sectionEnd = scan.text(at) === 's' && readSection(scan, at, term);
  return sectionEnd || scan.take('direction', at, next, letters);
}

/** "the northerly 40 feet", "the eastern half", or only a direction or a region. */
export function readSideWord(scan, at, term) {
  const side = term.value ?? (/^\w{4,5}ern$/.test(scan.text(at)) && scan.text(at)[0].toUpperCase());
  if (side?.length === 1) {
    const half = scan.fraction(term.next);
    const end = readStrip(scan, at, { value: side, next: term.next });
    if (end) return end;
    if (half?.value === 0.5) return addPart(scan, at, half.next, `${side}2`, { worded: true });
  }
  return scan.take(term.type === 'region' ? 'region' : 'direction', at, term.next, term.value);
}
