import DataLoader from 'dataloader';
import { isoNow } from '../database/times.js';
import { digest } from './digest.js';

/** Some people open the app for one season a year. */
export const SIGN_IN_DAYS = 400;

// A sign-in is every token that descends from one authorization code: one device.
const TOKEN_TABLES = ['oauthRefreshToken', 'oauthAccessToken'];

export function createSignIns({ db, prepareSearch }, links) {
  const liveTokens = (table) =>
    db
      .selectFrom(`${table} as issued`)
      .innerJoin('user', 'user.id', 'issued.userId')
      .where('issued.revoked', 'is', null)
      .where('user.deletionRequestedAt', 'is', null);

  const searchBearers = prepareSearch(
    liveTokens('oauthAccessToken').select([
      'issued.token',
      'issued.expiresAt',
      'user.id',
      'user.subscriptionStatus',
      'user.trialEndsAt',
    ]),
    'issued.token',
  );

  async function findBearers(accessTokens) {
    const hashes = accessTokens.map(digest);
    const rows = await searchBearers(hashes);
    const unexpired = rows.filter((row) => new Date(row.expiresAt).getTime() > Date.now());
    const byHash = new Map(unexpired.map((row) => [row.token, row]));
    return hashes.map((tokenHash) => byHash.get(tokenHash));
  }

  // Requests of one turn of the event loop share a query, which starts after all of them.
  const bearers = new DataLoader(findBearers, {
    cache: false,
    batchScheduleFn: (run) => setImmediate(run),
  });

  // A refresh under way adds its token and then looks for the old one. If it finds it, the first
  // pass had not finished, so the second pass takes what it added.
  async function deleteTokens(column, value) {
    for (const table of [...TOKEN_TABLES, ...TOKEN_TABLES]) {
      await db.deleteFrom(table).where(column, '=', value).execute();
    }
  }

  return {
    /** Who holds an access token. Never cached, so every server sees a change at once. */
    bearerOf: (accessToken) => bearers.load(accessToken),

    findRefreshToken: (token, clientId) =>
      liveTokens('oauthRefreshToken')
        .select(['issued.id', 'issued.userId', 'issued.authorizationCodeId'])
        .where('issued.token', '=', digest(token))
        .where('issued.clientId', '=', clientId)
        .where('issued.expiresAt', '>', isoNow())
        .executeTakeFirst(),

    /**
     * The first use of a refresh token proves that it reached the device, so only then do the
     * sign-in's earlier tokens go. Later uses repeat a lost reply, and remove nothing.
     */
    async markUsed({ id, authorizationCodeId }) {
      await db.transaction().execute(async (trx) => {
        const { numUpdatedRows } = await trx
          .updateTable('oauthRefreshToken')
          .set({ rotatedAt: isoNow() })
          .where('id', '=', id)
          .where('rotatedAt', 'is', null)
          .executeTakeFirst();
        if (numUpdatedRows === 0n) return;
        await trx
          .deleteFrom('oauthRefreshToken')
          .where('authorizationCodeId', '=', authorizationCodeId)
          .where('id', '!=', id)
          .execute();
      });
    },

    /** Ends the sign-in of an access or refresh token, leaving the user's other devices alone. */
    async end(token, clientId) {
      for (const table of TOKEN_TABLES) {
        const issued = await db
          .selectFrom(table)
          .select('authorizationCodeId')
          .where('token', '=', digest(token))
          .where('clientId', '=', clientId)
          .executeTakeFirst();
        if (issued) await deleteTokens('authorizationCodeId', issued.authorizationCodeId);
      }
    },

    async endAll(userId) {
      // A code that has not been exchanged yet dies with its session.
      await db.deleteFrom('session').where('userId', '=', userId).execute();
      await deleteTokens('userId', userId);
      await links.forgetAll(userId);
    },
  };
}
