import { createWorld, HOUR, YEAR } from '../support/devices';
import { ID, notesOf, PUSH, saveNote } from '../support/favoriteEdits';

const WRONG_CLOCKS = [
  ['far in the future', 10 * YEAR],
  ['an hour fast', HOUR],
  ['far in the past', -40 * YEAR],
];

let world;
let phone;
let tablet;

beforeEach(async () => {
  world = createWorld();
  phone = await world.addDevice();
  await saveNote(phone, 'start');
  tablet = await world.addDevice();
  world.pass(HOUR);
});

async function expectEverywhere(note) {
  phone.offline = false;
  for (const device of [phone, tablet]) {
    await device.sync();
    expect(device.get(ID)).toMatchObject({ note, syncState: 'synced' });
  }
  expect(notesOf(world.saved())).toEqual([note]);
}

describe.each(WRONG_CLOCKS)('with a phone clock %s', (_name, clockError) => {
  beforeEach(() => {
    phone.clockError = clockError;
  });

  test('its edit is stamped with the true time, and can be edited elsewhere', async () => {
    await saveNote(phone, 'phone');
    expect(Date.parse(world.saved()[0].updatedAt)).toBe(world.time);
    world.pass(60_000);
    await saveNote(tablet, 'tablet');
    await expectEverywhere('tablet');
  });

  test("a push repeated after a lost reply does not beat another device's later edit", async () => {
    world.loseReply(PUSH);
    await saveNote(phone, 'phone');
    world.pass(60_000);
    await saveNote(tablet, 'tablet');
    world.pass(3 * HOUR);
    await phone.restart();
    await expectEverywhere('tablet');
  });

  test('its later offline edit wins', async () => {
    await saveNote(tablet, 'tablet');
    world.pass(60_000);
    phone.offline = true;
    await saveNote(phone, 'phone');
    world.pass(60_000);
    await expectEverywhere('phone');
  });

  test('its earlier offline edit loses', async () => {
    phone.offline = true;
    await saveNote(phone, 'phone');
    world.pass(60_000);
    await saveNote(tablet, 'tablet');
    world.pass(60_000);
    await expectEverywhere('tablet');
  });

  test('each of its offline edits keeps its own time', async () => {
    phone.offline = true;
    await saveNote(phone, 'phone');
    world.pass(60_000);
    await saveNote(tablet, 'tablet');
    world.pass(60_000);
    await phone.run((app) => app.saveFavorite({ id: ID, label: 'Later' }));
    await expectEverywhere('tablet');
  });

  test('its edit survives the clock being put right before the sync', async () => {
    phone.offline = true;
    await saveNote(phone, 'phone');
    phone.clockError = 0;
    world.pass(60_000);
    await expectEverywhere('phone');
  });
});
