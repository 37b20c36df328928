import { learnServerTime } from '../stores/clockStore';
import { ApiError, toApiError } from './apiError';
import { currentSession, renewTokens } from './auth/session';
import { createHttpClient } from './http';

export { ApiError };

/**
 * The signed-in client. It rejects only with ApiError. A request belongs to the sign-in that made
 * it, and is cancelled if the account changes before it ends. Options beyond axios's:
 * `setsClock`, for replies that are never cached, whose Date header is the server's time.
 */
export const api = createHttpClient();

function requireCurrent(session) {
  if (!session || session !== currentSession()) throw new ApiError('cancelled');
}

// Requests carry a function, since axios would copy an object and lose its identity.
function authorizeRequest(config) {
  const session = config.getSession?.() ?? currentSession();
  const { accessToken } = session?.tokens ?? {};
  config.headers.Authorization = `Bearer ${accessToken}`;
  return { ...config, getSession: () => session, accessToken, sentAt: Date.now() };
}

function acceptReply(response) {
  const { getSession, setsClock, sentAt } = response.config;
  requireCurrent(getSession());
  // A Wi-Fi portal answers every request with its own page.
  if (typeof response.data !== 'object' || response.data === null) throw new ApiError('offline');
  if (setsClock) learnServerTime(response.headers.date, sentAt);
  return response;
}

async function recoverOrReject(error) {
  const { config, response } = error;
  if (!config?.getSession) throw await toApiError(error);
  const session = config.getSession();
  requireCurrent(session);
  if (response?.status !== 401 || config.isRepeat) throw await toApiError(error);

  if (config.accessToken === session.tokens.accessToken) await renewTokens(session);
  requireCurrent(session);
  return api.request({ ...config, isRepeat: true });
}

api.interceptors.request.use(authorizeRequest, null, { synchronous: true });
api.interceptors.response.use(acceptReply, recoverOrReject);
