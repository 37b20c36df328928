import { setTimeout } from 'node:timers/promises';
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

const BATCH_COUNT = 250;
const LARGE_BODY_BYTES = 50_000;

const batch = batchOf(BATCH_COUNT);

/** Parsing, checking and storing a large body are each slow, so others are served in between. */
async function checkApart(req, check) {
  if (Number(req.headers['content-length']) < LARGE_BODY_BYTES) return check();
  await setTimeout();
  const checked = check();
  await setTimeout();
  return checked;
}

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
    const { valid, invalid } = await checkApart(req, () => sortOut(sent));
    const outcome = await favorites.merge(res.locals.userId, valid, since);
    const refused = [...invalid, ...outcome.refused].map(({ id, error }) => ({
      id,
      ...error.toJSON(),
    }));
    sendList(res, { ...outcome, refused });
  }

  async function save(req, res, fields) {
    const version = { ...fields, ...readInput(address, req.params) };
    res.type('json').send(await favorites.save(res.locals.userId, version));
  }
  const put = async (req, res) =>
    save(req, res, await checkApart(req, () => readWholeVersion(req.body)));
  const remove = (req, res) =>
    save(req, res, readWholeVersion({ updatedAt: req.query.updatedAt, deleted: true }));

  return express
    .Router()
    .get('/favorites', signedIn, inTurn(list))
    .post('/favorites', signedIn, inTurn(express.json({ limit: PAGE_LIMITS.size }), merge))
    .put('/favorites/:id', signedIn, inTurn(express.json({ limit: '512kb' }), put))
    .delete('/favorites/:id', signedIn, inTurn(remove));
}
