import { createWorld, HOUR } from '../support/devices';
import { notesOf } from '../support/favoriteEdits';
import { realServerForAllTests } from '../support/realServer';
import { KANSAS_QUARTER, KANSAS_SECTION, NEBRASKA_SECTION } from '../support/sections';

const createServer = realServerForAllTests();

let accounts = 0;
let world;
let email;

beforeEach(() => {
  world = createWorld({ createServer });
  email = `restored-${++accounts}@example.com`;
});

const save = (device, result, note) => device.run((app) => app.saveFavorite({ result, note }));
const backUp = () => world.server.control('backUp', 'backup');
const restore = () => world.server.control('restore', 'backup');
const notesOnServer = async () => notesOf((await world.addDevice({ email })).live());

test('what the server lost is sent again, even once others have written past the cursor', async () => {
  const [phone, tablet] = [await world.addDevice({ email }), await world.addDevice({ email })];
  await save(phone, KANSAS_SECTION, 'old');
  await backUp();
  await save(phone, KANSAS_SECTION, 'new');
  await save(phone, KANSAS_QUARTER, 'lost');
  await restore();
  for (const note of ['one', 'two', 'three']) await save(tablet, NEBRASKA_SECTION, note);

  await phone.sync();
  expect(notesOf(phone.live())).toEqual(['lost', 'new', 'three']);
  expect(await notesOnServer()).toEqual(['lost', 'new', 'three']);
});

test.each([
  ['the sign-in', () => world.addDevice({ email })],
  ['the whole account', () => {}],
])('a restore that loses %s loses no place', async (_lost, beforeBackup) => {
  await beforeBackup();
  await backUp();
  const phone = await world.addDevice({ email });
  await save(phone, KANSAS_SECTION, 'gate');
  await restore();
  world.pass(HOUR);
  await phone.sync();
  expect(phone.phase()).toBe('signedOut');

  await phone.signIn(email);
  expect(await notesOnServer()).toEqual(['gate']);
});

test('5,000 places, and their undoing, reach the server in a few requests', async () => {
  const phone = await world.addDevice({ email });
  const wells = Array.from({ length: 5000 }, (_, index) => ({
    result: KANSAS_SECTION,
    label: `Well ${index}`,
  }));
  const { added, undo } = await phone.run((app) => app.saveMany(wells, { list: 'Route' }));
  expect(added).toBe(5000);
  const tablet = await world.addDevice({ email });
  expect(tablet.live().filter(({ list }) => list === 'Route')).toHaveLength(5000);
  expect(await tablet.run((app) => app.saveMany(wells))).toMatchObject({ added: 0 });

  await phone.run(undo);
  await tablet.sync();
  expect(tablet.live()).toEqual([]);
  expect(world.server.requests.length).toBeLessThan(100);
});
