import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import { METRES_PER_MILE, partBox } from '#plss';
import { cellOfTract, SECTIONS_PER_SIDE } from '../../locator/src/grid/cells.js';

const SOUTH_WEST_SECTION = 31;
const WHOLE_TOWNSHIP = { west: 0, south: 0, east: SECTIONS_PER_SIDE, north: SECTIONS_PER_SIDE };
const FORTY_SQUARE_MILES = 1 / 16;

/** A repeatable number that looks random. */
export const hashOf = (text) => createHash('sha256').update(text).digest().readUInt32BE(0);

/**
 * A row of the control file as the fit sees it, or null without a position or a regular name.
 * `u` and `v` are the middle of the land named, and `spreadM` is the standard deviation, on each
 * axis, of a point that is only known to lie within it.
 */
export function controlPoint(row) {
  const tract = {
    meridian: Number(row.meridian),
    township: Number(row.township),
    townshipDir: row.townshipDir,
    range: Number(row.range),
    rangeDir: row.rangeDir,
    section: row.section ? Number(row.section) : null,
  };
  const cell = cellOfTract({ ...tract, section: tract.section ?? SOUTH_WEST_SECTION });
  const [lon, lat] = [row.lon, row.lat].map(Number.parseFloat);
  if (!cell || !Number.isFinite(lon + lat)) return null;
  const box = tract.section ? partBox(row.part.split(' ').filter(Boolean)) : WHOLE_TOWNSHIP;
  const squareMiles = (box.east - box.west) * (box.north - box.south);
  const isCenter = row.kind === 'centre';
  return {
    state: row.state,
    tract,
    township: `${row.state} ${row.meridian} ${row.township}${row.townshipDir} ${row.range}${row.rangeDir}`,
    u: (cell.column + (box.west + box.east) / 2) / SECTIONS_PER_SIDE,
    v: (cell.row + (box.south + box.north) / 2) / SECTIONS_PER_SIDE,
    box,
    lon,
    lat,
    spreadM: isCenter ? 0 : Math.sqrt(squareMiles / 12) * METRES_PER_MILE,
    isPrecise: isCenter || squareMiles <= FORTY_SQUARE_MILES,
  };
}

export function readControl(referenceDir) {
  const rows = parse(readFileSync(join(referenceDir, 'control-points.csv')), { columns: true });
  return rows.map(controlPoint).filter(Boolean);
}
