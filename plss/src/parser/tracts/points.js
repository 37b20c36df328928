import { invalidQuery } from '../../errors.js';
import { aliquot, SECTION, summarize } from '../../land.js';
import { partBox } from '../../layout.js';
import { describeParts } from '../../wording.js';
import { landOfSteps } from '../grammar/termLand.js';
import { namesLand } from '../grammar/terms.js';
import { boxOf, cornerOfBox, MILE } from '../sketch.js';
import { standing } from './drafts.js';
import { gatherLots } from './repeats.js';

const LONGEST_CALL = 2 * MILE;
// How far a real section's inner lines may lie from where a square mile would put them.
const SLACK = 300 / MILE;
// Among more tracts than this, a point is nobody's.
const MOST_CANDIDATES = 16;
const SIDES = { N: 'north', S: 'south', E: 'east', W: 'west' };

const isNorthSouth = ({ from }) => from === 'N' || from === 'S';
const inward = ({ feet, from }) => (from === 'S' || from === 'W' ? feet : -feet);
const sharesLine = (box, { from }) => box[SIDES[from]] === partBox([])[SIDES[from]];

/** Whether footages from the lines of one box fall in another. The section's own lines may lie further out. */
function fallsWithin(box, footage, lines) {
  return footage.every((call) => {
    const share = lines[SIDES[call.from]] + inward(call) / MILE;
    const [low, high] = isNorthSouth(call) ? [box.south, box.north] : [box.west, box.east];
    return (low === 0 || share >= low - SLACK) && (high === 1 || share <= high + SLACK);
  });
}

/** Offsets that lead inward from a corner are footages from its two lines; otherwise null. */
function footageFrom(corner, calls) {
  if (corner.length < 2 || !calls.every(({ from }) => corner.includes(from))) return null;
  return [...corner].map((from) => calls.find((call) => call.from === from) ?? { feet: 0, from });
}

function offsetPoint(corner, of, calls) {
  const along = (isNorth) =>
    inward(calls.find((call) => isNorthSouth(call) === isNorth) ?? { feet: 0, from: 'S' });
  const offset = { east: along(false), north: along(true) };
  const [cornerX, cornerY] = cornerOfBox(corner, boxOf(of) ?? partBox([]));
  const [x, y] = [cornerX + offset.east / MILE, cornerY + offset.north / MILE];
  const isIn = ({ west, east, south, north }) => x >= west && x <= east && y >= south && y <= north;
  return { point: { corner, of, offset }, isIn };
}

/** The land whose lines or corner a point is measured from. */
function landMeasuredOn(point, draft, report) {
  if (point.leads && point.steps && namesLand(point)) return draft.core;
  if (point.steps)
    return landOfSteps(point.steps, namesLand(point) ? SECTION : draft.core, report).land;
  return point.corner && !point.isOfSection && point.calls.length === 0 ? draft.core : SECTION;
}

function placeFootage(footage, of, draft, isCanonical) {
  const [box, lines] = [boxOf(draft.core), boxOf(of)];
  const isOfSection = lines && footage.every((call) => sharesLine(lines, call));
  const position = isOfSection ? { footage } : { point: { footage, of } };
  if (!box || !lines || fallsWithin(box, footage, lines)) return { position };
  const { parts } = summarize(draft.core);
  const outside = `from ${isOfSection ? 'the section’s' : 'those'} lines it falls outside the ${describeParts(parts)}`;
  if (isCanonical) return { position, doubt: outside };
  // Oklahoma's well records measure from the quarter's lines.
  const quarter = aliquot(parts.slice(-1));
  return isOfSection && fallsWithin(box, footage, boxOf(quarter))
    ? {
        position: { point: { footage, of: quarter } },
        doubt: `${outside}, so it is measured from the lines of the ${describeParts(quarter.parts)}`,
      }
    : { doubt: outside };
}

/** A point's `position` in a draft, as a tract's `footage` or `point`, and any `doubt` about it. */
function placePoint(point, draft, isCanonical, report) {
  const { corner } = point;
  const calls = point.calls
    .map((call) => call.value)
    .sort((one, other) => isNorthSouth(other) - isNorthSouth(one));
  const isOffset = point.calls.some((call) => call.isOffset);
  const isOfUnknown = draft.isVague && point.steps && point.steps.at(-1).value !== 'section';
  if (point.isElsewhere || (isOffset && !corner) || isOfUnknown) {
    return { doubt: 'it is not measured from a line or a corner of the survey' };
  }
  const of = landMeasuredOn(point, draft, report);
  if (calls.length === 0) return { position: { point: { corner, of } } };
  const isPair = calls.length === 2 && isNorthSouth(calls[0]) !== isNorthSouth(calls[1]);
  if (!isPair && !(isOffset && calls.length === 1)) {
    return { doubt: 'a point needs one distance north or south and one east or west' };
  }
  const footage = isOffset ? footageFrom(corner, calls) : calls;
  if (footage) return placeFootage(footage, of, draft, isCanonical);

  const { point: offset, isIn } = offsetPoint(corner, of, calls);
  if (!isIn(partBox([]))) return { doubt: 'it leads out of the section' };
  const isOutside = !isIn(boxOf(draft.core) ?? partBox([]));
  if (isOutside && of !== draft.core) return { doubt: 'it leads out of the land named' };
  // The part was named only for its corner.
  return { position: { point: offset }, core: isOutside ? SECTION : draft.core };
}

/** Gives a corner or footages to the draft that they fall in. A canonical string's always count. */
export function applyPoint(point, scope, report, isCanonical) {
  const far = point.calls.find((call) => call.value.feet > LONGEST_CALL);
  if (far)
    throw invalidQuery(
      `${report.quote(far)} is too far to lie in one section. Check the distance.`,
    );
  const isFew = scope.wide.length <= MOST_CANDIDATES;
  if (isFew && !point.steps) gatherLots(scope.wide);
  const near = scope.near.length <= MOST_CANDIDATES ? scope.near : [];
  const drafts = standing(near).filter((draft) => !draft.position);
  const placed = drafts.map((draft) => ({
    draft,
    ...placePoint(point, draft, isCanonical, report),
  }));
  const fitting = placed.length > 1 ? placed.filter(({ doubt }) => !doubt) : placed;
  const { draft, position, doubt, core } =
    fitting.length === 1 ? fitting[0] : { doubt: 'it is unclear which land it is measured in' };
  if (doubt) {
    const sentence = `${position ? 'Check' : 'Did not use'} ${report.quote(point)}: ${doubt}.`;
    if (draft) draft.notices.push(sentence);
    else report.notice(point, sentence);
  }
  if (!position) return [];
  draft.position = position;
  draft.core = core ?? draft.core;
  return [draft];
}

/** Coordinates beside one tract are its point. */
export function applyPin(pin, scope, report) {
  const [draft, other] = standing(scope.own);
  if (other)
    report.notice(pin, `Did not use ${report.quote(pin)}: it is unclear which land it lies in.`);
  else if (draft) draft.position ??= { point: pin.value };
  return [];
}
