import { createWorld, HOUR } from '../support/devices';
import { EMAIL } from '../support/fakeServer';
import { ID, notesOf, PUSH, saveNote } from '../support/favoriteEdits';

const OTHER = 'neighbour@example.com';

let world;
let phone;

beforeEach(async () => {
  world = createWorld();
  phone = await world.addDevice();
  world.pass(HOUR);
});

const refreshes = () => world.server.requests.filter(({ body }) => /refresh_token&/.test(body));
const getMe = () => phone.run((app) => app.api.get('/me'));
const signOut = () => phone.run((app) => app.signOut());

describe('an expired token', () => {
  beforeEach(() => world.server.expireAccessTokens());

  test('is refreshed once for many requests, and stored', async () => {
    const replies = await phone.run(({ api }) => Promise.all([1, 2, 3].map(() => api.get('/me'))));
    expect(replies.map(({ status }) => status)).toEqual([200, 200, 200]);
    await phone.restart();
    await getMe();
    expect(refreshes()).toHaveLength(1);
  });

  test('whose refresh reply is lost does not sign the user out', async () => {
    world.loseReply(/token/);
    await saveNote(phone, 'gate');
    expect(phone.phase()).toBe('signedIn');
    await phone.restart();
    await phone.sync();
    expect(notesOf(world.saved())).toEqual(['gate']);
  });

  test.each([
    [500, { error: 'server_error' }],
    [429, { error: { code: 'rate_limited', message: 'Slow down' } }],
    [401, '<html>Wi-Fi portal</html>'],
    [200, '<html>Wi-Fi portal</html>'],
  ])('whose refresh gets a %i that is no refusal keeps the sign-in', async (status, data) => {
    world.server.onNext(/token/, () => ({ status, data }));
    await expect(getMe()).rejects.toMatchObject({ name: 'ApiError' });
    expect((await getMe()).data.email).toBe(EMAIL);
  });
});

test('a revoked sign-in ends, and its pending changes wait for the next', async () => {
  world.server.endSignIns(EMAIL);
  await saveNote(phone, 'gate');
  expect(phone.phase()).toBe('signedOut');
  await phone.signIn();
  expect(notesOf(world.saved())).toEqual(['gate']);
});

test('pending changes stay for their account and are never shown to another', async () => {
  phone.offline = true;
  await saveNote(phone, 'mine');
  await signOut();
  phone.offline = false;
  await phone.signIn(OTHER);
  await phone.restart();
  await phone.sync();
  expect(phone.live()).toEqual([]);
  expect(world.saved(OTHER)).toEqual([]);

  await signOut();
  await phone.signIn(EMAIL);
  expect(notesOf(world.saved())).toEqual(['mine']);
});

describe('a request that finishes after the account has changed', () => {
  async function switchAccountDuring(pattern, start) {
    const release = world.holdReply(pattern);
    await start();
    await signOut();
    await phone.signIn(OTHER);
    await phone.run(release);
    await phone.restart();
  }

  test.each([PUSH, /GET \/favorites/, /token/])(
    '(%s) reaches nothing of the new one',
    async (held) => {
      await saveNote(await world.addDevice(), 'from the tablet', 'other');
      world.server.expireAccessTokens();
      await switchAccountDuring(held, () => saveNote(phone, 'mine'));
      await phone.sync();
      expect(phone.get(ID)).toBeUndefined();
      expect(phone.live()).toEqual([]);
      expect(world.saved(OTHER)).toEqual([]);
      expect((await getMe()).data.email).toBe(OTHER);
    },
  );

  test('does not lock the new one out', async () => {
    world.server.accountOf(EMAIL).profile.subscriptionStatus = 'expired';
    const lookUp = ({ api }) => api.get('/lookup/point').catch(() => {});
    await switchAccountDuring(/lookup/, () => phone.run(lookUp));
    expect(phone.app.AccessService.getStatus()).toBe('active');
  });
});

test('errors carry no address or search text', async () => {
  world.server.onNext(/lookup/, () => ({ status: 500, data: { error: { message: 'at db.js' } } }));
  const request = ({ api }) => api.get('/lookup/mtrs', { params: { q: '6 12S 5W 14' } });
  const error = await phone.run(request).catch((failure) => failure);
  expect(error).toMatchObject({ code: 'server_error', status: 500 });
  expect(JSON.stringify([error, error.message, error.cause])).not.toMatch(/12S|lookup|db\.js/);
});

test('a sign-in that outlived the app in the keychain is ended, not opened', async () => {
  phone.phone.storage.clear();
  await phone.restart();
  expect(phone.phase()).toBe('signedOut');
  expect(world.server.openSignIns(EMAIL)).toEqual([]);
});
