import { createRequire } from 'node:module';
import { parseDescription, STATES } from '../../src/index.js';
import { COUNTY_NAMES } from '../../src/parser/words/countyNames.js';

const atlas = createRequire(import.meta.url)('us-atlas/counties-10m.json');

describe.each(Object.entries(STATES))('%s', (state, { name: stateName, fips }) => {
  const names = atlas.objects.counties.geometries
    .filter((county) => county.id.startsWith(fips))
    .map((county) => county.properties.name);

  test('has the counties of us-atlas', () => {
    expect(COUNTY_NAMES[state]).toEqual([...names].sort());
  });

  test('has each county recognised, before or after the land', () => {
    for (const name of names) {
      const texts = [
        `SW/4 Sec 14 T12N R5W, ${name} County, ${stateName}`,
        `${name} co ${stateName} sw 14-12n-5w`.toLowerCase(),
      ];
      for (const text of texts) {
        expect({ text, ...parseDescription(text) }).toMatchObject({
          text,
          tracts: [{ state, meridian: null, section: 14, parts: ['SW'] }],
          counties: [name],
          notices: [],
        });
      }
    }
  });
});
