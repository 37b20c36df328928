import express from 'express';
import { forward, relay } from '../auth/forward.js';
import { limitByAddress } from '../middleware/rateLimits.js';

const formBody = express.text({ type: () => true, limit: '16kb' });

/**
 * The provider would come back to the create-account page after sign-up if it saw
 * `prompt=create`, so the choice of page travels as `screen`. No other prompt has a meaning here.
 */
function authorizeQuery(req) {
  const query = new URL(req.url, 'http://localhost').searchParams;
  if (query.get('prompt')?.includes('create')) query.set('screen', 'create');
  for (const unused of ['prompt', 'resource']) query.delete(unused);
  return query;
}

/** With the form routes, these are the only endpoints of better-auth that can be reached. */
export function oauthRoutes({ auth, limits, inTurn }) {
  const router = express.Router();
  const limited = limitByAddress(limits.tokens);

  router.get(
    '/api/auth/oauth2/authorize',
    limited,
    inTurn(async (req, res) => {
      await relay(await forward(auth, req, { query: authorizeQuery(req) }), res);
    }),
  );

  for (const endpoint of ['token', 'revoke']) {
    router.post(
      `/api/auth/oauth2/${endpoint}`,
      limited,
      formBody,
      inTurn(async (req, res) => {
        await relay(await forward(auth, req, { body: req.body ?? '' }), res);
      }),
    );
  }

  return router;
}
