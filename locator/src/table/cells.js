// Readers of single cells. Each takes trimmed text, and gives null for what it cannot read.
import { meridianCode, parseCoordinateFields, STATE_CODES, STATES } from '#plss';
import { readText, unlessRefused } from './readText.js';

const NUMBER = /^[-+]?\d[\d,]*(\.\d*)?$/;
const EXPONENTIAL = /^-?\d(\.\d+)?e[-+]\d+$/i;
const NOTHING = /^(|0+([.,]0*)?|-+|\?+|#?n\/?a|<?null>?|none|nan|unk(nown)?)$/i;
const COMPASS = /^(?:from )?(?:f?([nsew])l?|(north|south|east|west)(?: line)?)\.?$/i;
const PADDED = /^(\d{3})([0-3])$/;
const QUARTER = /(NE|NW|SE|SW)(?:1?\/4|4|¼)?|([NSEW])(?:1?\/2|2|½|H)/g;
const ONLY_QUARTERS = new RegExp(`^(?:${QUARTER.source})+$`);
const LETTER_PARTS = { A: 'NE', B: 'NW', C: 'SW', D: 'SE', N: 'N2', S: 'S2', E: 'E2', W: 'W2' };

// Oklahoma's and Colorado's offices abbreviate meridians to a letter.
const MERIDIAN_LETTERS = { B: 7, BH: 7, C: 11, I: 17, M: 20, MT: 20, N: 23, NM: 23, S: 6, U: 31 };

const divisionPattern = (prefix, letters) =>
  new RegExp(
    `^(?:${prefix})?[. ]*(\\d{1,4})(?:[.,](\\d+)| ?(½|1/2))?[ -]*` +
      `(?:([${letters}])(?:orth|outh|ast|est)?[. ]*([ic]\\.?m?\\.?)?)?$`,
    'i',
  );
const DIVISIONS = {
  township: divisionPattern('t|twp|twn|township', 'ns'),
  range: divisionPattern('r|rng|rge|range', 'ew'),
};

/** Remembers the answers for a column's few values. */
function remembered(read) {
  const answers = new Map();
  return (text) => {
    if (answers.size > 1000) answers.clear();
    if (!answers.has(text)) answers.set(text, read(text));
    return answers.get(text);
  };
}

/** The cell's text, or '' for the ways in which databases write that it has none. */
export function cleanCell(cell) {
  if (!cell) return '';
  const text = cell
    .trim()
    .replace(/^'|^="(.*)"$/, '$1')
    .replace(EXPONENTIAL, (number) => +number);
  return NOTHING.test(text) ? '' : text;
}

export const isNumber = (text) => NUMBER.test(text);

/** A comma is the decimal mark, unless it parts thousands. */
export const readNumber = (text) =>
  isNumber(text) ? Number(text.replace(/,(?=\d{3}(\D|$))/g, '').replace(',', '.')) : null;

/** An office's own code, so that "1" and "1.0" are one. Unlike elsewhere, 0 is a value. */
export const readCode = (cell = '') =>
  String(readNumber(cell.trim()) ?? cleanCell(cell).toUpperCase());

/** "14", "014", "14.0" or "Sec. 14" as '14'; a list such as "14 & 15" stays one. */
export function readSections(text) {
  const numbers = text.replace(/^s(ec(tion)?s?)?[. ]*/i, '').replace(/[.,]0+$/, '');
  if (!/^\d{1,3}(\s*(,|&|-|and)\s*\d{1,2})*$/i.test(numbers)) return null;
  return numbers.replace(/\b0+(?=\d)/g, '');
}

/** A township or range as `{number, direction, meridian}`, from "12", "12.0 S" or "05WI". */
export function readDivision(text, field) {
  const match = DIVISIONS[field].exec(text);
  if (!match) return null;
  const [, digits, decimals = '0', half, direction, meridian] = match;
  // BLM pads to three digits and adds a fourth for quarters of a township.
  const [, whole = digits, quarters = 0] = PADDED.exec(digits) ?? [];
  const number = Number(whole) + quarters / 4 + (half ? 0.5 : Number(`0.${decimals}`));
  if (number % 0.25 !== 0) return null;
  return {
    number,
    direction: direction?.toUpperCase() ?? null,
    meridian: meridian ? MERIDIAN_LETTERS[meridian[0].toUpperCase()] : null,
  };
}

/** One of `letters`, from "W", "West" or "FWL". */
export function readDirection(text, letters = 'NSEW') {
  const [, letter, word] = COMPASS.exec(text) ?? [];
  const direction = (letter ?? word)?.[0].toUpperCase();
  return direction && letters.includes(direction) ? direction : null;
}

/** The parts of a cell that holds nothing else, in the order written. */
export function readQuarters(text) {
  const packed = text.toUpperCase().replace(/\bOF\b|[\s.-]/g, '');
  if (!ONLY_QUARTERS.test(packed)) return null;
  return [...packed.matchAll(QUARTER)].map(([, quarter, half]) => quarter ?? `${half}2`);
}

/** The parts of a well log's code, smallest first. It runs largest first, and may end in a serial. */
export function readLetters(text) {
  const [, letters] = /^([A-D]{1,6}[NSEW]?|[NSEW])\d{0,2}$/.exec(text.toUpperCase()) ?? [];
  return letters ? [...letters].reverse().map((letter) => LETTER_PARTS[letter]) : null;
}

/** BLM's code. */
export const readMeridian = remembered((text) => {
  const short = text.toUpperCase().replace(/[\s.]/g, '');
  const number = /^(\d\d?)([.,]0+)?$/.exec(text)?.[1];
  if (number) return meridianCode(Number(number));
  if (short === 'PM' || short === 'P') return 20;
  const letter = MERIDIAN_LETTERS[short] ?? MERIDIAN_LETTERS[short.replace(/P?M$/, '')];
  const named = (words) => readText(`Sec 1 T1N R1W, ${words}`)?.tracts[0].meridian;
  return letter ?? named(text) ?? named(`${text} Meridian`) ?? named(`${text} P.M.`) ?? null;
});

export const readState = remembered((text) => {
  const plain = text.toUpperCase().replaceAll('.', '');
  const isNamed = (code) => plain === code || plain === STATES[code].name.toUpperCase();
  return STATE_CODES.find(isNamed) ?? readText(`Sec 1, ${text}`)?.tracts[0].state ?? null;
});

/** The name in "WELD", "123 - Weld" or "Weld Co.", or '' for a mere code. */
export const countyWords = (text) =>
  text.replace(/\s+(county|co\.?)$/i, '').replace(/^[\d\s.,:-]+|[\d\s(),-]+$/g, '');

export const readCounty = remembered(
  (text) => readText(`Sec 1, ${countyWords(text)} County`)?.counties[0] ?? null,
);

/** `{lat, lon}`. All nine states have a minus sign, which tables leave out or write as brackets. */
export function readPoint(latText, lonText) {
  const [lat, lon] = [latText, lonText].map((text) =>
    text.replace(/^\((.*)\)$|-$/, '$1').replace(/^(-?\d+),(\d+)$/, '$1.$2'),
  );
  if (isNumber(lat) && isNumber(lon)) {
    const point = { lat: Number(lat), lon: -Math.abs(lon) };
    return Math.abs(point.lat) <= 90 && point.lon >= -180 ? point : null;
  }
  return unlessRefused(() => parseCoordinateFields(lat, lon));
}
