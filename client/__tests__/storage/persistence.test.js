import { createWorld, HOUR } from '../support/devices';
import { EMAIL } from '../support/fakeServer';
import { ID, notesOf, saveNote } from '../support/favoriteEdits';
import { KANSAS_SECTION } from '../support/sections';

const KEY = `account/user-1/favorites/${ID}`;

let world;
let device;

beforeEach(async () => {
  world = createWorld();
  device = await world.addDevice();
  world.pass(HOUR);
});

const storage = () => device.phone.storage;

test('settings outlast a restart, and carry a version', async () => {
  await device.run((app) => app.useSettingsStore.getState().update({ units: 'km' }));
  await device.restart();
  expect(device.app.useSettingsStore.getState()).toMatchObject({ units: 'km', coordFormat: 'dec' });
  expect(storage().get('account/user-1/settings/units')).toBe('{"version":1,"value":"km"}');
});

test('an older row is migrated as it loads', async () => {
  storage().set('device/trial/size', '{"version":1,"value":3}');
  const store = device.app.createPersistedStore({
    name: 'trial',
    scope: 'device',
    version: 2,
    migrate: (value, fromVersion) => `${value} from ${fromVersion}`,
    isValid: (value) => typeof value === 'string',
  });
  await store.load();
  expect(store.getState()).toEqual({ size: '3 from 1' });
});

describe('a failed write', () => {
  test('is reported, kept in memory, and stored with the next', async () => {
    device.offline = true;
    device.phone.writesFail = true;
    expect(await saveNote(device, 'first')).toBe(false);
    expect(device.health().writeFailed).toBe(true);

    device.phone.writesFail = false;
    expect(await saveNote(device, 'second', 'other')).toBe(true);
    expect(device.health().writeFailed).toBe(false);
    await device.restart();
    expect(notesOf(device.live())).toEqual(['first', 'second']);
  });

  test('still reaches the server, and comes back after a restart', async () => {
    device.phone.writesFail = true;
    await saveNote(device, 'gate');
    await device.sync();
    device.phone.writesFail = false;
    await device.restart();
    await device.sync();
    expect(notesOf(device.live())).toEqual(['gate']);
  });

  test('outlasts signing out and in', async () => {
    device.offline = true;
    device.phone.writesFail = true;
    await saveNote(device, 'gate');
    await device.run((app) => app.signOut());
    device.offline = false;
    await device.signIn();
    expect(notesOf(world.saved())).toEqual(['gate']);
  });
});

test('storage that cannot be read stops the launch and is left alone', async () => {
  await saveNote(device, 'gate');
  const before = new Map(storage());
  device.phone.readsFail = true;
  await device.restart();
  await device.sync();
  expect(device.phase()).toBe('unreadable');
  expect(storage()).toEqual(before);

  device.phone.readsFail = false;
  await device.run((app) => app.launch());
  expect(notesOf(device.live())).toEqual(['gate']);
});

test.each(['{"version":1,"val', 'null', '{"version":1,"value":{"id":"favorite-1"}}'])(
  'the damaged row %s is set aside, and comes back from the server',
  async (damaged) => {
    await saveNote(device, 'gate');
    await saveNote(device, 'intact', 'other');
    await device.sync();
    storage().set(KEY, damaged);
    await device.restart();
    expect(device.health().foundDamagedData).toBe(true);
    expect(notesOf(device.live())).toEqual(['intact']);

    await device.sync();
    await device.restart();
    expect(device.health().foundDamagedData).toBe(false);
    expect(notesOf(device.live())).toEqual(['gate', 'intact']);
    expect([...storage().values()]).toContain(damaged);
  },
);

test("a newer version's row is reported and never overwritten", async () => {
  await saveNote(device, 'gate');
  const newer = '{"version":3,"value":{"shape":"unknown"}}';
  storage().set(KEY, newer);
  await device.restart();
  await device.sync();
  expect(await saveNote(device, 'edited')).toBe(false);
  expect(device.health().foundNewerData).toBe(true);
  expect(storage().get(KEY)).toBe(newer);
});

test("5,000 large favourites sync in pages and fit Android's limits", async () => {
  const ring = Array.from({ length: 65 }, (_, index) => [-97.8445123 + index, 39.0090123]);
  const result = { ...KANSAS_SECTION, polygon: { type: 'Polygon', coordinates: [ring] } };
  const content = { label: 'é'.repeat(60), note: '½'.repeat(2000), result };
  const updatedAt = new Date(world.time).toISOString();
  for (let index = 0; index < 5000; index += 1) {
    world.server.accountOf(EMAIL).favorites.save(`id-${index}`, { ...content, updatedAt });
  }
  await device.sync();
  await device.restart();
  expect(device.live()).toHaveLength(5000);

  const sizes = [...storage()].map((entry) => Buffer.byteLength(entry.join()));
  expect(Math.max(...sizes)).toBeLessThan(10_000);
  // The build raises the ceiling to 512 MB; see the native configuration's test.
  expect(sizes.reduce((total, size) => total + size)).toBeLessThan(40 * 1024 * 1024);
});
