import { forward } from '../auth/forward.js';
import { formRefusal, refusal } from '../auth/refusals.js';
import { email, jsonObject, newPassword, password, readInput, text } from './inputs.js';

const credentials = jsonObject({ email, password, oauth_query: text.optional() });
const newCredentials = credentials.extend({ password: newPassword });

/** The forms that take an email and a password, by endpoint. */
export function accountForms({ auth, limits, mail, services: { accounts, passwords } }) {
  async function submit(req, fields) {
    const reply = await forward(auth, req, { body: JSON.stringify(fields) });
    if (reply.headers.has('location')) return reply.headers.get('location');
    const body = await reply.json();
    if (!reply.ok) throw formRefusal(body);
    return body.url;
  }

  return {
    async 'sign-up/email'(req, address) {
      await limits.signUp.take({ subject: `sign-up ${address}` });
      const fields = readInput(newCredentials, req.body);
      const holder = await accounts.findByEmail(fields.email);
      if (holder?.deletionRequestedAt) throw refusal('EMAIL_BEING_ERASED');
      const url = await passwords.hashAhead(fields.password, (standIn) =>
        submit(req, { ...fields, password: standIn, name: '' }),
      );
      mail.sendLater('confirm', fields.email);
      return url;
    },

    'sign-in/email'(req, address) {
      const fields = readInput(credentials, req.body);
      return limits.guesses.count(fields.email, address, async () => {
        const hashBefore = await passwords.storedHash(fields.email);
        const url = await submit(req, fields);
        // A reset that landed while the old password was being checked could not end this sign-in.
        const wasReset = (await passwords.storedHash(fields.email)) !== hashBefore;
        if (wasReset) throw refusal('INVALID_EMAIL_OR_PASSWORD');
        return url;
      });
    },

    async 'delete-account'(req, address) {
      const fields = readInput(credentials, req.body);
      await limits.guesses.count(fields.email, address, async () => {
        const isOwner = await passwords.matches(fields.email, fields.password);
        if (!isOwner) throw refusal('INVALID_EMAIL_OR_PASSWORD');
      });
      await accounts.requestDeletion((await accounts.byEmail(fields.email)).id);
    },
  };
}
