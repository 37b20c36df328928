import { refusal } from '../auth/refusals.js';
import { email, jsonObject, newPassword, password, readInput, text } from './inputs.js';

const linkRequest = jsonObject({ email });
const confirmation = jsonObject({ token: text, password });
const passwordReset = jsonObject({ token: text, newPassword });

/** The forms that ask for a mailed link or use one, by endpoint. */
export function linkForms({ limits, mail, services }) {
  const { accounts, links, passwords, signIns, subscriptions } = services;

  async function holderOf(token) {
    const id = await links.holderOf(token);
    if (!id) throw refusal('INVALID_TOKEN');
    return accounts.byId(id);
  }

  async function spend(token) {
    if (!(await links.spend(token))) throw refusal('INVALID_TOKEN');
  }

  return {
    'request-password-reset'(req) {
      mail.sendLater('reset', readInput(linkRequest, req.body).email);
    },

    // The link proves the mailbox, and the password that its reader is the one who signed up.
    // Otherwise an owner's tap would hand the subscription to a stranger who had signed up first.
    async 'confirm-email'(req, address) {
      const fields = readInput(confirmation, req.body);
      const account = await holderOf(fields.token);
      await limits.guesses.count(account.email, address, async () => {
        const isSamePerson = await passwords.matches(account.email, fields.password);
        if (!isSamePerson) throw refusal('NOT_THE_PASSWORD');
      });
      await subscriptions.confirmEmail(account.id);
      await links.forgetAll(account.id);
    },

    // The email is confirmed last, when nobody else can be in the account.
    async 'reset-password'(req) {
      const fields = readInput(passwordReset, req.body);
      const account = await holderOf(fields.token);
      const passwordHash = await passwords.hash(fields.newPassword);
      await spend(fields.token);
      await passwords.store(account.id, passwordHash);
      await signIns.endAll(account.id);
      await limits.guesses.clear(account.email);
      await subscriptions.confirmEmail(account.id);
    },
  };
}
