import { LocatorError } from '#plss';
import { isoIn, isoNow, isoTime } from '../database/times.js';
import { digest } from './digest.js';
import { SIGN_IN_DAYS } from './signIns.js';

/** Half of the promised 30 days, which leaves the other half for backups to age out. */
export const PURGE_AFTER_DAYS = 14;

const toAccount = (row) => ({
  id: row.id,
  email: row.email,
  emailConfirmed: Boolean(row.emailVerified),
  createdAt: isoTime(row.createdAt),
  trialEndsAt: isoTime(row.trialEndsAt),
  subscriptionStatus: row.subscriptionStatus,
  subscriptionWaiting: row.waitingStatus !== null,
  currentPeriodEnd: isoTime(row.currentPeriodEnd),
  deletionRequestedAt: isoTime(row.deletionRequestedAt),
});

export function createAccounts({ db }, signIns) {
  async function find(column, value) {
    const row = await db
      .selectFrom('user')
      .selectAll()
      .where(column, '=', value)
      .executeTakeFirst();
    return row && toAccount(row);
  }

  async function findOrRefuse(column, value) {
    const account = await find(column, value);
    if (!account) throw new LocatorError('account_not_found', `No account has that ${column}`);
    return account;
  }

  const byId = (id) => findOrRefuse('id', id);

  return {
    byId,
    byEmail: (email) => findOrRefuse('email', email.trim().toLowerCase()),
    findByEmail: (email) => find('email', email),

    async requestDeletion(id) {
      await db
        .updateTable('user')
        .set({ deletionRequestedAt: isoNow() })
        .where('id', '=', id)
        .where('deletionRequestedAt', 'is', null)
        .execute();
      const account = await byId(id);
      await signIns.endAll(id);
      return account;
    },

    /** False for an id that is merely unknown, as after a restore. */
    async wasDeleted(id) {
      if (id.includes('\0')) return false;
      if ((await find('id', id))?.deletionRequestedAt) return true;
      const erased = db.selectFrom('erasedAccount').select('id').where('id', '=', digest(id));
      return Boolean(await erased.executeTakeFirst());
    },

    /** Erases accounts whose deletion was asked for, with all that they own. Returns their ids. */
    erase: ({ requestedBefore, id }) =>
      db.transaction().execute(async (trx) => {
        const rows = await trx
          .deleteFrom('user')
          .where('deletionRequestedAt', 'is not', null)
          .$if(Boolean(requestedBefore), (query) =>
            query.where('deletionRequestedAt', '<=', isoTime(requestedBefore)),
          )
          .$if(Boolean(id), (query) => query.where('id', '=', id))
          .returning('id')
          .execute();
        // For phones that come back later, and must then clear their copy.
        const expiresAt = isoIn({ days: SIGN_IN_DAYS });
        for (const row of rows) {
          await trx
            .insertInto('erasedAccount')
            .values({ id: digest(row.id), expiresAt })
            .execute();
        }
        return rows.map((row) => row.id);
      }),
  };
}
