import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { lookUp } from '../services/lookups';
import { useSearchAccess } from '../stores/accessStore';
import { useSearchStore } from '../stores/searchStore';
import { centerOf } from '../utils/destination';
import { describeFailure } from '../utils/lookupFailure';

const IDLE = { busy: false };

/**
 * Runs one lookup at a time and hands `onFound` the Result screen's params. A newer lookup,
 * `reset` or leaving the screen drops the one in flight, so a slow reply opens nothing.
 */
export function useLookup(onFound) {
  const { canSearch, reason } = useSearchAccess();
  const [state, setState] = useState(IDLE);
  const latest = useRef(null);

  const reset = useCallback(() => {
    latest.current?.controller.abort();
    setState(IDLE);
  }, []);

  useFocusEffect(
    useCallback(
      () => () => {
        latest.current?.controller.abort();
        setState((current) => ({ ...current, busy: false }));
      },
      [],
    ),
  );

  async function run(request) {
    latest.current?.controller.abort();
    const controller = new AbortController();
    latest.current = { request, controller };
    Keyboard.dismiss();
    if (!canSearch) {
      setState({ ...IDLE, failure: { message: reason, canRetry: true } });
      return;
    }
    setState(({ choices }) => ({ busy: true, choices }));
    try {
      const result = await lookUp(request, controller.signal);
      if (controller.signal.aborted) return;
      // The other tracts of a deed are still wanted on the way back; rival places are not.
      setState(({ choices }) => (choices?.code === 'several_tracts' ? { ...IDLE, choices } : IDLE));
      useSearchStore.setState({ lastCenter: centerOf(result) });
      onFound({ result, fixAccuracyM: request.fixAccuracyM });
    } catch (error) {
      if (controller.signal.aborted) return;
      const { code, candidates } = error;
      if (candidates)
        setState({ ...IDLE, choices: { code, candidates, notices: request.notices } });
      else setState(({ choices }) => ({ ...IDLE, choices, failure: describeFailure(error) }));
    }
  }

  return { ...state, run, reset, retry: () => run(latest.current.request) };
}
