// The corners and lines of the survey that a passage names, in its marked form (see figures.js).
//
// A point is `{at, of, moves}`: `at` is a corner (NE), the middle of a side (N) or the centre (C) of
// the land `of`, and `moves` lead from there. A line is `{side, of, feet}`, `feet` north or east of
// that side. `of` is a tract; it has `said` where the words only point back to land already named.
import { sectionCell } from '../../layout.js';

export const AZIMUTHS = { n: 0, ne: 45, e: 90, se: 135, s: 180, sw: 225, w: 270, nw: 315 };

const LAND_WORD = String.raw`(?:the|of|in|said|that|such|aforesaid|fractional|frl|government|govt?|lots?|no|one|quarter|qtr|half|forty|section|sec|township|twp|range|rge|t|r|[nsew][nsew¼½\d/]*|[tr]?\d+(?:/\d)?[nsew]?|[¼½])(?![a-z\d/])`;
const LAND = String.raw`${LAND_WORD}(?:[ ,.()-]+${LAND_WORD}){0,40}\)?`;
const LAND_AFTER = new RegExp(String.raw`^ ?(${LAND})`);
const LOOSE_END = /(?:[ ,(]+(?:the|of|in|said|that|such|no|one|(?<!\d )[nsew]{1,2}))+$/;
const NOT_SURVEY =
  /^[ ,]*(?:[a-z]\b|(?:(?:in|of) )?(?:the )?(?:\S+ ){0,3}?(?:block|blk|addition|plat|subdivision)\b)/;
const OWNER = /\b(section|quarter|forty|lot|half)(?: (\d+))?'?s $/;
const SAID = /\b(?:(quarter[ -]quarter|forty)|(quarter|qtr|1\/4|¼)|(lot)|(half)|(sec))/;
const SAID_NAMES = ['forty', 'quarter', 'lot', 'land', 'section'];

const SPOT = new RegExp(
  String.raw`\b(?:([ns][ew])(?:ly)? (section )?corner|([nsew]) ?(?:one )?(?:quarter|qtr|1/4|¼|/4|4)(?: \([^()]*\))? (?:section )?(?:corner|post)|(?:middle|center|centre|mid ?point) (?:point )?of (?:the )?([nsew]) (?:line|side|boundary)|(center|centre)(?: (?:quarter|1/4) corner)?(?= of)|(quarter |1/4 )?(?:section )?(?:corner|post) (?:common to|between|of) sections ((?:\d+(?:,? and |, ?)){1,3}\d+))`,
);
const LINE =
  /(?:#([\d.]+)# (?:due )?([nsew])(?:ly)? (?:of|from) |#([\d.]+)# from )?(?:the |said |its |that |such )?(?:\w+'?s )?\b([nsew])(?:ly)? (section |boundary )?(?:line|boundary)/g;
const HEADING = String.raw`(?:@([\d.]+)@|\b([nsew])(?:ly)?\b)`;
const MOVE = new RegExp(
  String.raw`#([\d.]+)#[ ,]*(?:due |in an? )?${HEADING}(?! (?:line|quarter))|${HEADING}[ ,]*(?:(?:along|on) [^#]{0,60}?)?(?:for )?(?:a distance of )?#([\d.]+)#`,
  'g',
);
const AWAY_FROM =
  /\b(?:[nsew]{1,2}(?:ly)? of|\w \w+ from|opposite|where|between|beyond|toward\w*)\b/;
const INSIDE_SAID =
  / of (?:said|that|such|the) (?:(forty|quarter[ -]quarter)|(quarter)|(?!sec)\w+)(?: section)?$/;
const RENAMING =
  /,? (?:(?:which|that|said|this)(?: (?:point|corner))? (?:is|being|lies)|being|also known as|the same being) /;

function referenceIn(phrase, referenceOf) {
  if (
    /\b[ns][ew](?!c)|\b[nsew] ?(?:half|one|1\/2|½|2|\/2)|\d-\d+[ns]?-\d|\b(?:lot|sec\w*|s)[ .]*(?:no\W*)?\d/.test(
      phrase,
    )
  ) {
    const tract = referenceOf(phrase.replace(/^of /, ''));
    if (!tract || tract.land?.type === 'within') return null;
    const { text: _text, notices: _notices, ...reference } = tract;
    const inside = INSIDE_SAID.exec(phrase);
    if (inside) {
      const said = SAID_NAMES[inside.slice(1).findIndex(Boolean)];
      return said ? { said, parts: tract.parts } : null;
    }
    const pointsBack = /\b(?:said|that|such|aforesaid)\b/.test(phrase) && !tract.section;
    return pointsBack ? { ...reference, said: 'part' } : reference;
  }
  const said = SAID.exec(phrase)?.slice(1).findIndex(Boolean);
  return said === undefined ? null : { said: SAID_NAMES[said] };
}

/**
 * The land to which a corner or line belongs, from the words around it: null for a street or a
 * neighbour's land, and undefined where they name none.
 */
function landAround(before, after, referenceOf) {
  const owner = OWNER.exec(before);
  if (owner) return referenceIn(`${owner[1]} ${owner[2] ?? ''}`, referenceOf);
  if (/^ of (?:said|the|that) (?:tract|parcel|land|premises)\b(?! [a-z]?\d| [a-z]\b)/.test(after))
    return undefined;
  const phrase = LAND_AFTER.exec(after.replace(/^,/, ''))?.[1].replace(LOOSE_END, '');
  if (!phrase || /^(?:in|the|[nsew]{1,2})$/.test(phrase))
    return after.startsWith(' of ') ? null : undefined;
  const rest = after.slice(after.indexOf(phrase) + phrase.length);
  if (/\blot\b/.test(phrase) && NOT_SURVEY.test(rest.replace(/^ (?=[a-z] )(?<=\d )/, ' and ')))
    return null;
  return referenceIn(phrase, referenceOf);
}

const SIXTEENTH = String.raw` ?(?:1/16(?:th)?|sixteenth) (?:section )?corner`;
const quarterBetween = (one, other) => ('ns'.includes(one) ? one + other : other + one);
const middleOf = (side, toward) =>
  `middle of the ${side} line of the ${quarterBetween(side, toward)}/4`;
const CORNER_NAMES = [
  [
    /\b(?:quarter|1\/4) (?:section )?(?:corner|post) (?:on|in) the ([nsew]) (?:line|side|boundary)/,
    '$1 quarter corner',
  ],
  [
    new RegExp(`\\b([nsew])${SIXTEENTH} (?:on|in) the ([nsew]) line`),
    (_, toward, side) => middleOf(side, toward),
  ],
  [new RegExp(`\\b(?:c|center)[ -]?([ns])${SIXTEENTH}`), 'middle of the w line of the $1e/4'],
  [new RegExp(`\\b(?:c|center)[ -]?([ew])${SIXTEENTH}`), 'middle of the s line of the n$1/4'],
  [new RegExp(`\\b([ns][ew])${SIXTEENTH}`), 'center of the $1/4'],
];

/** Surveyors' names for corners, as the middles and centres of quarters. */
const respellCorners = (text) =>
  CORNER_NAMES.reduce((so, [form, to]) => so.replace(form, to), text);

/** Which corner or side of the first section the others touch. */
function sharedBy(numbers) {
  const [own, ...others] = numbers.map(sectionCell);
  const toward = (axis, names) => {
    const step = others.map((cell) => cell[axis] - own[axis]).find(Boolean);
    // A step of five crosses a township line.
    return step ? names[step === 1 || step === -5 ? 0 : 1] : '';
  };
  return toward('row', 'NS') + toward('column', 'EW');
}

export function movesIn(text, isReversed) {
  return [...text.matchAll(MOVE)].map((match) => {
    const [feet, bearing, letter] = match[1] ? match.slice(1, 4) : [match[6], match[4], match[5]];
    const azimuth = ((letter ? AZIMUTHS[letter] : Number(bearing)) + (isReversed ? 180 : 0)) % 360;
    return { azimuth, feet: Number(feet), isCardinal: Boolean(letter) };
  });
}

/** "On the east line, 660 feet from the northeast corner" needs no direction. */
function movesAlong([line], { at }, text) {
  const feet = /#([\d.]+)# (?:distant )?from /.exec(text)?.[1];
  if (!feet || !line?.of || at.length !== 2 || !at.includes(line.side)) return [];
  const azimuth = (AZIMUTHS[at.replace(line.side, '').toLowerCase()] + 180) % 360;
  return [{ azimuth, feet: Number(feet), isCardinal: true }];
}

/** Reads points and lines, and remembers the land last named for those that name none. */
export function createMarkReader(referenceOf) {
  const mentions = [];
  let lastLand = { said: 'land' };

  function landOf(text, from, to, isSection) {
    const named = landAround(text.slice(0, from), text.slice(to), referenceOf);
    if (named?.section) mentions.push(named);
    if (isSection) return named?.section ? { ...named, parts: [], lots: [] } : { said: 'section' };
    if (named !== undefined) lastLand = named;
    return lastLand;
  }

  function linesIn(text) {
    return [...text.matchAll(LINE)].map((match) => {
      const [words, offset, heading, inward, side, kind] = match;
      const sideAt =
        match.index + words.search(/\b[nsew](?:ly)? (?:section |boundary )?(?:line|boundary)/);
      const of = landOf(text, sideAt, match.index + words.length, kind === 'section ');
      const isPositive = heading ? 'ne'.includes(heading) : 'sw'.includes(side);
      const feet = Number(offset ?? inward ?? 0) * (isPositive ? 1 : -1);
      return { side: side.toUpperCase(), of, feet: feet || 0 };
    });
  }

  function spotOf(text, match) {
    const [words, corner, ofSection, quarterCorner, middle, center, isQuarter, shared] = match;
    if (shared) {
      const numbers = shared.match(/\d+/g).map(Number);
      const at = sharedBy(numbers);
      return at.length === (isQuarter ? 1 : 2) && { at, of: referenceOf(`section ${numbers[0]}`) };
    }
    const of = landOf(text, match.index, match.index + words.length, ofSection || quarterCorner);
    return { at: center ? 'C' : (corner ?? quarterCorner ?? middle).toUpperCase(), of };
  }

  /** "On the north line, 330 feet east of the west line". */
  function crossingOf(lines) {
    const [across, upright] = ['NS', 'EW'].map((sides) =>
      lines.find(({ side }) => sides.includes(side)),
    );
    if (lines.length !== 2 || !across?.of || !upright?.of) return null;
    const named = lines.filter(({ of }) => of.said !== 'land');
    if (named.length === 2 && !lines[1].of.said && lines[0].of !== lines[1].of) return null;
    const moves = [across, upright]
      .map(({ feet }, axis) => ({ azimuth: axis * 90, feet, isCardinal: true }))
      .filter(({ feet }) => feet !== 0);
    return { at: across.side + upright.side, of: (named[0] ?? lines[0]).of, moves };
  }

  function namedPoint(words) {
    const text = respellCorners(words);
    const match = SPOT.exec(text);
    const before = text.slice(0, match?.index);
    const lines = linesIn(before);
    const spot = match ? spotOf(text, match) : crossingOf(lines);
    if (!spot?.of) return null;
    const moves = spot.moves ?? movesIn(text, /\b(?:from which|whence)\b/.test(before));
    if (moves.length === 0) moves.push(...movesAlong(lines, spot, text));
    // A length that is not used, or a point only said to be near a corner, fixes nothing.
    const lengths = text.split('#').length >> 1;
    if (moves.length !== lengths || text.includes('?')) return null;
    if (match && moves.length === 0 && AWAY_FROM.test(before)) return null;
    if (/\b(?:about|approx\w*|near)\b/.test(before)) return null;
    return { ...spot, moves };
  }

  /** The point that a clause names, perhaps twice over, or null. */
  function pointIn(clause) {
    for (const text of clause.split(RENAMING)) {
      const point = namedPoint(text);
      if (point || text.includes('#')) return point;
    }
    return null;
  }

  /** The one survey line that a clause names, or null. */
  function lineIn(clause) {
    const kept = lastLand;
    const lines = linesIn(clause);
    // A street's line does not change what "its west line" means in the next course.
    lastLand ??= kept;
    return lines.length > 0 && lines.at(-1).of ? lines.at(-1) : null;
  }

  return { pointIn, lineIn, mentions };
}
