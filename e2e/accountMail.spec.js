import {
  backendEnvironment,
  button,
  PASSWORD,
  createAccount,
  expect,
  openTab,
  runCli,
  test,
} from './support/index.js';
import { mailedLink } from './support/mail.js';

async function openPage(context, address) {
  const page = await context.newPage();
  await page.goto(address);
  return page;
}

test('a subscription sent by email starts when the email is confirmed', async ({
  page,
  context,
  request,
}) => {
  const email = await createAccount(page);
  await runCli('account', 'subscribe', email, '--status', 'expired');
  await request.put('/subscriptions', {
    headers: { Authorization: `Bearer ${backendEnvironment().SUBSCRIPTION_SECRET}` },
    data: { email, status: 'active' },
  });
  await page.reload();
  await expect(page.getByText('Your subscription starts once you confirm')).toBeVisible();

  const hosted = await openPage(context, await mailedLink(email, 'Confirm'));
  await hosted.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await button(hosted, 'Confirm email').click();
  await expect(hosted.getByText('Your email is confirmed')).toBeVisible();
  await hosted.close();

  await page.reload();
  await openTab(page, 'Settings');
  await expect(page.getByText('Subscribed')).toBeVisible();
  await expect(page.getByText('Send a new link')).toBeHidden();
});

test("an email's owner takes over the account that a stranger made", async ({ page, context }) => {
  const email = await createAccount(page);
  const hosted = await openPage(context, await mailedLink(email, 'Confirm'));
  await hosted.getByText('did not create this account').click();
  await hosted.getByLabel('New password').fill('only the owner knows');
  await button(hosted, 'Save password').click();
  await expect(hosted.getByText('Your password is changed')).toBeVisible();

  await page.reload();
  await expect(page.getByText('You were signed out')).toBeVisible();
});

test('a forgotten password is reset by mail, and deletes the account without the app', async ({
  page,
  context,
}) => {
  const email = await createAccount(page);
  const hosted = await openPage(context, '/account/delete');
  await hosted.getByText('Forgot your password?').click();
  await hosted.getByLabel('Email').fill(email);
  await button(hosted, 'Send link').click();
  await expect(hosted.getByText('a link is on its way')).toBeVisible();
  await hosted.goto(await mailedLink(email, 'Choose'));
  await hosted.getByLabel('New password').fill('a new password');
  await button(hosted, 'Save password').click();
  await expect(hosted.getByText('Your password is changed')).toBeVisible();

  await page.close();
  await hosted.goto('/account/delete');
  await hosted.getByLabel('Email').fill(email);
  await hosted.getByLabel('Password', { exact: true }).fill('a new password');
  await button(hosted, 'Delete my account').click();
  await expect(hosted.getByText('Your account is closed')).toBeVisible();

  await hosted.goto('/');
  await expect(hosted.getByText('has been removed from this phone')).toBeVisible();
});
