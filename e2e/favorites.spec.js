import { randomUUID } from 'node:crypto';
import {
  addNote,
  button,
  createAccount,
  EMPTY_LIST,
  expect,
  favoriteRows,
  KANSAS_SECTION,
  keepLocal,
  openResult,
  openTab,
  saveSyncedFavorite,
  showAccount,
  signIn,
  swipeLeft,
  test,
} from './support/index.js';
import { syncedMark } from './support/favorites.js';

const isPush = (request) => request.method() === 'POST' && request.url().endsWith('/favorites');

async function secondDevice({ browser, baseURL }, email, time) {
  const device = await browser.newPage();
  await keepLocal(device.context());
  if (time) await device.clock.setSystemTime(time);
  await device.goto(baseURL);
  await signIn(device, email);
  await openTab(device, 'Favourites');
  return device;
}

async function typeNote(page, note) {
  await button(page, /^(Add|Edit) note$/).click();
  await page.getByLabel('Note', { exact: true }).fill(note);
}

const expectOnServer = (email, count) =>
  expect.poll(async () => (await showAccount(email)).favorites).toBe(count);

test('check 8: a favourite and note made offline are pending, then synced', async ({
  page,
  context,
}) => {
  const email = await createAccount(page);
  await openResult(page, KANSAS_SECTION);
  await context.setOffline(true);
  await button(page, 'Favourite').click();
  await addNote(page, { label: 'North pasture', note: 'Gate code 4417' });
  await expect(favoriteRows(page)).toContainText(/North pasture.*Gate code 4417.*Pending/);
  await expectOnServer(email, 0);

  await context.setOffline(false);
  await expect(syncedMark(page)).toBeVisible();
  await expectOnServer(email, 1);
});

test('check 9: a swipe deletes, and undo restores', async ({ page }) => {
  const email = await createAccount(page);
  await saveSyncedFavorite(page, { label: 'North pasture', note: 'Gate code 4417' });

  await swipeLeft(page, favoriteRows(page));
  await expect(page.getByText(EMPTY_LIST)).toBeVisible();
  await button(page, 'Undo').click();
  await expect(favoriteRows(page)).toContainText(/North pasture.*Gate code 4417/);
  await expect(syncedMark(page)).toBeVisible();

  await swipeLeft(page, favoriteRows(page));
  await expectOnServer(email, 0);
  await page.reload();
  await openTab(page, 'Favourites');
  await expect(page.getByText(EMPTY_LIST)).toBeVisible();
});

test('a second device, with its clock years ahead, gets the favourite and edits it', async ({
  page,
  browser,
  baseURL,
}) => {
  const email = await createAccount(page);
  await saveSyncedFavorite(page, { label: 'North pasture' });

  const tablet = await secondDevice({ browser, baseURL }, email, '2090-01-01');
  await button(tablet, 'Show all on a map').click();
  await button(tablet, 'North pasture, estimated').click();
  await typeNote(tablet, 'From the tablet');
  const pushed = tablet.waitForResponse((reply) => isPush(reply.request()));
  await button(tablet, 'Save').click();
  const [{ updatedAt }] = (await pushed).request().postDataJSON().favorites;
  expect(updatedAt < '2090').toBe(true);
  await tablet.close();

  await page.reload();
  await openTab(page, 'Favourites');
  await expect(favoriteRows(page)).toContainText('From the tablet');
});

test('two phones change one note, and the text that lost is offered back', async ({
  page,
  context,
  browser,
  baseURL,
}) => {
  const email = await createAccount(page);
  await saveSyncedFavorite(page, { label: 'North pasture', note: 'Old lock' });
  const tablet = await secondDevice({ browser, baseURL }, email);
  await context.setOffline(true);
  const tabletPushed = tablet.waitForResponse((reply) => isPush(reply.request()));
  for (const [device, note] of [
    [page, 'Code 4417'],
    [tablet, 'Bull in the east half'],
  ]) {
    await device.getByText('North pasture').click();
    await typeNote(device, note);
    await button(device, 'Save').click();
    await expect(device.getByTestId('summary')).toContainText(note);
  }
  await tabletPushed;
  await context.setOffline(false);

  await button(page, 'Review').click();
  await button(page, 'Add to note').click();
  await expect(page.getByLabel('Note', { exact: true })).toHaveValue(/Code 4417/);
  await expect(page.getByLabel('Note', { exact: true })).toHaveValue(/Bull in the east half/);
  await tablet.close();
});

test('a draft outlasts the app, and a double tap on a bin deletes one row', async ({ page }) => {
  await createAccount(page);
  await saveSyncedFavorite(page, { label: 'North pasture' });
  await openResult(page, `${KANSAS_SECTION} NE`);
  await typeNote(page, 'Half a thought');
  await expect(page.getByText('14 / 2,000')).toBeVisible();
  await page.reload();
  await openTab(page, 'Favourites');
  await button(page, 'Continue').click();
  await button(page, 'Save').click();
  await expect(favoriteRows(page).getByText('Half a thought')).toBeVisible();

  await button(page, /^Delete 6/).dblclick({ delay: 80 });
  await expect(favoriteRows(page)).toHaveText([/North pasture/]);
});

test('a long list draws few rows, even when covered, and filters from the top', async ({
  page,
}) => {
  await createAccount(page);
  const pushing = page.waitForRequest(isPush);
  await saveSyncedFavorite(page, { label: 'Home place' });
  const push = await pushing;
  const headers = { authorization: push.headers().authorization };
  for (let number = 1; number <= 200; number += 1) {
    const updatedAt = new Date(Date.UTC(2020, 0, number)).toISOString();
    const data = { ...push.postDataJSON().favorites[0], label: `Field ${number}`, updatedAt };
    await page.request.put(`/favorites/${randomUUID()}`, { headers, data });
  }
  await page.reload();
  await openTab(page, 'Favourites');
  await page.getByText('Field 199').click();
  await expect(button(page, 'Navigate')).toBeInViewport();
  expect(await favoriteRows(page).count()).toBeLessThan(30);

  await button(page, 'Back').click();
  await page.getByText('Field 199').hover();
  await page.mouse.wheel(0, 5000);
  await expect(page.getByText('Field 200')).not.toBeInViewport();
  await page.getByLabel('Filter').fill('field');
  await expect(page.getByText('Field 200')).toBeInViewport();
});

test('an expired token whose refresh reply is lost keeps the user signed in', async ({ page }) => {
  const email = await createAccount(page);
  await openResult(page, KANSAS_SECTION);
  const expired = { status: 401, json: { error: { code: 'unauthenticated', message: 'Expired' } } };
  await page.route(/\/favorites(\?|$)/, (route) => route.fulfill(expired), { times: 2 });
  await page.route('**/oauth2/token', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  const refreshed = page.waitForResponse('**/oauth2/token');
  await addNote(page, { label: 'North pasture' });

  expect((await refreshed).status()).toBe(200);
  await expect(syncedMark(page)).toBeVisible({ timeout: 30_000 });
  await expectOnServer(email, 1);
});
