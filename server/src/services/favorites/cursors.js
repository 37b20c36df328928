// A cursor is "SEQUENCE.TOKEN": how far its holder has read, and the random token of the account's
// latest write at that time. A database that lacks the token has been restored to before it.
import { randomBytes } from 'node:crypto';

// A cursor that is older than this many changes starts again, which is slower but loses nothing.
const CHANGES_REMEMBERED = 50_000;

const writesOf = (db, userId) =>
  db.selectFrom('favoriteWrite').select('token').where('userId', '=', userId).limit(1);

const tokenOf = async (query) => (await query.executeTakeFirst())?.token;

export const latestToken = (db, userId) =>
  tokenOf(writesOf(db, userId).orderBy('sequence', 'desc'));

export const formatCursor = (sequence, token) => (token ? `${sequence}.${token}` : `${sequence}`);

/** Notes a write whose first change has this sequence number, and resolves to its token. */
export async function recordWrite(trx, userId, sequence) {
  const token = randomBytes(8).toString('hex');
  await trx
    .deleteFrom('favoriteWrite')
    .where('userId', '=', userId)
    .where('sequence', '<', sequence - CHANGES_REMEMBERED)
    .execute();
  await trx.insertInto('favoriteWrite').values({ userId, sequence, token }).execute();
  return token;
}

/** Where to read from: `{since}`, or the beginning and `restarted` if the cursor is from a lost past. */
export async function readCursor(db, ledger, cursor) {
  const [position, token] = cursor.split('.');
  const since = Number(position);
  const writes = writesOf(db, ledger.userId);
  // A cursor with no token was given out before any write had one.
  const isOurs = token
    ? await tokenOf(writes.where('token', '=', token))
    : !(await tokenOf(writes.where('sequence', '<=', since)));
  return isOurs && since <= ledger.sequence ? { since } : { since: 0, restarted: true };
}
