import { invalidQuery } from '../../errors.js';
import { partBox } from '../../layout.js';
import { LIMITS } from '../../limits.js';
import { describeParts } from '../../wording.js';
import { BREAK, COLON, COMMA, GAP, linked, NEW_LINE, OF, OPEN, SLASH, THROUGH } from '../links.js';
import { acresAgree, nominalAcres } from './acreage.js';

const valuesOf = (chain) => chain.map((item) => item.value);
const lastOf = (list) => list[list.length - 1];
const isHalf = (item) => item.value.endsWith('2');

function overlap(one, other) {
  const [a, b] = [partBox([one.value]), partBox([other.value])];
  return a.west < b.east && b.west < a.east && a.south < b.north && b.south < a.north;
}

function noteReadAsOne(parts, report) {
  const quoted = report.quote(parts[0], lastOf(parts));
  report.notice(
    `Read ${quoted} as the ${describeParts(valuesOf(parts))}. For separate tracts, write “and”.`,
  );
}

/** Chains are runs of parts and lots, each of which lies within the next. */
function cutIntoChains(pieces, section) {
  const chains = [];
  pieces.forEach((item, index) => {
    const before = pieces[index - 1];
    const sameSide =
      before && (!section || before.start < section.start === item.start < section.start);
    const within = linked(item, OF) && !linked(item, BREAK);
    const touching =
      !linked(item, BREAK | COMMA | GAP | THROUGH) &&
      item.kind === 'part' &&
      before?.kind === 'part';
    if (sameSide && (within || touching)) lastOf(chains).push(item);
    else chains.push([item]);
  });
  return chains;
}

/** Commas between single parts mean "of" ("SE¼, NW¼, SW¼"), unless the list shows otherwise. */
function joinCommaList(chains, { section, acreages, isSpot, report }) {
  if (chains.length < 2) return chains;
  const parts = chains.flat();
  const onlyCommas = chains
    .slice(1)
    .every(([first]) => linked(first, COMMA) && !linked(first, BREAK | GAP));
  if (!onlyCommas || parts.some((item) => item.kind !== 'part')) return chains;
  if (parts.length > LIMITS.partLevels) return chains;
  const quoted = report.quote(parts[0], lastOf(parts));
  const overlapping = parts.some((one, index) =>
    parts.slice(index + 1).some((other) => overlap(one, other)),
  );
  const singles = parts.length === chains.length;
  const stated = (acres) => acreages.some(({ value }) => acresAgree(value, acres));

  if (isSpot || (singles && overlapping) || stated(nominalAcres(valuesOf(parts)))) return [parts];
  if (stated(chains.reduce((sum, chain) => sum + nominalAcres(valuesOf(chain)), 0))) return chains;
  const listed = section && section.start < parts[0].start && linked(parts[0], COLON);
  if (listed || isHalf(lastOf(parts)) || lastOf(chains).length > 1) return chains;
  if (!singles) {
    report.notice(`Read ${quoted} as separate tracts. If one lies within the other, write “of”.`);
    return chains;
  }
  noteReadAsOne(parts, report);
  return [parts];
}

/** The notice for two neighbouring chains that could also be read as one, or undefined. */
function doubtBetween(before, chain, { section, report }) {
  const [first] = chain;
  const both = () => report.quote(before[0], lastOf(chain));
  const lonePart = before.length === 1 && before[0].kind === 'part';
  if (lonePart && first.kind === 'part' && linked(chain[1], OF)) {
    return `In ${both()}, read ${report.quote(before[0])} as a part of the whole section.`;
  }
  if (
    before[0].kind === 'lots' &&
    first.kind === 'part' &&
    first.link === 0 &&
    chain.length === 1
  ) {
    return `Read ${both()} as both together. If the lot lies in that part, write “of”.`;
  }
  const straddles = section && before[0].start < section.start && first.start > section.start;
  if (linked(first, THROUGH) || (straddles && !linked(first, BREAK))) {
    return `Read ${report.quote(before[0], lastOf(before))} and ${report.quote(first, lastOf(chain))} as separate pieces of land.`;
  }
  return undefined;
}

/** Whether a slash, or a line break under a section's heading, might have meant "and". */
function isLooselyChained(chain, section) {
  const underHeading = section && section.start < chain[0].start;
  const marks = underHeading ? SLASH | NEW_LINE : SLASH;
  const isLoose = (item, index) =>
    index > 0 && item.signed && chain[index - 1].signed && linked(item, marks) && !linked(item, OF);
  return chain.some(isLoose) && chain.every((item) => item.kind === 'part');
}

function noteDoubts(chains, context) {
  chains.forEach((chain, index) => {
    const doubt = index > 0 && doubtBetween(chains[index - 1], chain, context);
    if (doubt) context.report.notice(doubt);
    if (isLooselyChained(chain, context.section)) noteReadAsOne(chain, context.report);
  });
}

/** The land that a section's parts and lots add up to, as a list of `{parts, lots}`. */
export function readPieces(items, context) {
  const { section, report } = context;
  if (items.length === 0) return [{ parts: [], lots: [] }];
  const pieces = items.filter((item) => item.kind !== 'all');
  const chains = joinCommaList(cutIntoChains(pieces, section), context);
  noteDoubts(chains, context);

  const lands = [];
  const lots = [];
  chains.forEach((chain, index) => {
    const lot = chain.find((item) => item.kind === 'lots');
    if (lot) {
      lots.push(...lot.value);
      if (lot !== chain[0])
        report.notice(`${report.quote(chain[0], lot)} is only some of the lot; showing all of it.`);
      return;
    }
    if (chain.length > LIMITS.partLevels) {
      throw invalidQuery(
        `${report.quote(chain[0], lastOf(chain))} has more than ${LIMITS.partLevels} levels of parts. Leave out the first, or put “and” between separate tracts.`,
      );
    }
    // "NENE (Lot 1)" names one piece twice, and the lot is the surveyed one.
    const alias = chains[index + 1]?.[0];
    if (alias?.kind === 'lots' && alias.link === OPEN && chain.length > 1) return;
    lands.push({ parts: valuesOf(chain), lots: [] });
  });
  if (lands.length === 0) lands.push({ parts: [], lots: [] });
  lands[0].lots = lots.length > 1 ? [...new Set(lots)] : lots;
  return lands;
}
