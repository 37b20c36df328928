import { useState } from 'react';
import { ApiError } from '../services/apiError';
import { reportError } from '../services/crashReports';

/** Tracks a button's asynchronous work. `error` is a sentence to show, or null. */
export function useTask(work, fallbackMessage = 'That did not work. Try again.') {
  const [{ running, error }, setState] = useState({ running: false, error: null });

  async function run(...args) {
    setState({ running: true, error: null });
    try {
      await work(...args);
      setState({ running: false, error: null });
    } catch (failure) {
      const expected = failure instanceof ApiError;
      if (!expected) reportError(failure);
      setState({ running: false, error: expected ? failure.message : fallbackMessage });
    }
  }

  return { run, running, error };
}
