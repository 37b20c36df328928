import Papa from 'papaparse';
import { invalidQuery } from '#plss';
import { decodeText } from './decode.js';
import { findHeader, HEADER_WITHIN } from './header.js';
import { TABLE_LIMITS, tooLarge } from './limits.js';
import { isComplete, readText } from './readText.js';
import { readSheets } from './workbook.js';

const SEPARATORS = ['\t', ',', ';', '|'];
const PREVIEW_CHARACTERS = 50_000;
const EMPTY_LINE = [];
const ZIP = [0x50, 0x4b, 0x03, 0x04];
const OLD_OR_LOCKED_EXCEL = [0xd0, 0xcf, 0x11, 0xe0];

const startsWith = (bytes, mark) => mark.every((byte, index) => bytes[index] === byte);
const isFilled = (cells) => cells.some((cell) => cell.trim() !== '');

const rowsOf = (lines) =>
  lines
    .map((cells, index) => ({ number: index + 1, cells }))
    .filter(({ cells }) => isFilled(cells));

/** Of several `{lines}`, the first whose header names the most of what a description needs. */
function bestHeaded(readings) {
  const scores = readings.map(({ lines }) => findHeader(rowsOf(lines)).score);
  return readings[scores.indexOf(Math.max(...scores))];
}

/** Stops at the limit, since a file of short lines could have millions. */
function split(text, delimiter) {
  const lines = [];
  let filled = 0;
  function step({ data: cells, errors }) {
    if (errors.some(({ code }) => code === 'MissingQuotes')) {
      throw invalidQuery(`Row ${lines.length + 1} opens a quotation mark and never closes it.`);
    }
    lines.push(isFilled(cells) ? cells : EMPTY_LINE);
    if (lines.at(-1) === cells) filled += 1;
    if (filled > TABLE_LIMITS.rows + HEADER_WITHIN) throw tooLarge();
  }
  Papa.parse(text, { delimiter, step, fastMode: false });
  return lines;
}

/** Whether the commas in these rows are those of one description a line. */
function isPlainList(rows) {
  const { index } = findHeader(rows);
  if (index >= 0) return rows[index].cells.length === 1;
  const sample = rows.slice(0, HEADER_WITHIN);
  const isCut = ({ cells }) =>
    isComplete(readText(cells.join(','))) &&
    !cells.some((cell) => /^\s*\d+\s*$/.test(cell)) &&
    !cells.slice(1).some((cell) => isComplete(readText(cell)));
  return sample.filter(isCut).length > sample.length / 2;
}

function linesOfText(text) {
  if (text.includes('\0')) throw invalidQuery('This file is not a table. Save it as .xlsx or CSV.');
  // Papa takes the first line's end for all, and files that were joined have several kinds.
  const plain = text.replace(/\r\n?/g, '\n');
  // A title can mislead Papa's own guess (''), so a header that it recognises has the last word.
  const start = plain.slice(0, PREVIEW_CHARACTERS);
  const first = start.includes('\t') ? '\t' : '';
  const previews = [first, ...SEPARATORS].map((delimiter) => {
    const { data, meta } = Papa.parse(start, {
      delimiter,
      preview: 2 * HEADER_WITHIN,
      skipEmptyLines: true,
    });
    return { lines: data, delimiter: meta.delimiter };
  });
  const { delimiter } = bestHeaded(previews);
  const lines = split(plain, delimiter);
  if (delimiter === '\t' || !isPlainList(rowsOf(lines))) return lines;
  return lines.map((cells) => [cells.join(delimiter)]);
}

async function sheetsOf(input) {
  if (input.length > TABLE_LIMITS.bytes) throw tooLarge();
  if (typeof input === 'string') return [{ name: null, lines: linesOfText(input) }];
  if (startsWith(input, OLD_OR_LOCKED_EXCEL)) {
    throw invalidQuery(
      'This is an old or locked Excel file. Save it as .xlsx or CSV, with no password.',
    );
  }
  if (!startsWith(input, ZIP)) return [{ name: null, lines: linesOfText(decodeText(input)) }];
  return (await readSheets(input)).filter(({ lines }) => lines.some(isFilled));
}

function chooseSheet(sheets, wanted) {
  if (!wanted) return bestHeaded(sheets);
  const sheet = sheets.find(({ name }) => name?.toLowerCase() === wanted.toLowerCase());
  if (sheet) return sheet;
  const names = sheets.map(({ name }) => name).filter(Boolean);
  throw invalidQuery(`There is no sheet “${wanted}”. The file has ${names.join(', ') || 'none'}.`);
}

/**
 * Reads a file's bytes, or pasted text, into `{header, rows, sheet, sheets}`. A row is `{number,
 * cells}`, numbered as a spreadsheet shows it. Without a header, its names are all ''.
 */
export async function openTable(input, { sheet: wanted } = {}) {
  const sheets = await sheetsOf(input);
  const sheet = chooseSheet(sheets, wanted);
  const all = rowsOf(sheet?.lines ?? []);
  const width = all.reduce(
    (most, { cells }) => Math.max(most, cells.findLastIndex(Boolean) + 1),
    0,
  );
  if (width > TABLE_LIMITS.columns) throw tooLarge();
  const { index } = findHeader(all);
  const names = all[index]?.cells ?? [];
  // Printed reports repeat their header on each page.
  const repeatsHeader = ({ cells }) => index >= 0 && names.every((name, at) => name === cells[at]);
  const rows = all.slice(index + 1).filter((row) => !repeatsHeader(row));
  if (rows.length === 0) throw invalidQuery('The table has no rows.');
  if (rows.length > TABLE_LIMITS.rows) throw tooLarge();
  return {
    header: Array.from({ length: width }, (_, at) => names[at] ?? ''),
    rows,
    sheet: sheet.name,
    sheets: sheets.map(({ name }) => name).filter(Boolean),
  };
}
