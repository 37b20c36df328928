import { hash } from 'node:crypto';
import { acceptFavorite, acceptWholeVersion, leadingThatFit, LocatorError } from '#plss';
import { isoNow } from '../database/times.js';
import { formatCursor, latestToken, readCursor, recordWrite } from './favorites/cursors.js';
import { ledgerAfter, lockLedger, readLedger, storeLedger } from './favorites/ledger.js';
import { toFavorite, toJson, toRow } from './favorites/rows.js';

/** The most that one request reads or writes, which is what keeps it short. */
export const PAGE_LIMITS = { count: 500, size: 1024 * 1024 };

const COLUMNS = 'sequence bytes createdAt updatedAt futureWrite content history'.split(' ');

const shorten = (text) => hash('sha256', text, 'base64url');

const favoritesOf = (db, userId) => db.selectFrom('favorite').where('userId', '=', userId);

async function rowsById(query, favorites) {
  const ids = favorites.map(({ id }) => id);
  const rows = ids.length > 0 ? await query.where('id', 'in', ids).execute() : [];
  return new Map(rows.map((row) => [row.id, row]));
}

const storeRows = (trx, rows) =>
  trx
    .insertInto('favorite')
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'id'])
        .doUpdateSet(({ ref }) =>
          Object.fromEntries(COLUMNS.map((column) => [column, ref(`excluded.${column}`)])),
        ),
    )
    .execute();

/** The row to store, or undefined if `storedRow` stays. */
function nextRow(storedRow, incoming, accept) {
  const futureWrite = storedRow?.futureWrite ?? null;
  const stored = storedRow && { ...toFavorite(storedRow), futureWrite };
  const favorite = accept(stored, incoming, isoNow(), shorten);
  if (favorite === stored) return undefined;
  const row = { ...toRow(favorite), futureWrite: favorite.futureWrite ?? futureWrite };
  if (row.bytes > PAGE_LIMITS.size) {
    throw new LocatorError(
      'too_large',
      'This favourite, with the text that it keeps, is too large',
    );
  }
  return row;
}

/** Passes favorites through the rule `accept`. Gives the rows that won, and the refusals. */
async function write(trx, ledgerBefore, favorites, accept) {
  const { userId } = ledgerBefore;
  const rows = await rowsById(favoritesOf(trx, userId).selectAll(), favorites);
  const changed = new Map();
  const refused = [];
  let ledger = ledgerBefore;
  for (const favorite of favorites) {
    const { id } = favorite;
    try {
      const row = nextRow(rows.get(id), favorite, accept);
      if (!row) continue;
      ledger = ledgerAfter(ledger, rows.get(id), row);
      changed.set(id, { ...row, userId, sequence: ledger.sequence });
      rows.set(id, changed.get(id));
    } catch (error) {
      if (!(error instanceof LocatorError)) throw error;
      refused.push({ id, error });
      rows.delete(id);
    }
  }
  if (changed.size > 0) {
    await storeRows(trx, [...changed.values()]);
    await storeLedger(trx, ledger);
    await recordWrite(trx, userId, ledgerBefore.sequence + 1);
  }
  return { rows: [...rows.values()], refused, ledger };
}

/** Favorites leave here as JSON texts. A write resolves once it is durable. */
export function createFavorites({ db }) {
  const withLedger = (userId, work) =>
    db.transaction().execute(async (trx) => work(trx, await lockLedger(trx, userId)));

  return {
    count: async (userId) => (await readLedger(db, userId)).liveCount,

    /** Saves or deletes one favorite, sent whole, and gives the version that won. */
    save: (userId, version) =>
      withLedger(userId, async (trx, ledger) => {
        const { rows, refused } = await write(trx, ledger, [version], acceptWholeVersion);
        if (refused.length > 0) throw refused[0].error;
        return toJson(rows[0]);
      }),

    /** Merges favorites that have their history. Past a page of stored ones, the rest are left. */
    merge: (userId, favorites, cursor) =>
      withLedger(userId, async (trx, before) => {
        const { since, restarted } = await readCursor(trx, before, cursor);
        const sizes = await rowsById(favoritesOf(trx, userId).select(['id', 'bytes']), favorites);
        const page = leadingThatFit(favorites, ({ id }) => sizes.get(id)?.bytes ?? 0, PAGE_LIMITS);
        const { rows, refused, ledger } = await write(trx, before, page, acceptFavorite);
        // A sender that had read everything need not read its own changes back.
        const readTo = since === before.sequence ? ledger.sequence : since;
        return {
          favorites: rows.map((row) => toJson(row, { withHistory: true })),
          refused,
          cursor: formatCursor(readTo, await latestToken(trx, userId)),
          restarted,
        };
      }),

    async changesSince(userId, cursor, { withHistory }) {
      const { since, restarted } = await readCursor(db, await readLedger(db, userId), cursor);
      const changed = favoritesOf(db, userId).where('sequence', '>', since).orderBy('sequence');
      const waiting = await changed
        .select(['sequence', 'bytes'])
        .limit(PAGE_LIMITS.count + 1)
        .execute();
      const last =
        leadingThatFit(waiting, ({ bytes }) => bytes, PAGE_LIMITS).at(-1)?.sequence ?? since;
      const rows = await changed.selectAll().where('sequence', '<=', last).execute();
      return {
        favorites: rows.map((row) => toJson(row, { withHistory })),
        cursor: formatCursor(last, await latestToken(db, userId)),
        // A row that was rewritten between the two reads has moved to a later page.
        hasMore: waiting.length > rows.length,
        restarted,
      };
    },
  };
}
