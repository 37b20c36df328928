import { centerOf, choice, input, locate, summary } from './search.helpers.js';
import { button, createAccount, expect, favoriteRows, openTab, test } from './support/index.js';

test.use({ viewport: { width: 360, height: 640 } });

const DEED = `Township 12 South, Range 5 West, Ottawa County, Kansas
  Section 14: NE/4, except the NE/4 NE/4
  Section 15: S/2`;

const row = (page, state) => page.getByTestId(`pack-${state}`);

async function openDownloads(page) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^Offline states/ }).click();
}

async function download(page, name, state) {
  await openDownloads(page);
  await button(page, `Download ${name}`).dblclick();
  await expect(row(page, state)).toContainText('Works offline', { timeout: 60_000 });
}

/** A phone has its app installed, so the web build's own files still load. */
async function restartWithNoSignal(page, context) {
  await context.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await page.route('**/*', (route) =>
    ['xhr', 'fetch'].includes(route.request().resourceType()) ? route.abort() : route.fallback(),
  );
  await page.reload();
}

async function search(page, text) {
  await choice(page, 'MTRS').click();
  await input(page, 'Land description').fill(text);
  await button(page, 'Search').click();
}

test('with Kansas downloaded and no signal, land is found, saved and driven to', async ({
  page,
  context,
  outsideRequests,
}) => {
  const underfoot = await locate('6 12S 5W 23');
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({
    latitude: underfoot.centerLat,
    longitude: underfoot.centerLon,
    accuracy: 6,
  });
  await createAccount(page);
  await download(page, 'Kansas', 'KS');
  await restartWithNoSignal(page, context);

  await search(page, DEED);
  await expect(summary(page).getByText('2 tracts')).toBeInViewport();
  await button(page, 'Back').click();

  await choice(page, 'Current location').click();
  await button(page, 'Use my location').click();
  await expect(summary(page).getByText('6 12S 5W 23', { exact: true })).toBeInViewport();
  await button(page, 'Back').click();

  await choice(page, 'Map').click();
  await expect(page.getByText(/^6 12S 5W 23,/)).toBeVisible();
  await expect(page.getByText('22', { exact: true })).toBeAttached();
  await button(page, 'Use this point').click();
  await choice(summary(page), 'Centre').click();
  await button(page, 'Favourite').click();
  await button(page, 'Navigate').click();
  await expect.poll(() => outsideRequests.length).toBeGreaterThan(0);
  const destination = new URL(outsideRequests[0]).searchParams.get('destination');
  expect(destination).toBe(centerOf(underfoot).replace(' ', ''));

  await page.reload();
  await openTab(page, 'Favourites');
  await expect(favoriteRows(page)).toHaveCount(1);
});

test('a download that is cut midway resumes, even after a restart', async ({ page }) => {
  const ranges = [];
  let isCut = true;
  await page.route('**/packs/KS', (route) => {
    const { range } = route.request().headers();
    if (isCut && ranges.length > 0) return route.abort();
    ranges.push(range);
    return route.fallback();
  });
  await createAccount(page);
  await openDownloads(page);
  await button(page, 'Download Kansas').click();
  await expect(row(page, 'KS')).toContainText('Waiting for a signal', { timeout: 60_000 });

  await page.reload();
  await openDownloads(page);
  await expect(row(page, 'KS').getByRole('progressbar')).not.toHaveAttribute('aria-valuenow', '0');
  await expect(button(page, 'Resume Kansas')).toBeVisible();
  isCut = false;
  await button(page, 'Resume Kansas').click();
  await expect(row(page, 'KS')).toContainText('Works offline');
  expect(ranges.filter((range) => range.startsWith('bytes=0-'))).toHaveLength(1);

  await button(page, 'Remove Kansas').click();
  await button(page, 'Remove').click();
  await expect(button(page, 'Download Kansas')).toBeVisible();
});

test('with only Oklahoma, the other places of a name are still offered', async ({
  page,
  context,
}) => {
  await createAccount(page);
  await download(page, 'Oklahoma', 'OK');
  await restartWithNoSignal(page, context);
  await search(page, '14-12N-5W');
  await expect(page.getByText(/Needs a signal/)).toHaveCount(2);

  await page.getByRole('button', { name: /Nebraska/ }).click();
  await expect(page.getByText("You're offline")).toBeVisible();
  await button(page, 'Close').click();

  await search(page, '6 12N 5W 14');
  await button(page, 'Download Nebraska to search with no signal').click();
  await button(page, 'Download Nebraska').click();
  await expect(row(page, 'NE')).toContainText('Waiting for a signal');
});
