import { createWorld, HOUR, YEAR } from '../support/devices';
import { EMAIL } from '../support/fakeServer';

let world;
let phone;

beforeEach(async () => {
  world = createWorld();
  phone = await world.addDevice();
});

const status = () => phone.run(({ AccessService }) => AccessService.getStatus());
const refresh = () => phone.run(({ AccessService }) => AccessService.refresh());

test.each([
  ['trialing', 'active'],
  ['active', 'active'],
  ['past_due', 'active'],
  ['expired', 'ended'],
  ['none', 'ended'],
])('a %s account is %s', async (subscriptionStatus, expected) => {
  world.server.accountOf(EMAIL).profile.subscriptionStatus = subscriptionStatus;
  expect(await refresh()).toBe(expected);
});

test('the cached status is trusted offline for 72 hours, across restarts', async () => {
  phone.offline = true;
  world.pass(72 * HOUR);
  await phone.restart();
  expect([phone.phase(), await status()]).toEqual(['signedIn', 'active']);

  world.pass(1);
  expect(await status()).toBe('unverified');
  phone.offline = false;
  expect(await refresh()).toBe('active');
});

test('a trial ends offline too', async () => {
  world.pass(6 * 24 * HOUR);
  await refresh();
  world.pass(24 * HOUR);
  expect(await status()).toBe('ended');
});

test('turning the clock back does not stretch the 72 hours', async () => {
  phone.clockError = -YEAR;
  expect(await status()).toBe('unverified');
});

test('a phone clock far in the future does not end a trial', async () => {
  phone.clockError = YEAR;
  expect(await refresh()).toBe('active');
});

test('a slow reply does not replace a newer check', async () => {
  const { profile } = world.server.accountOf(EMAIL);
  let arrive;
  const expired = { status: 200, data: { ...profile, subscriptionStatus: 'expired' } };
  world.server.onNext(/GET \/me/, () => new Promise((resolve) => (arrive = resolve)));
  await refresh();
  await refresh();
  await phone.run(() => arrive(expired));
  expect(await status()).toBe('active');
});
