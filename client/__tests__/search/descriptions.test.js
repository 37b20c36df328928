import { parseDescription } from '@land-locator/plss';
import { screen, within } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { refusal } from '../support/fakeReplies';
import { press, renderApp } from '../support/renderApp';
import {
  changeSettings,
  field,
  lookupsOf,
  searchButton,
  searchText,
  type,
} from '../support/searching';
import { KANSAS_QUARTER, KANSAS_SECTION, NEBRASKA_SECTION } from '../support/sections';

const preview = () => within(screen.getByTestId('preview'));

const offer = (server, code, results) =>
  server.onNext(/GET \/lookup/, () =>
    refusal(409, code, 'Choose', {
      candidates: results.map(({ mtrs, description, state, county }) => ({
        mtrs,
        description,
        state,
        county,
      })),
    }),
  );

async function typeDescription(text) {
  const server = await renderApp();
  await press('MTRS');
  await type('Land description', text);
  return server;
}

test('the preview spells the reading out and shades the part', async () => {
  await typeDescription('6-12n-5w-14 ne');
  expect(
    preview().getByLabelText('NE¼ of Section 14, Township 12 North, Range 5 West, 6th P.M.'),
  ).toBeOnTheScreen();
  expect(preview().getByTestId('shaded-land')).toHaveStyle({
    left: '50%',
    bottom: '50%',
    width: '50%',
    height: '50%',
  });
});

test('the preview stresses Section 6 where an MTRS may be unfinished', async () => {
  await typeDescription('6-12N-5W');
  expect(preview().getByText(/Read as Section 6\. If 6 is the meridian/)).toBeOnTheScreen();
  for (const text of ['6-12N-5W-14', '14-12N-5W', 'Sec 6 T12N R5W']) {
    await type('Land description', text);
    expect(preview().queryByText(/is the meridian/)).toBeNull();
  }
});

test('what is missing is named, and Search waits for it', async () => {
  await typeDescription('T12N R5W');
  expect(preview().getByText('Add the section.')).toBeOnTheScreen();
  expect(searchButton()).toBeDisabled();
});

test('an over-long paste is refused whole, not cut short', async () => {
  await typeDescription('');
  const deed = `6 12S 5W 14 ${'and so on '.repeat(200)}end`;
  Clipboard.getStringAsync.mockResolvedValueOnce(deed);
  await press('Paste');
  expect(await screen.findByText(/2,?000/)).toBeOnTheScreen();
  expect(field('Land description').props.value).toBe(deed);
  expect(searchButton()).toBeDisabled();
});

test('every example reads cleanly', async () => {
  await typeDescription('');
  for (const { props } of screen.getAllByLabelText(/^Example: /)) {
    const { tracts, notices } = parseDescription(props.accessibilityLabel.replace('Example: ', ''));
    expect([tracts.length, notices]).toEqual([1, []]);
  }
  await press(/^Example: 6 12S/);
  expect(searchButton()).toBeEnabled();
});

test('coordinates in the MTRS field are searched as a point', async () => {
  const server = await renderApp();
  await searchText('39.01, -97.84');
  expect(lookupsOf(server)).toMatchObject([
    { line: 'GET /lookup/point', params: { lat: 39.01, lon: -97.84 } },
  ]);
});

test('the default state orders the places that fit, and picks none', async () => {
  const server = await renderApp();
  changeSettings({ defaultState: 'NE' });
  offer(server, 'ambiguous', [KANSAS_SECTION, NEBRASKA_SECTION]);
  await searchText('Sec 14 T12 R5W');
  expect(lookupsOf(server)[0].params).toEqual({ q: 'Sec 14 T12 R5W' });
  expect(screen.getAllByText(/ County, /).map(({ props }) => props.children)).toEqual([
    'Hamilton County, Nebraska',
    'Ottawa County, Kansas',
  ]);

  await press(/^Ottawa County/);
  expect(lookupsOf(server)[1].params).toEqual({ q: '6 12S 5W 14', state: 'KS' });
  expect(screen.getByTestId('summary')).toBeOnTheScreen();
});

test('a notice about the text follows the chosen place to its Result', async () => {
  const server = await renderApp();
  const text = 'Part of Sec 14 T12 R5W';
  const [notice] = parseDescription(text).notices;
  offer(server, 'ambiguous', [KANSAS_SECTION, NEBRASKA_SECTION]);
  await searchText(text);
  await press(/^Ottawa County/);
  expect(within(screen.getByTestId('summary')).getByText(notice)).toBeOnTheScreen();
});

test('a choice that fails to open leaves the list up, with the reason', async () => {
  const server = await renderApp();
  offer(server, 'ambiguous', [KANSAS_SECTION, NEBRASKA_SECTION]);
  await searchText('Sec 14 T12 R5W');
  server.offline = true;
  await press(/^Ottawa County/);
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByText('2 places fit')).toBeOnTheScreen();
});

test('each of several tracts opens from the preview', async () => {
  const server = await typeDescription('Sec 14 T12N R5W; NE/4 Sec 14 T12S R5W');
  offer(server, 'several_tracts', [NEBRASKA_SECTION, KANSAS_QUARTER]);
  await press(/^Open NE¼ of Section 14/);
  expect(screen.getByText('39.012625, -97.839825')).toBeOnTheScreen();
});
