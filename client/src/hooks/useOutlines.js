import { boundsOf, polygonsOf } from '@land-locator/plss';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { ask } from '../services/locating';
import { useSearchAccess } from '../stores/accessStore';
import { showsSections, snapOutward } from '../utils/mapBounds';

const NONE = [];
const FIRST_RETRY_MS = 2000;
const SLOWEST_RETRY_MS = 15_000;

function outlineOf({ geometry, properties }) {
  if (geometry.type === 'Point') return properties;
  const polygons = polygonsOf(geometry);
  return { ...properties, polygons, bounds: boundsOf(polygons) };
}

/** Asks again and again until it is answered, or the returned function is called. */
function keepAsking(layer, bbox, onOutlines, onFailure) {
  const controller = new AbortController();
  let retry;
  async function attempt(pauseMs) {
    try {
      const { features } = await ask(layer, { bbox }, controller.signal);
      if (!controller.signal.aborted) onOutlines(features.map(outlineOf));
    } catch {
      if (controller.signal.aborted) return;
      onFailure();
      retry = setTimeout(() => attempt(Math.min(2 * pauseMs, SLOWEST_RETRY_MS)), pauseMs);
    }
  }
  attempt(FIRST_RETRY_MS);
  return () => {
    controller.abort();
    clearTimeout(retry);
  };
}

/**
 * The 'sections', 'townships' or 'counties' in a box, or none without one. The last stay until
 * more arrive, and are `current` when they are this box's.
 */
export function useOutlines(layer, bounds) {
  const [loaded, setLoaded] = useState({ outlines: NONE });
  // A lapsed user may still open favourites, and would only be refused.
  const { canSearch } = useSearchAccess();
  const bbox = canSearch ? bounds?.join(',') : undefined;
  const alreadyLoaded = loaded.bbox === bbox;

  useFocusEffect(
    useCallback(() => {
      if (!bbox || alreadyLoaded) return undefined;
      return keepAsking(
        layer,
        bbox,
        (outlines) => setLoaded({ bbox, outlines }),
        () => setLoaded((current) => ({ ...current, failedBbox: bbox })),
      );
    }, [layer, bbox, alreadyLoaded]),
  );

  if (!bbox) return { outlines: NONE, current: false, failed: false };
  return { outlines: loaded.outlines, current: alreadyLoaded, failed: loaded.failedBbox === bbox };
}

export const useSectionsInView = (view) =>
  useOutlines('sections', view && showsSections(view) ? snapOutward(view) : null);
