import { button, createAccount, expect, runCli } from './support/index.js';

export const choice = (page, name) => page.getByRole('radio', { name, exact: true });

export const input = (page, name) => page.getByRole('textbox', { name, exact: true });

export const summary = (page) => page.getByTestId('summary').filter({ visible: true });

/** What the backend's own command line says of a description. */
export const locate = async (text) => JSON.parse(await runCli('locate', text, '--json'));

export const centerOf = (result) =>
  `${result.centerLat.toFixed(6)}, ${result.centerLon.toFixed(6)}`;

export async function startIn(page, mode) {
  await createAccount(page);
  await choice(page, mode).click();
}

export async function searchText(page, text) {
  await startIn(page, 'MTRS');
  await input(page, 'Land description').fill(text);
  await button(page, 'Search').click();
}

/** Waits out the shield against double taps. The mouse's own moves and clicks do not. */
export const tapsAreHeard = (page) => expect(page.getByTestId('tap-shield')).toHaveCount(0);

export async function openResult(page, text) {
  await searchText(page, text);
  await expect(button(page, 'Navigate')).toBeInViewport({ ratio: 1 });
  await tapsAreHeard(page);
}

/** Waits until all of `upper` lies above `lower`, since a sheet or a map may still be moving. */
export const expectAbove = (upper, lower) =>
  expect(async () => {
    const [{ y, height }, below] = [await upper.boundingBox(), await lower.boundingBox()];
    expect(y + height).toBeLessThanOrEqual(below.y);
  }).toPass({ timeout: 15_000 });
