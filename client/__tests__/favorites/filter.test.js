import { filterFavorites } from '../../src/utils/favoriteFilter';
import { listFavorites } from '../../src/utils/favoriteList';
import { KANSAS_QUARTER, KANSAS_SECTION, NEBRASKA_QUARTER } from '../support/sections';

const FAVORITES = [
  { label: "Peña's pasture", note: 'Gate code 4417, by the creeks', result: KANSAS_SECTION },
  { label: 'Well #2', note: '', result: NEBRASKA_QUARTER },
  { label: 'Well 12', note: '', list: 'Monday', result: KANSAS_QUARTER },
  { label: 'Well 120', note: '', result: KANSAS_SECTION },
  { label: 'Pin', note: '', result: { description: 'Home', centerLat: 39, centerLon: -97 } },
];
const [PASTURE, TWO, TWELVE, HUNDRED_TWENTY] = FAVORITES;
const IN_KANSAS = [PASTURE, TWELVE, HUNDRED_TWENTY];

const labelsOf = (favorites) => favorites.map(({ label }) => label);

test.each([
  ['PENAS', [PASTURE]],
  ['peña’s past', [PASTURE]],
  ['Well 12', [TWELVE]],
  ['well 002', [TWO]],
  ['4417', [PASTURE]],
  ['441', []],
  ['monday', [TWELVE]],
  ['hamilton well', [TWO]],
  ['pasture 14', [PASTURE]],
  ['KS', IN_KANSAS],
  ['nebraska', [TWO]],
  ['6-12n-5w', [TWO]],
  ['T12S R5W', IN_KANSAS],
  ['T. 12 S., R. 5 W.', IN_KANSAS],
  ['14-12S-5W', IN_KANSAS],
  ['T12S R6W', []],
  ['NE¼', [TWO, TWELVE]],
  ['NE1/4', [TWO, TWELVE]],
  ['NE/4 Sec. 14, T12S, R5W', [TWELVE]],
  ['The Northeast Quarter of Section Fourteen, Township 12 North, Range 5 West', [TWO]],
  ['all of the NE/4 in 14-12S-5W', [TWELVE]],
  ['Sec. 14, T12S, R5W, Ottawa County, Kansas', IN_KANSAS],
  ['pasture T12S R5W', [PASTURE]],
  ['  ', FAVORITES],
  ['.*[', []],
])('the filter %j', (query, expected) => {
  expect(labelsOf(filterFavorites(FAVORITES, query))).toEqual(labelsOf(expected));
});

test('a number after a word is not taken for a section', () => {
  const wells = ['Well 3', 'Well 14'].map((label) => ({ label, result: KANSAS_SECTION }));
  expect(labelsOf(filterFavorites(wells, 'Well 14'))).toEqual(['Well 14']);
});

test('places that were saved together are listed by title, with numbers in order', () => {
  const updatedAt = '2030-05-01T12:00:00.000Z';
  const wells = ['Well 12', 'Well 2', 'Well 100'].map((label) => ({ label, updatedAt }));
  expect(labelsOf(listFavorites(wells))).toEqual(['Well 2', 'Well 12', 'Well 100']);
});
