import express from 'express';

export function meRoutes({ accounts, mail, signedIn, accountTurns, supportEmail }) {
  const router = express.Router();
  const inTurn = accountTurns();
  // Apart, so that a stalled mail server does not hold up the other routes.
  const inMailTurn = accountTurns();
  const answer = (accountAfter) => async (_req, res) => {
    res.json({ ...(await accountAfter(res.locals.userId)), supportEmail });
  };

  async function mailConfirmation(id) {
    const account = await accounts.byId(id);
    if (!account.emailConfirmed) await mail.send('confirm', account);
    return account;
  }

  router.get('/me', signedIn, inTurn(answer(accounts.byId)));
  router.post('/me/deletion', signedIn, inTurn(answer(accounts.requestDeletion)));
  router.post('/me/confirmation', signedIn, inMailTurn(answer(mailConfirmation)));

  return router;
}
