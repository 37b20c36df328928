import { isTownshipRange } from '../items.js';
import { shareCounties, shareRegion } from './regions.js';

const FIELDS = ['state', 'meridian', 'township', 'townshipDir', 'range', 'rangeDir'];

const duplicateOf = (phrase) => (phrase?.duplicate === '0' ? undefined : phrase?.duplicate);

/** A function from a tract's township and section phrases, and its number, to its address and counties. */
export function readAddresses(phrases, report) {
  const stateOf = shareRegion(phrases, 'state', report);
  const meridianOf = shareRegion(phrases, 'meridian', report);
  const countiesOf = shareCounties(phrases);
  const firstTownship = phrases.find(isTownshipRange);
  const lastState = phrases.findLast((phrase) => phrase.kind === 'state');

  return (townshipRange, section, number) => {
    const { township, range } = townshipRange?.value ?? {};
    const counties = countiesOf(section, townshipRange);
    const state = stateOf(townshipRange);
    // "…, Oklahoma; SW/4 15-12N-5W, Hamilton County": the state closed an earlier description.
    const isOthersState =
      firstTownship?.start < lastState?.start &&
      lastState.start < townshipRange?.start &&
      counties.length > 0 &&
      !counties.some((county) => county.states.includes(state));
    const address = {
      state: isOthersState ? null : state,
      meridian: meridianOf(townshipRange),
      township: township?.value ?? null,
      townshipDir: township?.direction ?? null,
      range: range?.value ?? null,
      rangeDir: range?.direction ?? null,
      section: number,
    };
    if (duplicateOf(township)) address.townshipDup = township.duplicate;
    if (duplicateOf(section)) address.sectionDup = section.duplicate;
    if (counties.length > 0) address.counties = counties.map((county) => county.name);
    return address;
  };
}

const mayBeSame = (one, other) => !one || !other || one === other;

/** Whether two addresses may be in one township: what both say, they say alike. */
const mayShareTownship = (one, other) =>
  FIELDS.every((field) => mayBeSame(one[field], other[field])) &&
  (!one.counties || !other.counties || one.counties.some((name) => other.counties.includes(name)));

export const mayShareSection = (one, other) =>
  one.section === other.section &&
  one.sectionDup === other.sectionDup &&
  one.townshipDup === other.townshipDup &&
  mayShareTownship(one, other);

/** A traverse's own courses may be the only place where its section or township is named. */
export function completeFromReferences(tract, references) {
  for (const reference of references) {
    tract.section ??= reference.section ?? null;
    if (!reference.township || !reference.range || !mayShareTownship(tract, reference)) continue;
    for (const field of FIELDS) tract[field] ??= reference[field];
    if (reference.counties) tract.counties ??= reference.counties;
  }
}

/** A township that is named again without its directions keeps those that it had. */
export function completeDirections(tract, earlier) {
  if (tract.township !== earlier.township || tract.range !== earlier.range) return;
  if (!mayShareTownship(tract, earlier)) return;
  tract.townshipDir ??= earlier.townshipDir;
  tract.rangeDir ??= earlier.rangeDir;
}
