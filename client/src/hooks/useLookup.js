import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { choiceRequest, lookUp } from '../services/lookups';
import { onReconnect } from '../services/network';
import { accessStatus, useSearchAccess } from '../stores/accessStore';
import { useSearchStore } from '../stores/searchStore';
import { dismissToast } from '../stores/toastStore';
import { locatedTracts } from '../utils/deed';
import { centerOf } from '../utils/destination';
import { describeFailure } from '../utils/lookupFailure';

const IDLE = { busy: false };

function rememberPlace({ result, deed }) {
  const land = result ?? locatedTracts(deed)[0];
  useSearchStore.setState({ lastCenter: centerOf(land), lastFoundIn: land.state });
}

/**
 * Runs one lookup at a time and hands `onFound` what `lookUp` resolves to. A newer lookup, `reset`
 * or leaving the screen drops the one in flight, so a slow reply opens nothing. Where several
 * places fit, `candidates` stay until `reset`, so that Back returns to them.
 */
export function useLookup(onFound) {
  const navigation = useNavigation();
  const { canSearch, reason } = useSearchAccess();
  const [state, setState] = useState(IDLE);
  const latest = useRef(null);
  const update = (change) => setState((current) => ({ ...current, ...change }));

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

  const offline = state.failure?.code === 'offline';
  useEffect(() => {
    if (!offline) return undefined;
    return onReconnect(() => setState((current) => ({ ...current, failure: undefined })));
  }, [offline]);

  function fail(failure) {
    const lapsed = failure.code === 'subscription_required' || accessStatus() === 'ended';
    update({ busy: false, failure: lapsed ? undefined : failure });
    // Home is Subscription Required once access has ended.
    if (lapsed) navigation.navigate('Home', undefined, { pop: true });
  }

  async function run(request) {
    latest.current?.controller.abort();
    const controller = new AbortController();
    latest.current = { request, controller };
    Keyboard.dismiss();
    if (!canSearch) {
      fail({ message: reason, canRetry: true });
      return;
    }
    update({ busy: true, failure: undefined });
    try {
      const found = await lookUp(request, controller.signal);
      if (controller.signal.aborted) return;
      update({ busy: false });
      rememberPlace(found);
      // An Undo that is still showing is about other land.
      dismissToast();
      onFound(found);
    } catch (error) {
      if (controller.signal.aborted) return;
      if (error.candidates) setState({ ...IDLE, candidates: error.candidates, inDoubt: request });
      else fail(describeFailure(error));
    }
  }

  return {
    ...state,
    run,
    reset,
    retry: () => run(latest.current.request),
    choose: (candidate) => run(choiceRequest(state.inDoubt, candidate)),
  };
}
