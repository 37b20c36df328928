import { invalidQuery } from '../../errors.js';
import { partBox } from '../../layout.js';
import { describeParts } from '../../wording.js';
import { IN, linked, OF } from '../links.js';

const MILE = 5280;
const LONGEST_CALL = 2 * MILE;
// How far a real section's inner lines may lie from where a square mile would put them.
const SLACK = 300 / MILE;

const isNorthSouth = ({ from }) => from === 'N' || from === 'S';

/** Whether the line that a call is measured from is also a line of the section. */
function sharesLine(parts, { from }) {
  const box = partBox(parts);
  return { N: box.north === 1, S: box.south === 0, E: box.east === 1, W: box.west === 0 }[from];
}

function fallsWithin(parts, call) {
  const box = partBox(parts);
  const share = call.from === 'S' || call.from === 'W' ? call.feet / MILE : 1 - call.feet / MILE;
  const [low, high] = isNorthSouth(call) ? [box.south, box.north] : [box.west, box.east];
  return (low === 0 || share >= low - SLACK) && (high === 1 || share <= high + SLACK);
}

/** Runs of calls with the corner they start from, and the kind of land that they say they are "of". */
function findCallRuns(items) {
  const runs = [];
  items.forEach((item, index) => {
    if (item.kind !== 'call') return;
    const measuredOf = (next) => linked(next, OF) && !linked(next, IN);
    const before = items[index - 1];
    const startsRun = runs.length === 0 || runs[runs.length - 1].calls.length === 2;
    if (startsRun)
      runs.push({ calls: [], corner: before?.kind === 'corner' ? before : null, bases: [] });
    const run = runs[runs.length - 1];
    run.calls.push(item);
    run.last = item;

    const saysFrom = items[index + 1]?.kind === 'unread' && items[index + 2]?.kind === 'corner';
    let next = saysFrom ? index + 2 : index + 1;
    if (items[next]?.kind === 'corner') {
      run.corner = run.last = items[next];
      if (saysFrom) items[index + 1].kind = 'aside';
      next += 1;
    }
    if (measuredOf(items[next]) && items[next].kind !== 'call') run.bases.push(items[next].kind);
  });
  return runs;
}

/** Why a run of calls cannot give a point in the tract, or null if it can. */
function objection({ calls, corner, bases }, tract) {
  const values = calls.map((call) => call.value);
  if (calls.length < 2 || isNorthSouth(values[0]) === isNorthSouth(values[1])) {
    return 'a point needs one distance north or south and one east or west';
  }
  const fromElsewhere =
    calls.some((call) => call.isOffset && !corner?.value?.includes(call.value.from)) ||
    bases.some((kind) => !['section', 'townshipRange', 'part'].includes(kind)) ||
    (bases.includes('part') && !values.every((call) => sharesLine(tract.parts, call)));
  return fromElsewhere ? 'it is not measured inward from the section’s own lines' : null;
}

/**
 * Sets `footage` on the tracts whose calls are measured from the section's lines, and gives a notice
 * for the other calls. In a canonical string the calls are the section's by definition.
 */
export function applyFootages(items, tracts, report) {
  const runs = findCallRuns(items);
  const canonical = items.some((item) => item.isCode);
  for (const [index, run] of runs.entries()) {
    if (run.corner) run.corner.kind = 'aside';
    const far = run.calls.find((call) => call.value.feet > LONGEST_CALL);
    if (far) {
      throw invalidQuery(
        `${report.quote(far)} is too far to lie in one section. Check the distance.`,
      );
    }
    const quoted = report.quote(run.calls[0], run.last);
    const tract = tracts[index];
    const reason =
      runs.length === tracts.length
        ? objection(run, tract)
        : 'it is unclear which land it is measured in';
    if (reason) {
      report.notice(`Did not use ${quoted}: ${reason}.`);
      continue;
    }
    const footage = run.calls.map((call) => call.value);
    const inside = footage.every((call) => fallsWithin(tract.parts, call));
    if (!inside) {
      const outside = `from the section’s lines it falls outside the ${describeParts(tract.parts)}`;
      report.notice(`${canonical ? 'Check' : 'Did not use'} ${quoted}: ${outside}.`);
    }
    if (inside || canonical) tract.footage = isNorthSouth(footage[0]) ? footage : footage.reverse();
  }
}
