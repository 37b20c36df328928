import express from 'express';
import { PAGE_LIMITS } from '../services/favorites.js';
import {
  address,
  batchOf,
  listQuery,
  readWholeVersion,
  readWithHistory,
} from './favoriteInputs.js';
import { readInput } from './inputs.js';

const batch = batchOf(PAGE_LIMITS.count);

/** `favorites` are JSON texts already. */
const sendList = (res, { favorites, ...rest }) =>
  res.type('json').send(`{"favorites":[${favorites.join()}],${JSON.stringify(rest).slice(1)}`);

/** One bad favorite must not hold up the rest of its batch. */
function sortOut(sent) {
  const valid = [];
  const invalid = [];
  for (const favorite of sent) {
    try {
      valid.push(readWithHistory(favorite));
    } catch (error) {
      invalid.push({ id: favorite.id, error });
    }
  }
  return { valid, invalid };
}

export function favoriteRoutes({ favorites, signedIn, inTurn }) {
  async function list(req, res) {
    const { since, history } = readInput(listQuery, req.query);
    sendList(res, await favorites.changesSince(res.locals.userId, since, { withHistory: history }));
  }

  async function merge(req, res) {
    const { since, favorites: sent } = readInput(batch, req.body);
    const { valid, invalid } = sortOut(sent);
    const outcome = await favorites.merge(res.locals.userId, valid, since);
    const refused = [...invalid, ...outcome.refused].map(({ id, error }) => ({
      id,
      ...error.toJSON(),
    }));
    sendList(res, { ...outcome, refused });
  }

  async function save(req, res, body) {
    const version = { ...readWholeVersion(body), ...readInput(address, req.params) };
    res.type('json').send(await favorites.save(res.locals.userId, version));
  }
  const put = (req, res) => save(req, res, req.body);
  const remove = (req, res) => save(req, res, { updatedAt: req.query.updatedAt, deleted: true });

  return express
    .Router()
    .get('/favorites', signedIn, inTurn(list))
    .post('/favorites', signedIn, inTurn(express.json({ limit: PAGE_LIMITS.size }), merge))
    .put('/favorites/:id', signedIn, inTurn(express.json({ limit: '512kb' }), put))
    .delete('/favorites/:id', signedIn, inTurn(remove));
}
