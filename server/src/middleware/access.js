import { hash, timingSafeEqual } from 'node:crypto';
import { hasActiveAccess, LocatorError } from '#plss';

const bearerToken = (req) => /^Bearer +(\S.*)$/i.exec(req.headers.authorization ?? '')?.[1];

/** Middleware that admits the holder of an access token and sets `res.locals.userId`. */
export const requireUser =
  (signIns, limit, { subscribed = false } = {}) =>
  async (req, res, next) => {
    const token = bearerToken(req);
    const user = token && (await signIns.bearerOf(token));
    if (!user) throw new LocatorError('unauthenticated', 'Sign in to continue');
    await limit.take(user.id);
    if (subscribed && !hasActiveAccess(user)) {
      throw new LocatorError('subscription_required', 'A subscription is required to search');
    }
    res.locals.userId = user.id;
    next();
  };

// Digests have one length, which a comparison in constant time needs.
const digest = (text) => hash('sha256', text, 'buffer');

export const requireSecret = (secret) => (req, _res, next) => {
  if (!timingSafeEqual(digest(bearerToken(req) ?? ''), digest(secret))) {
    throw new LocatorError('unauthenticated', 'The secret is missing or wrong');
  }
  next();
};
