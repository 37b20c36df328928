import { distanceMetres } from '@land-locator/plss';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { locationPermission } from '../services/locationPermission';
import { watchPosition } from '../services/positionWatch';

const WAITING = { status: 'waiting' };

function followDevice(ask, onChange) {
  let stopped = false;
  let stopWatch;
  let approximate = false;
  const report = (position) => {
    if (!stopped) onChange({ ...position, approximate });
  };
  const reportLost = () => report({ status: 'lost' });
  const reportFix = (fix) => report({ status: 'found', fix });
  locationPermission(ask)
    .then((permission) => {
      ({ approximate } = permission);
      report(permission.allowed ? WAITING : { status: 'denied' });
      if (permission.allowed && !stopped) {
        stopWatch = watchPosition(reportFix, reportLost, approximate);
      }
    })
    .catch(reportLost);
  return () => {
    stopped = true;
    stopWatch?.();
    onChange(WAITING);
  };
}

const isStep = (last, next, stepM) =>
  !last.fix || !next.fix || distanceMetres(last.fix, next.fix) >= stepM;

/**
 * Follows the device while the screen is in view: `{status, fix, approximate}`, where status is
 * 'waiting', 'denied', 'lost' or 'found'. `ask` is as for `locationPermission`. Moves shorter than
 * `stepM` are passed over, for screens that are costly to draw again.
 */
export function useDevicePosition({ ask, enabled = true, stepM = 0 }) {
  const [position, setPosition] = useState(WAITING);
  useFocusEffect(
    useCallback(() => {
      if (!enabled) return undefined;
      const update = (next) => setPosition((last) => (isStep(last, next, stepM) ? next : last));
      let stop = followDevice(ask, update);
      // The user may come back from Settings with a new answer, or from a drive.
      const subscription = AppState.addEventListener('change', (state) => {
        if (state !== 'active') return;
        stop();
        stop = followDevice('never', update);
      });
      return () => {
        subscription.remove();
        stop();
      };
    }, [ask, enabled, stepM]),
  );
  return position;
}
