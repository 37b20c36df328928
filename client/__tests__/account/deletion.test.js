import { createWorld } from '../support/devices';
import { refusal } from '../support/fakeReplies';
import { EMAIL } from '../support/fakeServer';
import { ID, saveNote } from '../support/favoriteEdits';

let world;
let phone;

beforeEach(async () => {
  world = createWorld();
  phone = await world.addDevice();
  await saveNote(phone, 'gate code');
});

const requestDeletion = () => phone.run((app) => app.requestDeletion());
const accountKeys = () => [...phone.phone.storage.keys()].filter((key) => key.includes('user-1'));
const noticeOf = ({ app }) => app.useSessionStore.getState().notice;
const isMarked = () => world.server.accountOf(EMAIL).profile.deletionRequestedAt !== null;

function expectErased() {
  expect(isMarked()).toBe(true);
  expect(phone.phase()).toBe('signedOut');
  expect(accountKeys()).toEqual([]);
  expect([...phone.phone.keychain.values()].join()).not.toMatch(/refresh-/);
}

test("deletion clears this account's data and exports, and no other account's", async () => {
  await phone.run((app) => app.signOut());
  await phone.signIn('neighbour@example.com');
  await saveNote(phone, 'theirs');
  await phone.run((app) => app.signOut());
  await phone.signIn();
  phone.phone.files.set('file:///cache/exports/favourites.csv', 'gate code');

  await requestDeletion();
  expectErased();
  expect(phone.phone.files.size).toBe(0);
  expect([...phone.phone.storage.values()].join()).toMatch('theirs');
});

test.each([
  ['offline', () => (phone.offline = true)],
  ['server_error', () => world.server.onNext(/deletion/, () => refusal(500, 'internal', 'No'))],
])('a request that fails (%s) clears nothing', async (code, arrange) => {
  arrange();
  await expect(requestDeletion()).rejects.toMatchObject({ code });
  await phone.restart();
  expect(isMarked()).toBe(false);
  expect(phone.get(ID).note).toBe('gate code');
});

test('a request whose reply is lost is finished at the next contact', async () => {
  world.loseReply(/deletion/);
  await expect(requestDeletion()).rejects.toMatchObject({ code: 'unreachable' });
  await phone.restart();
  await phone.sync();
  expectErased();
});

test('a refused request is not taken for a deletion at a later sign-out', async () => {
  world.server.onNext(/deletion/, () => refusal(503, 'unavailable', 'No'));
  world.server.onNext(/GET \/me/, () => null);
  await expect(requestDeletion()).rejects.toMatchObject({ code: 'server_error' });
  world.server.endSignIns(EMAIL);
  await phone.sync();
  expect(noticeOf(phone)).toBe('expired');
  expect([...phone.phone.storage.values()].join()).toMatch('gate code');
});

test('another phone clears its copy, and says why', async () => {
  const tablet = await world.addDevice();
  await tablet.run((app) => app.requestDeletion());
  await phone.sync();
  expectErased();
  expect(noticeOf(phone)).toBe('deleted');
});

test('a sign-in that had already ended is not taken for a deletion', async () => {
  world.server.endSignIns(EMAIL);
  await expect(requestDeletion()).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(isMarked()).toBe(false);
  expect(accountKeys()).not.toEqual([]);
  expect(noticeOf(phone)).toBe('expired');
});

test('a phone that was signed out clears its copy at its next launch with a signal', async () => {
  await phone.run((app) => app.signOut());
  const tablet = await world.addDevice();
  await tablet.run((app) => app.requestDeletion());
  phone.offline = true;
  await phone.restart();
  expect(accountKeys()).not.toEqual([]);
  phone.offline = false;
  await phone.restart();
  expectErased();
});

describe('a later account with the same email', () => {
  const notes = () => phone.live().map(({ note }) => note);

  test('gets nothing of one that was deleted', async () => {
    await phone.run((app) => app.signOut());
    const tablet = await world.addDevice();
    await tablet.run((app) => app.requestDeletion());
    world.server.forget(EMAIL);
    await phone.signIn();
    expect(notes()).toEqual([]);
    expect([...phone.phone.storage.values()].join()).not.toMatch('gate code');
  });

  test('gets those of a lost account that was signed out, once the email is confirmed', async () => {
    await phone.run((app) => app.signOut());
    world.server.forget(EMAIL);
    const { profile, favorites } = world.server.accountOf(EMAIL);
    profile.emailConfirmed = false;
    await phone.signIn();
    expect(notes()).toEqual([]);

    profile.emailConfirmed = true;
    await phone.run((app) => app.checkAccessQuietly());
    await phone.restart();
    expect(notes()).toEqual(['gate code']);
    expect(favorites.live()).toHaveLength(1);
  });
});
