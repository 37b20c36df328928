import { setImmediate as nextTurn } from 'node:timers/promises';
import express, { Router } from 'express';

// Room for the longest text in any script, even with every character escaped.
const textBody = express.json({ limit: '160kb' });
const TURN_MS = 4;

// res.json would work out the content type and freshness again for every reply.
function send(res, reply) {
  res.setHeader('Content-Type', 'application/json; charset=utf-8');
  res.end(JSON.stringify(reply));
}

/** Runs a generator to its value, letting other requests in every few milliseconds. */
async function withPauses(steps) {
  let turnStart = performance.now();
  for (;;) {
    const { done, value } = steps.next();
    if (done) return value;
    if (performance.now() - turnStart < TURN_MS) continue;
    await nextTurn();
    turnStart = performance.now();
  }
}

export function lookupRoutes({ lookup, signedIn, subscribed, inTurn }) {
  const answerQuery = (route) => inTurn((req, res) => send(res, lookup.answer(route, req.query)));
  const answerBody = (route) =>
    inTurn(textBody, async (req, res) =>
      send(res, await withPauses(lookup.answerInSteps(route, req.body ?? {}))),
    );

  return Router()
    .get('/lookup/mtrs', subscribed, answerQuery('mtrs'))
    .get('/lookup/point', subscribed, answerQuery('point'))
    .post('/lookup/text', subscribed, answerBody('text'))
    .post('/lookup/batch', subscribed, answerBody('batch'))
    .get('/lookup/section', subscribed, answerQuery('section'))
    .get('/lookup/quarter', subscribed, answerQuery('quarter'))
    .get('/lookup/neighbors', subscribed, answerQuery('neighbors'))
    .get('/sections', subscribed, answerQuery('sections'))
    .get('/townships', subscribed, answerQuery('townships'))
    .get('/counties', signedIn, answerQuery('counties'));
}
