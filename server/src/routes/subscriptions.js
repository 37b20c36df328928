import express from 'express';
import { requireSecret } from '../middleware/access.js';
import { periodEnd, subscriptionStatus } from '../services/subscriptionInput.js';
import { email, jsonObject, readInput, smallJsonBody } from './inputs.js';

const subscription = jsonObject({
  email,
  status: subscriptionStatus,
  currentPeriodEnd: periodEnd.nullish(),
});

export const subscriptionRoutes = ({ accounts, secret }) =>
  express.Router().put('/subscriptions', requireSecret(secret), smallJsonBody, async (req, res) => {
    res.json(await accounts.setSubscription(readInput(subscription, req.body)));
  });
