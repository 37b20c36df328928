import { BREAK, linked, OPEN, TIE } from '../links.js';

const isNumber = (item) => item?.kind === 'number';
const isDivision = (item) => item.kind === 'township' || item.kind === 'range';

export function becomeDivision(item, axis) {
  item.kind = axis;
  item.direction = null;
}

/** "14-12-5W" and "14-12N-5": the number beside a lone range or township is its other half. */
function completeHalves(items) {
  items.forEach((item, index) => {
    if (!isDivision(item)) return;
    const [before, after] = [items[index - 1], items[index + 1]];
    const near = (kind) => [-2, -1, 1, 2].some((step) => items[index + step]?.kind === kind);
    if (item.kind === 'township' && isNumber(after) && !linked(after, BREAK)) {
      if (linked(after, TIE) ? before?.kind !== 'range' : !near('range'))
        becomeDivision(after, 'range');
    } else if (
      item.kind === 'range' &&
      isNumber(before) &&
      !linked(item, BREAK) &&
      !near('township')
    ) {
      becomeDivision(before, 'township');
    }
  });
}

const sameDivision = (one, other) =>
  one.value === other.value &&
  (!one.direction || !other.direction || one.direction === other.direction);

/** BLM pads to four digits, the last of which counts quarters: 0840N is 84N, and 0052S is 5½S. */
function unpad(division) {
  const quarters = division.value % 10;
  if (quarters > 3) return;
  division.value = Math.trunc(division.value / 10) + quarters / 4;
  division.digits = 3;
}

/** Undoes BLM's padding, and returns the section of Oklahoma's packed "1415N05W", if that is it. */
function unpack({ township, range }) {
  if (township?.digits !== 4) return null;
  if (!range || range.digits === 4) {
    [township, range].filter(Boolean).forEach(unpad);
    return null;
  }
  if (range.digits !== 2 || !township.direction) return null;
  const section = Math.trunc(township.value / 100);
  township.value %= 100;
  township.digits = 2;
  return {
    kind: 'section',
    value: [section],
    link: township.link,
    start: township.start,
    end: township.start + 2,
  };
}

/** Joins each township with its range into one item of kind 'townshipRange', whose value holds both. */
export function pairTownships(items, report) {
  completeHalves(items);
  const paired = [];

  let townshipRange = null;
  for (const item of items) {
    if (!isDivision(item)) {
      paired.push(item);
      continue;
    }
    const adjacent = townshipRange !== null && paired[paired.length - 1] === townshipRange;
    const held = townshipRange?.value[item.kind];
    if (held && adjacent && (linked(item, OPEN) || townshipRange.repeating)) {
      if (!sameDivision(held, item)) throw report.disagreement(report.quote(townshipRange, item));
      held.direction = held.direction ?? item.direction;
      townshipRange.repeating =
        linked(item, OPEN) && item.kind === 'township' && Boolean(townshipRange.value.range);
    } else if (townshipRange && !held) {
      townshipRange.value[item.kind] = item;
      if (adjacent) townshipRange.end = item.end;
    } else {
      const { link, start, end } = item;
      townshipRange = {
        kind: 'townshipRange',
        value: { township: null, range: null },
        link,
        start,
        end,
      };
      townshipRange.value[item.kind] = item;
      paired.push(townshipRange);
    }
  }
  const unpacked = [];
  for (const item of paired) {
    const section = item.kind === 'townshipRange' && unpack(item.value);
    if (section) {
      unpacked.push(section);
      item.link = TIE;
    }
    unpacked.push(item);
  }
  return unpacked;
}
