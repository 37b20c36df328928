import { startIn, summary } from './search.helpers.js';
import { button, expect, test } from './support/index.js';

const SECTION_AND_STATE = /^\d+ \d+[NS] \d+[EW] \d+, /;

const aimedAt = (page) => page.getByRole('heading', { name: SECTION_AND_STATE });

test('Map Pick goes from states to townships to sections, and searches the crosshair’s point', async ({
  page,
}) => {
  await startIn(page, 'Map');
  await expect(page.getByText('Zoom in to see sections')).toBeVisible();
  await expect(page.getByText('Kansas', { exact: true }).filter({ visible: true })).toBeVisible();
  for (let step = 0; step < 6; step += 1) await button(page, 'Zoom in').click();
  await expect(page.getByText(/^\d+[NS] \d+[EW]$/).first()).toBeAttached();
  for (let step = 0; step < 2; step += 1) await button(page, 'Zoom in').click();

  const first = await aimedAt(page).textContent();
  await page.getByRole('application', { name: 'Map' }).press('ArrowRight');
  await expect(aimedAt(page)).not.toHaveText(first);

  const [mtrs] = (await aimedAt(page).textContent()).split(',');
  await button(page, 'Use this point').click();
  await expect(summary(page).getByText(mtrs, { exact: true })).toBeInViewport();
});

test('Map Pick opens at the user, and by a state line it names what it will open', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 36.986858, longitude: -97.746641, accuracy: 10 });
  await startIn(page, 'Map');
  await expect(aimedAt(page)).toContainText('Oklahoma');
  const [mtrs] = (await aimedAt(page).textContent()).split(',');
  await button(page, 'Use this point').click();
  await expect(summary(page).getByText(mtrs, { exact: true })).toBeInViewport();
});
