import { hash } from 'node:crypto';
import { LocatorError, nextVersion } from '#plss';
import { isoTime } from '../database/times.js';

const MEGABYTE = 1024 * 1024;
const ACCOUNT_LIMITS = { liveCount: 20_000, bytes: 200 * MEGABYTE };
const PAGE_LIMITS = { rows: 500, bytes: MEGABYTE };
// Charged for each row, so that deleted favourites cannot pile up without end.
const ROW_BYTES = 200;
const NO_CONTENT = { label: '', note: null, result: null };

const toFavorite = (row) => ({
  id: row.id,
  userId: row.userId,
  ...(row.content === null ? NO_CONTENT : JSON.parse(row.content)),
  createdAt: isoTime(row.createdAt),
  updatedAt: isoTime(row.updatedAt),
  deleted: row.content === null,
});

const toVersion = (row) => ({
  ...row,
  createdAt: new Date(row.createdAt).getTime(),
  updatedAt: new Date(row.updatedAt).getTime(),
});

const digest = (text) => hash('sha256', text, 'base64url');

const countLive = (row) => (row?.content ? 1 : 0);

/**
 * Takes the account's next sequence number and holds its ledger until the transaction ends.
 * Writes therefore commit in sequence order, and a reader's cursor never passes an unseen one.
 */
const lockLedger = (trx, userId) =>
  trx
    .insertInto('favoriteLedger')
    .values({ userId, sequence: 1 })
    .onConflict((conflict) =>
      conflict
        .column('userId')
        .doUpdateSet((expression) => ({ sequence: expression('favoriteLedger.sequence', '+', 1) })),
    )
    .returningAll()
    .executeTakeFirstOrThrow();

function usageAfter(ledger, stored, row) {
  const usage = {
    liveCount: ledger.liveCount + countLive(row) - countLive(stored),
    bytes: ledger.bytes + row.bytes - (stored?.bytes ?? 0),
  };
  const outgrows = (measure) => usage[measure] > Math.max(ACCOUNT_LIMITS[measure], ledger[measure]);
  if (outgrows('liveCount') || outgrows('bytes')) {
    throw new LocatorError(
      'limit_reached',
      `An account holds at most ${ACCOUNT_LIMITS.liveCount.toLocaleString('en-US')} favourites ` +
        `or ${ACCOUNT_LIMITS.bytes / MEGABYTE} MB. Delete some to save more.`,
    );
  }
  return usage;
}

/** The leading rows that fit in one page, and always the first. */
function fillPage(rows) {
  let bytes = 0;
  return rows.slice(0, PAGE_LIMITS.rows).filter((row, index) => {
    bytes += row.bytes;
    return index === 0 || bytes <= PAGE_LIMITS.bytes;
  });
}

export function createFavorites({ db }) {
  async function write(trx, userId, id, incoming) {
    const ledger = await lockLedger(trx, userId);
    const stored = await trx
      .selectFrom('favorite')
      .selectAll()
      .where('userId', '=', userId)
      .where('id', '=', id)
      .executeTakeFirst();
    const version = nextVersion(stored && toVersion(stored), incoming, Date.now(), digest);
    if (!version) return stored;

    const row = {
      ...version,
      createdAt: isoTime(version.createdAt),
      updatedAt: isoTime(version.updatedAt),
      sequence: ledger.sequence,
      bytes: ROW_BYTES + Buffer.byteLength(version.content ?? ''),
    };
    await trx
      .updateTable('favoriteLedger')
      .set(usageAfter(ledger, stored, row))
      .where('userId', '=', userId)
      .execute();
    await trx
      .insertInto('favorite')
      .values({ userId, id, ...row })
      .onConflict((conflict) => conflict.columns(['userId', 'id']).doUpdateSet(row))
      .execute();
    return { userId, id, ...row };
  }

  async function usageOf(userId) {
    const ledger = await db
      .selectFrom('favoriteLedger')
      .select(['sequence', 'liveCount'])
      .where('userId', '=', userId)
      .executeTakeFirst();
    return { sequence: Number(ledger?.sequence ?? 0), liveCount: ledger?.liveCount ?? 0 };
  }

  return {
    count: async (userId) => (await usageOf(userId)).liveCount,

    /** Saves or deletes one favourite, and resolves with the winning version once it is durable. */
    async save(userId, id, { deleted, label, note, result, createdAt, updatedAt }) {
      const content = deleted ? null : JSON.stringify({ label, note, result });
      const incoming = { content, createdAt, updatedAt };
      return toFavorite(await db.transaction().execute((trx) => write(trx, userId, id, incoming)));
    },

    async changesSince(userId, cursor) {
      // A cursor that we have not reached comes from before a restore: start again.
      const since = cursor > (await usageOf(userId)).sequence ? 0 : cursor;
      const changed = db
        .selectFrom('favorite')
        .where('userId', '=', userId)
        .where('sequence', '>', since)
        .orderBy('sequence');
      const waiting = await changed
        .select(['sequence', 'bytes'])
        .limit(PAGE_LIMITS.rows + 1)
        .execute();
      const page = fillPage(waiting);
      const last = page.at(-1)?.sequence ?? since;
      const rows = await changed.selectAll().where('sequence', '<=', last).execute();
      return {
        favorites: rows.map(toFavorite),
        cursor: String(last),
        // A row that was rewritten between the two reads has moved to a later page.
        hasMore: waiting.length > rows.length,
      };
    },
  };
}
