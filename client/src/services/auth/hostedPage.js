import { AuthRequest } from 'expo-auth-session';
import { getLinkingURL } from 'expo-linking';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { Platform } from 'react-native';
import { redirectUri, serverUrl } from '../serverAddress';
import { CLIENT_ID, OAUTH_PATH } from './oauth';
import { loadSecret, storeSecret } from './secrets';

// On the web, the sign-in popup comes back to this app, and this hands its code to the opener.
maybeCompleteAuthSession();

// Android shows the page in another app, and may end this one meanwhile.
const mayBeKilled = Platform.OS === 'android';

const createRequest = (fields) =>
  new AuthRequest({
    clientId: CLIENT_ID,
    redirectUri,
    scopes: ['email', 'offline_access'],
    ...fields,
  });

async function keepVisit(visit) {
  // Without it, the worst case is signing in once more.
  if (mayBeKilled) await storeSecret('visit', visit).catch(() => {});
}

/** Opens the hosted page ('login' or 'create'). Resolves to its grant, or null if the user left. */
export async function visitHostedPage(prompt) {
  const request = createRequest({ extraParams: { prompt } });
  const server = { authorizationEndpoint: `${serverUrl}${OAUTH_PATH}/authorize` };
  await request.makeAuthUrlAsync(server);
  const { state, codeVerifier } = request;
  await keepVisit({ state, codeVerifier });
  const outcome = await request.promptAsync(server, { preferEphemeralSession: true });
  await keepVisit(null);
  if (outcome.type === 'error') throw outcome.error;
  return outcome.type === 'success' ? { code: outcome.params.code, codeVerifier } : null;
}

/** The grant of a visit whose redirect had to start the app afresh, or null. */
export async function interruptedGrant() {
  // React Native's initial URL misses a link that arrives as a killed activity is restored.
  const url = mayBeKilled && getLinkingURL();
  const visit = url && (await loadSecret('visit'));
  if (!visit) return null;
  const outcome = createRequest({ state: visit.state }).parseReturnUrl(url);
  if (outcome.type !== 'success') return null;
  await keepVisit(null);
  return { code: outcome.params.code, codeVerifier: visit.codeVerifier };
}
