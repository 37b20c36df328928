import { HOUR } from '../support/devices';
import { gridLocator } from '../support/fakeLookups';
import { phoneWithPackServer } from '../support/fakePacks';
import { ok } from '../support/fakeReplies';

const KANSAS = { text: 'NE/4 of Sec 20 T20S R10W, Kansas' };
const NEBRASKA = { text: 'Sec 20 T20N R10W, Nebraska' };
const SURVEYED = { tracts: [{ basis: 'surveyed' }] };

let world, shelf, device, run, packOf, fileNames, relaunch, wait;
beforeEach(async () => {
  ({ world, shelf, device, run, packOf, fileNames, relaunch, wait } = await phoneWithPackServer());
  await run((app) => app.downloadPack('KS'));
  world.server.requests.length = 0;
});

const ask = (route, params) => run((app) => app.ask(route, params));
const served = (route, params) => JSON.parse(JSON.stringify(gridLocator().answer(route, params)));
const lookups = () => world.server.requests.filter(({ line }) => !line.endsWith('/packs'));
function setSignal(isConnected) {
  device.offline = !isConnected;
  device.phone.isConnected = isConnected;
}
const storedPack = () => [...device.phone.files.values()][0];

test.each([
  ['text', KANSAS],
  [
    'quarter',
    {
      state: 'KS',
      township: 20,
      townshipDir: 'S',
      range: 10,
      rangeDir: 'W',
      section: 20,
      quarter: 'NE',
    },
  ],
  ['point', { lat: 38.5, lon: -98.5, divisions: true }],
  ['neighbors', { lat: 38.5, lon: -98.5 }],
  ['sections', { bbox: '-98.5,38.5,-98.45,38.55' }],
  ['counties', { bbox: '-99,38,-98,39' }],
])("%s is answered on the phone, with the server's reply", async (route, params) => {
  expect(await ask(route, params)).toEqual(served(route, params));
  expect(lookups()).toEqual([]);
});

test("the phone's refusals are the server's", async () => {
  await expect(ask('text', { text: 'Sec 14 T99S R5W Kansas' })).rejects.toMatchObject({
    name: 'ApiError',
    code: 'section_not_found',
    message: 'Section not found in survey data',
  });
});

test('other land goes to the server, and with no signal names the state that it needs', async () => {
  expect(await ask('text', NEBRASKA)).toEqual(served('text', NEBRASKA));
  expect(lookups()).toHaveLength(1);
  setSignal(false);
  await expect(ask('text', NEBRASKA)).rejects.toMatchObject({ code: 'offline', state: 'NE' });
});

test('two downloads answer one deed together, also once the server has replaced both', async () => {
  const deed = { text: `${KANSAS.text}; and ${NEBRASKA.text}` };
  await run((app) => app.downloadPack('NE'));
  for (const pack of Object.values(shelf.packs)) pack.version += '2';
  await relaunch();
  setSignal(false);
  expect(await ask('text', deed)).toEqual(served('text', deed));

  // Packs of different data never share an answer.
  setSignal(true);
  await run((app) => app.downloadPack('NE'));
  setSignal(false);
  await expect(ask('text', deed)).rejects.toMatchObject({ code: 'offline' });
  for (const one of [KANSAS, NEBRASKA]) expect(await ask('text', one)).toEqual(served('text', one));
});

test('an estimate gives way to the survey that the server has gained, while there is a signal', async () => {
  shelf.packs.KS.version = 'surveyed';
  world.server.onNext(/lookup/, () => ok(SURVEYED));
  expect(await ask('text', KANSAS)).toEqual(SURVEYED);
  setSignal(false);
  expect(await ask('text', KANSAS)).toEqual(served('text', KANSAS));
});

test('a signal too weak to carry anything holds up only the first estimate, and briefly', async () => {
  world.holdReply(/packs/);
  let first;
  await run((app) => void app.ask('text', KANSAS).then((reply) => (first = reply)));
  await wait(400);
  expect(first).toEqual(served('text', KANSAS));
  expect(await ask('text', KANSAS)).toEqual(first);
});

test('with no signal, the map gets the lines that the phone has', async () => {
  setSignal(false);
  const { features } = await ask('townships', { bbox: '-98.5,39.75,-98,41' });
  expect(features.map(({ properties }) => properties.township)).toContain('1S 8W');
});

test('with no signal, a batch is answered row by row', async () => {
  setSignal(false);
  const { answers } = await ask('batch', { queries: [KANSAS, NEBRASKA] });
  expect(answers).toEqual([
    served('text', KANSAS),
    { error: { code: 'offline', message: "You're offline" } },
  ]);
});

test('72 hours without a check, or a lapsed account, locks the packs too', async () => {
  setSignal(false);
  world.pass(71 * HOUR);
  expect(await ask('text', KANSAS)).toHaveProperty('tracts');
  world.pass(2 * HOUR);
  await expect(ask('text', KANSAS)).rejects.toMatchObject({ code: 'offline' });

  setSignal(true);
  world.server.paymentRequired = true;
  await run((app) => app.AccessService.refresh());
  await expect(ask('text', KANSAS)).rejects.toMatchObject({ code: 'subscription_required' });
});

test.each([
  ['damaged', 2000, /Kansas is damaged/, 0],
  ['newer', 8, /Update the app/, 1],
])(
  'a stored pack found to be %s says so, and the server answers',
  async (problem, at, words, kept) => {
    storedPack()[at] += 1;
    await relaunch();
    expect(await ask('text', KANSAS)).toEqual(served('text', KANSAS));
    expect(lookups().at(-1).line).toBe('POST /lookup/text');
    expect(packOf('KS')).toEqual({ problem });
    expect(device.app.useToastStore.getState().toast.message).toMatch(words);
    expect(fileNames()).toHaveLength(kept);
  },
);

test('a removed pack answers no more', async () => {
  await ask('text', KANSAS);
  await run((app) => app.removePack('KS'));
  setSignal(false);
  await expect(ask('text', KANSAS)).rejects.toMatchObject({ code: 'offline' });
  expect(fileNames()).toEqual([]);
});
