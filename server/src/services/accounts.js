import { LocatorError } from '#plss';
import { isoNow, isoTime } from '../database/times.js';

const ACCOUNT_COLUMNS = [
  'id',
  'email',
  'createdAt',
  'trialEndsAt',
  'subscriptionStatus',
  'currentPeriodEnd',
  'deletionRequestedAt',
];

const toAccount = (row) => ({
  ...row,
  createdAt: isoTime(row.createdAt),
  trialEndsAt: isoTime(row.trialEndsAt),
  currentPeriodEnd: isoTime(row.currentPeriodEnd),
  deletionRequestedAt: isoTime(row.deletionRequestedAt),
});

export function createAccounts({ db }, signIns) {
  async function find(column, value) {
    const row = await db
      .selectFrom('user')
      .select(ACCOUNT_COLUMNS)
      .where(column, '=', value)
      .executeTakeFirst();
    if (!row) throw new LocatorError('account_not_found', `No account has that ${column}`);
    return toAccount(row);
  }

  const byId = (id) => find('id', id);
  const byEmail = (email) => find('email', email.trim().toLowerCase());

  return {
    byId,
    byEmail,

    /** An undefined date is left as it is. Only the operator may pass `trialEndsAt`. */
    async setSubscription({ email, status, currentPeriodEnd, trialEndsAt }) {
      const { id } = await byEmail(email);
      await db
        .updateTable('user')
        .set({ subscriptionStatus: status, currentPeriodEnd, trialEndsAt, updatedAt: isoNow() })
        .where('id', '=', id)
        .execute();
      return byId(id);
    },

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

    /** Erases accounts whose deletion was asked for, with all that they own. Returns how many. */
    async purge({ requestedBefore, id }) {
      const { numDeletedRows } = await db
        .deleteFrom('user')
        .where('deletionRequestedAt', 'is not', null)
        .$if(Boolean(requestedBefore), (query) =>
          query.where('deletionRequestedAt', '<=', isoTime(requestedBefore)),
        )
        .$if(Boolean(id), (query) => query.where('id', '=', id))
        .executeTakeFirst();
      return Number(numDeletedRows);
    },
  };
}
