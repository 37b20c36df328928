import { Option } from 'commander';
import { hasActiveAccess, LocatorError, SUBSCRIPTION_STATUSES } from '#plss';
import { OperatorError } from '../operatorError.js';
import { ownOrigins } from '../origins.js';

const accountCount = (count) => `${count} ${count === 1 ? 'account' : 'accounts'}`;

/** Wraps a task so that it runs with the accounts database open. */
const withAccounts =
  (task) =>
  async (...input) => {
    const { serverSettings } = await import('../settings/server.js');
    const { openAccountServices } = await import('../services/accountServices.js');
    const settings = serverSettings();
    const services = await openAccountServices(settings, { mayCreate: false });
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
  const { accounts, subscriptions } = context.services;
  await subscriptions.apply((await accounts.byEmail(email)).id, { status, [dateField]: end });
  await show(context, email, { json });
}

async function resetLink({ services: { accounts, links }, settings }, email) {
  const { LINKS } = await import('../services/links.js');
  const account = await accounts.byEmail(email);
  if (account.deletionRequestedAt) throw new OperatorError('That account is being deleted.');
  await links.forgetAll(account.id);
  console.log(await links.create(account.id, LINKS.reset, ownOrigins(settings, settings.port)[0]));
  console.error(
    `The link works once, for ${LINKS.reset.days * 24} hours. Send it only to the account's own email.`,
  );
}

async function purgeMarked({ services }, email) {
  const { purge } = await import('../services/cleanUp.js');
  const account = email === undefined ? undefined : await services.accounts.byEmail(email);
  if (account && !account.deletionRequestedAt) {
    throw new OperatorError('That account has not asked to be deleted, so it was left alone.');
  }
  const count = await purge(services, { id: account?.id });
  console.log(`Purged ${accountCount(count)}.`);
}

async function copyToPostgres() {
  const { serverSettings } = await import('../settings/server.js');
  const { openDatabase } = await import('../database/openDatabase.js');
  const { copyAccounts } = await import('../database/copyAccounts.js');
  const { dataDir, databaseUrl } = serverSettings();
  if (!databaseUrl) throw new OperatorError('Set DATABASE_URL to the database to copy to.');
  const sqlite = await openDatabase({ dataDir }, { mayCreate: false });
  let postgres;
  try {
    postgres = await openDatabase({ databaseUrl });
    const { user } = await copyAccounts(sqlite, postgres);
    console.log(`Copied ${accountCount(user)}. ${sqlite.name} is no longer used; delete it.`);
  } finally {
    await Promise.all([sqlite.close(), postgres?.close()]);
  }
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
    .action(withAccounts(purgeMarked));

  account
    .command('copy-to-postgres')
    .description("copy DATA_DIR's accounts, sign-ins and favourites to the empty DATABASE_URL")
    .action(copyToPostgres);
}
