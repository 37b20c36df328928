import express from 'express';
import { forward } from '../auth/forward.js';
import { formRefusal } from '../auth/refusals.js';
import { addressKey, limitByAddress } from '../middleware/rateLimits.js';
import { email, jsonObject, readInput, smallJsonBody, text } from './inputs.js';

const password = text.min(1, 'is required');
const credentials = jsonObject({ email, password, oauth_query: text.optional() });
const passwordReset = jsonObject({ token: text, newPassword: password });

/** What the hosted pages post to. Each answers `{url}`: where the browser goes next, if anywhere. */
export function accountFormRoutes({ auth, limits }) {
  const router = express.Router();
  const post = (endpoint, limit, handle) =>
    router.post(`/api/auth/${endpoint}`, limitByAddress(limit), smallJsonBody, async (req, res) => {
      res.json(await handle(req));
    });

  async function submit(req, fields) {
    const reply = await forward(auth, req, { body: JSON.stringify(fields) });
    if (reply.headers.has('location')) return { url: reply.headers.get('location') };
    const body = await reply.json();
    if (!reply.ok) throw formRefusal(body);
    return { url: body.url ?? null };
  }

  post('sign-up/email', limits.signUp, (req) =>
    submit(req, { ...readInput(credentials, req.body), name: '' }),
  );

  post('sign-in/email', limits.signIn, async (req) => {
    const fields = readInput(credentials, req.body);
    const guesses = [
      [limits.wrongPassword, `${addressKey(req.ip)} ${fields.email}`],
      [limits.wrongPasswordAnywhere, fields.email],
    ];
    const giveBack = () => Promise.all(guesses.map(([limit, key]) => limit.giveBack(key)));
    // Counted first and given back after, so that parallel guesses cannot outrun the count.
    for (const [limit, key] of guesses) await limit.take(key);
    try {
      const next = await submit(req, fields);
      await giveBack();
      return next;
    } catch (error) {
      if (error.code !== 'wrong_credentials') await giveBack();
      throw error;
    }
  });

  post('reset-password', limits.signIn, (req) => submit(req, readInput(passwordReset, req.body)));

  return router;
}
