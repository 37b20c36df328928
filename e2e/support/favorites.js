import { expect } from '@playwright/test';
import { button, openTab } from './accounts.js';

export const KANSAS_SECTION = '6 12S 5W 14';
export const EMPTY_LIST = 'No saved locations yet — search and tap the star.';

export const favoriteRows = (page) => page.getByTestId(/^favorite-/);

export const syncedMark = (page) => favoriteRows(page).getByLabel('Synced');

export async function openResult(page, text) {
  await openTab(page, 'Search');
  await page.getByRole('radio', { name: 'MTRS' }).click();
  await page.getByLabel('Land description').fill(text);
  await button(page, 'Search').click();
  await expect(button(page, 'Navigate')).toBeVisible();
}

/** From an open Result. Ends on Favourites. */
export async function addNote(page, { label, note = '' }) {
  await button(page, 'Add note').click();
  await page.getByLabel('Label', { exact: true }).fill(label);
  await page.getByLabel('Note', { exact: true }).fill(note);
  await button(page, 'Save').click();
  await expect(button(page, 'Remove favourite')).toBeVisible();
  await button(page, 'Back').click();
  await openTab(page, 'Favourites');
}

export async function saveSyncedFavorite(page, content) {
  await openResult(page, KANSAS_SECTION);
  await addNote(page, content);
  await expect(syncedMark(page)).toBeVisible();
}

/** Drags a row to the left with a finger. */
export async function swipeLeft(page, row) {
  const { x, y, width, height } = await row.boundingBox();
  const browser = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    browser.send('Input.dispatchTouchEvent', { type, touchPoints });
  const at = (share) => ({ x: x + width * share, y: y + height / 2 });
  await touch('touchStart', at(0.8));
  for (let share = 0.75; share > 0.15; share -= 0.05) await touch('touchMove', at(share));
  await touch('touchEnd');
}
