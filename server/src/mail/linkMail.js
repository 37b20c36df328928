import { LocatorError } from '#plss';
import { LINKS } from '../services/links.js';
import { MESSAGES } from './messages.js';
import { smtpSender } from './smtp.js';

/** Mails an account its links. `kind` is 'confirm' or 'reset'. */
export function createLinkMail({ settings, services, limits, origin, log }) {
  const { accounts, links, outbox } = services;
  const sendBySmtp = settings.smtpUrl && smtpSender(settings);
  const underWay = new Set();

  async function deliver(account, message) {
    if (sendBySmtp) await sendBySmtp(message);
    else log.info({ file: await outbox.write(account.id, message) }, 'mail was written to a file');
  }

  /** Resolves once the mail server has taken it. */
  async function send(kind, account) {
    const counter = { subject: `${kind} ${account.id}` };
    await limits.mail.take(counter);
    const url = await links.create(account.id, LINKS[kind], origin);
    try {
      await deliver(account, { to: account.email, ...MESSAGES[kind](url, account) });
    } catch ({ code, responseCode, command }) {
      // The mail server's own words may quote the address.
      log.error({ code, responseCode, command }, 'mail could not be sent');
      await limits.mail.giveBack(counter);
      throw new LocatorError(
        'mail_unavailable',
        'The mail server did not take it. Try again later, or contact support.',
      );
    }
  }

  async function sendIfKnown(kind, email) {
    try {
      const account = await accounts.findByEmail(email);
      if (account && !account.deletionRequestedAt) await send(kind, account);
    } catch (error) {
      if (!(error instanceof LocatorError)) log.error({ error }, 'mail could not be prepared');
    }
  }

  return {
    send,

    /** Returns at once, so that no reply waits for mail or shows whether there was any to send. */
    sendLater(kind, email) {
      const sending = new Promise(setImmediate)
        .then(() => sendIfKnown(kind, email))
        .then(() => underWay.delete(sending));
      underWay.add(sending);
    },

    finish: () => Promise.all(underWay),
  };
}
