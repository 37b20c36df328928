import { AND, CLOSE, COMMA, keepItems, linked, OF, OPEN } from '../links.js';

const isPart = (item) => item?.kind === 'part';

/** The items inside the bracket that opens at `index`, while they are of one kind. */
function bracketed(items, index) {
  let end = index + 1;
  while (items[end]?.kind === items[index].kind && !linked(items[end], CLOSE | OPEN)) end += 1;
  return items.slice(index, end);
}

/**
 * Drops what only says the same again: "Northeast Quarter (NE/4)", "Northeast Quarter NE/4",
 * "Lot 1 (NENE)". Parts that disagree with their bracket are refused.
 */
export function dropRepeatedParts(items, report) {
  const repeats = new Set();
  let chain = [];
  items.forEach((item, index) => {
    if (repeats.has(item)) return;
    const before = items[index - 1];
    const opens = linked(item, OPEN) && !linked(item, AND | OF);
    if (isPart(item) && isPart(before) && opens) {
      const inner = bracketed(items, index);
      const outer = chain.slice(-inner.length);
      const differs = (part, level) =>
        part.value !== outer[level]?.value ||
        (level > 0 && linked(part, AND) && !linked(outer[level], AND | COMMA));
      if (inner.some(differs)) {
        throw report.disagreement(report.quote(outer[0], inner[inner.length - 1]));
      }
      outer.forEach((part, level) => (part.signed = part.signed || inner[level].signed));
      inner.forEach((part) => repeats.add(part));
    } else if (isPart(item) && opens && before?.kind === 'lots') {
      bracketed(items, index).forEach((part) => repeats.add(part));
    } else if (
      isPart(item) &&
      isPart(before) &&
      before.worded &&
      !item.worded &&
      before.value === item.value &&
      (item.link & ~COMMA) === 0
    ) {
      repeats.add(item);
    } else if (isPart(item)) {
      chain.push(item);
    } else {
      chain = [];
    }
  });
  if (repeats.size === 0) return items;
  // The links inside a repeat say nothing about its neighbours.
  for (const item of repeats) item.link = 0;
  return keepItems(items, (item) => !repeats.has(item));
}
