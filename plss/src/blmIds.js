// CO 06 001 0 N 070 0 W: state, meridian, township and range, each with its quarters and direction.
// The tail is a duplicate code, which some sources leave out, and then SN for a section.
const TOWNSHIP_ID = /^([A-Z]{2})(\d\d)(\d{3})([0-3])([NS])(\d{3})([0-3])([EW])(.*)$/;
const SECTION_TAIL = /^([0-9A-Z]?)SN(\d{2,4})([A-Z].*)?$/;

/** The township that one of BLM's ids starts with, and the rest as `tail`; otherwise null. */
export function splitTownshipId(id) {
  const match = TOWNSHIP_ID.exec(id);
  if (!match) return null;
  const [, state, meridian, tier, tierQuarters, townshipDir] = match;
  const [column, columnQuarters, rangeDir, tail] = match.slice(6);
  return {
    state,
    meridian: Number(meridian),
    township: Number(tier) + tierQuarters / 4,
    townshipDir,
    range: Number(column) + columnQuarters / 4,
    rangeDir,
    tail,
  };
}

/**
 * Three digits are a section and its duplicate code, unless `sectionNumber` is those same three.
 * A duplicate code may also be a letter, which `startsWithDuplicate` tells from a subdivision's type.
 */
function splitSectionNumber(digits, rest, { sectionNumber, startsWithDuplicate }) {
  if (rest && digits.length < 4 && startsWithDuplicate(rest, digits)) {
    return [digits, rest[0], rest.slice(1)];
  }
  if (digits.length === 2 || digits === sectionNumber) return [digits, '0', rest];
  return [digits.slice(0, -1), digits.at(-1), rest];
}

/**
 * The section in an id's tail, or null. Its `name` is that of a subdivision: BLM's type letter and
 * then the label, as in `ASWSE` and `L2`.
 */
export function splitSectionTail(tail, hints) {
  const match = SECTION_TAIL.exec(tail);
  if (!match) return null;
  const [, townshipDup, digits, rest = ''] = match;
  const [number, sectionDup, name] = splitSectionNumber(digits, rest, hints);
  return {
    townshipDup: townshipDup || '0',
    section: Number(number),
    sectionDup,
    name: name.replace(/^([LV])0+(?=\d)/, '$1'),
  };
}
