import { makeTract } from '@land-locator/plss';
import { sketchOfResult, sketchOfTract } from '../../src/utils/sectionSketch';
import { KANSAS_QUARTER, KANSAS_SECTION } from '../support/sections';

test('a footage call is dotted from the lines that it names', () => {
  const footage = [
    { feet: 1320, from: 'N' },
    { feet: 660, from: 'W' },
  ];
  expect(sketchOfTract(makeTract({ footage })).spot).toEqual({ east: 0.125, north: 0.75 });
});

test('a lot is shaded where its outline lies, and nowhere without its section’s', () => {
  const lot = { ...KANSAS_QUARTER, tract: makeTract({ lots: [1] }) };
  expect(sketchOfResult(lot).boxes).toEqual([]);

  const { boxes } = sketchOfResult(lot, [KANSAS_SECTION.polygon.coordinates]);
  expect(boxes.every(({ west, east }) => west === 0.5 && east === 1)).toBe(true);
  expect([boxes[0].south, boxes.at(-1).north]).toEqual([0.5, 1]);
});
