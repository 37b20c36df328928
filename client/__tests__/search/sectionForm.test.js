import { fireEvent, screen, within } from '@testing-library/react-native';
import { useSettingsStore } from '../../src/stores/settingsStore';
import { press, renderApp } from '../support/renderApp';
import {
  changeSettings,
  choose,
  field,
  lookupsOf,
  pressSearch,
  searchButton,
  type,
} from '../support/searching';

async function fillKansasSection() {
  await choose('State', 'Kansas');
  await type('Township', '12');
  await type('Range', '5');
  await press('West');
  await type('Section', '14');
}

test('Kansas fills in its meridian and direction, is remembered, and finds the section', async () => {
  const server = await renderApp();
  await fillKansasSection();
  expect(screen.getByLabelText('Meridian: 6th P.M.')).toBeDisabled();
  expect(screen.getByLabelText('South')).toBeChecked();
  expect(useSettingsStore.getState().lastState).toBe('KS');

  await pressSearch();
  expect(lookupsOf(server)).toMatchObject([
    {
      line: 'GET /lookup/section',
      params: {
        state: 'KS',
        meridianCode: 6,
        township: 12,
        townshipDir: 'S',
        range: 5,
        rangeDir: 'W',
        section: 14,
      },
    },
  ]);
  expect(screen.getByText('39.009000, -97.844500')).toBeOnTheScreen();
});

test('a section out of range is named inline until it is corrected', async () => {
  await renderApp();
  await fillKansasSection();
  for (const section of ['37', '0', '1.5', '1e1']) {
    await type('Section', section);
    expect(screen.getByText('Section must be a whole number from 1 to 36')).toBeOnTheScreen();
    expect(searchButton()).toBeDisabled();
  }
  await type('Section', '36');
  expect(screen.queryByText(/must be a whole number/)).toBeNull();
  expect(searchButton()).toBeEnabled();
});

test('the keyboard’s own Search key sends nothing from an unfinished form', async () => {
  const server = await renderApp();
  await type('Section', '14');
  fireEvent(field('Section'), 'submitEditing');
  expect(screen.getByText(/Still needed: the state, the meridian, the township/)).toBeOnTheScreen();
  expect(lookupsOf(server)).toEqual([]);
});

test('a state with several meridians offers only its own, and picks none', async () => {
  await renderApp();
  await choose('State', 'Oklahoma');
  await press('Meridian: not chosen');
  const list = within(screen.getAllByLabelText('Meridian').at(-1));
  expect(list.getAllByRole('radio')).toHaveLength(2);
  expect(list.getByText('Cimarron Meridian')).toBeOnTheScreen();
});

test('a direction that the state does not have is pointed out, not changed', async () => {
  await renderApp();
  await press('North');
  await choose('State', 'Kansas');
  expect(screen.getByLabelText('North')).toBeChecked();
  expect(screen.getByText(/Townships here are all South/)).toBeOnTheScreen();
});

test('Quarter needs a quarter, and sends the two levels the right way round', async () => {
  const server = await renderApp();
  await fillKansasSection();
  await press('Quarter');
  expect(searchButton()).toBeDisabled();

  fireEvent.press(screen.getAllByLabelText('NE')[0]);
  fireEvent.press(screen.getAllByLabelText('SW')[1]);
  expect(screen.getByText('SW¼ of NE¼ of Section 14')).toBeOnTheScreen();
  await pressSearch();
  expect(lookupsOf(server)[0]).toMatchObject({
    line: 'GET /lookup/quarter',
    params: { section: 14, quarter: 'NE', quarterQuarter: 'SW' },
  });
});

test('a quarter chosen earlier is not sent from Section mode', async () => {
  const server = await renderApp();
  await fillKansasSection();
  await press('Quarter');
  fireEvent.press(screen.getAllByLabelText('NE')[0]);
  fireEvent.press(screen.getByRole('radio', { name: 'Section' }));
  await pressSearch();
  expect(lookupsOf(server)[0].params.quarter).toBeUndefined();
});

test('a new default state fills an empty form, but not one in use', async () => {
  await renderApp();
  changeSettings({ defaultState: 'ND' });
  expect(screen.getByLabelText('State: North Dakota')).toBeOnTheScreen();
  await type('Township', '154');
  changeSettings({ defaultState: 'MT' });
  expect(screen.getByLabelText('State: North Dakota')).toBeOnTheScreen();
});
