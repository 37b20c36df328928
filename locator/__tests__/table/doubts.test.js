import { lines, locator, readTable } from './readTable.js';

const centerOf = (text) => {
  const { centerLat, centerLon } = locator.locateText(text);
  return `${centerLat},${centerLon}`;
};

describe('the order of quarter columns', () => {
  const HEADER = 'Sec,Twp,Rng,State,Q1,Q2';
  const FULL = `${HEADER}\n14,12S,5W,KS,NE,SW\n15,12S,5W,KS,NE,NE`;

  test('is asked when nothing shows it, except where it makes no difference', async () => {
    const { places, rows } = await readTable(FULL);
    expect(places).toEqual(['invalid_query', 'KS 6 12S 5W 15 NENE']);
    expect(rows[0].answer.error.message).toBe('Say whether Q1 or Q2 is the largest quarter.');
  });

  test.each([
    ['largest-first', 'SWNE'],
    ['smallest-first', 'NESW'],
  ])('can be given as %s', async (quarterOrder, parts) => {
    const { places, notices } = await readTable(FULL, { quarterOrder });
    expect([places[0], notices[0]]).toEqual([`KS 6 12S 5W 14 ${parts}`, []]);
  });

  test.each(['SWNE', 'NESW'])('is settled by coordinates in the %s', async (parts) => {
    const row = `14,12S,5W,KS,NE,SW,${centerOf(`6 12S 5W 14 ${parts}`)}`;
    const { places, notices } = await readTable(`${HEADER},Lat,Lon\n${row}`);
    expect([places, notices]).toEqual([[`KS 6 12S 5W 14 ${parts}`], [[]]]);
  });

  test('is settled by blanks on the left', async () => {
    const { places, notices } = await readTable(`${FULL}\n16,12S,5W,KS,,SE`);
    expect([places[0], notices[0]]).toEqual(['KS 6 12S 5W 14 NESW', []]);
  });

  test('is only suggested by blanks on the right, so each row says how it was read', async () => {
    const { places, notices } = await readTable(`${FULL}\n16,12S,5W,KS,SE,`);
    expect(places[0]).toBe('KS 6 12S 5W 14 SWNE');
    expect(notices).toEqual([['Read the quarter columns as SW of NE'], [], []]);
  });

  test('within one cell is turned round by coordinates', async () => {
    const rows = [14, 15, 16].map((at) => `${at},12S,5W,NE SW,${centerOf(`6 12S 5W ${at} SWNE`)}`);
    const { places } = await readTable(['Sec,Twp,Rng,Qtrs,Lat,Lon', ...rows].join('\n'));
    expect(places[0]).toBe('KS 6 12S 5W 14 SWNE');
  });
});

describe('a code for a direction', () => {
  // Range 1 East and Range 1 West are both beside Jefferson County.
  const NEAR_THE_MERIDIAN = 'Sec,Twp,Rng,RngDir,County,State\n6,2,1,1,Jefferson,NE';

  test('is learned from the rows that a county settles', async () => {
    const settled = [1, 2, 3].map((section) => `${section},2,9,1.0,Pawnee,NE`);
    const { places, plan } = await readTable([NEAR_THE_MERIDIAN, ...settled].join('\n'));
    expect(plan.codes.rangeDir).toEqual({ 1: 'E' });
    expect(places.slice(0, 2)).toEqual(['NE 6 2N 1E 6', 'NE 6 2N 9E 1']);
  });

  test('may be 0', async () => {
    const text = 'Sec,Twp,Rng,RngDir,State\n6,2,9,0,NE\n6,2,9,1,NE';
    const { places } = await readTable(text, { codes: { rangeDir: { 0: 'W', 1: 'E' } } });
    expect(places).toEqual(['NE 6 2N 9W 6', 'NE 6 2N 9E 6']);
  });

  test('is otherwise asked', async () => {
    const text = 'Sec,Twp,Rng,RngDir,State\n6,2,9,2,NE';
    expect(await readTable(text)).toMatchObject({
      places: ['ambiguous'],
      plan: { codes: { rangeDir: { 2: null } } },
    });
    const { places } = await readTable(text, { codes: { rangeDir: { 2: 'W' } } });
    expect(places).toEqual(['NE 6 2N 9W 6']);
  });
});

describe('a missing state', () => {
  const TIED = 'Sec,Twp,Rng\n9,16N,7W';

  test('is asked', async () => {
    const { places, plan } = await readTable(TIED);
    expect([places, plan.needsState, plan.likelyState]).toEqual([['ambiguous'], true, null]);
  });

  test('is that of the other rows, with a notice, if they leave only one', async () => {
    const { places, notices } = await readTable(`${TIED}\n1,16N,45W\n2,16N,45W\n3,16N,45W`);
    expect(places[0]).toBe('NE 6 16N 7W 9');
    expect(notices[0]).toEqual(["Taken to be in Nebraska, like the table's other rows"]);
  });
});

test('coordinates on the land are its point, and others are flagged', async () => {
  const { results, notices } = await readTable(lines`
    Legal,Lat,Lon,State
    14-12S-5W,39.0091,-97.8448,KS
    14-12S-5W,39.2,-97.8448,KS
    14-12S-5W,0,0,KS`);
  expect(results.map(({ point }) => point?.lat)).toEqual([39.0091, undefined, undefined]);
  expect(notices).toEqual([[], [expect.stringMatching(/coordinates/)], []]);
});

test.each([
  ['Sec,Twp,Rng,QQ\n14,12S,5W,9', /code “9” in QQ/, 'KS 6 12S 5W 14'],
  ['Sec,Twp,Rng,Subsection\n14,12S,5W,ABCDAB', /6 levels/, 'KS 6 12S 5W 14 SESWNWNE'],
])('land that cannot be drawn is held by what can: %j', async (text, notice, place) => {
  const { places, results, notices } = await readTable(text, { state: 'KS' });
  expect([places[0], results[0].extent, notices[0]]).toEqual([
    place,
    'within',
    [expect.stringMatching(notice)],
  ]);
});

test("a description's own state stays when its part comes from another column", async () => {
  const { places } = await readTable('Location,Qtr\n"9-16N-7W, Oklahoma",NE');
  expect(places).toEqual(['OK 17 16N 7W 9 NE']);
});

test('a description that its columns contradict is flagged', async () => {
  const { notices } = await readTable('Legal,Sec,Twp,Rng,St\nNE 14-12S-5W,15,12S,5W,KS');
  expect(notices).toEqual([['The section column says 15, but the description was used']]);
});

test('a bad row fails alone, with its number and the reason', async () => {
  const { rows } = await readTable(lines`
    Name,Sec,Twp,Rng,State
    A,14,12S,5W,KS

    B,x,12S,5W,KS
    C,14,12W,5W,KS
    D,14,12S,5W,WY
    Total,,,,
    E,15,12S,5W,KS`);
  expect(rows.map(({ number, answer }) => [number, answer.error?.message])).toEqual([
    [2, undefined],
    [4, '“x” is not a section.'],
    [5, '“12W” is not a township.'],
    [6, '“WY” is outside the supported states.'],
    [7, 'This row names no land.'],
    [8, undefined],
  ]);
});

test('a label that is too long is kept whole in the note', async () => {
  const name = 'The long pasture '.repeat(5).trim();
  const { rows } = await readTable(`Name,Legal,Comments\n${name},6 12S 5W 14,Gate 4`);
  expect(rows[0].words.note).toBe(`${name}\nGate 4`);
});
