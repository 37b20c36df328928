import { screen } from '@testing-library/react-native';
import { openFavorites, pressText } from '../support/favoriteScreens';
import { press, settle } from '../support/renderApp';
import { searchText } from '../support/searching';
import { KANSAS_SECTION } from '../support/sections';

const ROUGH = { ...KANSAS_SECTION, basis: 'estimated', accuracyM: 5000, centerLat: 39 };

test('a search that finds a saved place better moves it, and says so until that is noted', async () => {
  const { saved } = await openFavorites([{ label: 'Stand', note: 'Gate', result: ROUGH }]);
  await press('Search');
  await searchText(KANSAS_SECTION.mtrs);
  await settle();
  expect(saved()).toMatchObject([{ note: 'Gate', result: { basis: 'surveyed' } }]);
  expect(screen.getByText('Better survey data moved this place 3,280 ft.')).toBeOnTheScreen();

  await pressText('OK');
  expect(screen.queryByText(/moved this place/)).toBeNull();
});

test('a favourite that is opened looks for a better position', async () => {
  await openFavorites([{ label: 'Stand', result: ROUGH }]);
  await pressText('Stand');
  expect(await screen.findByText(/moved this place/)).toBeOnTheScreen();
});

test('a tap on a long note shows all of it', async () => {
  const note = 'Past the second cattle guard. '.repeat(20).trim();
  await openFavorites([{ label: 'Stand', note, result: KANSAS_SECTION }]);
  await pressText('Stand');
  expect(screen.getByText(note)).toHaveProp('numberOfLines', 2);
  await pressText(note);
  expect(screen.getByText(note)).not.toHaveProp('numberOfLines');
});
