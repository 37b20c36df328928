import express from 'express';
import { z } from 'zod';
import { LIMITS } from '#plss';
import { jsonObject, readInput, text, time } from './inputs.js';

const MAX_RESULT_DEPTH = 16;

const isWithinDepth = (value, depth) =>
  typeof value !== 'object' ||
  value === null ||
  (depth > 0 && Object.values(value).every((inner) => isWithinDepth(inner, depth - 1)));

const textUpTo = (length) =>
  text.refine((value) => [...value].length <= length, `must be at most ${length} characters`);

// Other fields are kept as they come, so that apps of other versions lose nothing.
const landResult = z
  .looseObject(
    {
      description: text,
      centerLat: z.number('must be a number'),
      centerLon: z.number('must be a number'),
    },
    'must be a land result',
  )
  .refine((result) => isWithinDepth(result, MAX_RESULT_DEPTH), 'is nested too deeply');

const stamps = { createdAt: time.optional(), updatedAt: time };
const deletedFavorite = jsonObject({ ...stamps, deleted: z.boolean().default(true) });
const liveFavorite = jsonObject({
  ...stamps,
  label: textUpTo(LIMITS.labelLength),
  note: textUpTo(LIMITS.noteLength).nullable().default(null),
  result: landResult,
  deleted: z.boolean('must be true or false').optional(),
});
const address = z.object({ id: z.guid('must be a UUID').toLowerCase() });
const listQuery = z.object({
  since: text
    .regex(/^\d{0,15}$/, 'must be a cursor from an earlier reply')
    .transform(Number)
    .default(0),
});

export function favoriteRoutes({ favorites, signedIn }) {
  const router = express.Router();
  const save = async (req, res, favorite) =>
    res.json(await favorites.save(res.locals.userId, readInput(address, req.params).id, favorite));

  router.get('/favorites', signedIn, async (req, res) => {
    const { since } = readInput(listQuery, req.query);
    res.json(await favorites.changesSince(res.locals.userId, since));
  });

  router.put('/favorites/:id', signedIn, express.json({ limit: '512kb' }), (req, res) => {
    const schema = req.body?.deleted === true ? deletedFavorite : liveFavorite;
    return save(req, res, readInput(schema, req.body));
  });

  router.delete('/favorites/:id', signedIn, (req, res) =>
    save(req, res, readInput(deletedFavorite, { updatedAt: req.query.updatedAt })),
  );

  return router;
}
