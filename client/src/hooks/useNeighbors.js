import { useEffect, useState } from 'react';
import { ask } from '../services/locating';
import { useSearchAccess } from '../stores/accessStore';
import { useReconnection } from './useReconnection';

/** `{cells, quarterLines}` for the section that holds a result, or null until they can be had. */
export function useNeighbors({ centerLat: lat, centerLon: lon, tract }) {
  const { canSearch } = useSearchAccess();
  const [neighbors, setNeighbors] = useState(null);
  const [attempt, setAttempt] = useState(0);
  const wanted = canSearch && Boolean(tract) && !neighbors;
  useReconnection(() => wanted && setAttempt(attempt + 1));

  useEffect(() => {
    if (!wanted) return undefined;
    const controller = new AbortController();
    // Without them the diagram says so, and the result stands.
    ask('neighbors', { lat, lon }, controller.signal).then(setNeighbors, () => {});
    return () => controller.abort();
  }, [wanted, lat, lon, attempt]);

  return neighbors;
}
