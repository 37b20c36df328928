import { membersOf, union } from '../../land.js';
import { joinWithAnd } from '../../wording.js';
import { landOfSteps } from '../grammar/termLand.js';
import { standing } from './drafts.js';

/** The drafts that words of limit speak of: those said to be only a part, or else all in scope. */
function limited(drafts) {
  const parts = drafts.filter((draft) => draft.isVague && !draft.traverse);
  return parts.length > 0 ? parts : drafts;
}

const distinct = (lands) => [
  ...new Map(lands.map((land) => [JSON.stringify(land), land])).values(),
];

/** Makes one draft of several in the same section. */
export function mergeDrafts([first, ...others]) {
  if (others.length === 0) return first;
  first.core = union(distinct([first, ...others].flatMap((draft) => membersOf(draft.core))));
  for (const other of others) {
    first.cuts = distinct([...first.cuts, ...other.cuts]);
    first.doubts.push(...other.doubts.filter((span) => !first.doubts.includes(span)));
    first.riders.push(other.piece ?? other.section, ...other.riders);
    first.notices.push(...other.notices);
    first.isPlatted ||= other.isPlatted;
    other.replacement = first;
  }
  return first;
}

/** "…, the north 40 acres thereof" narrows the land, and "lying north of the creek" leaves it open. */
export function applyLimit(limit, scope, report) {
  const drafts = limited(standing(scope.own));
  for (const draft of drafts) {
    const narrowed =
      limit.steps &&
      drafts.length === 1 &&
      !draft.isVague &&
      landOfSteps(limit.steps, draft.core, report);
    if (narrowed) draft.core = narrowed.land;
    if (!narrowed || narrowed.isVague) draft.doubts.push(limit);
    draft.statedAcres ??=
      drafts.length === 1
        ? (limit.steps?.find((step) => step.kind === 'acreage')?.value ?? null)
        : null;
  }
  return drafts;
}

/** Our own wording of land that could not be drawn. */
export function applyQuoted(quoted, scope) {
  const drafts = standing(scope.own);
  const draft =
    drafts.every((each) => each.isBeside(drafts[0])) && drafts.length > 0 && mergeDrafts(drafts);
  if (!draft) return [];
  draft.doubts.push(quoted);
  draft.quoted = quoted.value;
  draft.isPlatted = true;
  return [draft];
}

/** A traverse is one tract, in the last section that it is said to lie in. */
export function applyTraverse(traverse, scope) {
  const drafts = limited(standing(scope.own).filter((draft) => !draft.traverse));
  if (drafts.length === 0) return [];
  const here = drafts.filter((draft) => draft.isBeside(drafts.at(-1)));
  const elsewhere = drafts.filter((draft) => !here.includes(draft));
  const draft = mergeDrafts(here);
  draft.traverse = traverse.value;
  // The courses already go round whatever was left out in words.
  draft.cuts = draft.cuts.filter((cut) => cut.type !== 'within');
  for (const other of elsewhere) other.replacement = draft;
  const numbers = [...new Set(elsewhere.map((other) => other.number))];
  if (numbers.length > 0)
    draft.notices.push(`This tract also lies in Section ${joinWithAnd(numbers)}.`);
  return [draft];
}
