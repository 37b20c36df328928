import fs from 'node:fs';
import path from 'node:path';
import pRetry from 'p-retry';
import { smtpSender } from '../../src/mail/smtp.js';
import { newEmail, PASSWORD } from '../support/apiClient.js';
import { daysLater } from '../support/clock.js';
import { mailForAllTests, tokenOf } from '../support/mailServer.js';
import { spawnServer } from '../support/serverProcess.js';
import { storageForEachTest } from '../support/storage.js';
import { serverForAllTests } from '../support/testServer.js';

describe('through an SMTP server', () => {
  const env = { SUPPORT_EMAIL: 'help@example.com', RATE_LIMIT_WRONG_PASSWORD: '2' };
  const mail = mailForAllTests(env);
  const server = serverForAllTests(env);
  const askForReset = (email) => server.form('request-password-reset', { email });

  async function userWithEmptyInbox() {
    const user = await server.newUser();
    await mail.next(user.email);
    return user;
  }

  test('signing up mails a link that confirms the email once, within 7 days', async () => {
    const user = await server.newUser();
    const { text, link } = await mail.next(user.email);
    expect(text).toContain('From: Land Description Locator <help@example.com>');
    expect(await (await fetch(link)).text()).toContain('<h1>Confirm your email');
    const confirm = () =>
      server.form('confirm-email', { token: tokenOf(link), password: PASSWORD });

    expect((await daysLater(7.1, confirm)).body.error.code).toBe('link_expired');
    expect((await user.get('/me')).body.emailConfirmed).toBe(false);
    expect((await confirm()).status).toBe(200);
    expect((await user.get('/me')).body.emailConfirmed).toBe(true);
    expect((await confirm()).body.error.code).toBe('link_expired');
  });

  test('a mailed reset confirms the email and clears the wrong-password lock', async () => {
    const { email } = await userWithEmptyInbox();
    const guess = async () => (await server.form('sign-in/email', { email, password: 'x' })).status;
    expect([await guess(), await guess(), await guess()]).toEqual([401, 401, 429]);

    await askForReset(` ${email.toUpperCase()}`);
    const token = tokenOf((await mail.next(email)).link);
    await server.form('reset-password', { token, newPassword: 'a new password' });
    const { body } = await (await server.signIn(email, 'a new password')).get('/me');
    expect(body.emailConfirmed).toBe(true);
  });

  test('asking for a reset answers alike for any email, and mails at most 5 an hour', async () => {
    const [user, leaving] = [await userWithEmptyInbox(), await userWithEmptyInbox()];
    await leaving.post('/me/deletion');
    const stranger = newEmail();
    for (const email of [stranger, leaving.email, ...Array(7).fill(user.email)]) {
      expect(await askForReset(email)).toMatchObject({ status: 200, body: { url: null } });
    }
    for (let count = 0; count < 5; count++) await mail.next(user.email);
    await userWithEmptyInbox();
    expect([stranger, leaving.email, user.email].flatMap(mail.unread)).toEqual([]);
  });

  test.each(['refuses', 'hangs'])(
    'when it %s, sign-up still works, the app is told, and a later link arrives',
    async (mood) => {
      mail.mood = mood;
      const user = await server.newUser();
      expect((await askForReset(user.email)).status).toBe(200);
      const resending = user.post('/me/confirmation');
      expect((await user.get('/me')).status).toBe(200);
      expect((await resending).body.error.code).toBe('mail_unavailable');
      expect(server.logLines.join()).toContain('mail could not be sent');
      expect(server.logLines.join()).not.toContain(user.email);

      mail.mood = 'accepts';
      expect((await user.post('/me/confirmation')).status).toBe(200);
      expect((await mail.next(user.email)).link).toContain('/account/confirm-email#');
    },
  );

  test('no reply waits for a server that hangs', async () => {
    const failures = () => server.logLines.filter((line) => line.includes('ETIMEDOUT')).length;
    const before = failures();
    mail.mood = 'hangs';
    await askForReset((await server.newUser()).email);
    expect(failures()).toBe(before);
  });

  test('a server without TLS gets nothing once TLS is required', async () => {
    const send = smtpSender({ smtpUrl: `${env.SMTP_URL}?requireTLS=true`, mailFrom: newEmail() });
    await expect(send({ to: newEmail(), text: 'link' })).rejects.toMatchObject({ code: 'ETLS' });
  });
});

describe('with no SMTP_URL', () => {
  const storage = storageForEachTest();

  test('mail is written under DATA_DIR, and the log says where', async () => {
    const server = await spawnServer(storage.env);
    try {
      const { email } = await server.newUser();
      const file = await pRetry(
        () => /"file":"([^"]+)"/.exec(server.errors())?.[1] ?? Promise.reject(new Error('No line')),
        { minTimeout: 50 },
      );
      expect(path.dirname(file)).toBe(path.join(storage.env.DATA_DIR, 'mail'));
      expect(fs.statSync(file).mode & 0o077).toBe(0);
      expect(fs.readFileSync(file, 'utf8')).toMatch(new RegExp(`^To: ${email}.*#token=`, 's'));
    } finally {
      await server.stop();
    }
  });
});
