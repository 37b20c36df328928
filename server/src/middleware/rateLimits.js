import ipaddr from 'ipaddr.js';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { LocatorError } from '#plss';

const MINUTE_S = 60;
const QUARTER_HOUR_S = 15 * MINUTE_S;
const HOUR_S = 60 * MINUTE_S;
const MAILS_AN_HOUR = 5;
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

/** Counted by each server for itself, since these are checked on every request. */
function localLimit(points, duration) {
  const limiter = new RateLimiterMemory({ points, duration, keyPrefix: '' });
  return { take: (key) => limiter.consume(key).catch(tooMany) };
}

/** Counted in the database, so that more servers give a caller no more tries. */
const sharedLimit = (attempts, points, seconds) => ({
  async take(counter) {
    const msBeforeNext = await attempts.take(counter, { points, seconds });
    if (msBeforeNext !== null) tooMany({ msBeforeNext });
  },
  giveBack: attempts.giveBack,
});

function guessLimit(attempts, points) {
  const fromOne = sharedLimit(attempts, points, QUARTER_HOUR_S);
  const fromAll = sharedLimit(attempts, points * ADDRESSES_PER_ACCOUNT, QUARTER_HOUR_S);
  const subjectOf = (email) => `password ${email}`;
  return {
    /** Runs a check of a password, which counts if it rejects with `wrong_credentials`. */
    async count(email, address, check) {
      const subject = subjectOf(email);
      const counters = [{ subject, source: address }, { subject }];
      const giveBack = () => Promise.all(counters.map(attempts.giveBack));
      // Counted first and given back after, so that parallel guesses cannot outrun the count.
      await fromOne.take(counters[0]);
      await fromAll.take(counters[1]);
      const outcome = await check().catch(async (error) => {
        if (error.code !== 'wrong_credentials') await giveBack();
        throw error;
      });
      await giveBack();
      return outcome;
    },
    clear: (email) => attempts.clear(subjectOf(email)),
  };
}

/** Each `take` rejects with `rate_limited` past its limit. */
export const createRateLimits = (points, attempts) => ({
  signIn: localLimit(points.signIn, QUARTER_HOUR_S),
  tokens: localLimit(points.tokens, MINUTE_S),
  lookups: localLimit(points.lookups, MINUTE_S),
  sync: localLimit(points.sync, MINUTE_S),
  signUp: sharedLimit(attempts, points.signUp, HOUR_S),
  mail: sharedLimit(attempts, MAILS_AN_HOUR, HOUR_S),
  guesses: guessLimit(attempts, points.wrongPassword),
});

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
