// Scanners lose letters, add marks and turn signs into digits. These undo what has only one reading.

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
  const opensCourse = text.endsWith('thence ', at);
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
    .replace(/\b(?:fi|[^w\s])-?hence/g, 'thence')
    .replace(/(?<![\d.])1\ufffd([24])\b(?! ?f)/g, '1/$1')
    .replace(/(?<=\d)(?:\. |[,®])(?=\d\d?[ .]?(?:f[a-z\ufffd]*t|ft)\b)/g, '.')
    .replace(/(?<=\d)\.(?=f[et])/g, ' ')
    .replace(/\d[\d.]*[\ufffdq][\d\ufffdq.]*(?= ?f[et])/g, 'some')
    .replace(/(?<=[a-z]{2})\?(?=[a-z]{2})/g, ' ')
    .replace(BEARING, mendBearing)
    .replace(/[a-z\ufffd](?:[a-z\d\ufffd]|[.!`-](?=[a-z]{1,4}\b)){2,}[a-z\ufffd]/g, mendWord);
