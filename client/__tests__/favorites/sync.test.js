import { createWorld, HOUR } from '../support/devices';
import { refusal } from '../support/fakeReplies';
import { EMAIL } from '../support/fakeServer';
import { ID, notesOf, PUSH, remove, saveNote, undo } from '../support/favoriteEdits';
import { KANSAS_SECTION } from '../support/sections';

let world;
let phone;

beforeEach(async () => {
  world = createWorld();
  phone = await world.addDevice();
  world.pass(HOUR);
});

function expectSynced(device, note) {
  expect(device.get(ID)).toMatchObject({ note, syncState: 'synced', deleted: false });
  expect(notesOf(world.saved())).toEqual([note]);
}

test('an offline save is pending, survives a restart, and syncs later', async () => {
  phone.offline = true;
  await saveNote(phone, 'gate');
  await phone.restart();
  expect(phone.get(ID)).toMatchObject({ note: 'gate', syncState: 'pending' });

  phone.offline = false;
  await phone.sync();
  expectSynced(phone, 'gate');
});

test('a failed sync tries again by itself', async () => {
  world.server.onNext(PUSH, () => refusal(503, 'unavailable', 'Down'));
  await saveNote(phone, 'gate');
  expect(phone.get(ID).syncState).toBe('pending');
  await phone.run(() => jest.runOnlyPendingTimers());
  expectSynced(phone, 'gate');
});

test('an edit made while a push is in flight is kept and pushed', async () => {
  const release = world.holdReply(PUSH);
  await saveNote(phone, 'first');
  await saveNote(phone, 'second');
  await phone.run(release);
  expectSynced(phone, 'second');
});

test('an edit made while a pull is in flight is kept', async () => {
  const tablet = await world.addDevice();
  await saveNote(tablet, 'older');
  world.pass(HOUR);
  const release = world.holdReply(/GET \/favorites/);
  await phone.sync();
  await saveNote(phone, 'newer');
  await phone.run(release);
  expectSynced(phone, 'newer');
});

test('undo works after the delete has synced, on every device', async () => {
  const tablet = await world.addDevice();
  await saveNote(phone, 'gate');
  await remove(phone);
  await tablet.sync();
  expect(world.saved()).toEqual([]);

  await undo(phone);
  await tablet.sync();
  expectSynced(tablet, 'gate');
  expect(tablet.get(ID).result).toEqual(KANSAS_SECTION);
});

test("undo leaves another device's later edit alone", async () => {
  await saveNote(phone, 'gate');
  const tablet = await world.addDevice();
  await remove(phone);
  world.pass(3000);
  await saveNote(tablet, 'still needed');
  await phone.sync();
  await undo(phone);
  expectSynced(phone, 'still needed');
});

test.each([
  ['pull', /GET \/favorites/],
  ['push', PUSH],
])('killing the app during a %s loses and doubles nothing', async (_step, pattern) => {
  world.holdReply(pattern);
  await saveNote(phone, 'gate');
  await phone.restart();
  await phone.sync();
  expectSynced(phone, 'gate');
});

test('the later of two offline edits wins, whichever syncs first', async () => {
  await saveNote(phone, 'start');
  const tablet = await world.addDevice();
  phone.offline = tablet.offline = true;
  world.pass(HOUR);
  await saveNote(phone, 'earlier');
  world.pass(HOUR);
  await saveNote(tablet, 'later');
  world.pass(HOUR);
  phone.offline = tablet.offline = false;
  await tablet.sync();
  await phone.sync();
  expectSynced(phone, 'later');
});

test('a lapsed account still syncs', async () => {
  world.server.paymentRequired = true;
  await saveNote(phone, 'gate');
  expectSynced(phone, 'gate');
});

test('a favourite that is refused is marked, kept, and blocks no other', async () => {
  phone.offline = true;
  await saveNote(phone, 'refused');
  await saveNote(phone, 'accepted', 'other');
  phone.offline = false;
  world.server.accountOf(EMAIL).favorites.refuseOnce(ID, 'No room');
  await phone.sync();
  await phone.restart();
  expect(phone.get(ID)).toMatchObject({ note: 'refused', syncState: 'failed' });
  expect(notesOf(world.saved())).toEqual(['accepted']);

  await phone.sync();
  expect(phone.get(ID).syncError).toBeUndefined();
  expect(notesOf(world.saved())).toEqual(['accepted', 'refused']);
});

test("a Wi-Fi portal's page is not taken for the server's answer", async () => {
  world.server.onNext(PUSH, () => ({ status: 200, data: '<html>Accept the terms</html>' }));
  await saveNote(phone, 'gate');
  expect(phone.get(ID)).toMatchObject({ note: 'gate', syncState: 'pending' });
});

test('a batch that is refused whole is marked, and not sent again unasked', async () => {
  world.server.onNext(PUSH, () => refusal(413, 'too_large', 'Too large'));
  await saveNote(phone, 'gate');
  await phone.run((app) => app.syncFavorites());
  expect(phone.get(ID)).toMatchObject({ syncState: 'failed', syncError: 'Too large' });
});
