import { useEffect, useState } from 'react';
import { ApiError, isUnanswered } from '../services/apiError';
import { reportError } from '../services/crashReports';
import { onReconnect } from '../services/network';

const IDLE = { running: false, failure: null };

/** Tracks a button's asynchronous work. `error` is a sentence to show, or null. */
export function useTask(work, fallbackMessage = 'That did not work. Try again.') {
  const [{ running, failure }, setState] = useState(IDLE);

  useEffect(
    () => (isUnanswered(failure) ? onReconnect(() => setState(IDLE)) : undefined),
    [failure],
  );

  async function run(...args) {
    setState({ running: true, failure: null });
    try {
      await work(...args);
      setState(IDLE);
    } catch (error) {
      const expected = error instanceof ApiError;
      if (!expected) reportError(error);
      setState({ running: false, failure: expected ? error : { message: fallbackMessage } });
    }
  }

  return { run, running, error: failure?.message ?? null };
}
