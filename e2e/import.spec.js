import { parse } from 'csv-parse/sync';
import { asWorkbook, wellTable } from '../tools/bench/wellTable.js';
import { exportAs, openTable } from './import.helpers.js';
import { button, createAccount, expect, favoriteRows, test } from './support/index.js';

const WELLS = wellTable(
  Array.from({ length: 150 }, (_, at) => ({
    q: `6 ${11 + Math.floor(at / 36)}S 5W ${1 + (at % 36)}`,
    state: 'KS',
  })),
);

const finish = (page) => button(page, 'Done').click();

/** Runs in the page, whose XML parser is independent of the libraries that wrote the file. */
function readXml([text, tag]) {
  const xml = new DOMParser().parseFromString(text, 'application/xml');
  if (xml.querySelector('parsererror')) throw new Error(xml.documentElement.textContent);
  const textOf = (place, name) => place.querySelector(name)?.textContent;
  return [...xml.querySelectorAll(tag)].map((place) => ({
    name: textOf(place, 'name'),
    words: textOf(place, 'description, desc'),
    at:
      textOf(place, 'Point coordinates') ??
      `${place.getAttribute('lon')},${place.getAttribute('lat')}`,
  }));
}

test('150 wells come in from a workbook, show on the map, and go out as that list', async ({
  page,
}) => {
  await createAccount(page);
  await openTable(page, 'Home.csv', 'Name,Legal\nHome,6 12N 5W 14');
  await button(page, 'Import 1 row').click();
  await finish(page);

  await openTable(page, 'Route 9.xlsx', await asWorkbook(WELLS));
  await expect(page.getByText(/Row 2 · Well 1/)).toBeVisible();
  await button(page, 'Import 150 rows').dblclick();
  await expect(page.getByText('150 places added')).toBeVisible();
  await finish(page);
  await expect(favoriteRows(page).first()).toContainText('Well');

  await button(page, 'Show all on a map').click();
  await expect(page.locator('.leaflet-marker-icon [role="button"]').first()).toBeVisible();
  await button(page, 'Back').click();

  const csv = await exportAs(page, 'CSV');
  const rows = parse(csv.text, { columns: true, bom: true });
  expect([csv.name, rows.length]).toEqual(['Route-9.csv', 150]);
  const places = rows.map(({ label, longitude, latitude }) => ({
    name: label,
    words: expect.stringMatching(/^Estimated position/),
    at: `${longitude},${latitude}`,
  }));
  for (const [format, tag] of Object.entries({ KML: 'Placemark', GPX: 'wpt' })) {
    const { text } = await exportAs(page, format);
    expect(await page.evaluate(readXml, [text, tag])).toEqual(places);
  }
  const { features } = JSON.parse((await exportAs(page, 'GeoJSON')).text);
  expect(features.map(({ geometry }) => geometry.type)).toEqual(rows.map(() => 'Polygon'));

  await openTable(page, csv.name, csv.text);
  await button(page, 'Import 150 rows').click();
  await expect(page.getByText('0 places added')).toBeVisible();
  await expect(page.getByText('150 places already saved')).toBeVisible();
});

test('an import waits out a lost signal, and a failed row is fixed in place', async ({
  page,
  context,
}) => {
  await createAccount(page);
  await openTable(page, 'Leases.csv', 'Lease,Sec,Twp,Rng,St\nA,14,12S,5W,KS\nB,15,12S,5X,KS');
  await expect(page.getByText('“5X” is not a range.')).toBeVisible();
  await context.setOffline(true);
  await button(page, 'Import 2 rows').click();
  await expect(page.getByText("You're offline")).toBeVisible();
  await context.setOffline(false);
  await button(page, 'Retry').click();

  await expect(page.getByText('1 row to fix')).toBeVisible();
  await page.getByLabel('Description in row 3').fill('15-12S-5W');
  await button(page, 'Try row 3 again').click();
  await expect(page.getByText('2 places added')).toBeVisible();
  await finish(page);
  await expect(favoriteRows(page)).toHaveCount(2);
  await button(page, 'Undo').click();
  await expect(favoriteRows(page)).toHaveCount(0);
});
