import { centerOf, choice, expectAbove, locate, openResult, summary } from './search.helpers.js';
import { button, expect, test } from './support/index.js';

const KANSAS = '6 12S 5W 14';
const WICHITA = { latitude: 37.6872, longitude: -97.3301 };

/** Worked out with vectors, so that it shares no formula with the app. */
function referenceCourse(from, { centerLat, centerLon }) {
  const { sin, cos, PI } = Math;
  const [lat, lon, toLat, toLon] = [from.latitude, from.longitude, centerLat, centerLon].map(
    (degrees) => (degrees * PI) / 180,
  );
  const target = [cos(toLat) * cos(toLon), cos(toLat) * sin(toLon), sin(toLat)];
  const along = (...axis) => axis.reduce((sum, part, index) => sum + part * target[index], 0);
  const up = along(cos(lat) * cos(lon), cos(lat) * sin(lon), sin(lat));
  const east = along(-sin(lon), cos(lon), 0);
  const north = along(-sin(lat) * cos(lon), -sin(lat) * sin(lon), cos(lat));
  return {
    miles: (Math.acos(up) * 6371008) / 1609.344,
    bearing: ((Math.atan2(east, north) * 180) / PI + 360) % 360,
  };
}

test('check 6: without location, Result has no distance and Current location offers settings', async ({
  page,
  context,
}) => {
  await context.grantPermissions([]);
  await openResult(page, KANSAS);
  await expect(page.getByText('Ottawa County, Kansas')).toBeVisible();
  await expect(page.getByTestId('distance-and-bearing')).toHaveCount(0);

  await button(page, 'Back').click();
  await choice(page, 'Current location').click();
  await expect(page.getByText('Location is off for this app')).toBeVisible();
  await button(page, 'Open settings').click();
  await expect(page.getByText(/Allow location in the site settings/)).toBeVisible();
});

test('check 7: distance and bearing match a reference within 0.5%', async ({ page, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation(WICHITA);
  await openResult(page, KANSAS);
  const land = await locate(KANSAS);

  const course = page.getByTestId('distance-and-bearing');
  const [, miles, bearing] = /([\d.]+) mi(\d+)° NNW/.exec(await course.textContent());
  const reference = referenceCourse(WICHITA, land);
  expect(Math.abs(miles / reference.miles - 1)).toBeLessThan(0.005);
  expect(Math.abs(bearing / reference.bearing - 1)).toBeLessThan(0.005);

  await context.setGeolocation({ latitude: land.centerLat, longitude: land.centerLon });
  await expect(course).toContainText('You are on this land');
});

test('check 11: Navigate opens driving directions to the centre', async ({
  page,
  outsideRequests,
}) => {
  await openResult(page, KANSAS);
  await button(page, 'Navigate').dblclick();

  await expect.poll(() => outsideRequests.length).toBeGreaterThan(0);
  const { origin, pathname, searchParams } = new URL(outsideRequests[0]);
  expect(origin + pathname).toBe('https://www.google.com/maps/dir/');
  expect(searchParams.get('destination')).toBe(centerOf(await locate(KANSAS)).replace(' ', ''));
  expect(searchParams.get('travelmode')).toBe('driving');
  await expect(summary(page)).toBeVisible();
  expect(outsideRequests.filter((url) => url.includes('/maps/dir/'))).toHaveLength(1);
});

test('the details view copies its facts and opens neighbouring land', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openResult(page, `${KANSAS} NE`);
  await button(page, 'Show details').click();
  await expect(page.getByText(/not a legal survey/)).toBeVisible();
  await button(page, 'Copy legal wording').click();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    'The Northeast Quarter of Section 14, Township 12 South, Range 5 West, Sixth Principal Meridian, Ottawa County, Kansas',
  );
  await expect(page.getByRole('button', { name: /^Navigate to the \w+ corner$/ })).toHaveCount(4);

  await button(page, 'Open section 23').click();
  await expect(summary(page).getByText('6 12S 5W 23')).toBeInViewport();
  await button(page, 'Show details').click();
  await button(page, 'Open the SW quarter').click();
  await expect(summary(page).getByText('6 12S 5W 23 SW')).toBeInViewport();
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await expect(summary(page).getByText('6 12S 5W 14 NE')).toBeVisible();
});

test('a tap on the map opens that section', async ({ page }) => {
  await openResult(page, KANSAS);
  await expect(page.getByText('13', { exact: true })).toBeVisible();
  const { x, y, width, height } = await page.locator('.land-outline').boundingBox();
  await page.mouse.click(x + width * 1.3, y + height / 2);
  await expect(summary(page).getByText('6 12S 5W 13')).toBeInViewport();
});

test('on a small phone, two cautions leave the land and Navigate in view', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openResult(page, 'Part of the NE/4 of Sec 14 T12S R5W, Kansas, lying north of the creek');
  await expect(
    summary(page)
      .getByText(/north of the creek/)
      .last(),
  ).toBeInViewport({ ratio: 1 });
  const land = page.locator('.within-outline');
  await expectAbove(land, button(page, 'Show details'));
  expect((await land.boundingBox()).height).toBeGreaterThan(40);

  await button(page, 'Show details').click();
  await expect(button(page, 'Navigate')).toBeInViewport({ ratio: 1 });
});

test('where the sheet cannot hold everything, the chips give way to the coordinates', async ({
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 470 });
  await openResult(page, 'Part of the NE/4 of Sec 14 T12S R5W, Kansas, lying north of the creek');
  const coordinates = summary(page).getByText(/^39\.\d+, -97/);
  await expectAbove(coordinates, button(page, 'Navigate'));
  await expectAbove(coordinates, summary(page).getByText(/^Up to/));
});

test('the sheet is dragged up to its details, and tapped back down', async ({ page }) => {
  await openResult(page, KANSAS);
  await button(page, 'Show details').hover();
  await page.mouse.down();
  await page.mouse.move(195, 120, { steps: 12 });
  await page.mouse.up();
  await expect(page.getByText('Legal wording')).toBeInViewport();

  await button(page, 'Copy southeast corner').scrollIntoViewIfNeeded();
  await button(page, 'Hide details').click();
  await expect(button(page, 'Navigate')).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('Legal wording')).toBeHidden();
  await expect(summary(page).getByText(/Estimated position/)).toBeInViewport({ ratio: 1 });
});

test('framing the user and the land does not tell the backend where the user is', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation(WICHITA);
  const boxes = [];
  page.on('request', (request) => boxes.push(new URL(request.url()).searchParams.get('bbox')));
  await openResult(page, KANSAS);
  await button(page, 'Show me and the land').click();
  await expect(page.getByText('Saline', { exact: true })).toBeVisible();

  const [aroundLand, ...others] = boxes.filter(Boolean);
  expect(Number(aroundLand.split(',')[1])).toBeGreaterThan(38.9);
  // County lines are asked for in whole degrees.
  expect(others.join()).toMatch(/^[-\d,]+$/);
});
