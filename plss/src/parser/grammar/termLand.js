import { invalidQuery } from '../../errors.js';
import { aliquot, lot, SECTION, strip, union } from '../../land.js';
import { LIMITS } from '../../limits.js';
import { ofKind } from '../items.js';
import { linked, OF } from '../links.js';
import { hasUsualSize, sketchAcres } from '../sketch.js';

// "160 acres in the SW/4" is all of it.
const NEARLY_ALL = 0.97;

const isVague = ofKind('portion', 'plat', 'acreage', 'corner', 'cornerAcres');

/** A half or a quarter of a land. That of a lot or a strip is measured by area. */
function partOf(part, land) {
  if (land.type === 'section' || (land.type === 'aliquot' && land.parts.length < LIMITS.partLevels))
    return aliquot([part, ...(land.parts ?? [])]);
  const sides = part.endsWith('2') ? [part[0]] : [...part];
  return sides.reduceRight((outer, side) => strip(side, { share: 0.5 }, outer), land);
}

/** "the NE 10 acres of" a square is its quarter, or that quarter's quarter; otherwise null. */
function cornerOf({ corner, acres }, land) {
  const isSquare =
    land.type === 'section' ||
    land.type === 'lot' ||
    land.parts?.every((part) => !part.endsWith('2'));
  let cornerLand = land;
  for (let level = 0; isSquare && level < 2; level += 1) {
    cornerLand = partOf(corner, cornerLand);
    if (sketchAcres(cornerLand) === acres) return cornerLand;
  }
  return null;
}

/** What "thereof", "said quarter" or "said section" is, when the land before it is `subject`. */
function landReferredTo(noun, subject) {
  if (noun === 'section') return SECTION;
  const quarters =
    subject.type === 'aliquot' ? subject.parts.filter((part) => !part.endsWith('2')) : [];
  return noun === 'quarter' && quarters.length === 1 ? aliquot(quarters) : subject;
}

/** "N/2, except the NE/4 thereof": a half has no quarters of its own, so that is its parent's. */
function parentOfHalf(step, land) {
  const [half] = land.type === 'aliquot' ? land.parts : [];
  const isInHalf =
    step.kind === 'part' &&
    half?.endsWith('2') &&
    !step.value.endsWith('2') &&
    step.value.includes(half[0]);
  return isInHalf ? aliquot(land.parts.slice(1)) : land;
}

/** The land that one step takes from another, or null where the words do not fix it. */
function applyStep(step, land) {
  switch (step.kind) {
    case 'part':
      return partOf(step.value, land);
    case 'strip':
      return strip(step.value.side, step.value.size, land);
    case 'lots':
      return union([...new Set(step.value)].map((number) => lot(number, step.parts)));
    case 'cornerAcres':
      return cornerOf(step.value, land);
    case 'thereof':
      return landReferredTo(step.value, land);
    default:
      return isVague(step) ? null : land;
  }
}

/** The acreage in "5 acres in the NE/4", or null. */
export const acresOfSteps = (steps) =>
  steps?.find((step) => step.kind === 'acreage')?.value ?? null;

export const hasPlat = (steps) => steps?.some((step) => step.kind === 'plat') ?? false;

function isAllOf(steps, land) {
  const acres = acresOfSteps(steps);
  const onlyNamesIt = steps.every((step) => step.kind === 'acreage' || step.value === 'parcel');
  return acres && onlyNamesIt && hasUsualSize(land) && acres >= NEARLY_ALL * sketchAcres(land);
}

/**
 * What a term's steps make of `base`, as `{land, isVague, outer}`. When it `isVague`, `land` only
 * holds what is meant. `outer` are the steps that wait for the rest of the description, as in "the
 * east 2 acres of the following".
 */
export function landOfSteps(steps, base, report) {
  let land = base;
  for (let index = steps.length - 1; index >= 0; index -= 1) {
    if (steps[index + 1]?.value === 'land') land = parentOfHalf(steps[index], land);
    const smaller = steps[index].kind !== 'following' && applyStep(steps[index], land);
    if (!smaller) {
      const rest = steps.slice(0, index + 1);
      const waits = rest.findIndex((step) => isVague(step) || step.kind === 'following');
      const outer = rest[waits].kind === 'plat' ? [] : rest.slice(0, waits);
      const vague = rest.filter(isVague);
      return { land, isVague: vague.length > 0 && !isAllOf(vague, land), outer };
    }
    const isTooDeep =
      steps[index].kind === 'part' &&
      land.parts?.length === LIMITS.partLevels &&
      index < steps.length - 1;
    land = smaller;
    // Without "of", so long a run of parts is likelier a list that lost its commas.
    if (isTooDeep && !linked(steps[index + 1], OF)) {
      throw invalidQuery(
        `${report.quote(steps[0], steps.at(-1))} has more than ${LIMITS.partLevels} levels of parts. Leave out the first, or put “and” between separate tracts.`,
      );
    }
  }
  return { land, isVague: false, outer: [] };
}
