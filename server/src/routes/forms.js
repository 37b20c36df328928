import express from 'express';
import pLimit from 'p-limit';
import { callerQueues } from '../middleware/callerQueues.js';
import { addressKey } from '../middleware/rateLimits.js';
import { accountForms } from './accountForms.js';
import { smallJsonBody } from './inputs.js';
import { linkForms } from './linkForms.js';

// With so few from each address, nobody queues behind another's hundreds to have a password hashed.
const AT_ONCE = 2;

/** What the hosted pages post to. Each answers `{url}`: where the browser goes next, if anywhere. */
export function formRoutes(context) {
  const router = express.Router();
  const queues = callerQueues(() => pLimit(AT_ONCE));

  for (const [endpoint, handle] of Object.entries({
    ...accountForms(context),
    ...linkForms(context),
  })) {
    router.post(`/api/auth/${endpoint}`, smallJsonBody, async (req, res) => {
      const address = addressKey(req.ip);
      if (endpoint !== 'sign-up/email') await context.limits.signIn.take(address);
      const url = await queues.use(address, (queue) =>
        queue(() => (res.destroyed ? null : handle(req, address))),
      );
      res.json({ url: url ?? null });
    });
  }

  return router;
}
