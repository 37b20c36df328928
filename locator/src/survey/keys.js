import { makeTract } from '#plss';

// A section's key is one safe integer, with the state and duplicate codes as its last digits, so
// that all records of an MTRS are neighbours. These lists are part of the file format.
const MERIDIAN_DIGITS = [5, 6, 7, 11, 17, 20, 23, 31, 46];
const STATE_DIGITS = ['CO', 'IA', 'KS', 'MN', 'MT', 'NE', 'ND', 'OK', 'SD'];
const DUPLICATE_CODES = 36;
const NUMBERS = 1000;
const LINE_VALUES = NUMBERS * 4 * 2;
const KEYS_PER_STATE = DUPLICATE_CODES ** 2;
const KEYS_PER_MTRS = STATE_DIGITS.length * KEYS_PER_STATE;
const KEYS_PER_TIER = LINE_VALUES * NUMBERS * KEYS_PER_MTRS;

const isBelowLimit = (number) => number > 0 && number < NUMBERS;

/** A township or range, counted in quarters, with its direction. NaN if there is no such line. */
function lineValue(number, direction, directions) {
  const side = directions.indexOf(direction);
  const isValid = side >= 0 && isBelowLimit(number) && Number.isInteger(number * 4);
  return isValid ? number * 8 + side : NaN;
}

// On numbers this large, % is several times slower.
const roundDown = (key, step) => Math.floor(key / step) * step;

export const firstKeyOfMtrs = (key) => roundDown(key, KEYS_PER_MTRS);

export const firstKeyOfTownship = (key) => roundDown(key, NUMBERS * KEYS_PER_MTRS);

/** A tier is a whole row of townships. */
export const firstKeyOfTier = (key) => roundDown(key, KEYS_PER_TIER);
export const lastKeyOfTier = (key) => firstKeyOfTier(key) + KEYS_PER_TIER - 1;

export const keyRangeFrom = (first) => [first, first + KEYS_PER_MTRS - 1];

/** The first and last key of an MTRS, or null if no record could have it. */
export function keyRangeOf({ meridian, township, townshipDir, range, rangeDir, section }) {
  const meridianDigit = MERIDIAN_DIGITS.indexOf(meridian);
  if (meridianDigit < 0 || !isBelowLimit(section) || !Number.isInteger(section)) return null;
  const tier = meridianDigit * LINE_VALUES + lineValue(township, townshipDir, ['N', 'S']);
  const place = tier * LINE_VALUES + lineValue(range, rangeDir, ['E', 'W']);
  const first = (place * NUMBERS + section) * KEYS_PER_MTRS;
  return Number.isNaN(first) ? null : keyRangeFrom(first);
}

const duplicateDigit = (code) => (code ? parseInt(code, DUPLICATE_CODES) : 0);
const duplicateCode = (digit) => digit.toString(DUPLICATE_CODES).toUpperCase();

/** The key of one state's record of a section, or null. */
export function keyOf(tract) {
  const keyRange = keyRangeOf(tract);
  const stateDigit = STATE_DIGITS.indexOf(tract.state);
  if (!keyRange || stateDigit < 0) return null;
  const township = stateDigit * DUPLICATE_CODES + duplicateDigit(tract.townshipDup);
  return keyRange[0] + township * DUPLICATE_CODES + duplicateDigit(tract.sectionDup);
}

export const stateOfKey = (key) => STATE_DIGITS[Math.floor((key % KEYS_PER_MTRS) / KEYS_PER_STATE)];

export function tractOfKey(key) {
  let rest = key;
  const take = (radix) => {
    const higher = Math.floor(rest / radix);
    // `| 0` makes it a small integer, which V8 stores and prints faster than a float.
    const digit = (rest - higher * radix) | 0;
    rest = higher;
    return digit;
  };
  const sectionDup = take(DUPLICATE_CODES);
  const townshipDup = take(DUPLICATE_CODES);
  const state = STATE_DIGITS[take(STATE_DIGITS.length)];
  const section = take(NUMBERS);
  const range = take(LINE_VALUES);
  const township = take(LINE_VALUES);
  const tract = makeTract({
    state,
    meridian: MERIDIAN_DIGITS[rest],
    township: (township >> 1) / 4,
    townshipDir: 'NS'[township & 1],
    range: (range >> 1) / 4,
    rangeDir: 'EW'[range & 1],
    section,
  });
  if (townshipDup) tract.townshipDup = duplicateCode(townshipDup);
  if (sectionDup) tract.sectionDup = duplicateCode(sectionDup);
  return tract;
}

/** Where a key is, or would go, among ascending `keys`. */
export function firstIndexFrom(keys, key) {
  let low = 0;
  let high = keys.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (keys[middle] < key) low = middle + 1;
    else high = middle;
  }
  return low;
}
