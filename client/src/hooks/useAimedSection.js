import { useEffect, useState } from 'react';
import { ask } from '../services/locating';
import { sectionAt } from '../utils/mapBounds';

/**
 * The section that a search at `point` would open, from the loaded `{outlines, current}`. In a gap
 * between their lines, only the locator knows whether it would open a neighbour, so it is asked.
 */
export function useAimedSection({ outlines, current }, point) {
  const [answered, setAnswered] = useState({});
  const drawn = sectionAt(outlines, point);
  const inGap = current && outlines.length > 0 && !drawn;

  useEffect(() => {
    if (!inGap) return undefined;
    const controller = new AbortController();
    ask('point', point, controller.signal).then(
      (section) => !controller.signal.aborted && setAnswered({ point, section }),
      // The card then names nothing, and a search there gives the reason.
      () => {},
    );
    return () => controller.abort();
  }, [inGap, point]);

  return drawn ?? (answered.point === point ? answered.section : undefined);
}
