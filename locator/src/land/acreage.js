import { roundTo } from '../geometry/measure.js';

// Real parts differ from their nominal acreage, and deeds round.
const TOLERANCE = { share: 0.1, acres: 0.25 };

/** Whether an outline's area and the text's own are too far apart to be the same land. */
export const contradicts = (statedAcres, acres, share = TOLERANCE.share) =>
  Math.abs(acres - statedAcres) > Math.max(share * statedAcres, TOLERANCE.acres);

/** A notice of the difference, unless the parser has already given one in `notices`. */
export const acreageNotices = (statedAcres, acres, notices) =>
  notices.some((notice) => notice.includes('acre'))
    ? []
    : [
        `The text says ${statedAcres} acres, but the land drawn has ${roundTo(acres < 100 ? 1 : 0, acres)}`,
      ];
