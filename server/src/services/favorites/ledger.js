import { LocatorError } from '#plss';

const MEGABYTE = 1024 * 1024;
const ACCOUNT_LIMITS = { liveCount: 20_000, bytes: 200 * MEGABYTE };

const countLive = (row) => (row?.content ? 1 : 0);

const toLedger = (row) => ({ ...row, sequence: Number(row.sequence) });

/** An account's `{sequence, liveCount, bytes}`: its latest change's number, and what it holds. */
export async function readLedger(db, userId) {
  const query = db.selectFrom('favoriteLedger').selectAll().where('userId', '=', userId);
  return toLedger((await query.executeTakeFirst()) ?? { userId, sequence: 0, liveCount: 0 });
}

/**
 * Holds the account's ledger until the transaction ends. Writes therefore commit in sequence order,
 * and a reader's cursor never passes an unseen one.
 */
export const lockLedger = (trx, userId) =>
  trx
    .insertInto('favoriteLedger')
    .values({ userId, sequence: 0 })
    .onConflict((conflict) =>
      conflict
        .column('userId')
        .doUpdateSet((expression) => ({ sequence: expression.ref('favoriteLedger.sequence') })),
    )
    .returningAll()
    .executeTakeFirstOrThrow()
    .then(toLedger);

export const storeLedger = (trx, { userId, ...counts }) =>
  trx.updateTable('favoriteLedger').set(counts).where('userId', '=', userId).execute();

/** The ledger once `row` has taken the place of `stored`. Throws if that overfills the account. */
export function ledgerAfter(ledger, stored, row) {
  const next = {
    ...ledger,
    sequence: ledger.sequence + 1,
    liveCount: ledger.liveCount + countLive(row) - countLive(stored),
    bytes: ledger.bytes + row.bytes - (stored?.bytes ?? 0),
  };
  const outgrows = (measure) => next[measure] > Math.max(ACCOUNT_LIMITS[measure], ledger[measure]);
  // A deletion is never refused, even if the text that it offers back takes more room.
  if (countLive(row) >= countLive(stored) && (outgrows('liveCount') || outgrows('bytes'))) {
    throw new LocatorError(
      'limit_reached',
      `An account holds at most ${ACCOUNT_LIMITS.liveCount.toLocaleString('en-US')} favourites ` +
        `or ${ACCOUNT_LIMITS.bytes / MEGABYTE} MB. Delete some to save more.`,
    );
  }
  return next;
}
