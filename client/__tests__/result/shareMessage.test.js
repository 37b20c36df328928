import { shareMessage } from '../../src/utils/shareMessage';
import { gridLocator } from '../support/fakeLookups';

const locate = (text) => gridLocator().answer('text', { text }).tracts;
const PLACE = 'Sec 14 T12S R5W, Ottawa County, Kansas';

test.each([
  ['', 'dec'],
  ['NE/4 of', 'dms'],
  ['1350 FNL 1280 FWL', 'dec'],
  ['The north 40 acres of the SW/4 of', 'dec'],
  ['The NE/4, except the west 330 feet, of', 'dms'],
  ['The NW corner of the SE/4 of', 'dec'],
  ['5 acres in the SW/4 of', 'dec'],
])('a share of “%s Sec 14” reads back as the same land (%s)', (land, coordFormat) => {
  const [result] = locate(`${land} ${PLACE}`);
  const { polygon, extent, point, mtrs } = result;
  const readBack = locate(shareMessage(result, { units: 'mi', coordFormat }));
  expect(readBack).toMatchObject([{ polygon, extent, mtrs }]);
  expect(readBack[0].point).toEqual(point);
});

test('inexact land stays marked, with the text’s own acreage', () => {
  const [result] = locate(`5 acres in the SW/4 of ${PLACE}`);
  expect(shareMessage(result, { units: 'mi', coordFormat: 'dec' })).toMatch(
    /^Somewhere inside this land\. Up to 1\d\d acres\. Text says 5 acres$/m,
  );
});
