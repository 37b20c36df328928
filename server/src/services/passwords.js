import { randomUUID } from 'node:crypto';
import { availableParallelism } from 'node:os';
import { hashPassword, verifyPassword } from 'better-auth/crypto';
import pLimit from 'p-limit';
import { isoNow } from '../database/times.js';

// A hash holds one of Node's four worker threads for 100 ms. Compression and files need them too,
// and requests need a core.
const hashing = pLimit(availableParallelism() > 2 ? 2 : 1);

export function createPasswords({ db }) {
  const madeAhead = new Map();
  const hash = (password) => hashing(hashPassword, password);
  const verify = (pair) => hashing(verifyPassword, pair);

  const storedHash = async (email) =>
    (
      await db
        .selectFrom('account')
        .innerJoin('user', 'user.id', 'account.userId')
        .select('password')
        .where('email', '=', email)
        .executeTakeFirst()
    )?.password;

  return {
    hash,
    storedHash,
    forAuth: { hash: (password) => madeAhead.get(password) ?? hash(password), verify },

    /**
     * better-auth hashes a new password inside its transaction, which would hold up every other
     * writer. So it is hashed first, and `signUp` gets a stand-in to send in its place.
     */
    async hashAhead(password, signUp) {
      const standIn = randomUUID();
      madeAhead.set(standIn, await hash(password));
      return signUp(standIn).finally(() => madeAhead.delete(standIn));
    },

    /** Takes as long for an unknown email as for a known one. */
    async matches(email, password) {
      const stored = await storedHash(email);
      return stored ? verify({ hash: stored, password }) : hash(password).then(() => false);
    },

    store: (userId, passwordHash) =>
      db
        .updateTable('account')
        .set({ password: passwordHash, updatedAt: isoNow() })
        .where('userId', '=', userId)
        .execute(),
  };
}
