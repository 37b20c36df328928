import { invalidQuery } from '../../errors.js';
import { STATES } from '../../states.js';
import { SEMICOLON } from '../links.js';
import { meridianCode, unknownMeridian } from './meridians.js';
import { addPart } from './parts.js';

const TOWNSHIP_ID = /([A-Z]{2})(\d\d)(\d{4})([NS])(\d{4})([EW])([0-9A-Z]*)/iy;
// After the township: its duplicate code, the section and its duplicate code, then a forty or a lot.
const REST_OF_ID =
  /^([0-9A-Z])?(?:SN(\d\d|\d{3}(?=[0-9A-Z]))([0-9A-Z])??(?:A((?:[NS][EW]|[NSEW]2)+)|L(\d+)|([BOUVZ][0-9A-Z]+))?)?$/;

function splitRestOfId(rest) {
  // "SN040L2" is section 04 with duplicate code 0, never section 40.
  const twoDigits = /^.SN\d{3}(?!\d)/.test(rest) ? rest.replace(/^(.SN)(\d\d)/, '$10$2') : rest;
  return REST_OF_ID.exec(twoDigits);
}

/** One of BLM's own ids, such as "CO060010N0700W0SN300ASWSE". */
export function readBlmId(scan, at) {
  if (scan.text(at + 1).length !== 6) return 0;
  TOWNSHIP_ID.lastIndex = scan.token(at).start;
  const id = TOWNSHIP_ID.exec(scan.report.text)?.map((field) => field.toUpperCase());
  if (!id) return 0;
  const [, state, meridian, township, townshipDir, range, rangeDir, rest] = id;
  let next = at;
  while (next < scan.tokens.length && scan.token(next).start < TOWNSHIP_ID.lastIndex) next += 1;

  const quoted = scan.quote(at, next);
  if (!STATES[state]) throw invalidQuery(`${quoted} is outside the nine supported states.`);
  if (!meridianCode(Number(meridian))) throw unknownMeridian(`The ${meridian} in ${quoted}`);
  const fields = splitRestOfId(rest);
  if (!fields) {
    throw invalidQuery(
      `${quoted} is not the id of a section. One looks like ND051530N0950W0SN130.`,
    );
  }
  const [, townshipDup, section, sectionDup, parts, lot, otherDivision] = fields;
  const add = (kind, value, extra) => Object.assign(scan.add(kind, at, next, value), extra);

  if (scan.items.length > 0) scan.link |= SEMICOLON;
  add('state', state);
  add('meridian', meridianCode(Number(meridian)));
  add('township', Number(township), { direction: townshipDir, digits: 4, duplicate: townshipDup });
  add('range', Number(range), { direction: rangeDir, digits: 4 });
  if (section) add('section', [Number(section)], { duplicate: sectionDup });
  for (const part of parts?.match(/../g) ?? []) addPart(scan, at, next, part);
  if (lot) add('lots', [Number(lot)], { government: true });
  if (otherDivision) {
    scan.report.notice(
      `“${otherDivision}” in the id is not a forty or a lot; showing the section.`,
    );
  }
  return next;
}
