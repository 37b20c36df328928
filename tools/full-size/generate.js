import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { keyOf } from '#locator';
import { loadBoundaries, loadGrid } from '../../server/src/builtIn/builtIn.js';

/** Real quarter corners lie a metre or so off the straight line, which costs bytes to store. */
const BEND_DEGREES = 1e-5;
const FEATURES_PER_WRITE = 500;

/** The sixteen forties, from the south-west corner eastward and then northward. */
export const FORTIES =
  'SWSW SESW SWSE SESE NWSW NESW NWSE NESE SWNW SENW SWNE SENE NWNW NENW NWNE NENE'.split(' ');

const ANTICLOCKWISE = [[1, 0], [0, 1], [-1, 0], [0, -1]]; // prettier-ignore

/** BLM has almost no forties in these states. */
const UNDIVIDED_STATES = ['KS', 'NE'];

/** This gives a county about 200 vertices. */
const COUNTY_STEP_DEGREES = 0.01;
const COUNTY_BEND_DEGREES = 2e-4;

const padded = (number, width) => String(Math.floor(number)).padStart(width, '0');
const lineCode = (number, direction) => `${padded(number, 3)}${(number % 1) * 4}${direction}`;

function sectionIdOf(tract) {
  const { state, meridian, township, townshipDir, range, rangeDir, section } = tract;
  const lines = lineCode(township, townshipDir) + lineCode(range, rangeDir);
  const [townshipDup, sectionDup] = [tract.townshipDup ?? 0, tract.sectionDup ?? 0];
  return `${state}${padded(meridian, 2)}${lines}${townshipDup}SN${padded(section, 2)}${sectionDup}`;
}

const between = (from, to, quarters) => (from * (4 - quarters) + to * quarters) / 4;
const bent = (degrees, sway) => Math.round((degrees + sway * BEND_DEGREES) * 1e6) / 1e6;

/** The point `east` and `north` quarters of the way across. Neighbours get the same point. */
function pointIn([southWest, southEast, northEast, northWest], east, north) {
  const along = (axis) =>
    between(
      between(southWest[axis], southEast[axis], east),
      between(northWest[axis], northEast[axis], east),
      north,
    );
  const lon = along(0);
  const lat = along(1);
  const phase = lon * 9001 + lat * 7001;
  return [bent(lon, Math.sin(phase)), bent(lat, Math.cos(phase))];
}

/** The ring of a square that is `size` quarters wide, with a vertex at each quarter. */
function ringIn(corners, west, south, size) {
  const ring = [];
  let east = west;
  let north = south;
  for (const step of ANTICLOCKWISE) {
    for (let left = size; left > 0; left -= 1) {
      ring.push(pointIn(corners, east, north));
      east += step[0];
      north += step[1];
    }
  }
  ring.push(ring[0]);
  return ring;
}

/** A row of BLM's section layer. Its ring is made on demand, to save a gigabyte of memory. */
export class SectionRow {
  constructor({ tract, polygons }) {
    this.key = keyOf(tract);
    this.FRSTDIVID = sectionIdOf(tract);
    this.PLSSID = this.FRSTDIVID.slice(0, 15);
    this.corners = polygons[0][0];
  }

  get polygons() {
    return [[ringIn(this.corners, 0, 0, 4)]];
  }

  get isDivided() {
    return !UNDIVIDED_STATES.includes(this.PLSSID.slice(0, 2));
  }

  fortyAt(place) {
    return [[ringIn(this.corners, place % 4, Math.floor(place / 4), 1)]];
  }

  /** Each `{label, polygons}`. */
  get forties() {
    if (!this.isDivided) return [];
    return FORTIES.map((label, place) => ({ label, polygons: this.fortyAt(place) }));
  }
}

/** The first `share` of the grid's sections, with 17 vertices each. */
export function fullSizeSections({ share = 1 } = {}) {
  const rows = Array.from(loadGrid().allSections(), (record) => new SectionRow(record));
  return rows.slice(0, Math.round(rows.length * share));
}

/** An edge with many slightly bent vertices, which are the same from either end. */
function finerEdge(from, to) {
  const steps = Math.ceil(Math.hypot(to[0] - from[0], to[1] - from[1]) / COUNTY_STEP_DEGREES);
  return Array.from({ length: steps }, (_, step) => {
    const [lon, lat] = [0, 1].map(
      (axis) => (from[axis] * (steps - step) + to[axis] * step) / steps,
    );
    const phase = lon * 9001 + lat * 7001;
    return [
      lon + Math.sin(phase) * COUNTY_BEND_DEGREES,
      lat + Math.cos(phase) * COUNTY_BEND_DEGREES,
    ];
  });
}

function finerRing(ring) {
  const vertices = ring.slice(1).flatMap((to, index) => finerEdge(ring[index], to));
  return [...vertices, vertices[0]];
}

/** The built-in counties, `{state, name, polygons}`, made as detailed as the Census's. */
export const fullSizeCounties = () =>
  loadBoundaries().counties.map(({ state, name, polygons }) => ({
    state,
    name,
    polygons: polygons
      .map((rings) => rings.map(finerRing).filter((ring) => ring.length > 3))
      .filter((rings) => rings.length > 0),
  }));

function* geoJsonText(features) {
  let text = '{"type":"FeatureCollection","features":[';
  let count = 0;
  for (const [properties, coordinates] of features) {
    const feature = { type: 'Feature', properties, geometry: { type: 'Polygon', coordinates } };
    text += `${count > 0 ? ',' : ''}\n${JSON.stringify(feature)}`;
    count += 1;
    if (count % FEATURES_PER_WRITE === 0) {
      yield text;
      text = '';
    }
  }
  yield `${text}\n]}\n`;
}

export async function writeFullSizeSections(file, options) {
  function* features() {
    for (const { PLSSID, FRSTDIVID, polygons } of fullSizeSections(options)) {
      yield [{ PLSSID, FRSTDIVID }, polygons[0]];
    }
  }
  await pipeline(geoJsonText(features()), createWriteStream(file));
}

/** Writes the forties in a hard order: those of one section lie as far apart as they can. */
export async function writeFullSizeForties(file, options) {
  const sections = fullSizeSections(options).filter(({ isDivided }) => isDivided);
  function* features() {
    for (const [place, label] of FORTIES.entries()) {
      for (const section of sections) {
        const { FRSTDIVID } = section;
        yield [{ FRSTDIVID, SECDIVID: `${FRSTDIVID}A${label}` }, section.fortyAt(place)[0]];
      }
    }
  }
  await pipeline(geoJsonText(features()), createWriteStream(file));
}
