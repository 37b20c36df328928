import express from 'express';
import { requireSecret } from '../middleware/access.js';
import { periodEnd, subscriptionStatus } from '../services/subscriptionInput.js';
import { email, jsonObject, readInput, smallJsonBody, text } from './inputs.js';

const report = jsonObject({
  id: text.regex(/^[\w-]+$/, "must be an account's id").optional(),
  email: email.optional(),
  status: subscriptionStatus,
  currentPeriodEnd: periodEnd.nullish(),
}).refine(({ id, email }) => id ?? email, { path: ['id'], error: 'or the email is required' });

export function subscriptionRoutes({ services: { accounts, subscriptions }, mail, secret }) {
  async function record({ id, email, ...subscription }) {
    if (id) {
      await subscriptions.apply(id, subscription);
      return accounts.byId(id);
    }
    const before = await accounts.byEmail(email);
    await subscriptions.applyOnceConfirmed(before.id, subscription);
    const after = await accounts.byId(before.id);
    if (after.subscriptionWaiting && !before.subscriptionWaiting) mail.sendLater('confirm', email);
    return after;
  }

  return express
    .Router()
    .put('/subscriptions', requireSecret(secret), smallJsonBody, async (req, res) => {
      res.json(await record(readInput(report, req.body)));
    });
}
