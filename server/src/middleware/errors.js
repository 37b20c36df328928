import { LocatorError } from '#plss';
import { isOutage } from '../database/outage.js';

const STATUS_OF = {
  invalid_query: 400,
  link_expired: 400,
  unauthenticated: 401,
  wrong_credentials: 401,
  subscription_required: 402,
  account_deleted: 403,
  wrong_origin: 403,
  outside_coverage: 404,
  section_not_found: 404,
  account_not_found: 404,
  not_found: 404,
  ambiguous: 409,
  several_tracts: 409,
  limit_reached: 409,
  email_taken: 409,
  too_large: 413,
  rate_limited: 429,
  server_error: 500,
  mail_unavailable: 503,
  survey_not_installed: 503,
  unavailable: 503,
};

export function notFound() {
  throw new LocatorError('not_found', 'There is nothing at this address');
}

/** Express and its body parsers mark what is the caller's fault with a 4xx status. */
function callersFault({ status, type, limit }) {
  if (status === 413) {
    return new LocatorError('too_large', `The request is larger than ${limit / 1024} kB`);
  }
  const isBadJson = type === 'entity.parse.failed';
  return new LocatorError(
    'invalid_query',
    isBadJson ? 'The body is not valid JSON' : 'The address, a header or the body is malformed',
  );
}

function refusalFor(error, log) {
  if (error instanceof LocatorError) return error;
  if (error.status >= 400 && error.status < 500) return callersFault(error);
  if (isOutage(error)) {
    log.error({ code: error.code, reason: error.message }, 'the database is unavailable');
    return new LocatorError('unavailable', 'The service is unavailable. Try again shortly.');
  }
  log.error({ error }, 'a request failed');
  return new LocatorError('server_error', 'Something went wrong on our side');
}

export const answerErrors = (log) => (error, _req, res, _next) => {
  const refusal = refusalFor(error, log);
  if (res.headersSent) return res.destroy();
  if (refusal.code === 'unauthenticated') res.setHeader('WWW-Authenticate', 'Bearer');
  if (refusal.code === 'rate_limited') res.setHeader('Retry-After', refusal.details.retryAfter);
  res.status(STATUS_OF[refusal.code] ?? 500).json(refusal);
};
