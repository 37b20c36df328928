import { screen, within } from '@testing-library/react-native';
import { gps, requestForegroundPermissionsAsync } from 'expo-location';
import { renderApp } from '../support/renderApp';
import { changeSettings, moveTo, openResult, pullSheetUp } from '../support/searching';
import { KANSAS_SECTION, NEBRASKA_SECTION } from '../support/sections';

const course = () => screen.queryByTestId('distance-and-bearing');

async function open(result, permission = 'granted') {
  gps.permission = permission;
  const server = await renderApp();
  await openResult(server, result);
  return server;
}

test('Result does not wait for a fix, and then follows the user', async () => {
  await open(KANSAS_SECTION);
  expect(screen.getByLabelText('Navigate')).toBeEnabled();
  expect(course()).toBeNull();

  await moveTo({ lat: 38.009, lon: -97.8445 });
  expect(course()).toHaveTextContent(/69\.1 mi0° N/);
  changeSettings({ units: 'km' });
  await moveTo({ lat: 39.059, lon: -97.8445 });
  expect(course()).toHaveTextContent(/5\.56 km180° S/);
  await moveTo({ lat: 39.01, lon: -97.845 });
  expect(course()).toHaveTextContent(/You are on this land/);
});

test('just inside an estimated line, it does not claim that the user is on the land', async () => {
  await open(NEBRASKA_SECTION);
  await moveTo({ lat: 41.017, lon: -97.8535 });
  expect(course()).toHaveTextContent(/You are on or near this land/);
});

test('someone who refused location is not asked again', async () => {
  await open(KANSAS_SECTION, 'denied');
  expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  expect(course()).toBeNull();
});

test('the estimate and every notice are at the first stop, and the details wait', async () => {
  const notices = ['Lot 3 is not in the survey data; showing the section', 'Another notice'];
  await open({ ...NEBRASKA_SECTION, notices });
  for (const text of ['Estimated position, usually within 600 ft', ...notices]) {
    expect(within(screen.getByTestId('summary')).getByText(text)).toBeOnTheScreen();
  }
  expect(screen.queryByText('Legal wording')).toBeNull();
});

test.each([
  [{ basis: 'surveyed' }, /^Taken from the Bureau/],
  [{ basis: 'computed' }, /^Worked out by dividing/],
  [{ basis: 'estimated', accuracyM: 30 }, /^Estimated from .* within 100 ft/],
])('the details put %j in plain words', async (basis, words) => {
  await open({ ...KANSAS_SECTION, ...basis, counties: ['Ottawa', 'Lincoln'] });
  await pullSheetUp();
  expect(screen.getByText(words)).toHaveTextContent(/This is not a legal survey/);
  expect(screen.getByText('Ottawa and Lincoln')).toBeOnTheScreen();
  expect(screen.getByText('Sixth Principal Meridian')).toBeOnTheScreen();
});

test.each([
  ['at the destination', { lat: 39.009, lon: -97.8445 }, 5, /^You are here/],
  ['with a rough fix nearby', { lat: 39.0093, lon: -97.8445 }, 3000, /^Within 1\.88 mi/],
])('%s there is no bearing', async (_name, point, accuracy, words) => {
  await open(KANSAS_SECTION);
  await moveTo(point, { accuracy });
  expect(course()).toHaveTextContent(words);
  expect(course()).not.toHaveTextContent(/°/);
});

test('a rough fix further off gives its margin', async () => {
  await open(KANSAS_SECTION);
  await moveTo({ lat: 39.059, lon: -97.8445 }, { accuracy: 3000 });
  expect(course()).toHaveTextContent(/3\.45 mi ± 1\.86 mi180° S/);
});

test('three-sided land lists three corners', async () => {
  const [southwest, southeast, northeast] = KANSAS_SECTION.polygon.coordinates[0];
  const coordinates = [[southwest, southeast, northeast, southwest]];
  await open({ ...KANSAS_SECTION, polygon: { type: 'Polygon', coordinates } });
  await pullSheetUp();
  expect(screen.getAllByLabelText(/^Navigate to the \w+ corner$/)).toHaveLength(3);
});

test('a place with only a description and a centre opens as a pin', async () => {
  await open({ description: 'North well', centerLat: 39.009, centerLon: -97.8445 });
  await moveTo({ lat: 38.009, lon: -97.8445 });
  await pullSheetUp();
  expect(screen.getByLabelText('North well')).toBeOnTheScreen();
  expect(course()).toHaveTextContent(/69\.1 mi/);
  expect(screen.queryByText(/undefined|NaN|Corners/)).toBeNull();
});
