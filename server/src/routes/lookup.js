import { Router } from 'express';

// res.json would work out the content type and freshness again for every reply.
const answer = (compute) => (req, res) => {
  const body = JSON.stringify(compute(req.query));
  res.setHeader('Content-Type', 'application/json; charset=utf-8');
  res.end(body);
};

export function lookupRoutes({ lookup, signedIn, subscribed }) {
  return Router()
    .get(
      '/lookup/mtrs',
      subscribed,
      answer(({ q, state }) => lookup.locateText(q, { state })),
    )
    .get('/lookup/point', subscribed, answer(lookup.locatePoint))
    .get(
      '/lookup/section',
      subscribed,
      answer((query) => lookup.locateFields({ ...query, mode: 'section' })),
    )
    .get(
      '/lookup/quarter',
      subscribed,
      answer((query) => lookup.locateFields({ ...query, mode: 'quarter' })),
    )
    .get(
      '/sections',
      subscribed,
      answer(({ bbox }) => lookup.sectionOutlines(bbox)),
    )
    .get(
      '/counties',
      signedIn,
      answer(({ bbox }) => lookup.countyOutlines(bbox)),
    );
}
