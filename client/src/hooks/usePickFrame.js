import { useState } from 'react';
import { useSearchStore } from '../stores/searchStore';
import { useSettingsStore } from '../stores/settingsStore';
import { COVERAGE_BOUNDS, frameAround, holds, STATE_BOUNDS } from '../utils/mapBounds';
import { useDevicePosition } from './useDevicePosition';

function start() {
  const { lastCenter } = useSearchStore.getState();
  if (lastCenter) return { frame: frameAround(lastCenter) };
  const { defaultState, lastState } = useSettingsStore.getState();
  const frame = STATE_BOUNDS[defaultState ?? lastState] ?? COVERAGE_BOUNDS;
  return { frame, goesToFix: 'ifCovered' };
}

const isCovered = (fix) => Object.values(STATE_BOUNDS).some((bounds) => holds(bounds, fix));

/**
 * Where Map Pick looks: at the last search, or else at the user once there is a fix. It asks for
 * leave only at `goToUser`, after which `seeking` is the position's status until there is a fix.
 * `stay` drops a move that is still to come.
 */
export function usePickFrame() {
  const [{ frame, goesToFix }, setLooking] = useState(start);
  const [ask, setAsk] = useState('never');
  const { fix, status } = useDevicePosition({ ask });

  if (fix && goesToFix) {
    setLooking({ frame: goesToFix === 'always' || isCovered(fix) ? frameAround(fix) : frame });
  }

  function goToUser() {
    if (!fix) setAsk('once');
    setLooking({ frame, goesToFix: 'always' });
  }

  const stay = () => setLooking((last) => (last.goesToFix ? { frame: last.frame } : last));
  return { frame, fix, seeking: goesToFix === 'always' ? status : null, goToUser, stay };
}
