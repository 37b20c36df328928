import { AND, IN, OF, THROUGH } from '../links.js';
import { Dictionary, list } from './dictionary.js';
import * as places from './placeWords.js';
import * as prose from './proseWords.js';

/** Every word the grammar knows, as `{type, value}`. */
export const VOCABULARY = new Dictionary();

function define(type, phrases, value) {
  for (const phrase of list(phrases)) VOCABULARY.add(phrase, { type, value });
}

function defineEach(type, phrasesByValue, convert = String) {
  for (const [value, phrases] of Object.entries(phrasesByValue)) {
    define(type, phrases, convert(value));
  }
}

define('skipped', prose.SKIPPED_WORDS);
define('harmless', prose.HARMLESS_WORDS);
define('portion', prose.PORTION_WORDS);
define('exclusion', prose.EXCLUSION_WORDS);
define('relation', prose.RELATION_WORDS);
define('subdivision', prose.SUBDIVISION_WORDS);
define('reference', prose.REFERENCE_WORDS);
define('feature', prose.FEATURE_WORDS);

define('link', 'and, also, plus, together with, as well as', AND);
define('link', 'of, out of', OF);
define('link', 'in, within, inside, all in, all being in, all lying in', IN | OF);
define('link', 'through, thru, to', THROUGH);
define('or', 'or, either');
define('all', 'all');

define('section', 'section, sec, sect, sctn, scn, secton, seciton, sction', 'one');
define('section', 'sections, secs, sects', 'several');
define('township', 'township, townships, town ship, twp, twps, twn, twnshp, twnsp, twsp, tshp');
define('township', 't, tp, tps, tsp, tw, town, townshp, twonship');
define('range', 'range, ranges, r, rs, rng, rge, rg, rnge, ran, rang');
define('order', 's t r, sec t r', 'section');
define('order', 't r s', 'township');
define('duplicate', 'tdup', 'townshipDup');
define('duplicate', 'sdup', 'sectionDup');
define('lot', 'lot, lots, l, lt, lts', 'plain');
for (const owner of list('government, govt, gov, us government, g')) {
  define('lot', `${owner} lot, ${owner} lots, ${owner} l, ${owner} lt`, 'government');
}

defineEach('compass', {
  N: 'n, north, nth',
  S: 's, south, so, sth',
  E: 'e, east',
  W: 'w, west',
  NE: 'n e, north east',
  NW: 'n w, north west',
  SE: 's e, south east',
  SW: 's w, south west',
});
define('fraction', 'quarter, quarters, quater, qtr, qtrs, qrtr, qr, q, one quarter', 0.25);
define('fraction', 'one fourth, quarter quarter', 0.25);
define('fraction', 'half, halves, hlf, hf, h, one half', 0.5);
define('corner', 'corner, cor, crnr, corners');
defineEach('namedCorner', { NE: 'nec', NW: 'nwc', SW: 'swc' });
define('center', 'c, center, centre, ctr, cen, middle');
define('line', 'line, lines, section line, section lines, sec line');
defineEach('fromLine', { N: 'f n l', S: 'f s l', E: 'f e l', W: 'f w l' });
define(
  'start',
  'beginning, begin, beg, commencing, commence, comm, com, starting, metes and bounds',
);
define('course', 'thence, th');
define('degrees', 'degrees, degree, deg');

define('length', 'feet, foot, ft', 1);
define('length', 'yards, yard, yds, yd', 3);
define('length', 'rods, rod, rds', 16.5);
define('length', 'chains, chain, chs', 66);
define('length', 'meters, metres, meter, metre, m', 1 / 0.3048);
define('miles', 'miles, mile, mi, km, kilometers, kilometres');
define('acres', 'acres, acre, ac, acs, gross acres, surface acres, deeded acres', 'land');
define('acres', 'net acres, net mineral acres, mineral acres, nma, royalty acres', 'share');

defineEach('state', places.STATE_WORDS);
define('otherState', places.OTHER_STATES);
define('co', 'co');
define(
  'meridianWord',
  'meridian, mer, merid, meridan, meridien, base and meridian, b and m',
  'plain',
);
define('meridianWord', 'p m, principal, prin', 'short');
for (const adjective of list('principal, principle, prin, pr, p, prime')) {
  define('meridianWord', `${adjective} meridian, ${adjective} mer`, 'principal');
}
defineEach('meridian', places.MERIDIAN_INITIALS, Number);
define('otherMeridian', places.OTHER_MERIDIAN_INITIALS);

const UNITS = `one, two, three, four, five, six, seven, eight, nine, ten, eleven, twelve, thirteen,
  fourteen, fifteen, sixteen, seventeen, eighteen, nineteen`;
const TENS = 'twenty, thirty, forty, fifty, sixty, seventy, eighty, ninety';
list(UNITS).forEach((word, index) => define('numberWord', word, index + 1));
list(TENS).forEach((word, index) => define('numberWord', word, 20 + index * 10));
define('numberWord', 'fourty', 40);
define('multiplier', 'hundred', 100);
define('multiplier', 'thousand', 1000);
list('first, second, third, fourth, fifth, sixth').forEach((word, index) =>
  define('ordinal', word, index + 1),
);

/** Names that may precede "Meridian". The entry is BLM's code, or 'other' outside the nine states. */
export const MERIDIAN_NAMES = new Dictionary();
for (const name of list(places.OTHER_MERIDIANS)) MERIDIAN_NAMES.add(name, 'other');
for (const [code, names] of Object.entries(places.MERIDIAN_NAMES)) {
  for (const name of list(names)) MERIDIAN_NAMES.add(name, Number(code));
}

export const NUMBER_WORDS = [...list(UNITS), ...list(TENS), 'hundred'];
