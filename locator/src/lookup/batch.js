import { invalidQuery, LocatorError } from '#plss';

export const BATCH_LIMITS = { queries: 100, characters: 20_000 };

function checkSize(queries) {
  if (!Array.isArray(queries) || queries.length === 0 || queries.length > BATCH_LIMITS.queries) {
    throw invalidQuery(`queries must be a list of 1 to ${BATCH_LIMITS.queries} texts to locate`);
  }
  const characters = queries.reduce((sum, query) => sum + (query?.text?.length ?? 0), 0);
  if (!(characters <= BATCH_LIMITS.characters)) {
    throw invalidQuery(`The queries have over ${BATCH_LIMITS.characters} characters in all`);
  }
}

/** Answers several texts, each with its own reply or refusal. `textSteps` is that of `createTextLookup`. */
export function* batchSteps(queries, textSteps) {
  checkSize(queries);
  const answers = [];
  for (const query of queries) {
    try {
      answers.push(yield* textSteps(query ?? {}));
    } catch (error) {
      if (!(error instanceof LocatorError)) throw error;
      answers.push(error.toJSON());
      yield;
    }
  }
  return { answers };
}
