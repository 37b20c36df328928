import { partBox } from '../../layout.js';
import { boxHolds } from '../../land.js';
import { isPart } from '../items.js';
import { AND, APART, CLOSE, COMMA, linked, OF, OPEN, OR } from '../links.js';

const valuesOf = (parts) => parts.map((part) => part.value);
const areaOf = (box) => (box.east - box.west) * (box.north - box.south);

/** The index after the parts in the bracket that opens at `from`, with any brackets inside it. */
function endOfBracket(items, from) {
  let depth = 1;
  let end = from + 1;
  for (; isPart(items[end]); end += 1) {
    if (linked(items[end], CLOSE)) depth -= 1;
    if (depth === 0) break;
    if (linked(items[end], OPEN)) depth += 1;
  }
  return end;
}

const saysTheSame = (outer, inner) =>
  inner.every(
    (part, level) =>
      part.value === outer[level]?.value &&
      (level === 0 || !linked(part, AND) || linked(outer[level], AND | COMMA)),
  );

/** Whether a bracket lists the pieces of the part before it: "S/2 (SE/4 and SW/4)". */
function spellsOut(outer, inner) {
  const chains = [];
  for (const part of inner) {
    if (chains.length === 0 || linked(part, APART)) chains.push([]);
    chains.at(-1).push(part);
  }
  const from = outer.findLastIndex((part) => linked(part, APART));
  const whole = partBox(valuesOf(outer.slice(Math.max(from, 0))));
  const boxes = chains.map((chain) => partBox(valuesOf(chain)));
  const area = boxes.reduce((sum, box) => sum + areaOf(box), 0);
  return area === areaOf(whole) && boxes.every((box) => boxHolds(whole, box));
}

/** "Northeast Quarter NE/4". */
const echoes = (before, item) =>
  before.worded && !item.worded && before.value === item.value && (item.link & ~COMMA) === 0;

/** "West 330 feet (W 330')". */
const repeatsStrip = (before, item) =>
  item.kind === 'strip' &&
  linked(item, OPEN) &&
  JSON.stringify(item.value) === JSON.stringify(before?.value);

/** The bracket confirms the words, and shows that a scanned "or" between them was "of". */
function confirmed(part, repeat, level) {
  const isOf = level > 0 && linked(part, OR) && !linked(repeat, APART);
  return { ...part, signed: part.signed || repeat.signed, link: isOf ? OF : part.link };
}

/**
 * Drops what only says the same again: "Northeast Quarter (NE/4)", "Northeast Quarter NE/4".
 * Parts that disagree with their bracket are refused.
 */
export function dropRepeatedParts(items, report, depth = 0) {
  const kept = [];
  let chainStart = 0;
  for (let index = 0; index < items.length; index += 1) {
    const [before, item] = [items[index - 1], items[index]];
    const followsPart = isPart(item) && isPart(before);
    if (!followsPart) chainStart = kept.length;
    if (followsPart && linked(item, OPEN) && !linked(item, AND | OF) && depth < 3) {
      const end = endOfBracket(items, index);
      const inner = dropRepeatedParts(items.slice(index, end), report, depth + 1);
      const from = Math.max(chainStart, kept.length - inner.length);
      const outer = kept.slice(from);
      if (saysTheSame(outer, inner)) {
        outer.forEach((part, level) => (kept[from + level] = confirmed(part, inner[level], level)));
      } else if (!spellsOut(kept.slice(Math.max(chainStart, kept.length - 4)), inner)) {
        throw report.disagreement(report.quote(outer[0], inner.at(-1)));
      }
      index = end - 1;
    } else if (!(followsPart && echoes(before, item)) && !repeatsStrip(before, item)) {
      // No deed offers a choice of strips, so that "or" is a scanned "of".
      kept.push(before?.kind === 'strip' && linked(item, OR) ? { ...item, link: OF } : item);
    }
  }
  return kept;
}
