import { ApiError } from '../api';
import { currentSession } from '../auth/session';

/** Every step that follows a wait goes through here, so that none reaches another account. */
export async function stillIn(session, work) {
  const outcome = await work;
  if (session !== currentSession()) throw new ApiError('cancelled');
  return outcome;
}

/** Resolves to the ApiError that stopped `work`, or null. Any other error is a fault, and is thrown. */
export const failureOf = (work) =>
  work.then(
    () => null,
    (error) => {
      if (error instanceof ApiError) return error;
      throw error;
    },
  );
