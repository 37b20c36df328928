import {
  addNote,
  button,
  createAccount,
  EMPTY_LIST,
  expect,
  favoriteRows,
  KANSAS_SECTION,
  openResult,
  openTab,
  runCli,
  saveSyncedFavorite,
  showAccount,
  signIn,
  submitHostedForm,
  test,
} from './support/index.js';

const WEEK_MS = 7 * 24 * 3600 * 1000;

const longDate = (time) =>
  new Date(time).toLocaleDateString('en-US', { dateStyle: 'long', timeZone: 'America/Chicago' });

const endTrial = (email) =>
  runCli('account', 'subscribe', email, '--status', 'trialing', '--until', '2020-03-15T18:00:00Z');

const subscriptionRequired = (page) => page.getByRole('heading', { name: 'Subscription required' });

async function storedKeys(page) {
  const { origins } = await page.context().storageState({ indexedDB: true });
  return origins[0].indexedDB[0].stores[0].records.map(({ key }) => key);
}

test('check 1: a new account opens Search, with a trial of 7 days', async ({ page }) => {
  const email = await createAccount(page);
  await expect(page.getByRole('radio', { name: 'Section', exact: true })).toBeVisible();

  await openTab(page, 'Settings');
  const { createdAt } = await showAccount(email);
  await expect(page.getByText(email)).toBeVisible();
  await expect(page.getByText('Trial ends')).toBeVisible();
  await expect(page.getByText(longDate(Date.parse(createdAt) + WEEK_MS))).toBeVisible();
});

test('check 10: an expired account is sent to the website', async ({ page, baseURL }) => {
  const email = await createAccount(page);
  await saveSyncedFavorite(page, { label: 'Home place', note: 'Gate code 4417' });
  await endTrial(email);

  await page.reload();
  await expect(subscriptionRequired(page)).toBeVisible();
  await expect(page.getByText(email)).toBeVisible();
  await expect(page.getByText('March 15, 2020')).toBeVisible();
  const opening = page.context().waitForEvent('page');
  await button(page, 'Subscribe on website').click();
  await expect(await opening).toHaveURL(`${baseURL}/website`);

  await button(page, 'Favourites').click();
  await favoriteRows(page).getByText('Gate code 4417').click();
  await expect(button(page, 'Navigate')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Back').click();

  await runCli('account', 'subscribe', email);
  await button(page, 'Refresh status').click();
  await expect(page.getByRole('tab', { name: 'Search' })).toBeVisible();
});

test('check 12: data deletion signs out, clears the device and marks the account', async ({
  page,
}) => {
  const email = await createAccount(page);
  await saveSyncedFavorite(page, { label: 'Home place' });
  expect(await storedKeys(page)).toContainEqual(expect.stringContaining('/favorites/'));

  await openTab(page, 'Settings');
  await button(page, 'Request data deletion').click();
  await button(page, 'Delete my data').click();
  await expect(button(page, 'Create account')).toBeVisible();
  expect((await storedKeys(page)).filter((key) => !key.startsWith('device/'))).toEqual([]);
  expect((await showAccount(email)).deletionRequestedAt).toMatch(/^\d{4}-/);

  const hostedPage = await submitHostedForm(page, 'Sign in', email);
  await expect(hostedPage.getByText('You asked for this account to be deleted')).toBeVisible();
});

test('changes pending at sign-out stay with their own account', async ({ page, context }) => {
  const email = await createAccount(page);
  await openResult(page, KANSAS_SECTION);
  await context.setOffline(true);
  await addNote(page, { label: 'Only mine' });
  await openTab(page, 'Settings');
  await button(page, 'Sign out').click();
  await button(page, 'Sign out anyway').click();
  await expect(button(page, 'Create account')).toBeVisible();
  await context.setOffline(false);

  const neighbour = await createAccount(page);
  await openTab(page, 'Favourites');
  await expect(page.getByText(EMPTY_LIST)).toBeVisible();
  await openTab(page, 'Settings');
  await button(page, 'Sign out').click();

  await signIn(page, email);
  await openTab(page, 'Favourites');
  await expect(favoriteRows(page)).toContainText('Only mine');
  await expect(favoriteRows(page).getByLabel('Synced')).toBeVisible();
  expect((await showAccount(neighbour)).favorites).toBe(0);
});

test('with no signal, Sign out first says that there is no way back in', async ({
  page,
  context,
}) => {
  await createAccount(page);
  await openTab(page, 'Settings');
  await context.setOffline(true);
  await button(page, 'Sign out').click();
  await expect(page.getByText(/need a signal to sign in again/)).toBeVisible();
  await button(page, 'Cancel').click();
  await expect(button(page, 'Sign out')).toBeVisible();
});
