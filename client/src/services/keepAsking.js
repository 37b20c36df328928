import { ask } from './locating';

const FIRST_RETRY_MS = 2000;
const SLOWEST_RETRY_MS = 15_000;

/** Asks again and again until it is answered, or the returned function is called. */
export function keepAsking(route, params, onReply, onFailure) {
  const controller = new AbortController();
  let retry;
  async function attempt(pauseMs) {
    try {
      const reply = await ask(route, params, controller.signal);
      if (!controller.signal.aborted) onReply(reply);
    } catch (error) {
      if (controller.signal.aborted) return;
      onFailure?.(error);
      retry = setTimeout(() => attempt(Math.min(2 * pauseMs, SLOWEST_RETRY_MS)), pauseMs);
    }
  }
  attempt(FIRST_RETRY_MS);
  return () => {
    controller.abort();
    clearTimeout(retry);
  };
}
