import { holdersOf, membersOf } from './land.js';

/** After these words, legal wording quotes what could not be drawn. The parser reads them back. */
export const QUOTE_LEAD = 'described in the words';

export const DIRECTION_NAMES = { N: 'North', S: 'South', E: 'East', W: 'West' };
const SHARE_NAMES = { 2: 'half', 3: 'third', 4: 'fourth', 5: 'fifth', 6: 'sixth', 8: 'eighth' };
const LARGEST_DENOMINATOR = 1000;

/** "1", "1 and 2", "1, 2 and 3". */
export const joinWithAnd = (items) =>
  items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;

const isHalf = (part) => part.endsWith('2');
const partSign = (part) => (isHalf(part) ? `${part[0]}½` : `${part}¼`);
const compassName = (letters) =>
  DIRECTION_NAMES[letters[0]] + (DIRECTION_NAMES[letters[1]]?.toLowerCase() ?? '');
export const sideName = (letters) => compassName(letters).toLowerCase();

/** "NW¼ of NE¼". */
export const describeParts = (parts) => parts.map(partSign).join(' of ');

export const describeLots = (lots) => `${lots.length > 1 ? 'Lots' : 'Lot'} ${joinWithAnd(lots)}`;

/** How land is worded in a title, and in a deed. */
export const SHORT = { the: '', parts: describeParts, feet: 'ft', isShort: true };
export const LEGAL = {
  the: 'the ',
  parts: (parts) =>
    parts
      .map((part) => `the ${compassName(part)} ${isHalf(part) ? 'Half' : 'Quarter'}`)
      .join(' of '),
  feet: 'feet',
  isShort: false,
};

function shareWords(share) {
  let lower = 2;
  while (lower < LARGEST_DENOMINATOR && Math.abs(share * lower - Math.round(share * lower)) > 1e-9)
    lower += 1;
  const upper = Math.round(share * lower);
  return upper === 1 && SHARE_NAMES[lower] ? SHARE_NAMES[lower] : `${upper}/${lower}`;
}

export const acresWords = (acres) => `${acres} ${acres === 1 ? 'acre' : 'acres'}`;

function stripWords({ side, feet, acres, share }, style) {
  const size = feet ? `${feet} ${style.feet}` : acres ? acresWords(acres) : shareWords(share);
  return `${style.the}${sideName(side)} ${size}`;
}

/** Lots that lie in the same place are named together: "Lots 1 and 2 (N½ of NE¼)". */
function unionWords(lands, style) {
  const groups = [];
  for (const land of lands) {
    const last = groups.at(-1);
    const joins =
      land.type === 'lot' &&
      last?.[0].type === 'lot' &&
      (style.isShort || `${last[0].parts}` === `${land.parts}`);
    if (joins) last.push(land);
    else groups.push([land]);
  }
  const groupWords = (group, index) => {
    const [{ type, parts }] = group;
    // The last one's "of Section 9" follows anyway.
    const isOfSection = index < groups.length - 1 && holdersOf(group[0])[0].type === 'section';
    if (type !== 'lot')
      return joinOf(plainWords(group[0], style), isOfSection ? 'the section' : '');
    const place = parts && !style.isShort ? ` (${describeParts(parts)})` : '';
    return describeLots(group.map((land) => land.lot)) + place;
  };
  return groups.map(groupWords).join(' and ');
}

const joinOf = (inner, outer) => (inner && outer ? `${inner} of ${outer}` : inner || outer);

/** Aliquots, lots and strips of them. The section itself has no words. */
function plainWords(land, style) {
  if (land.type === 'section') return '';
  if (land.type === 'aliquot') return style.parts(land.parts);
  if (land.type === 'strip') return joinOf(stripWords(land, style), plainWords(land.land, style));
  return land.type === 'lot' || land.type === 'union'
    ? unionWords(membersOf(land), style)
    : plainWords(land.land ?? land.within, style);
}

export const sameLand = (one, other) => JSON.stringify(one) === JSON.stringify(other);

const isPlain = (land) => (land.type === 'strip' ? isPlain(land.land) : !land.land && !land.within);

/** Plain land that is named after the land `subject`: "the north 40 feet thereof", "Lot 1 of said section". */
export function laterWords(land, subject, style) {
  if (land.type === 'strip') {
    const holder = sameLand(land.land, subject)
      ? style.isShort
        ? ''
        : ' thereof'
      : ` of ${laterWords(land.land, subject, style)}`;
    return stripWords(land, style) + holder;
  }
  return style.isShort
    ? plainWords(land, style) || 'the section'
    : joinOf(plainWords(land, style), 'said section');
}

/** What follows the address of land that is not plain: its words, or its courses. */
function closingWords(land) {
  if (land.type === 'within') return `, ${QUOTE_LEAD} “${land.words}”`;
  return land.type === 'traverse'
    ? `${closingWords(land.within)}, described as follows: ${land.words}`
    : '';
}

const holderOf = (land) =>
  land.type === 'within' || land.type === 'traverse' ? holderOf(land.land ?? land.within) : land;

function cutWords(cut, subject, style) {
  const holder = holderOf(cut);
  if (holder === cut) return laterWords(cut, subject, style);
  if (style.isShort) return cut.type === 'traverse' ? 'a tract' : 'a part';
  const part = cut.statedAcres ? acresWords(cut.statedAcres) : 'that part';
  const place = sameLand(holder, holderOf(subject))
    ? 'thereof'
    : `of ${laterWords(holder, subject, style)}`;
  return `${part} ${place}${closingWords(cut).slice(1)}`;
}

function exceptionWords({ land, cuts }, style) {
  const subject = land.type === 'within' ? land.land : land;
  const words = cuts.map((cut) => cutWords(cut, subject, style));
  if (!style.isShort)
    return words
      .map((each) => `; except ${each}`)
      .join('')
      .replace(';', ',');
  const distinct = [...new Set(words)];
  return `, less ${distinct.length > 2 ? `${cuts.length} parts` : joinWithAnd(distinct)}`;
}

/** A land's words, as the `head` that goes before "of Section 9" and the `tail` that follows the address. */
export function wordLand(land, style) {
  if (isPlain(land)) return { head: plainWords(land, style), tail: '' };
  if (land.type === 'less') {
    const { head, tail } = wordLand(land.land, style);
    return { head, tail: tail + exceptionWords(land, style) };
  }
  if (land.type === 'strip') {
    const { head, tail } = wordLand(land.land, style);
    const isFirst = !style.isShort && land.land.type !== 'strip';
    const following = `the following described land: ${head || 'all'}`;
    return { head: joinOf(stripWords(land, style), isFirst ? following : head), tail };
  }
  const holder = plainWords(land, style);
  if (!style.isShort) return { head: joinOf('that part', holder), tail: closingWords(land) };
  if (land.type === 'within') return { head: joinOf('part', holder), tail: '' };
  return { head: holder ? `a tract in ${holder}` : 'a tract', tail: '' };
}
