import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import pRetry from 'p-retry';
import { SMTPServer } from 'smtp-server';

const LOGIN = { username: 'locator', password: 'p@ss word' };

export const tokenOf = (link) => new URL(link).hash.split('=')[1];

function readMail(raw, { rcptTo: [{ address }] }) {
  const unquoted = raw.replaceAll('=\r\n', '').replaceAll('=3D', '=');
  return { to: address, text: unquoted, link: /http\S+#token=\w+/.exec(unquoted)[0] };
}

/**
 * A real SMTP server on loopback for the block, whose address is added to `env` before the backend
 * starts. Set its `mood` to 'accepts', 'refuses' or 'hangs'.
 */
export function mailForAllTests(env) {
  const inbox = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth({ username, password }, _session, done) {
      const isOurs = username === LOGIN.username && password === LOGIN.password;
      done(isOurs ? null : new Error('Unknown user'), { user: username });
    },
    onRcptTo({ address }, _session, done) {
      if (mail.mood === 'hangs') return;
      done(mail.mood === 'refuses' ? new Error(`No mailbox for ${address}`) : null);
    },
    onData(stream, { envelope }, done) {
      text(stream).then((raw) => {
        inbox.push(readMail(raw, envelope));
        done();
      }, done);
    },
  });

  beforeAll(async () => {
    await once(smtp.listen(0, '127.0.0.1'), 'listening');
    const login = `${LOGIN.username}:${encodeURIComponent(LOGIN.password)}`;
    env.SMTP_URL = `smtp://${login}@127.0.0.1:${smtp.server.address().port}`;
  });
  afterEach(() => void (mail.mood = 'accepts'));
  afterAll(() => new Promise((resolve) => smtp.close(resolve)));

  const mail = {
    mood: 'accepts',
    unread: (email) => inbox.filter(({ to }) => to === email),
    /** Waits for the oldest unread mail to an address. */
    next: (email) =>
      pRetry(
        () => {
          const index = inbox.findIndex(({ to }) => to === email);
          if (index < 0) throw new Error(`No mail came for ${email}`);
          return inbox.splice(index, 1)[0];
        },
        { retries: 400, factor: 1, minTimeout: 25 },
      ),
  };
  return mail;
}
