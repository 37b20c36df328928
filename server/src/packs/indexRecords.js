// Writes what the locator's pack/cells.js and pack/names.js read.
import { PbfWriter } from 'pbf';
import {
  BOX_STEPS_PER_DEGREE,
  cellsTouching,
  firstKeyOfMtrs,
  firstKeyOfTownship,
  toUnits,
} from '#locator';

/** Groups sections under each of their `keysOf(section)`, as `[key, sections]` in key order. */
function groupUnder(sections, keysOf) {
  const groups = new Map();
  for (const section of sections) {
    for (const key of keysOf(section)) {
      if (groups.has(key)) groups.get(key).push(section);
      else groups.set(key, [section]);
    }
  }
  return [...groups].sort(([a], [b]) => a - b);
}

function encodeCell(sections) {
  const writer = new PbfWriter();
  let last = { key: 0, box: [0, 0, 0, 0] };
  for (const { key, bounds } of sections) {
    const box = bounds.map(toUnits);
    writer.writeVarint(key - last.key);
    box.forEach((side, index) => writer.writeSVarint(side - last.box[index]));
    last = { key, box };
  }
  return writer.finish();
}

/** The `cells` table for sections, each `{key, bounds}`, in key order. */
export const cellRecords = (sections) =>
  groupUnder(sections, ({ bounds }) => cellsTouching(bounds.map(toUnits))).map(([key, inCell]) => [
    key,
    encodeCell(inCell),
  ]);

function encodeTownship(firstKey, sections) {
  const writer = new PbfWriter();
  const steps = (side) => sections.map(({ bounds }) => bounds[side] * BOX_STEPS_PER_DEGREE);
  for (const side of [0, 1]) writer.writeSVarint(Math.floor(Math.min(...steps(side))));
  for (const side of [2, 3]) writer.writeSVarint(Math.ceil(Math.max(...steps(side))));
  // Namesakes keep their order, which is the order that choices are offered in.
  sections.sort((a, b) => firstKeyOfMtrs(a.key) - firstKeyOfMtrs(b.key));
  let lastKey = firstKey;
  for (const { key, codes } of sections) {
    writer.writeSVarint(key - lastKey);
    writer.writeString(codes);
    lastKey = key;
  }
  return writer.finish();
}

/** A table of names for sections, each `{key, bounds, codes}`. `codes` are its states, as "KSNE". */
export const nameRecords = (sections) =>
  groupUnder(sections, ({ key }) => [firstKeyOfTownship(key)]).map(([key, inTownship]) => [
    key,
    encodeTownship(key, inTownship),
  ]);
