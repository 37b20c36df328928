import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { mayUseLocation } from '../services/locationPermission';
import { watchPosition } from '../services/positionWatch';

const WAITING = { status: 'waiting' };

function followDevice(ask, onChange) {
  let stopped = false;
  let stopWatch;
  const report = (position) => {
    if (!stopped) onChange(position);
  };
  const reportLost = () => report({ status: 'lost' });
  mayUseLocation(ask)
    .then((allowed) => {
      if (!allowed) report({ status: 'denied' });
      else if (!stopped) {
        stopWatch = watchPosition((fix) => report({ status: 'found', fix }), reportLost);
      }
    })
    .catch(reportLost);
  return () => {
    stopped = true;
    stopWatch?.();
    onChange(WAITING);
  };
}

/**
 * Follows the device while the screen is in view: `{status, fix}`, where status is 'waiting',
 * 'denied', 'lost' or 'found'. `ask` is as for `mayUseLocation`.
 */
export function useDevicePosition({ ask, enabled = true }) {
  const [position, setPosition] = useState(WAITING);
  useFocusEffect(
    useCallback(() => {
      if (!enabled) return undefined;
      let stop = followDevice(ask, setPosition);
      // The user may come back from Settings with a new answer, or from a drive.
      const subscription = AppState.addEventListener('change', (state) => {
        if (state !== 'active') return;
        stop();
        stop = followDevice('never', setPosition);
      });
      return () => {
        subscription.remove();
        stop();
      };
    }, [ask, enabled]),
  );
  return position;
}
