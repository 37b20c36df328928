import { Option } from 'commander';
import { hasActiveAccess, LocatorError, SUBSCRIPTION_STATUSES } from '#plss';
import { OperatorError } from '../operatorError.js';

/** Wraps a task so that it runs with the accounts database open. */
const withAccounts =
  (task) =>
  async (...input) => {
    const { serverSettings } = await import('../settings/server.js');
    const { openAccountServices } = await import('../services/accountServices.js');
    const settings = serverSettings();
    const services = await openAccountServices(settings);
    try {
      await task({ services, settings }, ...input);
    } catch (error) {
      throw error instanceof LocatorError ? new OperatorError(`${error.message}.`) : error;
    } finally {
      await services.close();
    }
  };

async function show({ services }, email, { json }) {
  const account = await services.accounts.byEmail(email);
  const facts = {
    ...account,
    canSearch: !account.deletionRequestedAt && hasActiveAccess(account),
    favorites: await services.favorites.count(account.id),
  };
  const lines = Object.entries(facts).map(([name, value]) => `${name.padEnd(21)}${value ?? '-'}`);
  console.log(json ? JSON.stringify(facts) : lines.join('\n'));
}

async function subscribe(context, email, { status, until, json }) {
  const { periodEnd } = await import('../services/subscriptionInput.js');
  const { data: end, error } = periodEnd.optional().safeParse(until);
  if (error) throw new OperatorError(`--until ${error.issues[0].message}.`);
  const dateField = status === 'trialing' ? 'trialEndsAt' : 'currentPeriodEnd';
  await context.services.accounts.setSubscription({ email, status, [dateField]: end });
  await show(context, email, { json });
}

async function resetLink({ services, settings }, email) {
  const { createResetLink } = await import('../auth/resetLink.js');
  const { url, hours } = await createResetLink(services, settings, email);
  console.log(url);
  console.error(
    `The link works once, for ${hours} hours. Send it only to the account's own email.`,
  );
}

async function purge({ services: { accounts } }, email) {
  const account = email === undefined ? undefined : await accounts.byEmail(email);
  if (account && !account.deletionRequestedAt) {
    throw new OperatorError('That account has not asked to be deleted, so it was left alone.');
  }
  const count = await accounts.purge({ id: account?.id });
  console.log(`Purged ${count} ${count === 1 ? 'account' : 'accounts'}.`);
}

export function addAccountCommands(program) {
  const account = program.command('account').description("the operator's account tasks");
  const jsonOption = () => new Option('--json', 'print one line of JSON');

  account
    .command('show <email>')
    .description('show an account and its subscription')
    .addOption(jsonOption())
    .action(withAccounts(show));

  account
    .command('subscribe <email>')
    .description("set an account's subscription")
    .addOption(
      new Option('--status <status>', 'the new status')
        .choices(SUBSCRIPTION_STATUSES)
        .default('active'),
    )
    .option('--until <date>', 'the end of the paid period, or of the trial with --status trialing')
    .addOption(jsonOption())
    .action(withAccounts(subscribe));

  account
    .command('reset-link <email>')
    .description('print a one-time link for choosing a new password')
    .action(withAccounts(resetLink));

  account
    .command('purge [email]')
    .description('erase now the accounts that asked to be deleted, or one of them')
    .action(withAccounts(purge));
}
