// A table of names lists every section of the nine states, a township to a record, without shapes.
import { PbfReader } from 'pbf';
import { firstKeyOfTownship, keyRangeOf, tractOfKey } from '../survey/keys.js';
import { absentPolygons } from './absent.js';

/** A township's box is rounded outward to this many steps a degree. */
export const BOX_STEPS_PER_DEGREE = 50;

/** The sections of a tract's name, each as `{tract, states, polygons}` with absent polygons. */
export function sectionsNamed(names, tract) {
  const keyRange = keyRangeOf(tract);
  if (!keyRange) return [];
  let key = firstKeyOfTownship(keyRange[0]);
  const township = names.get(key);
  if (!township) return [];

  const reader = new PbfReader(township);
  const box = [0, 1, 2, 3].map(() => reader.readSVarint() / BOX_STEPS_PER_DEGREE);
  const records = [];
  while (reader.pos < reader.length) {
    key += reader.readSVarint();
    const codes = reader.readString();
    if (key < keyRange[0] || key > keyRange[1]) continue;
    const states = codes.match(/../g);
    records.push({ tract: tractOfKey(key), states, polygons: absentPolygons(states[0], box) });
  }
  return records;
}
