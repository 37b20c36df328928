import { createLog } from '../log.js';
import { OperatorError } from '../operatorError.js';
import { ownOrigins } from '../origins.js';
import { PAGES } from '../pages/paths.js';
import { createAuth, RESET_LINK_HOURS } from './createAuth.js';
import { loadSecret } from './secret.js';

/** A one-time link for choosing a new password. It replaces the account's earlier links. */
export async function createResetLink(services, settings, email) {
  const account = await services.accounts.byEmail(email);
  if (account.deletionRequestedAt) throw new OperatorError('That account is being deleted.');
  await services.signIns.forgetResetLinks(account.id);

  const origins = ownOrigins(settings, settings.port);
  let token;
  const auth = createAuth({
    services,
    origins,
    secret: loadSecret(settings),
    log: createLog('error', process.stderr),
    onResetToken: (issued) => (token = issued),
  });
  await auth.api.requestPasswordReset({ body: { email: account.email } });
  // Browsers never send a fragment, so the token stays out of proxy logs.
  return { url: `${origins[0]}${PAGES.reset}#token=${token}`, hours: RESET_LINK_HOURS };
}
