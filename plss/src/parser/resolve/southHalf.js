import { readAs } from '../items.js';
import { AND, BREAK, COMMA, linked, OF } from '../links.js';

const isPiece = (item) => item?.kind === 'part' || item?.kind === 'lots';
const isShortSection = (item) => item?.kind === 'section' && item.short;

const isAnchor = ({ kind }) => kind === 'section' || kind === 'townshipRange';

/** The sections and townships in order, each with the number of commas and breaks before it. */
function findAnchors(items) {
  const anchors = [];
  let breaks = 0;
  for (const item of items) {
    if (linked(item, BREAK | COMMA)) breaks += 1;
    if (isAnchor(item) || item.maybeSection) anchors.push({ item, breaks });
  }
  return anchors;
}

/** Whether a township lacks a section, given the next two anchors on its far side. */
function lacksSection(township, beyond, further) {
  if (!township) return false;
  if (beyond?.item.kind !== 'section') return true;
  return further?.item.kind === 'townshipRange' && beyond.breaks !== township.breaks;
}

/** `left` and `right` hold the three nearest anchors on each side, nearest first. */
function isSectionTwo(items, index, left, right, report) {
  const [before, item, after] = [items[index - 1], items[index], items[index + 1]];
  if (linked(after, OF) && after.kind !== 'townshipRange') return false;
  if (isShortSection(before) && linked(item, AND)) return true;
  if (isShortSection(after) && linked(after, AND)) return true;
  if (isShortSection(before) && linked(item, COMMA) && isShortSection(after)) return true;
  if (
    (isShortSection(before) && linked(item, COMMA)) ||
    (isShortSection(after) && linked(after, COMMA))
  ) {
    report.notice(item, 'Read “S2” as the south half. If it is a section, write “Sec 2”.');
    return false;
  }
  if (after?.kind === 'part' && after.start === item.end) return false;

  const opensDescription = linked(item, BREAK) && after?.kind === 'townshipRange';
  if (opensDescription) return true;
  if (left[0]?.item.kind === 'section' || right[0]?.item.kind === 'section') return false;
  const standsAlone = !left[0] && !right[0] && !isPiece(after);
  if (!standsAlone && !lacksSection(...left) && !lacksSection(...right)) return false;
  // Of "S2 S2 T35N R21W", the one beside the township is the section.
  if (!left[0] && after?.maybeSection) return false;
  if (isPiece(after) && before?.kind !== 'townshipRange') {
    report.notice(item, 'Read “S2” as Section 2. If it is the south half, add the section.');
  }
  return true;
}

/** "S2" is Section 2 where its township would otherwise have no section, and else the south half. */
export function resolveSouthHalves(items, report) {
  if (!items.some((item) => item.maybeSection)) return;
  const anchors = findAnchors(items);
  const ahead = anchors.filter(({ item }) => !item.maybeSection).reverse();
  const behind = [];
  const nearestThree = (stack) => stack.slice(-3).reverse();
  let passed = 0;
  items.forEach((item, index) => {
    if (anchors[passed]?.item !== item) return;
    if (!item.maybeSection) ahead.pop();
    else if (isSectionTwo(items, index, nearestThree(behind), nearestThree(ahead), report)) {
      items[index] = anchors[passed].item = { ...readAs(item, 'section', [2]), short: true };
    }
    if (isAnchor(items[index])) behind.push(anchors[passed]);
    passed += 1;
  });
}
