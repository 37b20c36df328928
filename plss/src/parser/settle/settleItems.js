import { claimBesideParts, settleBareNumbers } from './bareNumbers.js';
import { dropClauses } from './clauses.js';
import { settleCompassWords } from './compassWords.js';
import { labelLetterless } from './letterless.js';
import { gatherLists, reopenRuns } from './numberLists.js';
import { settlePlaceNames } from './placeNames.js';
import { dropPlatLots } from './platLots.js';
import { dropRepeatedParts } from './repeatedParts.js';
import { settleSouthHalves } from './southHalf.js';
import { pairTownships } from './townships.js';

const isPlain = ({ kind }) => kind === 'meridian' || kind === 'townshipRange' || kind === 'section';
const hasNumbers = (items) => items.some((item) => item.kind === 'number');

function settleNumbers(paired, report) {
  reopenRuns(paired);
  if (!hasNumbers(paired)) return paired;
  const items = gatherLists(paired, report, false);
  settleBareNumbers(items, report);
  if (!hasNumbers(items)) return items;
  claimBesideParts(items);
  return gatherLists(items, report, true);
}

/**
 * Decides from their context what the doubtful items mean. `twoWays` holds the ends of a run of
 * numbers such as "12-5-14", which was read in the given order but could be read in the other.
 */
export function settleItems(read, order, report) {
  const twoWays = labelLetterless(read, order, report);
  let items = settleNumbers(pairTownships(read, report), report);
  if (items.every(isPlain)) return { items, twoWays };
  items = dropRepeatedParts(items, report);
  settleSouthHalves(items, report);
  settlePlaceNames(items, report);
  settleCompassWords(items, report);
  items = dropClauses(items, report);
  dropPlatLots(items);
  return { items, twoWays };
}
