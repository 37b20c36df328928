import { randomBytes, randomUUID } from 'node:crypto';
import { isoIn, isoNow } from '../database/times.js';
import { PAGES } from '../pages/paths.js';
import { digest } from './digest.js';

/** Each proves that its holder reads the account's mail, so either page accepts either. */
export const LINKS = {
  confirm: { page: PAGES.confirm, days: 7 },
  reset: { page: PAGES.reset, days: 1 },
};

const identifierOf = (token) => digest(`reset-password:${token}`);

export function createLinks({ db }) {
  const live = (query, token) =>
    query.where('identifier', '=', identifierOf(token)).where('expiresAt', '>', isoNow());

  return {
    async create(userId, { page, days }, origin) {
      const token = randomBytes(18).toString('hex');
      await db
        .insertInto('verification')
        .values({
          id: randomUUID(),
          identifier: identifierOf(token),
          value: userId,
          expiresAt: isoIn({ days }),
          createdAt: isoNow(),
          updatedAt: isoNow(),
        })
        .execute();
      // Browsers never send a fragment, so the token stays out of proxy logs.
      return `${origin}${page}#token=${token}`;
    },

    /** The id of the account that a live link is for. */
    holderOf: async (token) =>
      (await live(db.selectFrom('verification').select('value'), token).executeTakeFirst())?.value,

    /** Resolves to whether the link was still live. Of two callers, only one gets true. */
    spend: async (token) =>
      (await live(db.deleteFrom('verification'), token).executeTakeFirst()).numDeletedRows > 0n,

    forgetAll: (userId) => db.deleteFrom('verification').where('value', '=', userId).execute(),
  };
}
