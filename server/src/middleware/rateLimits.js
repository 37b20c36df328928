import ipaddr from 'ipaddr.js';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { LocatorError } from '#plss';

const MINUTE_S = 60;
const WINDOW_S = {
  signUp: 60 * MINUTE_S,
  signIn: 15 * MINUTE_S,
  wrongPassword: 15 * MINUTE_S,
  tokens: MINUTE_S,
  lookups: MINUTE_S,
  sync: MINUTE_S,
};
// Guesses from many addresses get this many times one address's share. It is higher so that one
// stranger cannot lock an owner out.
const ADDRESSES_PER_ACCOUNT = 10;

export function tooMany({ msBeforeNext }) {
  const retryAfter = Math.max(1, Math.ceil(msBeforeNext / 1000));
  const minutes = Math.ceil(retryAfter / MINUTE_S);
  const wait = minutes === 1 ? 'a minute' : `${minutes} minutes`;
  throw new LocatorError('rate_limited', `Too many requests. Try again in ${wait}.`, {
    retryAfter,
  });
}

function createLimit(points, duration) {
  const limiter = new RateLimiterMemory({ points, duration, keyPrefix: '' });
  return {
    take: (key) => limiter.consume(key).catch(tooMany),
    giveBack: (key) => limiter.reward(key),
  };
}

/** The counters of one server. `take(key)` rejects with `rate_limited` past the limit. */
export function createRateLimits(points) {
  const limits = Object.entries(WINDOW_S).map(([name, duration]) => [
    name,
    createLimit(points[name], duration),
  ]);
  return {
    ...Object.fromEntries(limits),
    wrongPasswordAnywhere: createLimit(
      points.wrongPassword * ADDRESSES_PER_ACCOUNT,
      WINDOW_S.wrongPassword,
    ),
  };
}

/** One key for each caller. An IPv6 caller owns a whole /64, and some proxies append a port. */
export function addressKey(ip = '') {
  const text = ip.replace(/^(?:\[(.*)\]|([\d.]+))(?::\d+)?$/, '$1$2');
  if (!ipaddr.isValid(text)) return text;
  const address = ipaddr.process(text);
  return address.kind() === 'ipv6' ? address.parts.slice(0, 4).join(':') : address.toString();
}

export const limitByAddress = (limit) => async (req, _res, next) => {
  await limit.take(addressKey(req.ip));
  next();
};
