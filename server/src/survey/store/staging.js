import Database from 'better-sqlite3';
import { decodeShape } from '#locator';
import { encodeShape } from './encodeShapes.js';

/** The same for a polygon however its rings start, so that repeats can be told from pieces. */
const fingerprintOf = (rings) => rings.map((ring) => ring.slice(1).map(String).sort()).join(';');

function joinPieces(shapes) {
  if (shapes.length === 1) return shapes[0];
  const polygons = shapes.flatMap(decodeShape).map((rings) => [fingerprintOf(rings), rings]);
  return encodeShape([...new Map(polygons).values()]);
}

/** Groups sorted `[key, name, shape]` rows as `[key, Map of names to shapes]`. */
function* groupByKey(rows) {
  let groupKey;
  let pieces = new Map();
  const group = () => [
    groupKey,
    new Map([...pieces].map(([name, all]) => [name, joinPieces(all)])),
  ];
  for (const [key, name, shape] of rows) {
    if (key !== groupKey && pieces.size > 0) {
      yield group();
      pieces = new Map();
    }
    groupKey = key;
    if (pieces.has(name)) pieces.get(name).push(shape);
    else pieces.set(name, [shape]);
  }
  if (pieces.size > 0) yield group();
}

/**
 * Holds incoming shapes on disk, in any order, and gives them back sorted. With no `file` it is a
 * temporary database, which vanishes even if the process is killed. A note is a JSON value that is
 * saved together with a batch of rows.
 */
export function openStaging(file = '') {
  const database = new Database(file);
  database.exec(`
    CREATE TABLE IF NOT EXISTS sections (key INTEGER, name TEXT, shape BLOB);
    CREATE TABLE IF NOT EXISTS subdivisions (key INTEGER, name TEXT, shape BLOB);
    CREATE TABLE IF NOT EXISTS notes (note TEXT);
  `);
  const insertSection = database.prepare('INSERT INTO sections VALUES (?, ?, ?)');
  const insertSubdivision = database.prepare('INSERT INTO subdivisions VALUES (?, ?, ?)');
  const insertNote = database.prepare('INSERT INTO notes VALUES (?)');

  return {
    /** Rows are `{key, name, polygons}`; a whole section has the name ''. */
    add: database.transaction((rows, note) => {
      for (const { key, name, polygons } of rows) {
        (name ? insertSubdivision : insertSection).run(key, name, encodeShape(polygons));
      }
      if (note) insertNote.run(JSON.stringify(note));
    }),
    notes: () =>
      database
        .prepare('SELECT note FROM notes ORDER BY rowid')
        .all()
        .map(({ note }) => JSON.parse(note)),
    *inOrder(table) {
      const sorted = `SELECT key, name, shape FROM ${table} ORDER BY key, name, shape`;
      yield* groupByKey(database.prepare(sorted).raw().iterate());
    },
    sectionRows: () => database.prepare('SELECT count(*) FROM sections').pluck().get(),
    isSound: () => database.pragma('quick_check', { simple: true }) === 'ok',
    close: () => database.close(),
  };
}
