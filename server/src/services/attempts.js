import { sql } from 'kysely';
import { isoIn, isoNow } from '../database/times.js';
import { digest } from './digest.js';

/**
 * Counts in the database, so that they hold across servers and restarts. A counter is
 * `{subject, source}`: what is being tried, and from where if that is counted apart.
 */
export function createAttempts({ db }) {
  const idOf = ({ subject, source = '' }) => digest(`${subject} ${source}`);

  return {
    /** Counts one. Resolves to null, or past the limit to the milliseconds left of its window. */
    async take(counter, { points, seconds }) {
      const id = idOf(counter);
      const fresh = { count: 1, expiresAt: isoIn({ seconds }) };
      const isOver = sql`"attempt"."expiresAt" <= ${isoNow()}`;
      const restarted = (column, otherwise) =>
        sql`case when ${isOver} then ${sql.ref(`excluded.${column}`)} else ${otherwise} end`;
      const counted = await db
        .insertInto('attempt')
        .values({ id, subject: digest(counter.subject), ...fresh })
        .onConflict((conflict) =>
          conflict
            .column('id')
            .doUpdateSet({
              count: restarted('count', sql`"attempt"."count" + 1`),
              expiresAt: restarted('expiresAt', sql.ref('attempt.expiresAt')),
            })
            .where(sql`${isOver} or "attempt"."count" < ${sql.lit(points)}`),
        )
        .returning('id')
        .executeTakeFirst();
      if (counted) return null;
      const full = db.selectFrom('attempt').select('expiresAt').where('id', '=', id);
      return new Date((await full.executeTakeFirst())?.expiresAt ?? 0) - Date.now();
    },

    giveBack: (counter) =>
      db
        .updateTable('attempt')
        .set((expression) => ({ count: expression('count', '-', 1) }))
        .where('id', '=', idOf(counter))
        .where('count', '>', 0)
        .execute(),

    /** Forgets the subject's counts from every source. */
    clear: (subject) => db.deleteFrom('attempt').where('subject', '=', digest(subject)).execute(),
  };
}
