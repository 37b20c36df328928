import { LIMITS, MERIDIANS, parseCoordinates } from '#plss';
import * as cells from './cells.js';
import { depthOf, isComplete, readText, unlessRefused } from './readText.js';
import { columnsWith } from './roles.js';
import { createFootageReader, createLandReader, partsText } from './rowLand.js';
import { readWellNumber } from './wellNumbers.js';

const AXES = { township: 'NS', range: 'EW' };
const NUMBERS = ['section', 'township', 'range'];

const joinFilled = (pieces, separator) => pieces.filter(Boolean).join(separator);

/** A code as `plan.codes` keys it, so that "1" and "1.0" are one. */
export const codeOf = (text) => String(cells.readNumber(text) ?? text.toUpperCase());

/** What the separate columns say of the section. A cell that cannot be read refuses the row. */
function addressOf(row, codes) {
  const read = (role, reader) => {
    const text = row.of(role);
    if (!text) return null;
    return reader(text) ?? row.refuse(`“${text}” is not a ${role.replace('Range', ' and range')}.`);
  };
  const pair = read('townshipRange', (text) => readText(text)?.tracts[0]) ?? {};
  const address = { ...pair, section: read('section', cells.readSections) };
  for (const [field, letters] of Object.entries(AXES)) {
    const role = `${field}Dir`;
    const division = read(field, (text) => cells.readDivision(text, field));
    const written = row.of(role);
    address[field] ??= division?.number;
    address[role] ??=
      division?.direction ??
      cells.readDirection(written, letters) ??
      codes[role]?.[codeOf(written)];
    address.meridian ??= division?.meridian;
  }
  return address;
}

function meridianText(row, meridian) {
  const written = row.of('meridian');
  const code = meridian ?? (written ? cells.readMeridian(written) : null);
  if (code) return MERIDIANS[code].shortName;
  if (/[a-z]{3}/i.test(written)) return `${written.replace(/\s*meridian$/i, '')} Meridian`;
  if (written) row.notice(`Did not use the meridian “${written}”`);
  return '';
}

function countyText(row) {
  const written = row.of('county');
  const name = written && (cells.readCounty(written) ?? cells.countyWords(written));
  return name && `${name} County`;
}

function addressText(row, address, land) {
  const { section, township, townshipDir, range, rangeDir, meridian } = address;
  const sections = section && `${/\D/.test(section) ? 'Sections' : 'Section'} ${section}`;
  return joinFilled(
    [
      countyText(row),
      township && `T${township}${townshipDir ?? ''}`,
      range && `R${range}${rangeDir ?? ''}`,
      meridianText(row, meridian),
      joinFilled([sections, land], ': '),
    ],
    ', ',
  );
}

function pointOf(row) {
  const [lat, lon] = [row.of('latitude'), row.of('longitude')];
  if (!lat && !lon) return undefined;
  const point = lon ? cells.readPoint(lat, lon) : unlessRefused(() => parseCoordinates(lat));
  if (!point) row.notice(`Could not read the coordinates “${joinFilled([lat, lon], ', ')}”`);
  return point ?? undefined;
}

function stateOf(row, fallback) {
  const written = row.of('state');
  if (!written || cells.isNumber(written)) return fallback;
  return cells.readState(written) ?? row.refuse(`“${written}” is outside the supported states.`);
}

/** What a description lacks is taken from the other columns, and what they contradict is noticed. */
function filledIn(tract, row, codes) {
  const columns = addressOf({ ...row, refuse: () => null }, codes);
  const differs = (field) => columns[field] && String(columns[field]) !== String(tract[field]);
  const other = NUMBERS.find(differs);
  if (other) row.notice(`The ${other} column says ${columns[other]}, but the description was used`);
  return {
    ...tract,
    townshipDir: tract.townshipDir ?? columns.townshipDir,
    rangeDir: tract.rangeDir ?? columns.rangeDir,
    meridian: tract.meridian ?? columns.meridian,
  };
}

/** A row's own words: `{label, note, list}`. A label's overflow starts the note. */
function createWordsReader({ roles }) {
  const [labels, notes, lists] = ['label', 'note', 'list'].map((role) => columnsWith(roles, role));
  return (values) => {
    const joined = (columns, separator) =>
      joinFilled(
        columns.map((column) => values[column]?.trim()),
        separator,
      );
    const label = joined(labels, ' ').replace(/\s+/g, ' ');
    const note = joinFilled(
      [label.length > LIMITS.labelLength && label, joined(notes, '\n')],
      '\n',
    );
    return { label, note, list: joined(lists, ' ') || undefined };
  };
}

/**
 * Turns a row's cells into `{query, words, notices, isWithin, error}`. `query` is `{text, state, point}`,
 * for the locator; it is there beside an `error` too, for the user to mend.
 */
export function createRowReader({ header }, plan) {
  const { roles, codes = {} } = plan;
  const columnOf = Object.fromEntries(roles.map((role, column) => [role, column]));
  const landOf = createLandReader(header, plan);
  const footageOf = createFootageReader(header, plan);
  const wordsOf = createWordsReader(plan);

  function describedText(row, described, reading) {
    const [tract, ...others] = reading.tracts;
    const land = landOf(row);
    const isBare = others.length === 0 && reading.notices.length === 0 && !tract.point;
    const lacksDirection = !tract.townshipDir || !tract.rangeDir;
    const isPlain = isBare && !tract.land && tract.lots.length === 0 && !tract.footage;
    const address = others.length === 0 ? filledIn(tract, row, codes) : tract;
    if (isPlain && (land || (lacksDirection && columnOf.township !== undefined))) {
      return addressText(row, address, land || tract.parts.join(''));
    }
    if (land && depthOf(reading) === 0) row.holdsOnly(`Did not use “${land}”`);
    const meridian = !tract.meridian && meridianText(row, address.meridian);
    return joinFilled(
      [described, meridian, reading.counties.length === 0 && countyText(row)],
      ', ',
    );
  }

  function textOf(row) {
    const described = row.of('description');
    const well = described && readWellNumber(described);
    if (well) {
      return addressText(
        row,
        filledIn(well, row, codes),
        landOf(row) || partsText(well.parts, row),
      );
    }
    const reading = described ? readText(described) : null;
    if (isComplete(reading)) return describedText(row, described, reading);
    const address = addressOf(row, codes);
    if (!NUMBERS.some((field) => address[field])) return described;
    return addressText(row, address, joinFilled([described, landOf(row)], ' '));
  }

  return (values) => {
    const read = { words: wordsOf(values), notices: [], isWithin: false };
    const cell = (column) => cells.cleanCell(values[column]);
    const row = {
      cell,
      of: (role) => cell(columnOf[role]),
      notice: (sentence) => read.notices.push(sentence),
      holdsOnly(sentence) {
        read.notices.push(sentence);
        read.isWithin = true;
      },
      refuse(message) {
        read.error ??= { code: 'invalid_query', message };
        return null;
      },
    };
    const point = pointOf(row);
    const land = textOf(row);
    const footage = /F[NS]L/i.test(land) ? '' : footageOf(row);
    const text = land ? joinFilled([land, footage], ', ') : point && `${point.lat}, ${point.lon}`;
    if (!text) row.refuse('This row names no land.');
    if (text?.length > LIMITS.descriptionLength) {
      row.refuse(`The description is over ${LIMITS.descriptionLength} characters long.`);
    }
    read.query = {
      text: text ?? '',
      state: stateOf(row, plan.state),
      point: land ? point : undefined,
    };
    return read;
  };
}
