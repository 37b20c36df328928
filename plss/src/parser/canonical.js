import { LIMITS } from '../limits.js';
import { meridianCode } from '../states.js';

const MTRS =
  /^([1-9]\d?) ([1-9]\d{0,2})([NS]) ([1-9]\d{0,2})([EW]) ([1-9]\d?)(?: ((?:[NS][EW]|[NSEW]2){1,4}))?$/;

/**
 * The tract of a plain MTRS string as `formatMtrs` writes it, or null. Programs send these in bulk,
 * and they need no grammar; a property test keeps the two readings alike.
 */
export function readCanonical(text) {
  const match = MTRS.exec(text);
  if (!match) return null;
  const tract = {
    state: null,
    meridian: meridianCode(Number(match[1])),
    township: Number(match[2]),
    townshipDir: match[3],
    range: Number(match[4]),
    rangeDir: match[5],
    section: Number(match[6]),
    parts: match[7]?.match(/../g) ?? [],
    lots: [],
  };
  const isUsual =
    tract.meridian &&
    tract.township <= LIMITS.township.max &&
    tract.range <= LIMITS.range.max &&
    tract.section <= LIMITS.section.max;
  return isUsual ? tract : null;
}
