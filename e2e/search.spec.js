import {
  centerOf,
  choice,
  expectAbove,
  input,
  locate,
  startIn,
  summary,
} from './search.helpers.js';
import { button, expect, test } from './support/index.js';

async function fillKansas(page, section) {
  await button(page, 'State: not chosen').click();
  await choice(page, 'Kansas').click();
  await input(page, 'Township').fill('12');
  await input(page, 'Range').fill('5');
  await choice(page, 'West').click();
  await expect(input(page, 'Section')).toBeFocused();
  await page.keyboard.type(section);
}

test('check 2: a section search shows the county, centre, MTRS and polygon', async ({ page }) => {
  await startIn(page, 'Section');
  await fillKansas(page, '14');
  await expect(button(page, 'Meridian: 6th P.M.')).toBeVisible();
  await expect(choice(page, 'South')).toBeChecked();
  await button(page, 'Search').click();

  await expect(page.getByText('Ottawa County, Kansas')).toBeInViewport();
  await expect(summary(page).getByText('6 12S 5W 14')).toBeInViewport();
  await expect(summary(page).getByText(centerOf(await locate('6 12S 5W 14')))).toBeInViewport();
  await expect(summary(page).getByText(/Estimated position/)).toBeInViewport();
  await expect(page.locator('.estimate-radius')).toBeVisible();

  const land = page.locator('.land-outline');
  await expectAbove(land, button(page, 'Show details'));
  expect((await land.boundingBox()).height).toBeGreaterThan(100);
});

test('check 3: section 37 shows an inline error and disables Search', async ({ page }) => {
  await startIn(page, 'Section');
  await fillKansas(page, '37');
  await expect(page.getByRole('alert')).toHaveText('Section must be a whole number from 1 to 36');
  await expect(button(page, 'Search')).toBeDisabled();
  await input(page, 'Section').fill('36');
  await expect(button(page, 'Search')).toBeEnabled();
});

test('check 4: a point in Texas is outside the supported states', async ({ page }) => {
  await startIn(page, 'Lat/Long');
  for (const [lat, lon] of [
    ['35.2', '-101.8'],
    ['30.27', '-97.74'],
  ]) {
    await input(page, 'Latitude').fill(lat);
    await input(page, 'Longitude').fill(lon);
    await expect(page.getByRole('alert')).toBeHidden();
    await button(page, 'Search').click();
    await expect(page.getByRole('alert')).toHaveText('Outside supported states');
  }
});

test('check 5: an MTRS previews its quarter, and Result shows that quarter’s centre', async ({
  page,
}) => {
  await startIn(page, 'MTRS');
  await input(page, 'Land description').pressSequentially('6-12n-5w-14 ne');
  await expect(page.getByTestId('preview')).toContainText('NE¼ of Section 14');
  await page.keyboard.press('Enter');

  const [quarter, section] = await Promise.all(['6 12N 5W 14 NE', '6 12N 5W 14'].map(locate));
  await expect(summary(page).getByText(centerOf(quarter))).toBeInViewport();
  expect(quarter.centerLat).toBeGreaterThan(section.centerLat + 0.003);
  expect(quarter.centerLon).toBeGreaterThan(section.centerLon + 0.004);
});

test('a quarter-quarter is found from the Quarter form, on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await startIn(page, 'Quarter');
  const group = (name) => page.getByRole('radiogroup', { name, exact: true });
  await expect(choice(group('Quarter'), 'SE')).toBeInViewport({ ratio: 1 });
  await fillKansas(page, '14');
  await choice(group('Quarter'), 'NE').click();
  await choice(group('Quarter-quarter (optional)'), 'SW').click();
  await button(page, 'Search').click();
  await expect(summary(page).getByText('6 12S 5W 14 SWNE')).toBeVisible();
});

test('a pasted deed is read, and its exception is seen before Navigate', async ({
  page,
  context,
}) => {
  const deed = `The Northeast Quarter (NE¼) of Section Fourteen (14), Township Twelve (12)
South, Range Five (5) West of the 6th P.M., Ottawa County, Kansas, except the railroad right of way`;
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await startIn(page, 'MTRS');
  await page.evaluate((text) => navigator.clipboard.writeText(text), deed);
  await button(page, 'Paste').click();
  await expect(page.getByTestId('preview')).toContainText(
    'Township 12 South, Range 5 West, 6th P.M.',
  );
  await button(page, 'Search').click();

  await expect(summary(page).getByText('6 12S 5W 14 NE')).toBeInViewport();
  await expect(summary(page).getByText(/except/i)).toBeInViewport({ ratio: 1 });
  await button(page, 'Back').click();
  await expect(input(page, 'Land description')).toHaveValue(deed);
});

test('an ambiguous description offers its places by county', async ({ page }) => {
  await startIn(page, 'MTRS');
  await input(page, 'Land description').fill('14-12N-5W');
  await button(page, 'Search').click();

  const choices = page.getByRole('dialog');
  await expect(choices.getByRole('button', { name: /County, Nebraska/ })).toBeVisible();
  await choices.getByRole('button', { name: /Canadian County, Oklahoma/ }).click();
  await expect(summary(page).getByText('17 12N 5W 14')).toBeInViewport();
});

test('Current location shows its accuracy and finds the land underfoot', async ({
  page,
  context,
}) => {
  const { centerLat, centerLon } = await locate('6 12S 5W 14 SWNE');
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: centerLat, longitude: centerLon, accuracy: 12 });
  await startIn(page, 'Current location');
  await expect(page.getByText('Accurate to 12 m')).toBeVisible();
  await button(page, 'Use my location').click();

  await expect(summary(page).getByText('6 12S 5W 14')).toBeInViewport();
  await expect(summary(page).getByText('You are on this land')).toBeVisible();
  await choice(summary(page), 'Forty').click();
  await expect(summary(page).getByText('6 12S 5W 14 SWNE')).toBeInViewport();
});
