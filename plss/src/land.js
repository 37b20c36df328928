import { partBox } from './layout.js';

/*
 * Land is a JSON expression for ground within one section:
 *
 *   {type: 'section'}
 *   {type: 'aliquot', parts}            parts run smallest first
 *   {type: 'lot', lot, parts?}          `parts` is where the text says that the lot lies
 *   {type: 'union', lands}
 *   {type: 'less', land, cuts}
 *   {type: 'strip', side, land, …}      along the N, S, E or W side, with one of `feet` (its width),
 *                                       `acres` or `share` (of the land's area)
 *   {type: 'within', land, words}       somewhere in the land; as a cut it removes nothing
 *   {type: 'traverse', within, …}       metes and bounds that lie in the land `within`
 *
 * A point is one of:
 *
 *   {corner, of, offset?}               NE, NW, SE or SW of the land `of`, the middle of its N, S, E
 *                                       or W side, or its center C; `offset` is {east, north} in feet
 *   {footage, of}                       [{feet, from}] from the lines of that land, north or south first
 *   {lat, lon}                          given beside the description; it counts only if on the land
 */

export const SECTION = Object.freeze({ type: 'section' });

export const aliquot = (parts) => (parts.length > 0 ? { type: 'aliquot', parts } : SECTION);

export const lot = (number, parts = []) =>
  parts.length > 0 ? { type: 'lot', lot: number, parts } : { type: 'lot', lot: number };

/** The lands that a union joins; any other land by itself. */
export const membersOf = (land) => (land.type === 'union' ? land.lands : [land]);

export const union = (lands) =>
  lands.length === 1 ? lands[0] : { type: 'union', lands: lands.flatMap(membersOf) };

export function less(land, cuts) {
  if (cuts.length === 0) return land;
  return land.type === 'less'
    ? { ...land, cuts: [...land.cuts, ...cuts] }
    : { type: 'less', land, cuts };
}

/** `size` is `{feet}`, `{acres}` or `{share}`. */
export const strip = (side, size, land) => ({ type: 'strip', side, ...size, land });

export const within = (land, words) => ({ type: 'within', land, words });

/** The land that a tract's `parts` and `lots` name together. */
function summaryLand({ parts, lots }) {
  if (lots.length === 0) return aliquot(parts);
  return union([...(parts.length > 0 ? [aliquot(parts)] : []), ...lots.map((each) => lot(each))]);
}

/** A tract's land. Its `land` is left out where `parts` and `lots` say it all. */
export const landOf = (tract) => tract.land ?? summaryLand(tract);

/** The sections, aliquots and lots from which a land is cut. */
export function holdersOf(land) {
  if (land.type === 'union') return land.lands.flatMap(holdersOf);
  const outer = land.land ?? land.within;
  return outer ? holdersOf(outer) : [land];
}

export const boxHolds = (outer, inner) =>
  outer.west <= inner.west &&
  outer.east >= inner.east &&
  outer.south <= inner.south &&
  outer.north >= inner.north;

/** The smallest aliquot that holds all of several. */
function commonParts([first, ...others]) {
  const boxes = [first, ...others].map(partBox);
  const holdsAll = (parts) => boxes.every((box) => boxHolds(partBox(parts), box));
  const depth = first.findIndex((_, index) => holdsAll(first.slice(index)));
  const parts = depth < 0 ? [] : first.slice(depth);
  const half = ['N2', 'S2', 'E2', 'W2'].find((each) => holdsAll([each, ...parts]));
  return half ? [half, ...parts] : parts;
}

/** `{parts, lots}`: the smallest aliquot, and the lots, that together hold a land. */
export function summarize(land) {
  const holders = holdersOf(land);
  const lots = [...new Set(holders.filter(({ type }) => type === 'lot').map((each) => each.lot))];
  const aliquots = holders.filter(({ type }) => type !== 'lot').map((each) => each.parts ?? []);
  if (aliquots.length === 0) return { parts: [], lots };
  const parts = commonParts(aliquots);
  return { parts, lots: parts.length > 0 ? lots : [] };
}

/** The `parts`, `lots` and, where those do not say it all, `land` of a tract. */
export function landFields(land) {
  if (land.type === 'section') return { parts: [], lots: [] };
  if (land.type === 'aliquot') return { parts: land.parts, lots: [] };
  const summary = summarize(land);
  const saysItAll = JSON.stringify(summaryLand(summary)) === JSON.stringify(land);
  return saysItAll ? summary : { ...summary, land };
}
