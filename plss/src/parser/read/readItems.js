import { CLOSE, COLON, COMMA, DASH, IN, OF, OPEN, SAID, SEMICOLON, SLASH } from '../links.js';
import {
  readContact,
  readGround,
  readNumericAside,
  readPlat,
  readRailway,
  readReference,
  skipBracketedAcreage,
} from './asides.js';
import { readBlmId } from './blmId.js';
import { readEntryMark, readEntryNumber, readEntryWord, readPortion } from './entries.js';
import {
  readAcresFirst,
  readDimensions,
  readLineFirstCall,
  readMeasuredPhrase,
} from './measures.js';
import {
  readMeridianWord,
  readNamedMeridian,
  readNumberedMeridian,
  unknownMeridian,
} from './meridians.js';
import { readAmount, readLabelledNumber, readNumeral } from './numerals.js';
import { readCompassPhrase, readSideWord } from './parts.js';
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
import { readWellLocation, readWellLogCode } from './wellLogs.js';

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
  scan.link |= scan.token(at).link | link;
  return next;
}

const asItem = (kind) => (scan, at, term) => scan.take(kind, at, term.next, term.value);
const asNothing = (scan, at, term) => passOver(scan, at, term.next);
const asLink = (scan, at, term) => passOver(scan, at, term.next, term.value);

function readBareNumber(scan, at) {
  const amount = readAmount(scan, at);
  const following = scan.token(at + 1);
  // "47.5" is no section, though the stops in "14.12N.5W" and "12.5.14" only part the numbers.
  const isDecimal =
    following.kind === 'number' &&
    following.dotted &&
    !scan.token(at).dotted &&
    !scan.token(at + 2).dotted &&
    !scan.token(at + 2).glued;
  if (isDecimal || (amount.value < 1 && amount.value > 0))
    return scan.take('unread', at, amount.next);
  const number = readNumeral(scan, at);
  if (!number) return scan.take('unread', at, at + 1);
  scan.add('number', at, number.next, number.value).digits = number.digits;
  return number.next;
}

const readNumberPhrase = (scan, at) =>
  readWellLocation(scan, at) ||
  readNumericAside(scan, at) ||
  readDimensions(scan, at) ||
  readMeasuredPhrase(scan, at) ||
  readBareDivision(scan, at) ||
  readNumberedMeridian(scan, at) ||
  readBareNumber(scan, at);

function readFigures(scan, at) {
  const following = scan.token(at + 1);
  // Most numbers of a canonical string are followed by nothing that could be a unit or a direction.
  const standsAlone =
    following.kind === 'end' || (following.kind === 'number' && !following.dotted);
  const isLong = scan.text(at).length > 2;
  return (
    readEntryNumber(scan, at) ||
    readContact(scan, at) ||
    (standsAlone && !isLong ? readBareNumber : readNumberPhrase)(scan, at)
  );
}

/** A fraction on its own is harmless only as a label ("Quarter:") or a repeat ("NE¼ quarter"). */
function readLoneFraction(scan, at) {
  const { value, next } = scan.fraction(at);
  if (scan.token(at).kind === 'word' && scan.text(next) === ':') return next;
  const before = scan.lastItem;
  const repeats = before?.kind === 'part' && before.value.endsWith('2') === (value === 0.5);
  return repeats && (scan.link & ~CLOSE) === 0 ? next : scan.take('fraction', at, next);
}

const readDivision = (scan, at, term) =>
  readHeading(scan, at) ||
  readLabelledDivision(scan, at, term) ||
  scan.take(term.type === 'township' ? 'townshipWord' : 'aside', at, term.next);

/** "thereof", "of said tract". With a number, "of said Section 9" is read as any other section. */
function readBackReference(scan, at, term) {
  const noun = scan.text(term.next - 1);
  if (!/^(section|sec|lot)$/.test(noun) || !readLabelledNumber(scan, term.next)) {
    scan.link |= OF;
    return scan.take('thereof', at, term.next, term.value);
  }
  const lastAt = term.next - 1;
  return passOver(scan, at, lastAt, scan.text(at + 1) === 'the' ? OF : OF | SAID);
}

const WORD_READERS = {
  // The letter of "Sec 14A" is not the word "a".
  skipped: (scan, at, term) =>
    scan.text(at) === 'a' && scan.token(at).glued && scan.token(at - 1).kind === 'number'
      ? 0
      : asLink(scan, at, term),
  link: asLink,
  // The "all" of "in all of Section 9" is land.
  harmless: (scan, at, term) =>
    scan.text(term.next - 1) === 'all' &&
    (scan.text(term.next) === 'of' || scan.term(term.next).type === 'section')
      ? passOver(scan, at, at + 1, IN | OF)
      : scan.take('aside', at, term.next, term.value),
  region: readSideWord,
  heading: readSideWord,
  reference: (scan, at, term) => readReference(scan, at, term) || scan.take('aside', at, term.next),
  ground: readGround,
  rights: asItem('rights'),
  relation: asItem('relation'),
  line: (scan, at, term) => scan.take('relation', at, term.next, 'line'),
  portion: readPortion,
  plat: readPlat,
  exclusion: asItem('exclusion'),
  proviso: asItem('proviso'),
  courses: asItem('courses'),
  thereof: readBackReference,
  following: (scan, at, term) => scan.take('following', passOver(scan, at, at, OF), term.next),
  square: asItem('square'),
  all: asItem('all'),
  center: asItem('center'),
  corner: (scan, at, term) => scan.take('portion', at, term.next, 'parcel'),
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
  ordinal: (scan, at) => readEntryWord(scan, at) || readNumberedMeridian(scan, at),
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
    readBareCounty(scan, at, term) ||
    readRailway(scan, at) ||
    readWellLogCode(scan, at, term);
  if (next) return next;
  if (term.type === null) {
    scan.add('word', at, at + 1).isCapitalized = scan.report.text[scan.token(at).start] < 'a';
    return at + 1;
  }
  return WORD_READERS[term.type]?.(scan, at, term) || scan.take('unread', at, term.next);
}

/** The semicolons of "151N;96W;22" only part its fields. */
const partsFields = (scan, at) =>
  scan.token(at).glued &&
  scan.token(at + 1).glued &&
  scan.token(at + 1).kind === 'number' &&
  ['township', 'range', 'number'].includes(scan.lastItem?.kind);

function readMark(scan, at) {
  const mark = scan.text(at);
  if (mark === ';' && partsFields(scan, at)) return passOver(scan, at, at + 1, COMMA);
  // A sum of money, or a scanned digit that cannot be told: "Range $7".
  if (mark === '$' && scan.token(at + 1).glued && scan.token(at + 1).kind === 'number') {
    return scan.take('aside', at, readAmount(scan, at + 1).next);
  }
  const next =
    (mark === '(' && readEntryMark(scan, at)) ||
    (mark === '(' && skipBracketedAcreage(scan, at)) ||
    (mark === '#' && readReference(scan, at, { next: at + 1 }));
  if (next) return next;
  const endsAQuestion = mark === '?' && at === scan.tokens.length - 1;
  if (MARK_LINKS[mark] || DECORATION.includes(mark) || endsAQuestion) {
    return passOver(scan, at, at + 1, MARK_LINKS[mark]);
  }
  return scan.take('unread', at, at + 1);
}

function readPassage(scan, at) {
  const { kind, value } = scan.token(at).value;
  return scan.take(kind, at, at + 1, value);
}

const TOKEN_READERS = {
  passage: readPassage,
  word: readWord,
  mark: readMark,
  number: readFigures,
  fraction: (scan, at) =>
    readNumericAside(scan, at) || readMeasuredPhrase(scan, at) || readLoneFraction(scan, at),
};

/**
 * Reads a text from left to right into the items of items.js. Each reader looks only a few tokens
 * ahead. What depends on the wider context is left to `resolve/`.
 */
export function readItems(report, passages) {
  const scan = new Scanner(report, passages);
  let at = 0;
  while (at < scan.tokens.length) at = TOKEN_READERS[scan.tokens[at].kind](scan, at);
  return scan.items;
}
