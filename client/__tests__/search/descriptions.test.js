import { parseDescription } from '@land-locator/plss';
import { screen, within } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { press, renderApp } from '../support/renderApp';
import { field, lookupsOf, searchButton, searchText, type } from '../support/searching';

const preview = () => within(screen.getByTestId('preview'));

/** `[west, south, east, north]` of the shading, in fractions of the 86 px square. */
function shadedBox() {
  const numbers = preview()
    .getByTestId('shaded-land')
    .props.d.match(/[\d.]+/g);
  const along = (axis) => numbers.filter((_, at) => at % 2 === axis).map((px) => (px - 5) / 86);
  const [east, north] = [along(0), along(1).map((down) => 1 - down)];
  const box = [Math.min(...east), Math.min(...north), Math.max(...east), Math.max(...north)];
  return box.map((side) => Math.abs(Math.round(side * 100 + 0.1) / 100));
}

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
  expect(shadedBox()).toEqual([0.5, 0.5, 1, 1]);
});

test('the preview shades a strip as a strip', async () => {
  await typeDescription('The north 40 acres of the SW/4 of Sec 14 T12S R5W');
  expect(shadedBox()).toEqual([0, 0.38, 0.5, 0.5]);
});

test.each(['6 12S 5W 37', '37-12S-5W'])('the preview doubts %s, once', async (text) => {
  await typeDescription(text);
  expect(preview().getByText(/Check Section 37/)).toBeOnTheScreen();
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
  const deed = `6 12S 5W 14 ${'and so on '.repeat(2000)}end`;
  Clipboard.getStringAsync.mockResolvedValueOnce(deed);
  await press('Paste');
  expect(await screen.findByText(/20,?000/)).toBeOnTheScreen();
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

test.each([
  ['30.27, -97.74', /^Outside supported states/],
  ['35.2, -101.8', /^Outside supported states/],
  ['39.01, 97.84', /minus sign/],
])('the coordinates %s are refused for what is wrong with them', async (text, reason) => {
  await renderApp();
  await searchText(text);
  expect(await screen.findByText(reason)).toBeOnTheScreen();
});

test('a description goes whole, in one request', async () => {
  const server = await renderApp();
  const text = `${'Whereas the grantor conveys as follows. '.repeat(400)} NE/4 Sec 14 T12S R5W, Kansas`;
  await searchText(text);
  expect(lookupsOf(server)).toMatchObject([
    { line: 'POST /lookup/text', body: JSON.stringify({ text }) },
  ]);
  expect(screen.getByText('6 12S 5W 14 NE')).toBeOnTheScreen();
});
