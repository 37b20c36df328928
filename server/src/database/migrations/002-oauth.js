import { belongsTo, createTable, KEY } from './createTable.js';

const allOfType = (type, names) =>
  Object.fromEntries(names.split(/\s+/).map((name) => [name, type]));

/** The tables of better-auth's OAuth provider that our endpoints touch. */
export async function createOAuthTables(db, { time, flag, json }) {
  await createTable(db, 'oauthClient', {
    id: KEY,
    clientId: 'text not null unique',
    userId: belongsTo('user'),
    redirectUris: `${json} not null`,
    ...allOfType(time, 'createdAt updatedAt'),
    ...allOfType(
      'text',
      `clientSecret clientDiscoveryId subjectType name uri icon tos policy softwareId
       softwareVersion softwareStatement backchannelLogoutUri tokenEndpointAuthMethod
       applicationType jwks jwksUri referenceId`,
    ),
    ...allOfType(
      flag,
      `disabled skipConsent enableEndSession backchannelLogoutSessionRequired requirePKCE
       dpopBoundAccessTokens`,
    ),
    ...allOfType(
      json,
      `scopes clientCredentialsScopes contacts postLogoutRedirectUris grantTypes responseTypes
       metadata`,
    ),
  });

  const token = {
    id: KEY,
    token: 'text not null unique',
    clientId: `${belongsTo('oauthClient', 'clientId')} not null`,
    sessionId: 'text references "session" ("id") on delete set null',
    scopes: `${json} not null`,
    revoked: time,
    ...allOfType(`${time} not null`, 'createdAt expiresAt'),
    ...allOfType('text', 'referenceId authorizationCodeId'),
    ...allOfType(json, 'resources requestedUserInfoClaims confirmation'),
  };
  const indexed = ['sessionId', 'userId', 'authorizationCodeId', 'expiresAt'];

  const refreshToken = {
    ...token,
    userId: `${belongsTo('user')} not null`,
    rotationReplayResponse: 'text',
    ...allOfType(time, 'rotatedAt rotationReplayExpiresAt authTime'),
  };
  await createTable(db, 'oauthRefreshToken', refreshToken, indexed);

  const accessToken = {
    ...token,
    userId: belongsTo('user'),
    refreshId: belongsTo('oauthRefreshToken'),
  };
  await createTable(db, 'oauthAccessToken', accessToken, [...indexed, 'refreshId']);
}
