import { hasActiveAccess } from '@land-locator/plss';
import { AxiosError, CanceledError } from 'axios';
import { createFakeAccounts } from './fakeAccounts';
import { answerLookup } from './fakeLookups';
import { ok, refusal } from './fakeReplies';
import { phone } from './phone';
import { SECTIONS } from './sections';

export const EMAIL = 'field@example.com';

const sleep = (milliseconds) => new Promise((resolve) => setTimeout(resolve, milliseconds));

/**
 * A stand-in for the backend, as an axios adapter. Tests set `offline`, `stopped`, `paymentRequired`,
 * `delayMs` (at or above the timeout, lookups time out) and `sections`, and read `requests`.
 */
export function createFakeServer({ now = () => Date.now() } = {}) {
  const accounts = createFakeAccounts(now);
  const interceptions = [];
  const server = {
    ...accounts,
    offline: false,
    stopped: false,
    paymentRequired: false,
    delayMs: 0,
    sections: [...SECTIONS],
    requests: [],
    adapter,
    useHostedPage,
    /**
     * Handles the next request whose "METHOD /path" matches. `handle(answer, request)` resolves to
     * a reply, `{status, data}`, or to null for a lost one; `answer()` does the server's own work.
     */
    onNext: (pattern, handle) => interceptions.push({ pattern, handle }),
    stopIntercepting: () => interceptions.splice(0),
  };

  function useHostedPage(url, email = EMAIL) {
    const { state, redirect_uri: redirect } = Object.fromEntries(new URL(url).searchParams);
    return { type: 'success', url: `${redirect}?${new URLSearchParams({ code: email, state })}` };
  }

  function answerAccount({ profile, favorites }, { line, params, body }) {
    const [, , last] = line.split('/');
    if (line === 'GET /me') {
      return ok(server.paymentRequired ? { ...profile, subscriptionStatus: 'expired' } : profile);
    }
    if (line === 'POST /me/deletion') {
      profile.deletionRequestedAt = new Date(now()).toISOString();
      accounts.endSignIns(profile.email);
      return ok(profile);
    }
    if (line === 'POST /me/confirmation') return ok(profile);
    if (line === 'POST /favorites') return favorites.saveMany(JSON.parse(body));
    if (line === 'GET /favorites') return favorites.changesSince(params.since);
    if (server.paymentRequired || !hasActiveAccess(profile, now())) {
      return refusal(402, 'subscription_required', 'A subscription is required to search');
    }
    if (line.includes(' /lookup/')) {
      return answerLookup(server.sections, last, body ? JSON.parse(body) : params);
    }
    return ok({ type: 'FeatureCollection', features: [] });
  }

  function answer(request) {
    const form = () => Object.fromEntries(new URLSearchParams(request.body));
    if (request.line.endsWith('/oauth2/token')) return accounts.issueTokens(form());
    if (request.line.endsWith('/oauth2/revoke')) return accounts.revoke(form());
    const account = accounts.bearerOf(request.authorization);
    if (!account) return refusal(401, 'unauthenticated', 'Sign in to continue');
    return answerAccount(account, request);
  }

  function route(request) {
    const index = interceptions.findIndex(({ pattern }) => pattern.test(request.line));
    if (index < 0) return answer(request);
    return interceptions.splice(index, 1)[0].handle(() => answer(request), request);
  }

  async function adapter(config) {
    const networkError = () => new AxiosError('Network Error', 'ERR_NETWORK', config);
    phone.isConnected = !server.offline;
    if (server.offline || server.stopped) throw networkError();
    const request = {
      line: `${config.method.toUpperCase()} ${config.url}`,
      params: config.params ?? {},
      body: config.data,
      authorization: config.headers.Authorization,
    };
    server.requests.push(request);
    if (server.delayMs > 0 && config.url.startsWith('/lookup/')) {
      if (server.delayMs >= config.timeout) throw new AxiosError('timeout', 'ETIMEDOUT', config);
      await sleep(server.delayMs);
    }
    const reply = await route(request);
    if (config.signal?.aborted) throw new CanceledError(undefined, config);
    if (!reply) throw networkError();

    const headers = { date: new Date(now()).toUTCString() };
    const response = { status: reply.status, data: JSON.stringify(reply.data), headers, config };
    if (config.validateStatus(reply.status)) return response;
    throw new AxiosError('Request failed', 'ERR_BAD_RESPONSE', config, null, response);
  }

  return server;
}
