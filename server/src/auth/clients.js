import { symmetricEncrypt } from 'better-auth/crypto';
import { sql } from 'kysely';

const APP_CLIENT_ID = 'land-locator-app';
const APP_REDIRECT = 'com.landlocator.app:/auth';

export const SCOPES = ['email', 'offline_access'];
export const GRANT_TYPES = ['authorization_code', 'refresh_token'];

/** Exact matches only. The web app's addresses vary by server, so they are not stored. */
export const redirectChecker = (origins) => (uri, registered) =>
  registered.includes(uri) ||
  (registered.includes(APP_REDIRECT) && origins.some((origin) => uri === `${origin}/auth`));

const clientRow = (clientId, redirectUri, fields) => ({
  id: clientId,
  clientId,
  redirectUris: JSON.stringify([redirectUri]),
  scopes: JSON.stringify(SCOPES),
  grantTypes: JSON.stringify(GRANT_TYPES),
  skipConsent: sql.lit(true),
  requirePKCE: sql.lit(true),
  ...fields,
});

/** Makes the stored OAuth clients match the settings: the app, and the website if it is set up. */
export async function registerClients({ db }, { websiteClient }, secret) {
  const rows = [
    clientRow(APP_CLIENT_ID, APP_REDIRECT, {
      applicationType: 'native',
      tokenEndpointAuthMethod: 'none',
    }),
  ];
  if (websiteClient) {
    rows.push(
      clientRow(websiteClient.id, websiteClient.redirectUrl, {
        applicationType: 'web',
        tokenEndpointAuthMethod: 'client_secret_basic',
        clientSecret: await symmetricEncrypt({ key: secret, data: websiteClient.secret }),
      }),
    );
  }
  for (const row of rows) {
    await db
      .insertInto('oauthClient')
      .values(row)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await db.updateTable('oauthClient').set(row).where('id', '=', row.id).execute();
  }
  const ids = rows.map((row) => row.id);
  await db.deleteFrom('oauthClient').where('id', 'not in', ids).execute();
}
