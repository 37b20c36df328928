import { readLetters } from './cells.js';

// North Dakota's and USGS's well numbers: township, range and section, then ABCD letters.
const WELL_NUMBER =
  /^(?:(\d{3})([NS])?(\d{3}|\d\d(?=[EW]))([EW])?|(\d{1,3})([NS])?[- ](\d{1,3})([EW])?[- ])(\d\d)[- ]?([A-Z]+\d{0,2})?$/;

/** The `{township, townshipDir, range, rangeDir, section, parts}` of a well number, or null. */
export function readWellNumber(text) {
  const match = WELL_NUMBER.exec(text.toUpperCase());
  if (!match) return null;
  const [township, townshipDir = null, range, rangeDir = null] = match.slice(match[1] ? 1 : 5);
  const [section, letters] = match.slice(9);
  const parts = letters ? readLetters(letters) : [];
  // Without letters or padding, "12-5-14" may as well start with the section.
  if (!parts || (!letters && township.length < 3)) return null;
  const numbers = { township: Number(township), range: Number(range), section: Number(section) };
  return { ...numbers, townshipDir, rangeDir, parts };
}
