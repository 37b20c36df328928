import { landOf } from './land.js';
import {
  acresWords,
  describeLots,
  describeParts,
  DIRECTION_NAMES,
  laterWords,
  LEGAL,
  sameLand,
  SHORT,
  sideName,
  wordLand,
} from './landWording.js';
import { MERIDIANS } from './states.js';

export { describeLots, describeParts, joinWithAnd } from './landWording.js';

const FRACTION_SIGNS = { 0.25: '¼', 0.5: '½', 0.75: '¾' };

function joinKnown(separator, ...pieces) {
  let text = '';
  for (const piece of pieces) if (piece) text += text ? separator + piece : piece;
  return text;
}

const capitalize = (text) => text.charAt(0).toUpperCase() + text.slice(1);

function describeDivision(name, number, direction, duplicate) {
  if (number === null) return null;
  let text = `${name} ${Math.trunc(number)}${FRACTION_SIGNS[number % 1] ?? ''}`;
  if (direction) text += ` ${DIRECTION_NAMES[direction]}`;
  return duplicate ? `${text} (duplicate ${duplicate})` : text;
}

const describeSection = (tract) =>
  describeDivision('Section', tract.section, null, tract.sectionDup);

const describeFootage = (footage) =>
  footage.map(({ feet, from }) => `${feet} ft from the ${sideName(from)} line`).join(' and ');

function describeOffset({ east, north }) {
  const along = (feet, ahead, behind) =>
    feet !== 0 && `${Math.abs(feet)} ft ${feet > 0 ? ahead : behind}`;
  return joinKnown(' and ', along(north, 'north', 'south'), along(east, 'east', 'west'));
}

function describeCorner({ corner, offset }) {
  const name =
    corner === 'C'
      ? 'center'
      : `${sideName(corner)} ${corner.length === 1 ? 'quarter ' : ''}corner`;
  return offset ? `${describeOffset(offset)} of the ${name}` : `at the ${name}`;
}

/** "at the southeast corner thereof". Coordinates are no part of the wording. */
function describePoint(tract, style) {
  const { point } = tract;
  if (!point?.of) return tract.footage && describeFootage(tract.footage);
  const holder = sameLand(point.of, landOf(tract))
    ? 'thereof'
    : `of ${laterWords(point.of, null, style)}`;
  return `${point.footage ? describeFootage(point.footage) : describeCorner(point)} ${holder}`;
}

const describeAddress = (tract, meridianText) =>
  joinKnown(
    ', ',
    describeDivision('Township', tract.township, tract.townshipDir, tract.townshipDup),
    describeDivision('Range', tract.range, tract.rangeDir),
    meridianText,
  );

/** "NE¼ of Section 14", "North 40 acres of SW¼ of Section 14, less NE¼ of SW¼". */
export function describeLand(tract) {
  if (tract.land) {
    const { head, tail } = wordLand(tract.land, SHORT);
    return capitalize(joinKnown(' of ', head, describeSection(tract))) + tail;
  }
  const lots = tract.lots.length > 0 && describeLots(tract.lots);
  return joinKnown(
    ' of ',
    joinKnown(' and ', describeParts(tract.parts), lots),
    describeSection(tract),
  );
}

/** "Township 12 North, Range 5 West, 6th P.M.", and any footages or corner. */
export const describeTownship = (tract) =>
  joinKnown(
    ', ',
    describeAddress(tract, MERIDIANS[tract.meridian]?.shortName),
    describePoint(tract, SHORT),
  );

/** "NE¼ of Section 14, Township 12 North, Range 5 West, 6th P.M." Unknown pieces are left out. */
export const describeTract = (tract) =>
  joinKnown(', ', describeLand(tract), describeTownship(tract));

/**
 * The wording of a deed: "The Northeast Quarter of Section 14, … Sixth Principal Meridian, except …".
 * It gives the whole land, and reads back to the same.
 */
export function legalWording(tract) {
  const { head, tail } = wordLand(landOf(tract), LEGAL);
  const land = capitalize(joinKnown(' of ', head, describeSection(tract)));
  const address = describeAddress(tract, MERIDIANS[tract.meridian]?.name);
  const acreage = tract.land && tract.statedAcres && `containing ${acresWords(tract.statedAcres)}`;
  return joinKnown(
    ', ',
    joinKnown(', ', land, address, describePoint(tract, LEGAL)) + tail,
    acreage,
  );
}
