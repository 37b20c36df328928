import { invalidQuery } from '../../errors.js';
import { LIMITS } from '../../limits.js';
import { formatMtrs } from '../../tract.js';
import { BREAK, GAP, keepItems, linked } from '../links.js';
import { checkAcreage } from './acreage.js';
import { attach } from './attach.js';
import { applyFootages } from './footages.js';
import { readPieces } from './pieces.js';
import { refuseForeignMeridian, shareRegion } from './regions.js';

const MAX_TRACTS = 100;
// BLM's ids have room for three digits, and a few real sections are numbered above 36.
const HIGHEST_NUMBER = 999;

const isPiece = ({ kind }) => kind === 'part' || kind === 'lots' || kind === 'all';
const isSection = ({ kind }) => kind === 'section';
const isTownshipRange = ({ kind }) => kind === 'townshipRange';
const isLand = (item) =>
  isPiece(item) ||
  isSection(item) ||
  isTownshipRange(item) ||
  item.kind === 'state' ||
  item.kind === 'meridian';

function checkNumbers(items, report) {
  const refuse = (item, rule) => {
    throw invalidQuery(`${report.quote(item)} is out of range: ${rule}.`);
  };
  for (const item of items) {
    if (isTownshipRange(item)) {
      for (const division of [item.value.township, item.value.range]) {
        const { min, max } = LIMITS[division?.kind] ?? {};
        if (
          division &&
          (division.value < min || division.value >= max + 1 || division.digits > 3)
        ) {
          refuse(division, `a ${division.kind} is a number from ${min} to ${max}`);
        }
      }
    } else if (isSection(item) || item.kind === 'lots') {
      if (
        item.value.some(
          (number) => !Number.isInteger(number) || number < 1 || number > HIGHEST_NUMBER,
        )
      ) {
        refuse(
          item,
          isSection(item) ? 'a section is a number from 1 to 36' : 'lots are numbered from 1',
        );
      }
    }
  }
}

/** "TDUP=A" and "SDUP=U" belong to the township and section before them. */
function applyDuplicateCodes(items) {
  let township = null;
  let section = null;
  for (const item of items) {
    if (isTownshipRange(item)) township = item.value.township;
    else if (isSection(item)) section = item;
    else if (item.kind === 'townshipDup' || item.kind === 'sectionDup') {
      const owner = item.kind === 'townshipDup' ? township : section;
      if (owner) owner.duplicate = item.value;
      else item.kind = 'unread';
    }
  }
}

function buildTract(region, townshipRange, sectionItem, section, { parts, lots }) {
  const { township, range } = townshipRange?.value ?? {};
  const tract = {
    state: townshipRange?.state ?? region.state,
    meridian: townshipRange?.meridian ?? region.meridian,
    township: township?.value ?? null,
    townshipDir: township?.direction ?? null,
    range: range?.value ?? null,
    rangeDir: range?.direction ?? null,
    section,
    parts,
    lots,
  };
  if (township?.duplicate && township.duplicate !== '0') tract.townshipDup = township.duplicate;
  if (sectionItem?.duplicate && sectionItem.duplicate !== '0')
    tract.sectionDup = sectionItem.duplicate;
  refuseForeignMeridian(tract);
  return tract;
}

/** Drops a tract given twice, and a section that is only mentioned again ("of said Section 14"). */
function distinct(tracts, wholeOnPurpose) {
  if (tracts.length === 1) return tracts;
  const key = (tract, land = tract) =>
    tract.state + formatMtrs({ ...tract, parts: land.parts, lots: land.lots });
  const sectionKey = (tract) => key(tract, { parts: [], lots: [] });
  const divided = new Set(
    tracts.filter((tract) => tract.parts.length + tract.lots.length > 0).map(sectionKey),
  );
  const kept = tracts.filter((tract) => wholeOnPurpose.has(tract) || !divided.has(key(tract)));
  return [...new Map(kept.map((tract) => [key(tract), tract])).values()];
}

const sameTownshipRange = (one, other) =>
  ['township', 'range'].every(
    (axis) =>
      one.value[axis]?.value === other.value[axis]?.value &&
      one.value[axis]?.direction === other.value[axis]?.direction,
  );

/** Townships with their sections. One with none is a repeat, a tract still being typed, or a conflict. */
function townshipFamilies(land, onDoubt, report) {
  const families = attach(land, isSection, isTownshipRange, onDoubt);
  if (families.length === 1) return families;
  return families.filter(({ parent, children }, index) => {
    if (children.length > 0) return true;
    const neighbour = families[index - 1] ?? families[index + 1];
    if (sameTownshipRange(parent, neighbour.parent))
      return index === 0 && neighbour.children.length === 0;
    if (index === families.length - 1 && linked(parent, BREAK)) return true;
    const [first, second] = index === 0 ? [parent, neighbour.parent] : [neighbour.parent, parent];
    throw invalidQuery(
      `${report.quote(first)} and ${report.quote(second)} name different townships. Keep one, or give each its own section.`,
    );
  });
}

/** Builds the tracts: parts go to their section, sections to their township, townships to their meridian. */
export function groupTracts(items, report) {
  checkNumbers(items, report);
  applyDuplicateCodes(items);
  const acreages = items.filter((item) => item.kind === 'acreage');
  const isSpot = items.some((item) => item.kind === 'center' || item.kind === 'call');
  // Copies, since taking the other items out changes the links.
  const land = items.every(isLand)
    ? items
    : keepItems(
        items.map((item) => ({ ...item })),
        isLand,
        GAP,
      );
  const region = {
    state: shareRegion(land, 'state', report),
    meridian: shareRegion(land, 'meridian', report),
  };
  const doubt = (owner) => (run) =>
    report.notice(
      `Check which ${owner} ${report.quote(run[0], run[run.length - 1])} belongs to; a “;” between tracts settles it.`,
    );

  const piecesOf = new Map();
  for (const { parent, children } of attach(land, isPiece, isSection, doubt('section')))
    piecesOf.set(parent, children);

  const tracts = [];
  const wholeOnPurpose = new Set();
  for (const { parent: townshipRange, children } of townshipFamilies(
    land,
    doubt('township'),
    report,
  )) {
    for (const section of children.length > 0 ? children : [null]) {
      const pieces = piecesOf.get(section) ?? [];
      const lands = readPieces(pieces, { section, acreages, isSpot, report });
      const numbers = section?.value ?? [null];
      if (numbers.length > 1 && pieces.some((item) => item.kind !== 'all')) {
        report.notice(`Took the same part of each of ${report.quote(section)}.`);
      }
      if (tracts.length + numbers.length * lands.length > MAX_TRACTS) {
        throw invalidQuery(
          `The text names more than ${MAX_TRACTS} tracts. Search for fewer at a time.`,
        );
      }
      for (const number of numbers) {
        for (const each of lands)
          tracts.push(buildTract(region, townshipRange, section, number, each));
        if (pieces.length > 0) wholeOnPurpose.add(tracts[tracts.length - 1]);
      }
    }
  }

  const found = distinct(tracts, wholeOnPurpose);
  if (isSpot) applyFootages(items, found, report);
  if (acreages.length > 0) checkAcreage(acreages, found, report);
  return found;
}
