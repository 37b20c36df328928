import { belongsTo, createTable, KEY } from './createTable.js';

/** better-auth's core tables, with the subscription added to `user`. */
export async function createAccountTables(db, { time, flag }) {
  const stamps = { createdAt: `${time} not null`, updatedAt: `${time} not null` };
  const userId = `${belongsTo('user')} not null`;
  const expiresAt = `${time} not null`;

  const user = {
    id: KEY,
    name: 'text not null',
    email: 'text not null unique',
    emailVerified: `${flag} not null`,
    image: 'text',
    ...stamps,
    trialEndsAt: `${time} not null`,
    subscriptionStatus: "text not null default 'trialing'",
    currentPeriodEnd: time,
    deletionRequestedAt: time,
  };
  await createTable(db, 'user', user, ['deletionRequestedAt']);

  const session = {
    id: KEY,
    userId,
    token: 'text not null unique',
    ipAddress: 'text',
    userAgent: 'text',
    expiresAt,
    ...stamps,
  };
  await createTable(db, 'session', session, ['userId']);

  const account = {
    id: KEY,
    userId,
    accountId: 'text not null',
    providerId: 'text not null',
    password: 'text',
    accessToken: 'text',
    refreshToken: 'text',
    idToken: 'text',
    accessTokenExpiresAt: time,
    refreshTokenExpiresAt: time,
    scope: 'text',
    ...stamps,
  };
  await createTable(db, 'account', account, ['userId']);

  const verification = {
    id: KEY,
    identifier: 'text not null',
    value: 'text not null',
    expiresAt,
    ...stamps,
  };
  await createTable(db, 'verification', verification, ['identifier']);
}
