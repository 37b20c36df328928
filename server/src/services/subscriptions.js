import { sql } from 'kysely';
import { isoNow } from '../database/times.js';

const PAID = ['active', 'past_due'];
const NOTHING_WAITING = { waitingStatus: null, waitingPeriodEnd: null };

/**
 * Anyone can sign up with any email, so an email names an account's payer only once it has been
 * confirmed. In each change, an undefined date is left as it is.
 */
export function createSubscriptions({ db }) {
  const change = (id, columns) =>
    db
      .updateTable('user')
      .set({ ...columns, updatedAt: isoNow() })
      .where('id', '=', id);

  /** Only the operator may pass `trialEndsAt`, which says nothing of a payment that is waiting. */
  async function apply(id, { status, currentPeriodEnd, trialEndsAt }) {
    await change(id, {
      subscriptionStatus: status,
      currentPeriodEnd,
      trialEndsAt,
      ...(PAID.includes(status) && { hasSubscribed: sql.lit(true) }),
      ...(!trialEndsAt && NOTHING_WAITING),
    }).execute();
  }

  async function hold(id, { status, currentPeriodEnd }) {
    const { numUpdatedRows } = await change(id, {
      waitingStatus: status,
      waitingPeriodEnd: currentPeriodEnd,
    })
      .where('emailVerified', '=', sql.lit(false))
      .where('hasSubscribed', 'is', null)
      .executeTakeFirst();
    return numUpdatedRows > 0n;
  }

  return {
    apply,

    /** For a change that named the account by its email. A first payment may have to wait. */
    async applyOnceConfirmed(id, subscription) {
      const isHeld = PAID.includes(subscription.status) && (await hold(id, subscription));
      if (!isHeld) await apply(id, subscription);
    },

    /** One statement, so that a payment arriving at this moment cannot be left waiting. */
    confirmEmail: (id) =>
      change(id, {
        emailVerified: sql.lit(true),
        subscriptionStatus: db.fn.coalesce('waitingStatus', 'subscriptionStatus'),
        currentPeriodEnd: db.fn.coalesce('waitingPeriodEnd', 'currentPeriodEnd'),
        ...NOTHING_WAITING,
      }).execute(),
  };
}
