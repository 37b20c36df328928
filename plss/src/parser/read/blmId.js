import { splitSectionTail, splitTownshipId } from '../../blmIds.js';
import { invalidQuery } from '../../errors.js';
import { meridianCode, STATES } from '../../states.js';
import { SEMICOLON } from '../links.js';
import { unknownMeridian } from './meridians.js';
import { addPart } from './parts.js';

const ID_CHARACTERS = /[0-9A-Z]+/iy;
const SUBDIVISION = /^(?:A((?:[NS][EW]|[NSEW]2)*)|L(\d+)|([BOUVZ][0-9A-Z]+))?$/;

// "SN040L2" is section 04 with duplicate code 0, never section 40.
const startsWithDuplicate = (rest, digits) =>
  digits.length === 2 && (rest === 'A' || !SUBDIVISION.test(rest));

const divisionOf = (tail) =>
  tail.length > 1
    ? splitSectionTail(tail, { startsWithDuplicate })
    : { townshipDup: tail || undefined, name: '' };

/** One of BLM's own ids, such as "CO060010N0700W0SN300ASWSE". */
export function readBlmId(scan, at) {
  if (scan.text(at + 1).length !== 6) return 0;
  ID_CHARACTERS.lastIndex = scan.token(at).start;
  const id = splitTownshipId(ID_CHARACTERS.exec(scan.report.text)?.[0].toUpperCase() ?? '');
  if (!id) return 0;
  let next = at;
  while (next < scan.tokens.length && scan.token(next).start < ID_CHARACTERS.lastIndex) next += 1;

  const quoted = scan.quote(at, next);
  if (!STATES[id.state]) throw invalidQuery(`${quoted} is outside the nine supported states.`);
  const meridian = meridianCode(id.meridian);
  if (!meridian) throw unknownMeridian(`The ${scan.text(at + 1).slice(0, 2)} in ${quoted}`);
  const division = divisionOf(id.tail);
  const subdivision = division && SUBDIVISION.exec(division.name);
  if (!subdivision) {
    throw invalidQuery(
      `${quoted} is not the id of a section. One looks like ND051530N0950W0SN130.`,
    );
  }
  const { townshipDup, section, sectionDup } = division;
  const [, parts, lot, otherDivision] = subdivision;
  const add = (kind, value, extra) => Object.assign(scan.add(kind, at, next, value), extra);

  if (scan.items.length > 0) scan.link |= SEMICOLON;
  add('state', id.state);
  add('meridian', meridian);
  add('township', id.township, { direction: id.townshipDir, digits: 3, duplicate: townshipDup });
  add('range', id.range, { direction: id.rangeDir, digits: 3 });
  if (section !== undefined) add('section', [section], { duplicate: sectionDup });
  for (const part of parts?.match(/../g) ?? []) addPart(scan, at, next, part);
  if (lot) add('lots', [Number(lot)], { government: true });
  if (otherDivision) {
    scan.notice(at, `“${otherDivision}” in the id is not a forty or a lot; showing the section.`);
  }
  return next;
}
