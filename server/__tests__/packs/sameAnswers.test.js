import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { BeyondPacks, createPackLocator, openPack, PACK_EXTRAS } from '#locator';
import { boundsOf, containsPoint, formatMtrs, LocatorError, STATES } from '#plss';
import { intersect } from '../../../locator/src/geometry/clip.js';
import { fullSizeCounties, SectionRow } from '../../../tools/full-size/generate.js';
import { loadBoundaries, loadGrid } from '../../src/builtIn/builtIn.js';
import { createLookupService } from '../../src/services/lookup.js';
import { updateStore } from '../../src/survey/store/update.js';
import { fileOf } from '../support/packs.js';
import { surveyFolder } from '../support/surveyRows.js';

const SEED = Number(process.env.SEED ?? 14);
const RUNS = Number(process.env.RUNS ?? 150);

const boundaries = loadBoundaries();
const grid = loadGrid(boundaries);
const COUNTIES = [...new Set(boundaries.counties.map(({ name }) => name))];

const around = ([lon, lat], reach) => [lon - reach, lat - reach, lon + reach, lat + reach];
const namesakeAt = (meridian) =>
  grid.findSections({
    meridian,
    township: 12,
    townshipDir: 'N',
    range: 5,
    rangeDir: 'W',
    section: 14,
  })[0].polygons[0][0][0];

// Where Kansas meets Nebraska and Colorado, and Oklahoma; where a river parts Nebraska from Iowa;
// a line that cuts sections; and the three townships named 12N 5W.
const AREAS = [
  around([-102.05, 40], 0.12),
  around([-98, 37], 0.08),
  around([-95.9, 41.2], 0.06),
  around([-104.05, 41], 0.06),
  ...[6, 17, 20].map((meridian) => around(namesakeAt(meridian), 0.05)),
];
const RECORDS = AREAS.flatMap((area) => grid.sectionsIn(area, Infinity));

/** Survey rows for a grid section: a piece for each of its states, and forties in most. */
function rowsOf({ tract, polygons, states }) {
  return states.flatMap((state) => {
    const row = new SectionRow({ tract: { ...tract, state }, polygons });
    const { PLSSID, FRSTDIVID } = row;
    const piece = (land) => (states.length > 1 ? intersect(land, boundaries.states[state]) : land);
    const forties = tract.section % 7 === 0 ? [] : row.forties;
    return [
      { PLSSID, FRSTDIVID, polygons: piece(row.polygons) },
      ...forties.map(({ label, polygons: land }) => ({
        SECDIVID: FRSTDIVID + (label === 'NENE' ? 'L1' : `A${label}`),
        polygons: piece(land),
      })),
    ].filter((each) => each.polygons.length > 0);
  });
}

const record = fc.constantFrom(...RECORDS);
const share = fc.integer({ min: -100, max: 1100 }).map((thousandths) => thousandths / 1000);
const point = fc.tuple(record, share, share).map(([{ polygons }, east, north]) => {
  const box = boundsOf(polygons);
  return { lon: box[0] + (box[2] - box[0]) * east, lat: box[1] + (box[3] - box[1]) * north };
});
const land = fc.constantFrom(
  '',
  'NE/4 of',
  'SW/4 NW/4 of',
  'N/2 and Lot 1 of',
  'the north 40 acres of the SE/4 of',
  'W/2 less the west 330 feet of',
  '660 FNL 1980 FEL',
  'part of the SW/4 of',
);

/** A tract in words, with any of its meridian, directions, county and state left out. */
const wording = fc
  .tuple(
    record,
    land,
    fc.array(fc.nat(3), { minLength: 5, maxLength: 5 }),
    fc.constantFrom(...COUNTIES),
  )
  .map(([{ tract, states, polygons }, words, dice, anyCounty]) => {
    const [lon, lat] = polygons[0][0][0];
    const near = boundaries.counties.find((county) => containsPoint(county.polygons, lon, lat));
    const county = [near?.name, anyCounty][dice[3]];
    const township = `T${tract.township}${dice[0] ? tract.townshipDir : ''}`;
    const range = `R${tract.range}${dice[1] ? tract.rangeDir : ''}`;
    return [
      `${words} Section ${tract.section}, ${township} ${range}`,
      dice[2] === 0 && tract.meridian === 6 && '6th P.M.',
      county && `${county} County`,
      dice[4] === 0 && STATES[states[0]].name,
    ]
      .filter(Boolean)
      .join(', ');
  });

const bbox = (reach) => point.map(({ lon, lat }) => around([lon, lat], reach).join());
const state = fc.option(fc.constantFrom('KS', 'NE', 'OK'), { nil: undefined, freq: 2 });
const question = fc.oneof(
  { weight: 4, arbitrary: fc.tuple(fc.constant('text'), fc.record({ text: wording, state })) },
  fc.tuple(
    fc.constant('text'),
    fc.record({
      text: fc.array(wording, { minLength: 2, maxLength: 3 }).map((all) => all.join('; and ')),
    }),
  ),
  fc.tuple(fc.constant('mtrs'), fc.record({ q: wording })),
  fc.tuple(
    fc.constant('mtrs'),
    record.map(({ tract }) => ({ q: formatMtrs(tract) })),
  ),
  {
    weight: 4,
    arbitrary: fc.tuple(
      fc.constant('point'),
      point.map((at) => ({ ...at, divisions: true })),
    ),
  },
  fc.tuple(fc.constant('neighbors'), point),
  fc.tuple(fc.constant('sections'), fc.record({ bbox: bbox(0.02), quarterLines: fc.boolean() })),
  fc.tuple(fc.constantFrom('townships', 'counties'), fc.record({ bbox: bbox(0.05) })),
);

function outcomeOf(locator, route, params) {
  try {
    return JSON.parse(JSON.stringify(locator.answer(route, params)));
  } catch (error) {
    if (error instanceof BeyondPacks) return { beyond: error.state ?? true };
    if (error instanceof LocatorError) return JSON.parse(JSON.stringify(error));
    throw error;
  }
}

/** A choice that needs a signal is the server's, but may not know its county and centre. */
function expectSameChoices(phones, servers) {
  expect(phones).toHaveLength(servers.length);
  return phones.map((choice, index) => {
    if (!choice.needsSignal) return choice;
    const { mtrs, description, choice: token } = servers[index];
    expect([choice.mtrs, choice.description, choice.choice]).toEqual([mtrs, description, token]);
    return servers[index];
  });
}

const WORLDS = [
  ['the grid alone', { allowsEstimates: true }],
  ['some surveyed states', { allowsEstimates: true, complete: ['KS', 'IA'], isImported: true }],
  [
    'production',
    {
      allowsEstimates: false,
      complete: ['KS', 'NE', 'OK'],
      isImported: true,
      hasFineCounties: true,
    },
  ],
];

describe.each(WORLDS)(
  'with %s',
  (_name, { allowsEstimates, complete, isImported, hasFineCounties }) => {
    let folder;
    let server;
    let bytes;
    const phoneWith = (states) =>
      createPackLocator(states.map((code) => openPack(fileOf(bytes[code]))));

    beforeAll(async () => {
      folder = surveyFolder();
      const { dataDir } = folder;
      // Montana is left to the grid.
      const rows = RECORDS.filter(({ states }) => states[0] !== 'MT').flatMap(rowsOf);
      if (isImported) await folder.importRows(rows, { complete });
      if (hasFineCounties) updateStore(dataDir, { counties: fullSizeCounties() });
      server = createLookupService({ dataDir, allowsEstimates });
      const packs = await server.packs.list();
      bytes = Object.fromEntries(packs.map((pack) => [pack.state, readFileSync(pack.file)]));
    }, 120_000);

    afterAll(async () => {
      await server.close();
      folder.remove();
    });

    test.each([[['KS']], [['NE', 'OK']]])(
      '%j answers as the server does, and for all its own land',
      (states) => {
        const phone = phoneWith(states);
        let answered = 0;
        const isSame = fc.property(question, ([route, params]) => {
          const [phones, servers] = [phone, server].map((locator) =>
            outcomeOf(locator, route, params),
          );
          const isOwnLand = (servers.tracts ?? [servers]).every((result) =>
            states.includes(result.state),
          );
          // Without the grid, a pack cannot tell its section from an uninstalled neighbour's namesake.
          const needsGrid =
            !allowsEstimates && phones.beyond in STATES && !complete.includes(phones.beyond);
          expect(Boolean(phones.beyond) && isOwnLand && !needsGrid).toBe(false);
          if (phones.beyond) return;
          answered += 1;
          const replies = [phones, ...(phones.tracts ?? [])];
          [servers, ...(servers.tracts ?? [])].forEach(({ error }, index) => {
            const own = replies[index]?.error;
            if (own?.candidates)
              own.candidates = expectSameChoices(own.candidates, error.candidates);
          });
          expect(phones).toEqual(servers);
        });
        fc.assert(isSame, { seed: SEED, numRuns: RUNS });
        expect(answered).toBeGreaterThan(RUNS / 4);
      },
    );

    test('with only Oklahoma, the other places of 14-12N-5W are offered as needing a signal', () => {
      const phone = phoneWith(['OK']);
      const text = '14-12N-5W';
      const { candidates } = outcomeOf(phone, 'text', { text }).error;
      const marks = Object.fromEntries(
        candidates.map((one) => [one.state, Boolean(one.needsSignal)]),
      );
      expect(marks).toEqual({ OK: false, NE: true, MT: true });
      for (const { choice, needsSignal, state: beyond } of candidates) {
        const expected = needsSignal ? { beyond } : outcomeOf(server, 'text', { text, choice });
        expect(outcomeOf(phone, 'text', { text, choice })).toEqual(expected);
      }
      expect(outcomeOf(phone, 'text', { text: `${text} Canadian County` }).tracts[0].state).toBe(
        'OK',
      );
    });

    test('a deed that reaches into another state needs that state too', () => {
      const text = 'Sec 14 T12N R5W Oklahoma; and Sec 15 T12N R5W Nebraska';
      expect(() => phoneWith(['OK']).answer('text', { text })).toThrow(
        expect.objectContaining({ name: 'BeyondPacks', state: 'NE' }),
      );
      expect(outcomeOf(phoneWith(['OK', 'NE']), 'text', { text }).tracts).toHaveLength(2);
    });

    test('a map that reaches beyond a pack can have the part within it', () => {
      const params = { bbox: '-102.2,39.9,-101.9,40.6', quarterLines: true };
      const phone = phoneWith(['KS']);
      expect(outcomeOf(phone, 'sections', params)).toEqual({ beyond: true });
      for (const route of ['sections', 'townships']) {
        const states = phone
          .overlayInPart(route, params)
          .features.map(({ properties }) => properties.state);
        expect(states).toContain('KS');
      }
    });

    test('the grid is carried only where estimates are allowed', () => {
      expect(Boolean(openPack(fileOf(bytes.KS)).tables.extras.get(PACK_EXTRAS.grid))).toBe(
        allowsEstimates,
      );
    });
  },
);
