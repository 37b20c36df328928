import { offersOf } from '@land-locator/plss';
import { createWorld, HOUR } from '../support/devices';
import { EMAIL } from '../support/fakeServer';
import { ID, remove, saveNote, undo } from '../support/favoriteEdits';
import { KANSAS_QUARTER, KANSAS_SECTION } from '../support/sections';

let world;
let phone;
let tablet;

const save = (device, fields) =>
  device.run((app) => app.saveFavorite({ id: ID, result: KANSAS_SECTION, ...fields }));

beforeEach(async () => {
  world = createWorld();
  phone = await world.addDevice();
  await save(phone, { label: 'Pasture', note: 'Old lock' });
  tablet = await world.addDevice();
  phone.offline = true;
  world.pass(HOUR);
});

/** Takes the steps an hour apart, and then lets both devices catch up. */
async function play(...steps) {
  for (const step of steps) {
    await step();
    world.pass(HOUR);
  }
  phone.offline = false;
  for (const device of [phone, tablet, phone]) await device.sync();
}

function expectEverywhere(fields, offers = []) {
  for (const device of [phone, tablet]) {
    expect(device.get(ID)).toMatchObject({ ...fields, syncState: 'synced' });
    expect(offersOf(device.get(ID)).map(({ text }) => text)).toEqual(offers);
  }
}

const putWhole = (id, fields) =>
  world.server.accountOf(EMAIL).favorites.save(id, {
    label: 'Pasture',
    note: 'Old lock',
    result: KANSAS_SECTION,
    updatedAt: new Date(world.time).toISOString(),
    ...fields,
  });

test.each([
  ['another phone', () => save(tablet, { label: 'Hay', list: 'Farm' }), []],
  // It cannot say that it had seen the label.
  [
    'a client that sends whole versions',
    () => putWhole(ID, { label: 'Hay', list: 'Farm' }),
    ['Pasture'],
  ],
])(
  'a note written offline and a label changed by %s are both kept',
  async (_who, relabel, offers) => {
    await play(() => saveNote(phone, 'New lock'), relabel);
    expectEverywhere({ label: 'Hay', note: 'New lock', list: 'Farm' }, offers);
  },
);

test.each([
  ['Save with nothing typed', () => save(phone, { label: 'Pasture', note: 'Old lock' })],
  ['a deletion that is undone', () => remove(phone).then(() => undo(phone))],
  [
    'Delete note that is undone',
    () => phone.run((app) => app.deleteNoteWithUndo(phone.get(ID))).then(() => undo(phone)),
  ],
])("%s leaves another device's note alone", async (_action, act) => {
  await play(() => saveNote(tablet, 'New lock'), act);
  expectEverywhere({ label: 'Pasture', note: 'New lock' });
});

test('of two changes to one note the later wins, and the other is offered until it is settled', async () => {
  await play(
    () => saveNote(phone, 'Earlier'),
    () => saveNote(tablet, 'Later'),
  );
  expectEverywhere({ note: 'Later' }, ['Earlier']);
  await play(() => saveNote(tablet, 'Later still'));
  expectEverywhere({ note: 'Later still' }, ['Earlier']);

  const { updatedAt } = phone.get(ID);
  const settled = offersOf(phone.get(ID));
  await play(() => phone.run((app) => app.saveFavorite({ id: ID }, { settled })));
  expectEverywhere({ note: 'Later still', updatedAt });
});

test('a deletion offers back the text that it had not seen, and keeps no other', async () => {
  await play(
    () => saveNote(tablet, 'New lock'),
    () => remove(phone),
  );
  expectEverywhere({ deleted: true }, ['New lock']);
  await play(() => tablet.run((app) => app.discardDeleted(ID)));
  expectEverywhere({ deleted: true });
  expect(JSON.stringify(phone.get(ID))).not.toMatch(/lock|Pasture|Section/);
});

test('an edit after an unseen deletion brings the whole favourite back', async () => {
  await play(
    () => remove(tablet),
    () => saveNote(phone, 'New lock'),
  );
  expectEverywhere({ label: 'Pasture', note: 'New lock', deleted: false });
});

test('a place starred on two phones is one favourite, with all its text', async () => {
  const star = (device, texts) => () =>
    device.run((app) => app.saveFavorite({ result: KANSAS_QUARTER, ...texts }));
  await play(star(tablet, { note: 'Gate' }), star(phone, { label: 'Corner' }));
  for (const device of [phone, tablet]) {
    expect(device.live().filter(({ id }) => id !== ID)).toMatchObject([
      { label: 'Corner', note: 'Gate' },
    ]);
  }
});

test('a second copy of a place goes if nobody typed in it, and stays if somebody did', async () => {
  await play(
    () => putWhole('bare', { label: '', note: null }),
    () => putWhole('well', { label: 'Well 2', note: null }),
  );
  expect(phone.live().map(({ id }) => id)).toEqual([ID, 'well']);
});

test('saving many skips what is saved, even once it is renamed, but not other wells on its land', async () => {
  const wells = ['Pasture', '', 'Well 1', 'Well 1'].map((label) => ({
    label,
    result: KANSAS_SECTION,
  }));
  const saveAll = () => tablet.run((app) => app.saveMany(wells, { list: 'Route' }));
  expect(await saveAll()).toMatchObject({ added: 1, skipped: 3, stored: true });
  await save(tablet, { id: tablet.live().at(-1).id, label: 'Renamed' });
  expect(await saveAll()).toMatchObject({ added: 0 });
});
