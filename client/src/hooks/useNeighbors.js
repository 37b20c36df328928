import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { keepAsking } from '../services/keepAsking';
import { useSearchAccess } from '../stores/accessStore';

/** `{cells, quarterLines}` for the section that holds a result, or null until they can be had. */
export function useNeighbors({ centerLat: lat, centerLon: lon, tract }) {
  const { canSearch } = useSearchAccess();
  const [loaded, setLoaded] = useState(null);
  const neighbors = loaded?.lat === lat && loaded.lon === lon ? loaded.neighbors : null;
  const wanted = canSearch && Boolean(tract) && !neighbors;

  useFocusEffect(
    useCallback(() => {
      if (!wanted) return undefined;
      const keep = (reply) => setLoaded({ lat, lon, neighbors: reply });
      return keepAsking('neighbors', { lat, lon }, keep);
    }, [wanted, lat, lon]),
  );

  return neighbors;
}
