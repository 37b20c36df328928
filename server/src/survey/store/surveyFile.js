import path from 'node:path';
import { crc32 } from 'node:zlib';
import Database from 'better-sqlite3';
import { OperatorError } from '../../operatorError.js';

const FORMAT_MARKER = Buffer.from('PLSS').readInt32BE();
export const FORMAT_VERSION = 1;
const CHECKSUM_BYTES = 4;
const SCAN_CACHE_KIB = 16 * 1024;

// Every table is (key, record). SQLite has no checksums, and a flipped bit in a ring would be a
// wrong place, so each record ends with a CRC-32 that also covers its key.
const TABLES = ['sections', 'subdivisions', 'extras'];

export const surveyPath = (dataDir) => path.join(dataDir, 'survey.sqlite');

const checksumOf = (key, bytes) => crc32(bytes, key % 2 ** 32);

const damagedFile = (file, cause) =>
  new OperatorError(
    `The survey file ${file} is damaged (${cause}). Restore it from a backup, or move it away and download or import the survey again.`,
  );

function explainReadError(file, error) {
  if (!error.code?.startsWith('SQLITE_')) return error;
  if (/^SQLITE_(CORRUPT|NOTADB|ERROR)/.test(error.code)) return damagedFile(file, error.message);
  return new OperatorError(`Cannot read the survey file ${file}: ${error.message}.`);
}

function checkFormat(database, file) {
  if (database.pragma('application_id', { simple: true }) !== FORMAT_MARKER) {
    throw damagedFile(file, 'it lacks the format marker of a survey file');
  }
  const version = database.pragma('user_version', { simple: true });
  if (version !== FORMAT_VERSION) {
    throw new OperatorError(
      `The survey file ${file} has format version ${version}, and this release reads version ${FORMAT_VERSION}. Use the release that wrote it, or a newer one.`,
    );
  }
}

function tableReader(database, file, table) {
  const select = `SELECT key, record FROM ${table}`;
  const selectOne = database.prepare(`SELECT record FROM ${table} WHERE key = ?`).pluck();
  const selectRange = database.prepare(`${select} WHERE key BETWEEN ? AND ?`).raw();
  // One row for a whole range: it is making each row a JavaScript value that takes the time.
  const selectJoined = database
    .prepare(
      `SELECT json_group_array(key), json_group_array(length(record)),
         CAST(group_concat(record, '') AS BLOB) FROM ${table} WHERE key BETWEEN ? AND ?`,
    )
    .raw();

  function verified(key, record) {
    const end = record?.length - CHECKSUM_BYTES;
    const bytes = Buffer.isBuffer(record) && end >= 0 && record.subarray(0, end);
    if (bytes && record.readUInt32LE(end) === checksumOf(key, bytes)) return bytes;
    throw damagedFile(file, `a record of ${table} fails its checksum`);
  }

  return {
    get(key) {
      try {
        const record = selectOne.get(key);
        return record === undefined ? undefined : verified(key, record);
      } catch (error) {
        throw explainReadError(file, error);
      }
    },
    between(first, last) {
      try {
        return selectRange.all(first, last).map(([key, record]) => [key, verified(key, record)]);
      } catch (error) {
        throw explainReadError(file, error);
      }
    },
    /** A range held in memory, as its `keys`, its `size` in bytes and `recordAt(index)`. */
    runBetween(first, last) {
      try {
        const [keyList, lengthList, bytes] = selectJoined.get(first, last);
        const keys = new Float64Array(JSON.parse(keyList));
        const starts = new Uint32Array(keys.length + 1);
        JSON.parse(lengthList).forEach((length, at) => (starts[at + 1] = starts[at] + length));
        return {
          keys,
          size: starts[keys.length] + keys.byteLength + starts.byteLength,
          recordAt: (at) => verified(keys[at], bytes?.subarray(starts[at], starts[at + 1])),
        };
      } catch (error) {
        throw explainReadError(file, error);
      }
    },
    *inOrder() {
      try {
        for (const [key, record] of database.prepare(`${select} ORDER BY key`).raw().iterate()) {
          yield [key, verified(key, record)];
        }
      } catch (error) {
        throw explainReadError(file, error);
      }
    },
  };
}

const byTable = (make) => Object.fromEntries(TABLES.map((table) => [table, make(table)]));

/** Readers of verified `[key, bytes]` records, by table. */
export function openSurveyFile(file, { cacheKib = SCAN_CACHE_KIB } = {}) {
  let database;
  try {
    database = new Database(file, { readonly: true, fileMustExist: true });
    // The file is replaced, never changed, so keep the read lock rather than take it per query.
    database.pragma('locking_mode = EXCLUSIVE');
    checkFormat(database, file);
    database.pragma(`cache_size = -${cacheKib}`);
    // For the same reason, all queries share one transaction.
    database.exec('BEGIN');
    return {
      ...byTable((table) => tableReader(database, file, table)),
      damaged: (cause) => damagedFile(file, cause),
      close: () => database.close(),
    };
  } catch (error) {
    database?.close();
    throw explainReadError(file, error);
  }
}

/** Writers by table. The file is unfit for use until `finish` has returned. */
export function createSurveyFile(file) {
  const database = new Database(file);
  database.pragma('journal_mode = MEMORY');
  database.pragma('synchronous = FULL');
  database.exec('BEGIN');
  database.pragma(`application_id = ${FORMAT_MARKER}`);
  database.pragma(`user_version = ${FORMAT_VERSION}`);

  function tableWriter(table) {
    database.exec(`CREATE TABLE ${table} (key INTEGER PRIMARY KEY, record BLOB NOT NULL)`);
    const insert = database.prepare(`INSERT INTO ${table} VALUES (?, ?)`);
    return {
      add(key, bytes) {
        const record = Buffer.allocUnsafe(bytes.length + CHECKSUM_BYTES);
        record.set(bytes);
        record.writeUInt32LE(checksumOf(key, bytes), bytes.length);
        insert.run(key, record);
      },
    };
  }

  return {
    ...byTable(tableWriter),
    finish: () => database.exec('COMMIT'),
    close: () => database.close(),
  };
}
