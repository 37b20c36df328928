import { lookalike } from './damage.js';
import { readTraverse } from './readTraverse.js';

const LONGEST_COURSE = 700;

const HEADING = String.raw`(?:[nsew]|north|south|east|west)`;
// Scanners damage "thence" in many ways, and tax rolls cut it to "TH".
const THENCE = String.raw`(?<![a-z])(?:(?:fi|t-|\ufffd)hence|${lookalike('thence')}(?![a-z])|th(?:enc\w|en[se]e|[a-z\d]{2,3}(?<!ri)ce)(?![a-z])|thence|(?<!\d)(?:th|thn|thnc|then)\b\.?(?= ?(?:go |run )?(?:due )?(?:[nsew]\.?[ \d]|[ns][ew]?ly|[ew]ly|north|south|east|west|\d)))`;
const OPENER = String.raw`(?<![a-z])(?<!(?:of|to|to the|true|actual|for a|thence)[\s-]{0,4})(?:begining|${lookalike('beginning')}|${lookalike('commencing')}|begin|beg|commencing|commence|comm?|starting|start|referring|taking(?= the \w+ corner))(?![a-z])(?!\s+of\b)`;
const SIGNS = new RegExp(`(${THENCE})|${OPENER}`, 'gi');
const MAY_HOLD_ONE = new RegExp(
  String.raw`${lookalike('hen')}[ce]|th\S{2,3}[cse]e|\b(?:beg|com|start|th\b|thn)`,
  'i',
);

const RETURN =
  /(?:(?:p\w\wnt|place|pt|pl)\.?[\s-]*of[\s-]*(?:\w+ )?(?:be\S{0,3} ?\S{0,2}n+[il1]n\w|begi \S+|beg\b|commencement|start\w*|origin|terminus|termination|ending)|where (?:\w+ ){1,2}beg[aiu]ns?|to (?:the )?(?:beginning|beg\b|start(?:ing point)?)|\bt?p\.? ?o\.? ?b\b)/gi;
// A semicolon after "thence", or before another course, ends nothing.
const INNER_SEMICOLON =
  /(?<=^\w+);|;(?=\s*(?:and )?(?:\(?\d\d?\) )?(?:(?:[nsew]\.? ?|north |south |east |west )\d(?![\d.]* ?(?:feet|ft|rods|acres) of|\/|\b)|[ns] ?\d°|to ))/gi;
const CLAUSE_END =
  /;|\n\s*\n|(?<![A-Z]|\b(?:deg|min|sec|ft|no|th|pt|cor|rds|chs))\.\s+(?=[A-Z])|,?\s+(?:containing|and also|also|except|less)\b(?<!or less)|$/;
const MEASURED_HEADINGS = new RegExp(
  String.raw`(?<![a-z])${HEADING}\.? ?\d[\d.,]*(?:'| ?(?:f[eo]*t|rods?|rds?|chains?|chs?)\b)|\d(?:'| ?(?:f[eo]*t|rods?|rds?)\.?) ?${HEADING}\b|\d['"] ?[ew]\b|\b[nsew] ?\d{2,4}(?=[ ,;]+(?:[nsew] ?\d|to ))`,
  'gi',
);
const SENTENCE_START =
  /(?:[:\n.]|\bas follows,?)\s*(?=(?:(?:at|from) (?:a|the|said) |the (?:point|place) of beginning )[^:\n]*$)/i;

const FROM_A_CORNER = /(?=\bfrom the \w+ corner\b[^;]*(?:point|place) of beginning\W*$)/i;

/** Where the last course ends, looking from `from` no further than `limit`. */
function endOfCourse(text, from, limit) {
  const rest = text.slice(from, Math.min(limit, from + LONGEST_COURSE));
  const clauseEnd = rest.replace(INNER_SEMICOLON, ',').search(CLAUSE_END);
  const closing = [...rest.matchAll(RETURN)].find(
    ({ index }) =>
      index <= clauseEnd + 12 && !/(?:north|south|east|west) of the $/i.test(rest.slice(0, index)),
  );
  return from + (closing ? closing.index + closing[0].length : clauseEnd);
}

/** Tax rolls leave out "thence": "BEG NE COR, S 330', W 660', N 330', E 660' TO POB". */
function endOfBareCourses(text, from, limit) {
  const rest = text.slice(from, Math.min(limit, from + LONGEST_COURSE));
  const closing = [...rest.matchAll(RETURN)].at(-1);
  const courses = closing && rest.slice(0, closing.index).match(MEASURED_HEADINGS);
  return courses?.length >= 2 ? from + closing.index + closing[0].length : null;
}

/** A passage with no "beginning" may still open with "At a point…". */
function startBefore(text, thence, floor) {
  const from = Math.max(floor, thence - LONGEST_COURSE);
  const before = text.slice(from, thence);
  const opening = SENTENCE_START.exec(before) ?? FROM_A_CORNER.exec(before);
  return opening ? from + opening.index + opening[0].length : thence;
}

/** Runs of signs that belong to one passage, as `{opener, first, last}` positions. */
function runsOf(text) {
  const runs = [];
  for (const { index, 1: thence } of text.matchAll(SIGNS)) {
    const run = runs.at(-1);
    if (!thence) runs.push({ opener: index });
    else if (run && index - (run.last ?? run.opener) < LONGEST_COURSE) {
      run.first ??= index;
      run.last = index;
    } else runs.push({ first: index, last: index });
  }
  return runs;
}

/** The metes-and-bounds passages of a text, as `{start, end, read(referenceOf)}`. */
export function findTraverses(text) {
  if (!MAY_HOLD_ONE.test(text)) return [];
  const runs = runsOf(text);
  const passages = [];
  runs.forEach(({ opener, first, last }, index) => {
    const limit = runs[index + 1]?.opener ?? runs[index + 1]?.first ?? text.length;
    const end =
      last === undefined ? endOfBareCourses(text, opener, limit) : endOfCourse(text, last, limit);
    if (end === null) return;
    const start = opener ?? startBefore(text, first, passages.at(-1)?.end ?? 0);
    const read = (referenceOf) => readTraverse(text.slice(start, end), referenceOf);
    passages.push({ start, end, read });
  });
  return passages;
}
