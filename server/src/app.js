import compression from 'compression';
import express from 'express';
import { requireUser } from './middleware/access.js';
import { answerErrors, notFound } from './middleware/errors.js';
import { commonHeaders, documentHeaders } from './middleware/headers.js';
import { createRateLimits } from './middleware/rateLimits.js';
import { requestLog } from './middleware/requestLog.js';
import { createTurns } from './middleware/turns.js';
import { accountFormRoutes } from './routes/accountForms.js';
import { favoriteRoutes } from './routes/favorites.js';
import { healthRoutes } from './routes/health.js';
import { lookupRoutes } from './routes/lookup.js';
import { meRoutes } from './routes/me.js';
import { oauthRoutes } from './routes/oauth.js';
import { pageRoutes } from './routes/pages.js';
import { subscriptionRoutes } from './routes/subscriptions.js';
import { webAppRoutes } from './routes/webApp.js';

const accountOf = (_req, res) => res.locals.userId;

/** Builds the Express app. It does not listen. */
export function createApp({ settings, origins, services, lookup, auth, log }) {
  const { accounts, favorites, signIns } = services;
  const limits = createRateLimits(settings.rateLimits);
  const signedIn = requireUser(signIns, limits.sync);
  const turnsBy = createTurns();
  const compress = compression();

  const app = express();
  app.disable('x-powered-by');
  app.disable('etag');
  app.set('trust proxy', settings.trustProxy ?? false);

  app.use(requestLog(log), commonHeaders(settings, origins));

  // Lookups are most of the traffic, so they come first and skip what they do not need.
  app.use(
    ['/sections', '/counties', '/townships', '/lookup/text', '/lookup/batch', '/lookup/neighbors'],
    compress,
  );
  app.use(
    lookupRoutes({
      lookup,
      signedIn: requireUser(signIns, limits.lookups),
      subscribed: requireUser(signIns, limits.lookups, { subscribed: true }),
      inTurn: turnsBy(accountOf),
    }),
  );

  app.use(documentHeaders());
  app.use(healthRoutes(services));
  app.use(oauthRoutes({ auth, limits }), accountFormRoutes({ auth, limits }));
  app.use(meRoutes({ accounts, signedIn, supportEmail: settings.supportEmail }));
  if (settings.subscriptionSecret) {
    app.use(subscriptionRoutes({ accounts, secret: settings.subscriptionSecret }));
  }
  app.use(pageRoutes(settings));
  app.use(compress, favoriteRoutes({ favorites, signedIn, inTurn: turnsBy(accountOf) }));
  app.use(webAppRoutes(settings));

  app.use(notFound, answerErrors(log));
  return app;
}
