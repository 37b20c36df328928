import pRetry from 'p-retry';
import { OperatorError } from '../../operatorError.js';

/** The waits between tries double from the first, up to a minute: about five minutes in all. */
const DEFAULT_PATIENCE = { timeoutMs: 180_000, retries: 9, firstWaitMs: 1000 };
const LONGEST_WAIT_MS = 60_000;

/** The address is wrong or closed to us, and asking again would not help. */
const HOPELESS_STATUSES = [401, 404, 405, 410];

function causeOf(error, timeoutMs) {
  if (error.name === 'TimeoutError') return `no full reply within ${timeoutMs / 1000} s`;
  return error.cause?.message || error.cause?.code || error.message;
}

/**
 * Gives `request(url, {form, read})`, which fetches (by POST if there is a form) and retries until
 * `read(response)` succeeds. `read` throws for a reply that is wrong despite its status.
 */
export function createRequester({ patience, onRetry, signal }) {
  const { timeoutMs, retries, firstWaitMs } = { ...DEFAULT_PATIENCE, ...patience };

  async function attempt(url, form, read) {
    const cutOff = new AbortController();
    const timer = setTimeout(() => cutOff.abort(new DOMException('', 'TimeoutError')), timeoutMs);
    const stop = () => cutOff.abort(signal.reason);
    signal.addEventListener('abort', stop);
    try {
      const response = await fetch(url, {
        ...(form && { method: 'POST', body: new URLSearchParams(form) }),
        signal: cutOff.signal,
      });
      if (response.ok) return await read(response);
      await response.body?.cancel();
      throw Object.assign(new Error(`HTTP ${response.status}`), { status: response.status });
    } catch (error) {
      // A plain Error, since p-retry gives up on most TypeErrors, which is what fetch throws.
      throw Object.assign(new Error(causeOf(error, timeoutMs)), { status: error.status });
    } finally {
      clearTimeout(timer);
      signal.removeEventListener('abort', stop);
    }
  }

  const isWorthRetrying = ({ error }) =>
    !signal.aborted && !HOPELESS_STATUSES.includes(error.status);

  return (url, { form, read }) =>
    pRetry(() => attempt(url, form, read), {
      retries,
      minTimeout: firstWaitMs,
      maxTimeout: LONGEST_WAIT_MS,
      randomize: true,
      signal,
      shouldRetry(context) {
        if (!isWorthRetrying(context)) return false;
        onRetry?.(context.error.message);
        return true;
      },
    }).catch((error) => {
      throw new OperatorError(`${url} failed: ${error.message.replace(/\.$/, '')}.`);
    });
}
