import { keyOf } from '#locator';
import { parseSectionId, parseSubdivisionId } from './rowIds.js';
import { readPolygons } from './rings.js';
import { addSkips } from './skips.js';

const SUBDIVISION_FIELDS = ['SECDIVID', 'SECDIVTYP', 'SECDIVNO', 'SECDIVLAB'];
const WANTED_FIELD = /^(FRSTDIV(ID|NO)|SECDIV)/i;
const EXAMPLE_LENGTH = 50;

function idFieldsOf(feature) {
  const properties = feature?.properties ?? feature?.attributes;
  const fields = {};
  for (const name in properties) {
    if (!WANTED_FIELD.test(name)) continue;
    const text = String(properties[name] ?? '');
    fields[name.toUpperCase()] = text.trim().toUpperCase();
  }
  return fields;
}

function identify(fields) {
  const { FRSTDIVID, FRSTDIVNO, SECDIVID } = fields;
  if (SECDIVID) return parseSubdivisionId(SECDIVID, FRSTDIVID, FRSTDIVNO);
  if (!FRSTDIVID) return { skip: 'noId' };
  // Such a row may be any fragment of its section, so it must not replace the section's outline.
  if (SUBDIVISION_FIELDS.some((name) => name in fields)) return { skip: 'undivided' };
  return parseSectionId(FRSTDIVID, FRSTDIVNO);
}

function readRow(feature, fields, isExpected) {
  const { tract, name, skip } = identify(fields);
  if (skip) return { skip };
  if (!isExpected(tract, name)) return { skip: 'wrongLayer' };
  return { key: keyOf(tract), name, ...readPolygons(feature.geometry) };
}

/** Sorts GeoJSON or Esri features into rows for staging, and counts of what was skipped. */
export function readRows(features, isExpected = () => true) {
  const rows = [];
  const skipped = {};
  for (const feature of features) {
    const fields = idFieldsOf(feature);
    const row = readRow(feature, fields, isExpected);
    if (row.skip) {
      const example = (fields.SECDIVID || fields.FRSTDIVID || '').slice(0, EXAMPLE_LENGTH);
      addSkips(skipped, { [row.skip]: { count: 1, example } });
    } else rows.push(row);
  }
  return { rows, skipped };
}
