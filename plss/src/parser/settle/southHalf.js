import { AND, BREAK, COMMA, linked, OF } from '../links.js';

const isPiece = (item) => item?.kind === 'part' || item?.kind === 'lots';
const isShortSection = (item) => item?.kind === 'section' && item.short;

/** The nearest section or township from `index` in one direction, as its index, or -1. */
function nearest(items, index, step) {
  for (let at = index + step; items[at]; at += step) {
    if (items[at].kind === 'section' || items[at].kind === 'survey') return at;
  }
  return -1;
}

/** Whether the township at `index` has a section on the side that `step` points to. */
function hasSectionBeyond(items, index, step) {
  const at = nearest(items, index, step);
  if (items[at]?.kind !== 'section') return false;
  if (nearest(items, at, step) < 0 || items[nearest(items, at, step)].kind === 'section')
    return true;
  return !items
    .slice(Math.min(at, index) + 1, Math.max(at, index) + 1)
    .some((item) => linked(item, BREAK | COMMA));
}

function isSectionTwo(items, index, report) {
  const [before, item, after] = [items[index - 1], items[index], items[index + 1]];
  if (linked(after, OF) && after.kind !== 'survey') return false;
  if (isShortSection(before) && linked(item, AND)) return true;
  if (isShortSection(after) && linked(after, AND)) return true;
  if (isShortSection(before) && linked(item, COMMA) && isShortSection(after)) return true;
  if (
    (isShortSection(before) && linked(item, COMMA)) ||
    (isShortSection(after) && linked(after, COMMA))
  ) {
    report.notice('Read “S2” as the south half. If it is a section, write “Sec 2”.');
    return false;
  }
  if (after?.kind === 'part' && after.start === item.end) return false;

  const [left, right] = [nearest(items, index, -1), nearest(items, index, 1)];
  const opensDescription = linked(item, BREAK) && after?.kind === 'survey';
  if (opensDescription) return true;
  if (items[left]?.kind === 'section' || items[right]?.kind === 'section') return false;
  const lacksSection =
    (left < 0 && right < 0 && !isPiece(after)) ||
    (left >= 0 && !hasSectionBeyond(items, left, -1)) ||
    (right >= 0 && !hasSectionBeyond(items, right, 1));
  // Of "S2 S2 T35N R21W", the one beside the township is the section.
  if (!lacksSection || (left < 0 && after?.maybeSection)) return false;
  if (isPiece(after) && before?.kind !== 'survey') {
    report.notice('Read “S2” as Section 2. If it is the south half, add the section.');
  }
  return true;
}

/** "S2" is Section 2 where its township would otherwise have no section, and else the south half. */
export function settleSouthHalves(items, report) {
  items.forEach((item, index) => {
    if (item.maybeSection && isSectionTwo(items, index, report)) {
      Object.assign(item, { kind: 'section', value: [2], short: true, maybeSection: false });
    }
  });
}
