import { screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import Papa from 'papaparse';
import { EXPORT_FORMATS } from '../../src/utils/export/exportFormats';
import { openFavorites } from '../support/favoriteScreens';
import { phone } from '../support/phone';
import { press } from '../support/renderApp';
import { KANSAS_SECTION, NEBRASKA_QUARTER } from '../support/sections';

const WELL = { label: 'Well 2', note: 'Lease "A", north\nside', result: NEBRASKA_QUARTER };

const rowsOf = (csv) => Papa.parse(csv, { header: true }).data;
const csvRowOf = (favorite) => rowsOf(EXPORT_FORMATS.csv.render([favorite]))[0];

async function exportAs(format) {
  await press('Export');
  await press(format);
  const [uri, options] = shareAsync.mock.lastCall;
  return { uri, options, text: phone.files.get(uri) };
}

test('a lapsed user shares a CSV file, as often as they like', async () => {
  await openFavorites([WELL], { lapsed: true });
  await exportAs('CSV');
  const { uri, options, text } = await exportAs('CSV');
  expect(shareAsync).toHaveBeenCalledTimes(2);
  expect(uri).toBe('file:///cache/exports/favourites.csv');
  expect(options).toEqual({ mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  expect(rowsOf(text)).toMatchObject([
    { note: WELL.note, longitude: '-97.848825', basis: 'estimated', accuracy_m: '180' },
  ]);
});

test('GeoJSON holds each outline, with estimates marked', async () => {
  await openFavorites([{ label: '=Home', result: KANSAS_SECTION }, WELL]);
  const { features } = JSON.parse((await exportAs('GeoJSON')).text);
  expect(features).toMatchObject([
    { geometry: NEBRASKA_QUARTER.polygon, properties: { basis: 'estimated', accuracy_m: 180 } },
    { geometry: KANSAS_SECTION.polygon, properties: { label: '=Home', basis: 'surveyed' } },
  ]);
});

test('a file that cannot be written is reported', async () => {
  await openFavorites([WELL]);
  phone.writesFail = true;
  await press('Export');
  await press('CSV');
  expect(screen.getByText(/The file could not be written/)).toBeOnTheScreen();
  expect(shareAsync).not.toHaveBeenCalled();
});

test.each(['=1+1', '+1', '-1', '@A1', '\t=1', ' =1', '=1\n+2'])('%j stays text in CSV', (text) => {
  expect(csvRowOf({ ...WELL, label: text, note: text })).toMatchObject({
    label: `'${text}`,
    note: `'${text}`,
  });
});

test('a footage call exports its called point, where Navigate goes', () => {
  const tract = { ...KANSAS_SECTION.tract, footage: [{ feet: 330, from: 'N' }] };
  const result = { ...KANSAS_SECTION, tract, point: { lat: 39.015, lon: -97.85 } };
  expect(csvRowOf({ ...WELL, result })).toMatchObject({ latitude: '39.015', longitude: '-97.85' });
});

describe.each(Object.keys(EXPORT_FORMATS))('%s', (format) => {
  const render = (favorite) => EXPORT_FORMATS[format].render([{ ...WELL, ...favorite }]);

  test('says when land is estimated, or only held by its outline', () => {
    const text = render({ result: { ...NEBRASKA_QUARTER, extent: 'within' } });
    expect(text).toMatch(
      'Estimated position, usually within 180 m. The land lies somewhere inside',
    );
    expect(render({ result: KANSAS_SECTION })).not.toMatch(/Estimated|somewhere/);
  });

  test('holds a place that was stored with only its centre', () => {
    const result = { description: 'Old', centerLat: 39.25, centerLon: -97.75 };
    expect(render({ result })).toMatch('-97.75');
  });
});

test("users' text stays text in KML and GPX", () => {
  const favorite = { ...WELL, label: 'A & <b>\u0007', note: '<img src=x>' };
  const [kml, gpx] = ['kml', 'gpx'].map((format) => EXPORT_FORMATS[format].render([favorite]));
  expect(kml).toMatch('<name>A &#x26; &#x3C;b></name>');
  expect(kml).toMatch('&#x26;lt;img src=x></description>');
  expect(gpx).toMatch('<name>A &amp; &lt;b&gt;</name>');
});
