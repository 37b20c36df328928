import Database from 'better-sqlite3';

/**
 * Takes a lock between processes, and gives the function that frees it, or null if it stayed taken.
 * It is SQLite's file lock, so it dies with its process and is never left stale.
 */
export function takeLock(file, { waitMs }) {
  const database = new Database(file, { timeout: waitMs });
  try {
    database.pragma('journal_mode = MEMORY');
    database.exec('BEGIN IMMEDIATE');
    return () => database.close();
  } catch (error) {
    database.close();
    if (error.code === 'SQLITE_BUSY') return null;
    throw error;
  }
}
