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
