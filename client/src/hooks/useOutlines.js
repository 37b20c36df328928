import { boundsOf, polygonsOf } from '@land-locator/plss';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { keepAsking } from '../services/keepAsking';
import { useSearchAccess } from '../stores/accessStore';
import { showsSections, snapOutward } from '../utils/mapBounds';

const NONE = [];

function outlineOf({ geometry, properties }) {
  if (geometry.type === 'Point') return properties;
  const polygons = polygonsOf(geometry);
  return { ...properties, polygons, bounds: boundsOf(polygons) };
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
        { bbox },
        ({ features }) => setLoaded({ bbox, outlines: features.map(outlineOf) }),
        () => setLoaded((current) => ({ ...current, failedBbox: bbox })),
      );
    }, [layer, bbox, alreadyLoaded]),
  );

  if (!bbox) return { outlines: NONE, current: false, failed: false };
  return { outlines: loaded.outlines, current: alreadyLoaded, failed: loaded.failedBbox === bbox };
}

export const useSectionsInView = (view) =>
  useOutlines('sections', view && showsSections(view) ? snapOutward(view) : null);
