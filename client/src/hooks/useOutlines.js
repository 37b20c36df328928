import { boundsOf, polygonsOf } from '@land-locator/plss';
import { useEffect, useState } from 'react';
import { fetchOutlines } from '../services/lookups';
import { useSearchAccess } from '../stores/accessStore';

const NONE = [];

function outlineOf({ geometry, properties }) {
  const polygons = polygonsOf(geometry);
  return { ...properties, polygons, bounds: boundsOf(polygons) };
}

/** The 'sections' or 'counties' in a box, or none without one. The last stay until more arrive. */
export function useOutlines(layer, bounds) {
  const [loaded, setLoaded] = useState({ outlines: NONE });
  // A lapsed user may still open favourites, and would only be refused.
  const { canSearch } = useSearchAccess();
  const bbox = canSearch ? bounds?.join(',') : undefined;
  const alreadyLoaded = loaded.bbox === bbox;

  useEffect(() => {
    if (!bbox || alreadyLoaded) return undefined;
    const controller = new AbortController();
    const settle = (update) => !controller.signal.aborted && setLoaded(update);
    fetchOutlines(layer, bbox, controller.signal).then(
      (features) => settle({ bbox, outlines: features.map(outlineOf) }),
      () => settle((current) => ({ ...current, failedBbox: bbox })),
    );
    return () => controller.abort();
  }, [layer, bbox, alreadyLoaded]);

  if (!bbox) return { outlines: NONE, failed: false };
  return { outlines: loaded.outlines, failed: loaded.failedBbox === bbox };
}
