import { PASSWORD, SECTION_LOOKUP } from '../support/apiClient.js';
import { mailForAllTests, tokenOf } from '../support/mailServer.js';
import { runAccountCommand } from '../support/serverProcess.js';
import { serverForAllTests } from '../support/testServer.js';
import { websiteForAllTests } from '../support/website.js';

const OWNERS_PASSWORD = "the owner's own";
const UNTIL = '2030-05-01T12:00:00.000Z';

const env = {};
const mail = mailForAllTests(env);
const website = websiteForAllTests(env, () => server.url);
const server = serverForAllTests(env);

let user;
let email;
let token;

const profile = async (device = user) => (await device.get('/me')).body;
const canSearch = async (device = user) => (await device.get(SECTION_LOOKUP)).status === 200;
const pay = () => website.report({ email, status: 'active', currentPeriodEnd: UNTIL });
const confirm = (password) => server.form('confirm-email', { token, password });

beforeEach(async () => {
  user = await server.newUser();
  email = user.email;
  token = tokenOf((await mail.next(email)).link);
  const trialEndsAt = '2020-01-01T00:00:00.000Z';
  await server.services.subscriptions.apply((await profile()).id, {
    status: 'trialing',
    trialEndsAt,
  });
});

test('a subscription that the website sends by id applies at once', async () => {
  await website.buy({ email, password: PASSWORD }, { by: 'id' });
  expect(await canSearch()).toBe(true);
  expect(await profile()).toMatchObject({ emailConfirmed: false, subscriptionWaiting: false });
});

test('one sent by email waits, mails a new link, and starts on confirming', async () => {
  const told = await website.buy({ email, password: PASSWORD }, { by: 'email' });
  expect(told).toMatchObject({ subscriptionStatus: 'trialing', subscriptionWaiting: true });
  expect((await mail.next(email)).text).toContain('Your subscription starts');
  await pay();
  expect(await canSearch()).toBe(false);

  await confirm(PASSWORD);
  expect(await canSearch()).toBe(true);
  expect(await profile()).toMatchObject({ subscriptionWaiting: false, currentPeriodEnd: UNTIL });
});

test('one sent to a confirmed email applies at once', async () => {
  await confirm(PASSWORD);
  expect(await pay()).toMatchObject({ subscriptionStatus: 'active', subscriptionWaiting: false });
});

test("the operator's applies at once, and so do later changes to it", async () => {
  await runAccountCommand(server.env, 'subscribe', email);
  expect(await canSearch()).toBe(true);
  await website.report({ email, status: 'expired' });
  expect(await canSearch()).toBe(false);
  await pay();
  expect(await canSearch()).toBe(true);
});

test('one that ends while waiting is dropped, and the next still has to wait', async () => {
  await pay();
  const ended = await website.report({ email, status: 'expired', currentPeriodEnd: UNTIL });
  expect(ended).toMatchObject({ subscriptionStatus: 'expired', subscriptionWaiting: false });
  expect(await pay()).toMatchObject({ subscriptionStatus: 'expired', subscriptionWaiting: true });
});

describe("when a stranger signed up first with the payer's email", () => {
  const takeOver = () => server.form('reset-password', { token, newPassword: OWNERS_PASSWORD });

  test("the link gives the subscription to its reader, and ends the stranger's access", async () => {
    await pay();
    expect((await confirm(OWNERS_PASSWORD)).body.error.field).toBe('password');
    expect(await canSearch()).toBe(false);

    expect((await takeOver()).status).toBe(200);
    expect(await canSearch(await server.signIn(email, OWNERS_PASSWORD))).toBe(true);
    expect((await user.get('/me')).status).toBe(401);
    expect((await server.refresh(user.refreshToken)).body.error).toBe('invalid_grant');
    await expect(server.signIn(email)).rejects.toThrow('wrong_credentials');
  });

  test("no sign-in of the stranger's that was under way survives it", async () => {
    const owning = takeOver();
    const tries = await Promise.allSettled(Array.from({ length: 6 }, () => server.signIn(email)));
    expect((await owning).status).toBe(200);
    for (const { value: device } of tries.filter(({ value }) => value)) {
      expect((await device.get('/me')).status).toBe(401);
    }
  });
});
