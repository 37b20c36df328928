import { CLOSE, COLON, COMMA, DASH, NEW_LINE, OPEN, SEMICOLON, SLASH, AND } from '../links.js';
import { REGION_WORD } from '../words/proseWords.js';
import {
  readEntryNumber,
  readNumericAside,
  readPortion,
  readReference,
  readSubdivision,
  skipBracketedAcreage,
} from './asides.js';
import { readBlmId } from './blmId.js';
import { readAcresFirst, readLineFirstCall, readMeasuredPhrase } from './measures.js';
import {
  readMeridianWord,
  readNamedMeridian,
  readNumberedMeridian,
  unknownMeridian,
} from './meridians.js';
import { readAmount, readNumeral, refuseLetterAsDigit } from './numerals.js';
import { readCompassPhrase, readWellLogCode } from './parts.js';
import {
  readBareCounty,
  readCountyWord,
  readNamedCounty,
  readState,
  readWordlikeState,
} from './places.js';
import { Scanner } from './scanner.js';
import { readDuplicateCode, readLot, readSection } from './sectionsAndLots.js';
import { readBareDivision, readHeading, readLabelledDivision } from './townshipRange.js';

const MARK_LINKS = {
  ',': COMMA,
  '|': COMMA,
  ';': SEMICOLON,
  '•': SEMICOLON,
  ':': COLON,
  '=': COLON,
  '-': DASH,
  _: DASH,
  '/': SLASH,
  '(': OPEN,
  ')': CLOSE,
};
const DECORATION = `"'\`*!@±<>…·#`;

function passOver(scan, at, next, link = 0) {
  scan.link |= scan.token(at).newLine ? link | NEW_LINE : link;
  return next;
}

const asItem = (kind) => (scan, at, term) => scan.take(kind, at, term.next, term.value);
const asNothing = (scan, at, term) => passOver(scan, at, term.next);

function readBareNumber(scan, at) {
  refuseLetterAsDigit(scan, at);
  const amount = readAmount(scan, at);
  const following = scan.token(at + 1);
  // "47.5" is no section, though the stops in "14.12N.5W" and "12.5.14" only part the numbers.
  const isDecimal =
    following.kind === 'number' &&
    following.dotted &&
    !scan.token(at).dotted &&
    !scan.token(at + 2).dotted &&
    !scan.token(at + 2).glued;
  if (isDecimal) return scan.take('unread', at, amount.next);
  const number = readNumeral(scan, at);
  if (!number) return scan.take('unread', at, at + 1);
  scan.add('number', at, number.next, number.value).digits = number.digits;
  return number.next;
}

const readNumberPhrase = (scan, at) =>
  readNumericAside(scan, at) ||
  readMeasuredPhrase(scan, at) ||
  readBareDivision(scan, at) ||
  readNumberedMeridian(scan, at) ||
  readBareNumber(scan, at);

function readFigures(scan, at) {
  const following = scan.token(at + 1);
  // Most numbers of a canonical string are followed by nothing that could be a unit or a direction.
  const standsAlone =
    following.kind === 'end' || (following.kind === 'number' && !following.dotted);
  return readEntryNumber(scan, at) || (standsAlone ? readBareNumber : readNumberPhrase)(scan, at);
}

/** A fraction on its own is harmless only as a label ("Quarter:") or a repeat ("NE¼ quarter"). */
function readLoneFraction(scan, at) {
  const { value, next } = scan.fraction(at);
  if (scan.token(at).kind === 'word' && scan.text(next) === ':') return next;
  const before = scan.lastItem;
  const repeats = before?.kind === 'part' && before.value.endsWith('2') === (value === 0.5);
  return repeats && (scan.link & ~CLOSE) === 0 ? next : scan.take('unread', at, next);
}

const readDivision = (scan, at, term) =>
  readHeading(scan, at) ||
  readLabelledDivision(scan, at, term) ||
  scan.take(term.type === 'township' ? 'townshipWord' : 'aside', at, term.next);

const WORD_READERS = {
  // The letter of "Sec 14A" is not the word "a".
  skipped: (scan, at, term) =>
    scan.text(at) === 'a' && scan.token(at).glued && scan.token(at - 1).kind === 'number'
      ? 0
      : asNothing(scan, at, term),
  link: (scan, at, term) => passOver(scan, at, term.next, term.value),
  or: (scan, at, term) => passOver(scan, at, scan.take('unread', at, term.next), AND),
  harmless: (scan, at, term) =>
    scan.take(REGION_WORD.test(scan.text(term.next - 1)) ? 'region' : 'aside', at, term.next),
  reference: (scan, at, term) => readReference(scan, at, term) || scan.take('aside', at, term.next),
  feature: asItem('word'),
  portion: readPortion,
  subdivision: readSubdivision,
  exclusion: asItem('exclusion'),
  start: asItem('start'),
  course: asItem('course'),
  all: asItem('all'),
  center: asItem('center'),
  corner: asItem('corner'),
  namedCorner: asItem('corner'),
  order: asItem('heading'),
  acres: readAcresFirst,
  section: (scan, at, term) =>
    readHeading(scan, at) || readSection(scan, at, term) || asNothing(scan, at, term),
  township: readDivision,
  range: readDivision,
  duplicate: readDuplicateCode,
  lot: readLot,
  compass: (scan, at, term) => readHeading(scan, at) || readCompassPhrase(scan, at, term),
  fraction: (scan, at) => readMeasuredPhrase(scan, at) || readLoneFraction(scan, at),
  fromLine: readLineFirstCall,
  numberWord: readNumberPhrase,
  ordinal: readNumberedMeridian,
  state: readState,
  otherState: readState,
  meridian: asItem('meridian'),
  meridianWord: readMeridianWord,
  otherMeridian: (scan, at, term) => {
    throw unknownMeridian(scan.quote(at, term.next));
  },
};

function readWord(scan, at) {
  const term = scan.term(at);
  const next =
    readBlmId(scan, at) ||
    readNamedCounty(scan, at) ||
    readNamedMeridian(scan, at) ||
    readCountyWord(scan, at, term) ||
    readWordlikeState(scan, at) ||
    readBareCounty(scan, at, term);
  if (next) return next;
  if (term.type === null) return readWellLogCode(scan, at) || scan.take('word', at, at + 1);
  return WORD_READERS[term.type]?.(scan, at, term) || scan.take('unread', at, term.next);
}

function readMark(scan, at) {
  const mark = scan.text(at);
  const next =
    (mark === '(' && skipBracketedAcreage(scan, at)) ||
    (mark === '#' && readReference(scan, at, { next: at + 1 }));
  if (next) return next;
  const endsAQuestion = mark === '?' && at === scan.tokens.length - 1;
  if (MARK_LINKS[mark] || DECORATION.includes(mark) || endsAQuestion) {
    return passOver(scan, at, at + 1, MARK_LINKS[mark]);
  }
  return scan.take('unread', at, at + 1);
}

const TOKEN_READERS = {
  word: readWord,
  mark: readMark,
  number: readFigures,
  fraction: (scan, at) =>
    readNumericAside(scan, at) || readMeasuredPhrase(scan, at) || readLoneFraction(scan, at),
};

/**
 * Reads a text from left to right into items: `{kind, value, link, start, end}`. Each reader looks
 * only a few tokens ahead. What depends on the wider context is left to `settle/`.
 */
export function readItems(report) {
  const scan = new Scanner(report);
  let at = 0;
  while (at < scan.tokens.length) at = TOKEN_READERS[scan.tokens[at].kind](scan, at);
  return scan.items;
}
