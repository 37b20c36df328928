import { LIMITS, parseCoordinates } from '#plss';
import * as cells from './cells.js';
import { unlessRefused } from './readText.js';
import { columnsWith } from './roles.js';
import { createFootageReader } from './rowLand.js';
import { createTextReader, joinFilled } from './rowText.js';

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
  const columnOf = Object.fromEntries(plan.roles.map((role, column) => [role, column]));
  const textOf = createTextReader(header, plan);
  const footageOf = createFootageReader(header, plan);
  const wordsOf = createWordsReader(plan);

  return (values) => {
    const read = { words: wordsOf(values), notices: [], isWithin: false };
    const cell = (column) => cells.cleanCell(values[column]);
    const row = {
      cell,
      of: (role) => cell(columnOf[role]),
      codeOf: (role) => cells.readCode(values[columnOf[role]]),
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
    if (text?.length > LIMITS.textLength) {
      row.refuse(`The description is over ${LIMITS.textLength} characters long.`);
    }
    read.query = {
      text: text ?? '',
      state: stateOf(row, plan.state),
      point: land ? point : undefined,
    };
    return read;
  };
}
