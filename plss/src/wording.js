import { MERIDIANS } from './states.js';

const DIRECTION_NAMES = { N: 'North', S: 'South', E: 'East', W: 'West' };
const FRACTION_SIGNS = { 0.25: '¼', 0.5: '½', 0.75: '¾' };

const isHalf = (part) => part.endsWith('2');
const partSign = (part) => (isHalf(part) ? `${part[0]}½` : `${part}¼`);
const partName = (part) =>
  isHalf(part)
    ? `${DIRECTION_NAMES[part[0]]} Half`
    : `${DIRECTION_NAMES[part[0]]}${DIRECTION_NAMES[part[1]].toLowerCase()} Quarter`;

/** "1", "1 and 2", "1, 2 and 3". */
export const joinWithAnd = (items) =>
  items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;

/** "NW¼ of NE¼". */
export const describeParts = (parts) => parts.map(partSign).join(' of ');

export const describeLots = (lots) => `${lots.length > 1 ? 'Lots' : 'Lot'} ${joinWithAnd(lots)}`;

function describeDivision(name, number, direction, duplicate) {
  if (number === null) return null;
  let text = `${name} ${Math.trunc(number)}${FRACTION_SIGNS[number % 1] ?? ''}`;
  if (direction) text += ` ${DIRECTION_NAMES[direction]}`;
  return duplicate ? `${text} (duplicate ${duplicate})` : text;
}

const describeCall = ({ feet, from }) =>
  `${feet} ft from the ${DIRECTION_NAMES[from].toLowerCase()} line`;

const joinKnown = (pieces, separator) => pieces.filter(Boolean).join(separator);

function composeLand(tract, partsText) {
  const land = joinKnown([partsText, tract.lots.length > 0 && describeLots(tract.lots)], ' and ');
  const section = describeDivision('Section', tract.section, null, tract.sectionDup);
  return joinKnown([land, section], ' of ');
}

const composeTownship = (tract, meridianText) =>
  joinKnown(
    [
      describeDivision('Township', tract.township, tract.townshipDir, tract.townshipDup),
      describeDivision('Range', tract.range, tract.rangeDir),
      meridianText,
      tract.footage?.map(describeCall).join(' and '),
    ],
    ', ',
  );

/** "NE¼ of Section 14". */
export const describeLand = (tract) => composeLand(tract, describeParts(tract.parts));

/** "Township 12 North, Range 5 West, 6th P.M.", and any footages. */
export const describeTownship = (tract) =>
  composeTownship(tract, MERIDIANS[tract.meridian]?.shortName);

/** "NE¼ of Section 14, Township 12 North, Range 5 West, 6th P.M." Unknown pieces are left out. */
export const describeTract = (tract) =>
  joinKnown([describeLand(tract), describeTownship(tract)], ', ');

/** The wording of a deed: "The Northeast Quarter of Section 14, … Sixth Principal Meridian". */
export function legalWording(tract) {
  const partsText = tract.parts.length > 0 && `The ${tract.parts.map(partName).join(' of the ')}`;
  const township = composeTownship(tract, MERIDIANS[tract.meridian]?.name);
  return joinKnown([composeLand(tract, partsText), township], ', ');
}
