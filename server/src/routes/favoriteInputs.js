import { z } from 'zod';
import { LIMITS, TEXT_FIELDS } from '#plss';
import { jsonObject, readInput, text, time } from './inputs.js';

const MAX_RESULT_DEPTH = 16;
const MAX_EDITS = 1000;

function isWithinDepth(value, depth) {
  if (typeof value !== 'object' || value === null) return true;
  if (depth === 0) return false;
  if (Array.isArray(value)) return value.every((inner) => isWithinDepth(inner, depth - 1));
  for (const key in value) if (!isWithinDepth(value[key], depth - 1)) return false;
  return true;
}

const textUpTo = (length) =>
  text.refine(
    (value) =>
      value.length <= length || (value.length <= 2 * length && [...value].length <= length),
    `must be at most ${length} characters`,
  );

const degreesUpTo = (limit) => {
  const error = `must be a number from -${limit} to ${limit}`;
  return z.number(error).min(-limit, error).max(limit, error);
};

const resultFields = z.object(
  {
    description: text,
    centerLat: degreesUpTo(90),
    centerLon: degreesUpTo(180),
    point: jsonObject({ lat: degreesUpTo(90), lon: degreesUpTo(180) }).nullish(),
  },
  'must be a land result',
);

// It is checked but not copied: other fields are kept, so that apps of other versions lose nothing.
const landResult = z.any().superRefine((result, context) => {
  resultFields.safeParse(result).error?.issues.forEach((issue) => context.addIssue({ ...issue }));
  if (!isWithinDepth(result, MAX_RESULT_DEPTH)) context.addIssue('is nested too deeply');
});

// Past 9999, ISO times no longer sort as text.
const LAST_TIME = Date.parse('9999-01-01');
const stamp = time.transform((ms) => new Date(Math.min(ms, LAST_TIME)).toISOString());
const id = z.guid('must be a UUID').toLowerCase();
const editId = textUpTo(40);
const label = textUpTo(LIMITS.labelLength);
const note = textUpTo(LIMITS.noteLength);
const listOf = (item, most) =>
  z
    .custom((list) => Array.isArray(list) && list.length <= most, `must be a list of up to ${most}`)
    .pipe(z.array(item));

const edit = jsonObject({
  id: editId,
  field: z.enum(TEXT_FIELDS, `must be one of ${TEXT_FIELDS.join(', ')}`),
  at: stamp,
  text: note.optional(),
}).refine(
  ({ field, text }) => field === 'note' || label.optional().safeParse(text).success,
  `must have at most ${LIMITS.labelLength} characters`,
);

const history = jsonObject({
  edits: listOf(edit, MAX_EDITS).optional(),
  replaced: listOf(editId, MAX_EDITS).optional(),
  cleared: listOf(editId, MAX_EDITS).optional(),
  locatedAt: stamp.optional(),
  moved: jsonObject({ meters: z.number().min(0), from: note.optional() }).optional(),
  result: landResult.optional(),
});

const deleted = jsonObject({
  createdAt: stamp.optional(),
  updatedAt: stamp,
  deleted: z.boolean().default(true),
});
const live = deleted.extend({
  label,
  note: note.nullable().default(null),
  list: label.nullish(),
  result: landResult,
  deleted: z.boolean('must be true or false').default(false),
});

const readerOf = (fields) => {
  const [asDeleted, asLive] = [deleted.extend(fields), live.extend(fields)];
  return (body) => readInput(body?.deleted === true ? asDeleted : asLive, body);
};

export const readWholeVersion = readerOf({});

export const readWithHistory = readerOf({ id, createdAt: stamp, history: history.optional() });

const since = text
  .regex(/^\d{0,15}(\.[\da-f]{16})?$/, 'must be a cursor from an earlier reply')
  .default('');

export const address = z.object({ id });

export const listQuery = z.object({
  since,
  history: z.stringbool('must be true or false').default(false),
});

export const batchOf = (most) =>
  jsonObject({ since, favorites: listOf(jsonObject({ id: text }).loose(), most) });
