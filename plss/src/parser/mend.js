import { list } from './words/dictionary.js';
import { VOCABULARY } from './words/vocabulary.js';

const BROKEN_WORD = /\b([a-z]{2,})-(?: *\r?\n *| )([a-z]{2,})\b/gi;
const MAY_BE_DAMAGED =
  /- |\n|[*%&\ufffd]|[a-z][;!<:~^|][:']?[a-z]|\dS\d|\d[lIO]|[lIO][\d/]|[Sb]th|Y[24]|1-[24] of|a1f|1and|e S\d|0f|VV|p2|i0n|\d[EW][IC]/;
const STRAY_IN_WORD = /\b([A-Za-z]{1,12})[;!<:~^|'\ufffd]{1,2}([a-z]{1,12})\b/g;
const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';
const REPAIRS = [
  // A law report's page number.
  [/\*\d{3,4}(?=[a-z])/g, ''],
  [/(?<=\d)O(?=[\d\s',.;)-]|[NSEW]\b|$)/g, '0'],
  [/(?<=\b(?:[TR]\.? ?|(?:[Ss]ec|SEC|[Tt]ownship|[Rr]ange)\w{0,4}\.? ))[lI](?=\d)/g, '1'],
  [/(?<=\d)l(?=[NSEW]\b|[,;-]| [A-Z])/g, '1'],
  [/(?<=[NSEW] ?)l(?=\/[24])/g, '1'],
  [/(?<=\b[NSEW] ?)Y2/g, '½'],
  [/(?<=[NS][EW] ?)(?:Y4|%)/g, '¼'],
  [/(?<=\d ?)VV\b/g, 'W'],
  [/(?<=[Ss]ecti)0(?=n)/g, 'o'],
  [/(?<=[Hh]a)1(?=f\b)/g, 'l'],
  [/(?<= )0(?=f )/g, 'o'],
  // Old reports print "the north 1-2 of".
  [/(?<=(?:\b[NSEW]\.|north|south|east|west) 1)-(?=[24] of )/g, '/'],
  [/(?<=\b\d{1,2})S(?=\d{1,2}(?:'| feet))/g, '5'],
  // A character that the scanner could not tell.
  [/(?<=[NSEW] ?1)\ufffd(?=[24])/g, '/'],
  [/(?<=(?<![a-z])[NS][EW] ?)\ufffd(?![a-z])/g, '¼'],
  [/(?<=\b[NSEW] ?)\ufffd(?![a-z])/g, '½'],
  [STRAY_IN_WORD, dropStray],
  [/(?<=\b(?:Township|Range) )S(?=\d)/g, '5'],
  [/(?<=of )1(?=and\b)/g, 'l'],
  [/(?<=Princip)2[1l]/g, 'al'],
  // Shorthand that the vocabulary cannot tell from other words: "1980 FS&EL", "S&E Lot 1", "07WI".
  [/(?<![A-Z])F([NS])&([EW])L\b/g, 'F$1L & F$2L'],
  [/\bS&E(?= (?!of\b|OF\b))/g, 'less'],
  [/(?<=\d)(?:[EW]I|EC)\b/g, '$&M'],
  [/\bSth(?= P\.? ?M| Principal)/g, '5th'],
  [/\bbth(?= P\.? ?M| Principal)/g, '6th'],
];

/** "Se<:tion", "No;th": a mark that stands for a letter of a keyword. */
function dropStray(whole, head, tail) {
  if (whole.includes('\ufffd')) {
    const fits = [...ALPHABET]
      .map((letter) => head + letter + tail)
      .filter((each) => VOCABULARY.has(each.toLowerCase()));
    if (fits.length === 1) return fits[0];
  }
  const word = (head + tail).toLowerCase();
  const isTwoWords = (VOCABULARY.has(tail) && tail.length > 1) || whole.endsWith("'s");
  return (!isTwoWords && (KEYWORDS.includes(word) ? word : nearKeyword(word))) || whole;
}

function joinBrokenWord(whole, head, tail) {
  const isKnown = (word) => VOCABULARY.has(word.toLowerCase());
  const joins = isKnown(head + tail) || (/\n *[a-z]/.test(whole) && !isKnown(tail));
  return joins ? head + tail : whole;
}

/** Text with words rejoined over line ends, and with the scanning damage that has one reading undone. */
export function mendText(text) {
  if (!MAY_BE_DAMAGED.test(text)) return text;
  return REPAIRS.reduce(
    (mended, [damage, repair]) => mended.replace(damage, repair),
    text.replace(BROKEN_WORD, joinBrokenWord),
  );
}

// These are one slip from everyday words ("worth", "ranch", "best"), so their neighbors must agree.
const BEFORE_NUMBER = list('section, sections, range, township');
const BESIDE_NUMBER = list('north, south, east, west, feet');
const ANYWHERE = list(`northeast, northwest, southeast, southwest, quarter, except, excepting,
  excluding, portion, meridian, principal, described, following`);
const KEYWORDS = [...ANYWHERE, ...BEFORE_NUMBER, ...BESIDE_NUMBER];
const REAL_WORDS = new Set(
  list(`ranch, orange, grange, worth, forth, mouth, youth, best, rest, last, past, fast, vast, cast,
  test, nest, went, wet, least, ease, easy, expert, excerpt, quartet, suction, potion, describe, describes, median, meet, feed, felt, fret, beet, feat`),
);

/** Whether a word is one letter, or one swap of neighbors, away from another. */
function isOneSlipFrom(keyword, word) {
  if (Math.abs(keyword.length - word.length) > 1) return false;
  let head = 0;
  while (head < word.length && word[head] === keyword[head]) head += 1;
  const [typed, meant] = [word.slice(head), keyword.slice(head)];
  return (
    [typed, typed.slice(1)].some((rest) => rest === meant || rest === meant.slice(1)) ||
    typed[1] + typed[0] + typed.slice(2) === meant
  );
}

/** The keyword that an unknown word may be a slip for, or undefined. */
export const nearKeyword = (word) =>
  word.length < 4 || REAL_WORDS.has(word)
    ? undefined
    : KEYWORDS.find((keyword) => isOneSlipFrom(keyword, word));

/** The keyword that the misspelt word at a token must be, or undefined. */
export function mendWord(tokens, at) {
  const { text } = tokens[at];
  // After "Township 121", even "Worth" is a direction.
  const followsAxis =
    tokens[at - 1]?.kind === 'number' && /^(township|range)$/.test(tokens[at - 2]?.text);
  const direction =
    followsAxis &&
    tokens[at + 1]?.text !== 'county' &&
    BESIDE_NUMBER.find((each) => isOneSlipFrom(each, text));
  if (direction) return direction;
  const keyword = nearKeyword(text) ?? KEYWORDS.find((each) => each === text.replace('li', 'h'));
  if (!keyword || ANYWHERE.includes(keyword)) return keyword;
  const [before, after] = [tokens[at - 1], tokens[at + 1]];
  if (BEFORE_NUMBER.includes(keyword)) {
    const numbered =
      after?.kind === 'number' || VOCABULARY.match(tokens, at + 1)?.entry.type === 'numberWord';
    return numbered ? keyword : undefined;
  }
  const fits =
    before?.kind === 'number' ||
    before?.text === ')' ||
    after?.kind === 'fraction' ||
    (after?.kind === 'number' && before?.text === 'the') ||
    after?.text === 'half';
  return fits ? keyword : undefined;
}
