import { unzipSync, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/universal';
import { invalidQuery, LocatorError } from '#plss';
import { TABLE_LIMITS, tooLarge } from './limits.js';

/**
 * The workbook's XML, stored without compression. The reader would inflate a large sheet in a Web
 * Worker, which phones lack, and with no bound on its size.
 */
function inflated(bytes) {
  let unpackedBytes = 0;
  function filter({ name, originalSize }) {
    if (!/\.(xml|rels)$/.test(name)) return false;
    unpackedBytes += originalSize;
    if (unpackedBytes > TABLE_LIMITS.unpackedBytes) throw tooLarge();
    return true;
  }
  return zipSync(unzipSync(bytes, { filter }), { level: 0 });
}

const cellText = (value) =>
  value instanceof Date ? value.toISOString().replace('T00:00:00.000Z', '') : String(value ?? '');

/** The sheets of an .xlsx file, as `{name, lines}`, where a line is a list of texts. */
export async function readSheets(bytes) {
  try {
    const sheets = await readWorkbook(inflated(bytes), { trim: false });
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      lines: data.map((cells) => cells.map(cellText)),
    }));
  } catch (error) {
    if (error instanceof LocatorError) throw error;
    throw invalidQuery('This file cannot be read as a workbook. Save it as .xlsx or CSV.');
  }
}
