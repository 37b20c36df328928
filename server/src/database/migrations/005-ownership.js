import { sql } from 'kysely';
import { createTable, KEY } from './createTable.js';

/** Subscriptions that wait for a confirmed email, and what several servers must count together. */
export async function addOwnership(db, { time, flag }) {
  const columns = { waitingStatus: 'text', waitingPeriodEnd: time, hasSubscribed: flag };
  for (const [name, type] of Object.entries(columns)) {
    await db.schema.alterTable('user').addColumn(name, sql.raw(type)).execute();
  }
  await db
    .updateTable('user')
    .set({ hasSubscribed: sql.lit(true) })
    .where(({ eb, or }) =>
      or([
        eb('subscriptionStatus', 'in', ['active', 'past_due', 'expired']),
        eb('currentPeriodEnd', 'is not', null),
      ]),
    )
    .execute();

  const expiresAt = `${time} not null`;
  const attempt = { id: KEY, subject: 'text not null', count: 'integer not null', expiresAt };
  await createTable(db, 'attempt', attempt, ['subject']);
  await createTable(db, 'erasedAccount', { id: KEY, expiresAt });
  await db.schema.alterTable('landLocatorFormat').addColumn('checkedAt', sql.raw(time)).execute();
}
