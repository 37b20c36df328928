import compression from 'compression';
import express from 'express';
import { requireUser } from './middleware/access.js';
import { answerErrors, notFound } from './middleware/errors.js';
import { commonHeaders, documentHeaders } from './middleware/headers.js';
import { addressKey } from './middleware/rateLimits.js';
import { requestLog } from './middleware/requestLog.js';
import { createTurns } from './middleware/turns.js';
import { favoriteRoutes } from './routes/favorites.js';
import { formRoutes } from './routes/forms.js';
import { healthRoutes } from './routes/health.js';
import { lookupRoutes } from './routes/lookup.js';
import { meRoutes } from './routes/me.js';
import { oauthRoutes } from './routes/oauth.js';
import { packRoutes } from './routes/packs.js';
import { pageRoutes } from './routes/pages.js';
import { subscriptionRoutes } from './routes/subscriptions.js';
import { webAppRoutes } from './routes/webApp.js';

const accountOf = (_req, res) => res.locals.userId;
const addressOf = (req) => addressKey(req.ip);

/** Builds the Express app. It does not listen. */
export function createApp({ settings, origins, services, lookup, auth, limits, mail, log }) {
  const { accounts, favorites, signIns } = services;
  const { supportEmail } = settings;
  const signedIn = requireUser(signIns, limits.sync);
  const turnsBy = createTurns();
  const accountTurns = () => turnsBy(accountOf);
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
  const subscribed = requireUser(signIns, limits.lookups, { subscribed: true });
  app.use(
    lookupRoutes({
      lookup,
      signedIn: requireUser(signIns, limits.lookups),
      subscribed,
      inTurn: accountTurns(),
    }),
  );
  app.use(packRoutes({ packs: lookup.packs, subscribed }));

  app.use(documentHeaders());
  app.use(healthRoutes(services));
  app.use(oauthRoutes({ auth, limits, inTurn: turnsBy(addressOf) }));
  app.use(formRoutes({ auth, limits, mail, services }));
  app.use(meRoutes({ accounts, mail, signedIn, accountTurns, supportEmail }));
  if (settings.subscriptionSecret) {
    app.use(subscriptionRoutes({ services, mail, secret: settings.subscriptionSecret }));
  }
  app.use(pageRoutes(settings));
  app.use(compress, favoriteRoutes({ favorites, signedIn, inTurn: accountTurns() }));
  app.use(webAppRoutes(settings));

  app.use(notFound, answerErrors(log));
  return app;
}
