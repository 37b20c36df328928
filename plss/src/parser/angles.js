import { isInCoverageBox } from '../limits.js';
import { plainTypography } from './typography.js';

const LONGEST_TEXT = 300;

const NUMBER = '(\\d+(?:\\.\\d*)?)';
const ANGLE = new RegExp(
  `^(?:(LAT|LON) ?)?([NSEW])? ?([-+])? ?${NUMBER} ?(°)?` +
    `(?:[ :]?${NUMBER} ?'?(?:[ :]?${NUMBER} ?"?)?)? ?([NSEW])?$`,
);
const MAP_LINK =
  /^(?:geo:|https?:\S*?(?:[?&](?:q|ll|query|destination)=|\/@))(-?[\d.]+)(?:,|%2C)\+?(-?[\d.]+)/i;
const SPELLINGS = [
  [/\bLAT(?:ITUDE)?\b\.? ?[:=]?/g, 'LAT'],
  [/\b(?:LONGITUDE|LONG|LON|LNG)\b\.? ?[:=]?/g, 'LON'],
  [/\b([NSEW])(?:ORTH|OUTH|AST|EST)\b/g, '$1'],
  [/DEG(?:REES)?\b\.?|\*/g, '°'],
  [/MIN(?:UTES)?\b\.?/g, "'"],
  [/SECONDS\b|''/g, '"'],
  [/[()[\]]|\.$/g, ''],
  [/\s+/g, ' '],
];

function tidy(text) {
  const typed = typeof text === 'number' ? String(text) : text;
  if (typeof typed !== 'string' || typed.length > LONGEST_TEXT) return '';
  const link = MAP_LINK.exec(typed.trim());
  const capitals = plainTypography(link ? `${link[1]}, ${link[2]}` : typed)
    .trim()
    .toUpperCase();
  return SPELLINGS.reduce((tidied, [form, plain]) => tidied.replace(form, plain), capitals)
    .replace(/^"(.*[^"]*)"$/, '$1')
    .trim();
}

/** One angle as `{text, numbers, negative, letter, axis, marked}`, or null. */
function matchAngle(text) {
  // The pattern's optional separators must not let it cut one long number into several.
  const count = text.match(/[\d.]+/g)?.length;
  const found = count <= 3 && text.length <= 48 && ANGLE.exec(text);
  if (!found) return null;
  const [, label, before, sign, degrees, degreeSign, minutes, seconds, after] = found;
  const numbers = [degrees, minutes, seconds].filter(Boolean).map(Number);
  if ((before && after) || numbers.length !== count) return null;
  const letter = before ?? after ?? null;
  const axisOfLetter = letter && ('NS'.includes(letter) ? 'lat' : 'lon');
  return {
    text: text.replace(/^(LAT|LON) ?/, ''),
    numbers,
    negative: sign === '-',
    letter,
    axis: label?.toLowerCase() ?? axisOfLetter,
    marked: Boolean(label || degreeSign),
  };
}

/** The angle in one field. A decimal comma is read as a point. */
export const findAngle = (text) =>
  matchAngle(
    tidy(text)
      .replace(/^([^,.]*\d),(\d+\D*)$/, '$1.$2')
      .replace(/,$/, ''),
  );

/** Whether two angles are coordinates, and not a description such as "36 1N 97W" or "12 5". */
function areCoordinates(first, second) {
  if (first.marked || second.marked)
    return first.marked === second.marked || first.numbers.length === second.numbers.length;
  if (
    first.numbers.length !== second.numbers.length ||
    (Boolean(first.letter) !== Boolean(second.letter) && first.numbers.length > 1)
  )
    return false;
  const numbers = [...first.numbers, ...second.numbers];
  if (numbers.some((number) => number % 0.25 !== 0)) return true;
  const [one, other] = [first.numbers[0], second.numbers[0]];
  const inBox =
    isInCoverageBox({ lat: one, lon: -other }) || isInCoverageBox({ lat: other, lon: -one });
  const decimal = first.text.includes('.') || second.text.includes('.');
  if (first.letter || second.letter)
    return first.numbers.length > 1
      ? first.letter && second.letter && (inBox || first.numbers.length === 3)
      : inBox && decimal;
  return (
    first.negative ||
    second.negative ||
    (first.numbers.length === 1 ? inBox || decimal : inBox && first.numbers.length === 3)
  );
}

/** The two angles of a text that is a coordinate pair and nothing else, or null. */
export function findAnglePair(text) {
  // Without a decimal point, a degree sign, a label or a latitude's digits, it is no pair of ours.
  if (typeof text !== 'string' || !/\d\D+\d/.test(text)) return null;
  let tidied = tidy(text);
  if (/[^\d\s.,;/|:+°'"NSEWLATO-]/.test(tidied)) return null;
  if (/^-?\d+,\d+[,;]? -?\d+,\d+$/.test(tidied)) tidied = tidied.replace(/(\d),(\d)/g, '$1.$2');
  for (let cut = 1; cut < tidied.length; cut += 1) {
    const separated = ' ,;/|'.includes(tidied[cut]);
    const runsOn =
      /[NS]\d|[\d°'"][EW]|\.\d+-/.test(tidied.slice(cut - 1, cut + 1)) ||
      (tidied[cut] === '-' && /\.\d+$/.test(tidied.slice(0, cut)));
    if (!separated && !runsOn) continue;
    const first = matchAngle(tidied.slice(0, cut).trim());
    const second = first && matchAngle(tidied.slice(cut).replace(/^ ?[,;/|]? ?/, ''));
    if (
      second &&
      Boolean(first.letter) >=
        Boolean(second.letter && first.numbers.length !== second.numbers.length) &&
      areCoordinates(first, second)
    )
      return [first, second];
  }
  return null;
}
