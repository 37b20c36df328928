import express from 'express';

export function meRoutes({ accounts, signedIn, supportEmail }) {
  const router = express.Router();

  router.get('/me', signedIn, async (_req, res) => {
    res.json({ ...(await accounts.byId(res.locals.userId)), supportEmail });
  });

  router.post('/me/deletion', signedIn, async (_req, res) => {
    res.json({ ...(await accounts.requestDeletion(res.locals.userId)), supportEmail });
  });

  return router;
}
