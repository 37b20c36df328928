import { screen } from '@testing-library/react-native';
import { gps } from 'expo-location';
import { refusal } from '../support/fakeReplies';
import { press, renderApp } from '../support/renderApp';
import {
  changeSettings,
  lookupsOf,
  moveTo,
  SEARCH,
  searchText,
  summary,
} from '../support/searching';
import { KANSAS_SECTION } from '../support/sections';

const places = () => screen.getAllByText(/ County, /).map(({ props }) => props.children);

test('the default state orders the places that fit, and picks none', async () => {
  await renderApp();
  changeSettings({ defaultState: 'OK' });
  await searchText('14-12N-5W');
  expect(places()[0]).toBe('Canadian County, Oklahoma');
  expect(screen.queryByTestId('summary')).toBeNull();
});

test('with a fix the nearest place leads, and the list is still there after Back', async () => {
  gps.permission = 'granted';
  await renderApp();
  changeSettings({ defaultState: 'OK' });
  await searchText('NE 14-12-5');
  await moveTo({ lat: 38.87, lon: -97.84 });
  expect(places()[0]).toBe('Ottawa County, Kansas');
  const miles = screen.getAllByText(/ mi away$/).map(({ props }) => parseFloat(props.children));
  expect(miles).toHaveLength(places().length);
  expect(miles).toEqual([...miles].sort((a, b) => a - b));

  await press(/^Ottawa County/);
  expect(summary().getByText('6 12S 5W 14 NE')).toBeOnTheScreen();
  await press('Back');
  expect(screen.getByText(`${miles.length} places fit`)).toBeOnTheScreen();
});

test('the chosen place keeps all that the text says', async () => {
  const server = await renderApp();
  await searchText('The north 40 acres of the SW/4 of 14-12N-5W');
  await press(/^Canadian County/);
  expect(summary().getByText('About 40 acres')).toBeOnTheScreen();
  expect(lookupsOf(server)).toHaveLength(2);
});

test('a choice that fails to open leaves the list up, with the reason', async () => {
  const server = await renderApp();
  await searchText('14-12N-5W');
  server.offline = true;
  await press(/^Canadian County/);
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByText(/^\d places fit/)).toBeOnTheScreen();
});

test('a place that needs a signal says so, and comes last', async () => {
  const server = await renderApp();
  changeSettings({ defaultState: 'MT' });
  const away = { mtrs: '20 12N 5W 14', description: 'Section 14', state: 'MT', needsSignal: true };
  const candidates = [away, KANSAS_SECTION];
  server.onNext(SEARCH, () => refusal(409, 'ambiguous', 'Choose', { candidates }));
  await searchText('14-12-5');
  expect(screen.getAllByLabelText(/: Section 14/).at(-1)).toHaveTextContent(/Needs a signal/);
});
