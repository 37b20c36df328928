import { parseDescription } from '../../src/index.js';
import { refusalOf, rows } from './readings.js';

const REFUSED = rows(`
  Northeast Quarter (NW/4) of Sec 14 T12N R5W => “Northeast Quarter (NW/4)”
  Section Fourteen (15), T12N R5W => “Fourteen (15)”
  Sec 14 T12N R5W T13N R5W => “T12N R5W”
  Sec 14 T12N R5W 5th PM 6th PM => “5th PM”
  Sec 14 T12N R5W Kansas Nebraska => “Kansas”
  Sec 14 T12N R5W Wyoming => “Wyoming”
  Sec 14 T12N R5W Boise Meridian => “Boise Meridian”
  Sec 14 T12S R5W 5th PM Kansas => The Fifth Principal Meridian is not used in Kansas, which has the Sixth Principal Meridian (6)
  NW NW NW NW NW 14-12N-5W => “NW NW NW NW NW”
  Sec 14 T212N R5W => “T212N”
  9 12N 5W 14 => “9 12N 5W 14”
  Sec 14 T12N R1oW => “1oW”
  31.5, -99.2 => Outside supported states
  39.1, 100.2 => missing its minus sign
  https://www.google.com/maps/@47.8025,-103.2875,15z => no single pin
  Sec 14 T12W R5N => “T12W”
  WY060010N0700W0SN300 => “WY060010N0700W0SN300”
  Townships 12 and 13 North, Range 5 West, Section 1 => “Townships 12”
  Sec 1 T12N-13N R5W => “T12N”
  Sec 14 T7N R3W Washington => “Washington”
  Sec 14 T36N R1E New Mexico => “New Mexico”
  Sec 14 T12N R5W 3rd PM => “3rd PM”
  Sec 14 T12.3N R5W => “T12”
  Sec 0 T12N R5W => “Sec 0”
  Sec 14 T1 2N R5W => “T1”
  141505W => “141505W”
  hello => “hello”
  Sections 4-1 T12N R5W => “Sections 4-1”
  94-152-97 => “94-152-97”
  6 12N 5W 0 => “0”
  6 0N 5W 14 => “0N”
  6 12N 5W 1400 => “1400”
  6 12N 5N 14 => “12N”
  6 12E 5W 14 => “6 12E”
`);

function expectRefusal(text, words) {
  expect(refusalOf(parseDescription, text)).toMatchObject({
    code: 'invalid_query',
    message: expect.stringContaining(words),
  });
}

test.each(REFUSED)('%j is refused, naming %s', (text, words) => expectRefusal(text, words));

test.each([[''], ['  \n'], [undefined], [null], [['6 12N 5W 14']]])(
  '%j asks for a description',
  (text) => expectRefusal(text, 'Enter a land description'),
);

test('20,000 characters are read, and 20,001 refused', () => {
  expect(parseDescription('6 12N 5W 14'.padEnd(20_000)).tracts).toHaveLength(1);
  expectRefusal('6 12N 5W 14'.padEnd(20_001), 'over 20000 characters');
});

test('500 tracts are read, and 501 refused', () => {
  const townships = Array.from({ length: 20 }, (_, index) => `Secs 1-25 T${index + 1}N R1W`);
  expect(parseDescription(townships.join('; ')).tracts).toHaveLength(500);
  expectRefusal(`${townships.join('; ')}; Sec 1 T1N R2W`, 'more than 500 tracts');
});
