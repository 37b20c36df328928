import { useEffect, useEffectEvent } from 'react';
import { onReconnect } from '../services/network';

export function useReconnection(listener) {
  const reconnected = useEffectEvent(listener);
  useEffect(() => onReconnect(() => reconnected()), []);
}
