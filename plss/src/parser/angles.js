import { isInCoverageBox } from '../limits.js';
import { unlink } from './mapLinks.js';
import { unshareFix } from './sharedText.js';
import { plainTypography } from './typography.js';

const LONGEST_TEXT = 300;

// A shortcut for bulk input: no pair of angles has a number after a closing "5W".
const PLAINLY_A_DESCRIPTION = /\d[NS][ -]\d+[EW][ -]\d/i;

const NUMBER = '(\\d+(?:\\.\\d*)?)';
const ANGLE = new RegExp(
  `^(?:(LAT|LON) ?)?([NSEW])? ?([-+])? ?${NUMBER} ?(°)?` +
    `(?:[ :]?${NUMBER} ?'?(?:[ :]?${NUMBER} ?"?)?)? ?([NSEW])?$`,
);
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
  const capitals = plainTypography(typed).trim().toUpperCase();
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
  if (first.marked && second.marked) return true;
  const size = first.numbers.length;
  if (size !== second.numbers.length) return false;
  if (first.marked || second.marked) return true;
  const letters = [first, second].filter((angle) => angle.letter).length;
  if (size > 1 && letters === 1) return false;
  // Townships and ranges come only in quarters.
  const isFine = (angle) => angle.numbers[size - 1] % 0.25 !== 0;
  if ((isFine(first) && isFine(second)) || first.negative || second.negative) return true;

  const [one, other] = [first.numbers[0], second.numbers[0]];
  const inBox =
    isInCoverageBox({ lat: one, lon: -other }) || isInCoverageBox({ lat: other, lon: -one });
  if (size > 1) return letters === 2 ? inBox || size === 3 : inBox && size === 3;
  const decimals = [first, second].filter((angle) => angle.text.includes('.')).length;
  if (letters === 0) return inBox || decimals > 0;
  return inBox ? decimals > 0 : decimals === 2 && (isFine(first) || isFine(second));
}

/** Whether the second angle could start at `cut`, after a separator or with none: "47.8N103.2W". */
function canCut(text, cut) {
  if (' ,;/|'.includes(text[cut])) return true;
  if (text[cut] === '-') return /\.\d+$/.test(text.slice(0, cut));
  return /[NS]\d|[\d°'"][EW]/.test(text.slice(cut - 1, cut + 1));
}

/** The two angles of a text that is a coordinate pair and nothing else, or null. */
export function findAnglePair(text) {
  if (typeof text !== 'string' || PLAINLY_A_DESCRIPTION.test(text)) return null;
  let tidied = tidy(unlink(unshareFix(text)));
  if (/[^\d\s.,;/|:+°'"NSEWLATO-]/.test(tidied)) return null;
  if (/^-?\d+,\d+[,;]? -?\d+,\d+$/.test(tidied)) tidied = tidied.replace(/(\d),(\d)/g, '$1.$2');
  for (let cut = 1; cut < tidied.length; cut += 1) {
    const first = canCut(tidied, cut) && matchAngle(tidied.slice(0, cut).trim());
    const second = first && matchAngle(tidied.slice(cut).replace(/^ ?[,;/|]? ?/, ''));
    // In "47.8 N 103.2" the letter closes the first angle; it does not open the second.
    const stoleLetter = second && !first.letter && /^[NS]/.test(second.text);
    if (second && !stoleLetter && areCoordinates(first, second)) return [first, second];
  }
  return null;
}
