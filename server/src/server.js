import { createApp } from './app.js';
import { registerClients } from './auth/clients.js';
import { createAuth } from './auth/createAuth.js';
import { loadSecret } from './auth/secret.js';
import { listen } from './httpServer.js';
import { createLog } from './log.js';
import { createLinkMail } from './mail/linkMail.js';
import { createRateLimits } from './middleware/rateLimits.js';
import { ownOrigins } from './origins.js';
import { startCleanUp } from './services/cleanUp.js';
import { openAccountServices } from './services/accountServices.js';
import { createLookupService } from './services/lookup.js';

/** Opens the data and serves it. `close()` finishes the requests under way, then closes all. */
export async function startServer(settings, log = createLog(settings.logLevel)) {
  const closers = [];
  async function close() {
    while (closers.length > 0) await closers.pop()();
  }

  try {
    const services = await openAccountServices(settings);
    closers.push(services.close);
    const lookup = createLookupService(settings);
    closers.push(() => lookup.close());
    const secret = loadSecret(settings);
    await registerClients(services.database, settings, secret);
    closers.push(startCleanUp(services, log));

    const { port, stop } = await listen(settings, (boundPort) => {
      const origins = ownOrigins(settings, boundPort);
      const auth = createAuth({ services, origins, secret, log });
      const limits = createRateLimits(settings.rateLimits, services.attempts);
      const mail = createLinkMail({ settings, services, limits, origin: origins[0], log });
      closers.push(mail.finish);
      return createApp({ settings, origins, services, lookup, auth, limits, mail, log });
    });
    closers.push(stop);

    if (settings.production && settings.trustProxy === undefined) {
      log.warn('TRUST_PROXY is not set, so everyone behind your proxy shares one sign-in limit');
    }
    return {
      url: ownOrigins(settings, port)[0],
      port,
      coverage: lookup.coverageLine(),
      outbox: settings.smtpUrl ? null : services.outbox.folder,
      close,
    };
  } catch (error) {
    await close();
    throw error;
  }
}
