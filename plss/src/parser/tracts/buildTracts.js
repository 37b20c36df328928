import { landFields } from '../../land.js';
import { LIMITS } from '../../limits.js';
import { tooManyTracts } from '../report.js';
import { Acreages } from './acreage.js';
import { checkNumbers } from './checks.js';
import { applyCut } from './cuts.js';
import { landOfDraft, noticesOfLand, wordsOf } from './draftLand.js';
import { draftTracts, standing } from './drafts.js';
import { applyLimit, applyQuoted, applyTraverse } from './limits.js';
import { shareNotices } from './notices.js';
import { applyPin, applyPoint } from './points.js';
import { refuseForeignMeridian, shareCounties, shareRegion } from './regions.js';
import { dropMentioned, gatherLots } from './repeats.js';
import { visitRiders } from './scopes.js';

const MOST_NOTICES = 8;
const ADDRESS_FIELDS = ['state', 'meridian', 'township', 'townshipDir', 'range', 'rangeDir'];

/** Applies the riders that shape the land, and returns the acreages, which need the finished shapes. */
function applyRiders(phrases, drafted, report) {
  const isCanonical = phrases.some((phrase) => phrase.isCode);
  const acreages = [];
  const appliers = {
    cut: (cut, scope) => applyCut(cut, scope, report, drafted.drafts),
    limit: (limit, scope) => applyLimit(limit, scope, report),
    point: (point, scope) => applyPoint(point, scope, report, isCanonical),
    pin: (pin, scope) => applyPin(pin, scope, report),
    quoted: applyQuoted,
    traverse: applyTraverse,
    acreage: (acreage, scope) => void acreages.push({ acreage, scope }),
  };
  const marks = visitRiders(phrases, drafted, (rider, scope) => {
    for (const draft of appliers[rider.kind](rider, scope) ?? []) draft.riders.push(rider);
  });
  return { acreages, marks };
}

/** Sets each tract's stated acreage, gathering lots on the way, and returns the text's total. */
function stateAcreages(stated, drafts, report) {
  const acreages = new Acreages(report);
  const all = standing(drafts);
  for (const { acreage, scope } of stated) {
    acreages.apply(acreage, { near: standing(scope.near), wide: standing(scope.wide) }, all);
  }
  const total = acreages.totalOf(all);
  gatherLots(all);
  for (const statement of acreages.statements) {
    const [draft, other] = standing(statement.drafts);
    const isOnlyThese =
      !other &&
      all.every((each) => standing([each])[0] !== draft || statement.drafts.includes(each));
    if (isOnlyThese) draft.statedAcres ??= statement.acres;
  }
  return total;
}

const duplicateOf = (phrase) => (phrase?.duplicate === '0' ? undefined : phrase?.duplicate);

function addressOf(draft, regions) {
  const { township, range } = draft.township?.value ?? {};
  const tract = {
    state: regions.stateOf(draft.township),
    meridian: regions.meridianOf(draft.township),
    township: township?.value ?? null,
    townshipDir: township?.direction ?? null,
    range: range?.value ?? null,
    rangeDir: range?.direction ?? null,
    section: draft.number,
    parts: [],
    lots: [],
  };
  if (duplicateOf(township)) tract.townshipDup = township.duplicate;
  if (duplicateOf(draft.section)) tract.sectionDup = draft.section.duplicate;
  if (draft.traverse) completeAddress(tract, draft.traverse.references);
  return tract;
}

/** A traverse's own courses may be the only place where its section or township is named. */
function completeAddress(tract, references) {
  for (const reference of references) {
    tract.section ??= reference.section ?? null;
    const isSame = ['township', 'range'].every(
      (axis) => reference[axis] && (tract[axis] ?? reference[axis]) === reference[axis],
    );
    if (!isSame) continue;
    for (const field of ADDRESS_FIELDS) tract[field] ??= reference[field];
    if (reference.counties) tract.counties ??= reference.counties;
  }
}

function tractOf(draft, regions, report) {
  const tract = addressOf(draft, regions);
  const land = landOfDraft(draft, report);
  Object.assign(tract, landFields(land), draft.position);
  const counties = regions.countiesOf(draft.section, draft.township);
  if (counties.length > 0) {
    tract.counties = counties.map((county) => county.name);
    if (regions.isStateOfOthers(draft, counties)) tract.state = null;
  }
  refuseForeignMeridian(tract);
  if (draft.statedAcres) tract.statedAcres = draft.statedAcres;
  if (tract.land) draft.notices.unshift(...noticesOfLand(land, draft.isPlatted && !draft.quoted));
  if (tract.section > LIMITS.section.max) {
    draft.notices.push(`Check Section ${tract.section}: nearly all sections are numbered 1 to 36.`);
  }
  if (draft.notices.length > 0) tract.notices = [...new Set(draft.notices)].slice(0, MOST_NOTICES);
  return tract;
}

function regionsOf(phrases, report) {
  const stateOf = shareRegion(phrases, 'state', report);
  const lastState = phrases.findLast((phrase) => phrase.kind === 'state');
  return {
    stateOf,
    meridianOf: shareRegion(phrases, 'meridian', report),
    countiesOf: shareCounties(phrases),
    // "…, Oklahoma; SW/4 15-12N-5W, Hamilton County": the state closed an earlier description.
    isStateOfOthers: (draft, counties) =>
      lastState?.start < draft.start &&
      lastState.start > phrases.find((phrase) => phrase.kind === 'townshipRange')?.start &&
      !counties.some((county) => county.states.includes(stateOf(draft.township))),
  };
}

/** Several tracts, each with its own words, and none twice. */
function listTracts(drafts, regions, report) {
  const tracts = new Map();
  for (const draft of drafts) {
    const tract = tractOf(draft, regions, report);
    const key = JSON.stringify({ ...tract, notices: null, counties: null, statedAcres: null });
    const spans = [draft.piece, draft.section, draft.township, ...draft.riders].filter(
      (span) => span && span.end > span.start,
    );
    tracts.set(key, { ...tract, ...tracts.get(key), text: wordsOf(spans, report) });
  }
  if (tracts.size > LIMITS.tracts) throw tooManyTracts();
  const listed = [...tracts.values()];
  if (listed.length === 1) delete listed[0].text;
  return listed;
}

/** Builds `{tracts, generalNotices, statedAcres}` from the phrases. `isSpot` says that they name a point. */
export function buildTracts(phrases, isSpot, report) {
  checkNumbers(phrases, report);
  const regions = regionsOf(phrases, report);
  const drafted = draftTracts(phrases, isSpot, report);
  const { acreages, marks } = applyRiders(phrases, drafted, report);
  let statedAcres = drafted.drafts[0].statedAcres;
  if (drafted.drafts.length > 1) dropMentioned(drafted.drafts);
  if (drafted.drafts.length > 1 || acreages.length > 0)
    statedAcres = stateAcreages(acreages, drafted.drafts, report);
  const drafts = standing(drafted.drafts);
  const generalNotices = shareNotices(report.notices, marks, drafts).slice(0, MOST_NOTICES);
  const tracts =
    drafts.length === 1
      ? [tractOf(drafts[0], regions, report)]
      : listTracts(drafts, regions, report);
  return { tracts, generalNotices, statedAcres };
}
