// Scanners lose letters, add marks and turn signs into digits. These undo what has only one reading.
import { NUMBER_WORDS } from '../words/vocabulary.js';

const KEY_WORDS = `thence north south east west northeast northwest southeast southwest northerly
  southerly easterly westerly corner quarter section beginning commencing degrees minutes seconds
  distance parallel point along hundred hundredths feet right left angle angles deflection
  deflecting radius chord line`.split(/\s+/);
// Real words that are one letter from a key word.
const NOT_DAMAGE = new Set(
  `whence hence forth worth mouth youth last past fast cast vast ease easy best rest test nest went
  wet corder degree minute second among long alone hundredth eat paint joint print pint meet fees
  feed fleet foot eight night light might sight loft lift cord lane link like mine nine pine lone
  lien fine lime five wine live angel`.split(/\s+/),
);
// What a scanner takes each letter for.
const MISREADINGS = { a: 'o|e|2', c: 'e|o', e: 'c|o|8', f: 't|p', g: 'q', h: 'b|n|li', i: 'l|1', l: '1|i', m: 'rn', n: 'u|r|ri', o: '0|a|c', r: 'n|i', s: 'a|5', t: 'f|l|fi', u: 'n' }; // prettier-ignore

/** A pattern for a word with any of its letters misread or lost. */
export const lookalike = (word) =>
  [...word].map((letter) => `(?:${letter}|${MISREADINGS[letter] ?? letter}|\ufffd)`).join('');

// These are too short, or too like other words, to be known by being one letter off.
const LOOKALIKES = [
  ...`thence beginning commencing north south east west corner section sections common half rods
    chains said that from the`.split(/\s+/),
  ...NUMBER_WORDS.filter((word) => word.length > 3),
].map((word) => [new RegExp(`^${lookalike(word)}$`), word]);
const DAMAGED_OF = new RegExp(
  `(?<=(?:corner|line|quarter|half|th|st|/[24]) )(?!at)${lookalike('of')}(?= )`,
  'g',
);
const HEADINGS = ['north', 'south'];

/** Whether two words differ by at most `slips` letters. A lost letter matches any. */
function isWithin(slips, word, key) {
  if (Math.abs(word.length - key.length) > slips) return false;
  let same = 0;
  while (same < key.length && (word[same] === key[same] || word[same] === '\ufffd')) same += 1;
  if (same === key.length && same === word.length) return true;
  const after = (inWord, inKey) =>
    isWithin(slips - 1, word.slice(same + inWord), key.slice(same + inKey));
  return slips > 0 && (after(1, 1) || after(1, 0) || after(0, 1));
}

function mendWord(word, at, text) {
  const letters = word.replace(/[.!`-]/g, '');
  if (KEY_WORDS.includes(letters)) return letters;
  if (letters !== word || NOT_DAMAGE.has(word) || /\d\d/.test(word)) return word;
  if (NUMBER_WORDS.includes(word)) return word;
  const fitting = KEY_WORDS.filter((key) => word.length > 3 && isWithin(0, word, key));
  if (fitting.length === 1) return fitting[0];
  const alike = LOOKALIKES.filter(([form]) => form.test(word));
  if (alike.length === 1) return alike[0][1];
  const opensCourse = text.endsWith('thence ', at);
  if (word.length < 4) return word;
  const keys = KEY_WORDS.filter((key) => {
    const slips = key.length > 8 || (opensCourse && HEADINGS.includes(key)) ? 2 : 1;
    return isWithin(slips, word, key) && word !== `${key}s`;
  });
  const key = keys.find((each) => isWithin(1, word, each)) ?? keys[0];
  const isSure = keys.length === 1 || keys.filter((each) => isWithin(1, word, each)).length === 1;
  return isSure ? key : word;
}

const digitsOf = (figures) => figures.replace(/o/g, '0').replace(/l/g, '1');

// Once the minutes are marked, whatever stands between them and the degrees is the degree sign.
const BEARING =
  /(?<![a-z\d])(north|south|[ns5]) ?([\dol]{2}|\d(?=[°o]))(?: ?[^\s\dnsw.,;]| ?0(?= ?\d\d'|\s*deg))?(?: ?deg\S*)? ?(\d\d(?:\.\d+)?)'(?: ?m\S*)?(?: ?(\d\d(?:\.\d+)?) ?"(?: ?sec\S*)?)? ?(east|west|[ew])\b/g;

const mendBearing = (_, from, degrees, minutes, seconds = 0, toward) =>
  `${from === '5' ? 's' : from} ${digitsOf(degrees)}°${minutes}'${seconds}" ${toward}`;

/** A lower-case passage with its scanning damage mended. */
export const mendDamage = (text) =>
  text
    .replace(/\bcomer\b/g, 'corner')
    .replace(/\b(of|true|the|a)(?=beginning|s\d|sec|said|point|distance)/g, '$1 ')
    .replace(/(?<=east|west|quarter)(?=corner)/g, ' ')
    .replace(DAMAGED_OF, 'of')
    .replace(/\b(?:fi|[^w\s])-?hence/g, 'thence')
    .replace(/(?<![\d.])1\ufffd([24])\b(?! ?f)/g, '1/$1')
    .replace(/(?<=\d)(?:\. |[,®])(?=\d\d?[ .]?(?:f[a-z\ufffd]*t|ft)\b)/g, '.')
    .replace(/(?<=\d)\.(?=f[et])/g, ' ')
    .replace(/\d[\d.]*[\ufffdq][\d\ufffdq.]*(?= ?f[et])/g, 'some')
    .replace(/(?<=[a-z]{2})\?(?=[a-z]{2})/g, ' ')
    .replace(BEARING, mendBearing)
    .replace(/[a-z\ufffd](?:[a-z\d\ufffd]|[.!`-](?=[a-z]{1,4}\b))+[a-z\ufffd]/g, mendWord);
