import { STATES } from '#plss';

// CO 06 001 0 N 070 0 W 0: state, meridian, township and range (each with its quarters and
// direction), and a duplicate code that some sources leave out. Then SN, for a section.
const TOWNSHIP_ID = /^([A-Z]{2})(\d\d)(\d{3})([0-3])([NS])(\d{3})([0-3])([EW])(.*)$/;
const SECTION_TAIL = /^([0-9A-Z]?)SN(\d{2,4})([A-Z].*)?$/;
const OTHER_DIVISION_TAIL = /^[0-9A-Z](?!SN)[A-Z]{2}/;
const PLAIN_SUBDIVISION = /^([AB]([NS][EW]|[NSEW]2)+|[LV]\d+)$/;
const SUBDIVISION_NAME = /^([A-Z][ -~]{0,40})?$/;

/**
 * Three digits are a section and its duplicate code, unless FRSTDIVNO is those same three digits.
 * A duplicate code may also be a letter, which `isDuplicateLetter` tells from a subdivision's type.
 */
function splitSectionNumber(digits, rest, sectionNumber, isDuplicateLetter) {
  if (rest && digits.length < 4 && isDuplicateLetter) return [digits, rest[0], rest.slice(1)];
  if (digits.length === 2 || digits === sectionNumber) return [digits, '0', rest];
  return [digits.slice(0, -1), digits.at(-1), rest];
}

function parseId(id, { sectionNumber, startsWithDuplicate }) {
  const match = TOWNSHIP_ID.exec(id);
  if (!match) return { skip: 'malformedId' };
  const [, state, meridianCode, tier, tierQuarters, townshipDir] = match;
  const [column, columnQuarters, rangeDir, tail] = match.slice(6);
  const meridian = Number(meridianCode);
  if (!STATES[state]) return { skip: 'otherState' };
  if (!STATES[state].meridians.includes(meridian)) return { skip: 'strayMeridian' };

  const sectionMatch = SECTION_TAIL.exec(tail);
  if (!sectionMatch) return { skip: OTHER_DIVISION_TAIL.test(tail) ? 'notSection' : 'malformedId' };
  const [, townshipDup, digits, rest = ''] = sectionMatch;
  const [number, sectionDup, name] = splitSectionNumber(
    digits,
    rest,
    sectionNumber,
    startsWithDuplicate(rest),
  );
  const township = Number(tier) + tierQuarters / 4;
  const range = Number(column) + columnQuarters / 4;
  const section = Number(number);
  if (!township || !range || !section || section > 999 || !SUBDIVISION_NAME.test(name)) {
    return { skip: 'malformedId' };
  }
  const tract = { state, meridian, township, townshipDir, range, rangeDir, section };
  if (townshipDup && townshipDup !== '0') tract.townshipDup = townshipDup;
  if (sectionDup !== '0') tract.sectionDup = sectionDup;
  return { tract, name: name.replace(/^([LV])0+(?=\d)/, '$1') };
}

/** Reads a FRSTDIVID as `{tract, name: ''}`, or gives `{skip}` with the reason. */
export function parseSectionId(id, sectionNumber) {
  const parsed = parseId(id, { sectionNumber, startsWithDuplicate: () => true });
  return parsed.name ? { skip: 'malformedId' } : parsed;
}

const isSameSection = (first, second) =>
  Object.keys({ ...first, ...second }).every((field) => first[field] === second[field]);

/**
 * Reads a SECDIVID as `{tract, name}`, or gives `{skip}`. The name is BLM's type letter and then the
 * label: `ASWSE`, `L2`. The row's FRSTDIVID, if it has one, must name the same section.
 */
export function parseSubdivisionId(id, sectionId, sectionNumber) {
  const section = sectionId ? parseSectionId(sectionId, sectionNumber).tract : undefined;
  const startsWithDuplicate = (rest) =>
    rest[0] === section?.sectionDup || PLAIN_SUBDIVISION.test(rest.slice(1));
  const parsed = parseId(id, { sectionNumber, startsWithDuplicate });
  if (parsed.skip) return parsed;
  if (section && !isSameSection(section, parsed.tract)) return { skip: 'conflictingIds' };
  return parsed.name ? parsed : { skip: 'undivided' };
}
