import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';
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

const expectOnServer = (email, count) =>
  expect.poll(async () => (await showAccount(email)).favorites).toBe(count);

async function exportAs(page, format) {
  const downloading = page.waitForEvent('download');
  await button(page, 'Export').click();
  await button(page, format).click();
  return readFile(await (await downloading).path(), 'utf8');
}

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
  await expect(favoriteRows(page)).toContainText('Synced');
  await expectOnServer(email, 1);
});

test('check 9: a swipe deletes, and undo restores', async ({ page }) => {
  const email = await createAccount(page);
  await saveSyncedFavorite(page, { label: 'North pasture', note: 'Gate code 4417' });

  await swipeLeft(page, favoriteRows(page));
  await expect(page.getByText(EMPTY_LIST)).toBeVisible();
  await button(page, 'Undo').click();
  await expect(favoriteRows(page)).toContainText(/North pasture.*Gate code 4417.*Synced/);

  await swipeLeft(page, favoriteRows(page));
  await expectOnServer(email, 0);
  await page.reload();
  await openTab(page, 'Favourites');
  await expect(page.getByText(EMPTY_LIST)).toBeVisible();
});

test('exports keep formulas as text and mark estimates', async ({ page }) => {
  await createAccount(page);
  await saveSyncedFavorite(page, { label: '=1+1', note: 'Two lines,\n"quoted"' });

  const [row] = parse(await exportAs(page, 'CSV'), { columns: true, bom: true });
  expect(row).toMatchObject({ label: "'=1+1", note: 'Two lines,\n"quoted"', basis: 'estimated' });
  expect(Number(row.longitude)).toBeCloseTo(-97.84, 1);

  const [feature] = JSON.parse(await exportAs(page, 'GeoJSON')).features;
  expect(feature.geometry.type).toBe('Polygon');
  expect(feature.properties).toMatchObject({ label: '=1+1', county: 'Ottawa', basis: 'estimated' });
});

test('a second device, with its clock years ahead, gets the favourite and edits it', async ({
  page,
  browser,
  baseURL,
}) => {
  const email = await createAccount(page);
  await saveSyncedFavorite(page, { label: 'North pasture' });

  const tablet = await browser.newPage();
  await keepLocal(tablet.context());
  await tablet.clock.setSystemTime('2090-01-01');
  await tablet.goto(baseURL);
  await signIn(tablet, email);
  await openTab(tablet, 'Favourites');
  await button(tablet, 'Show all on a map').click();
  await button(tablet, 'North pasture, estimated').click();
  await button(tablet, 'Add note').click();
  await tablet.getByLabel('Note', { exact: true }).fill('From the tablet');
  const pushed = tablet.waitForResponse((reply) => reply.request().method() === 'PUT');
  await button(tablet, 'Save').click();
  const { updatedAt } = (await pushed).request().postDataJSON();
  expect(updatedAt < '2090').toBe(true);
  await tablet.close();

  await page.reload();
  await openTab(page, 'Favourites');
  await expect(favoriteRows(page)).toContainText('From the tablet');
});

test('a long list draws few rows, even when covered, and filters from the top', async ({
  page,
}) => {
  await createAccount(page);
  const pushing = page.waitForRequest((request) => request.method() === 'PUT');
  await saveSyncedFavorite(page, { label: 'Home place' });
  const push = await pushing;
  const headers = { authorization: push.headers().authorization };
  for (let number = 1; number <= 200; number += 1) {
    const updatedAt = new Date(Date.UTC(2020, 0, number)).toISOString();
    const data = { ...push.postDataJSON(), label: `Field ${number}`, updatedAt };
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
  await page.route('**/favorites/*', (route) => route.fulfill(expired), { times: 2 });
  await page.route('**/oauth2/token', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  const refreshed = page.waitForResponse('**/oauth2/token');
  await addNote(page, { label: 'North pasture' });

  expect((await refreshed).status()).toBe(200);
  await expect(favoriteRows(page)).toContainText('Synced', { timeout: 30_000 });
  await expectOnServer(email, 1);
});
