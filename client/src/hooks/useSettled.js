import { useEffect, useState } from 'react';

const PAUSE_MS = 600;

/** Whether `value` has stopped changing, so that half-typed text is not called wrong. */
export function useSettled(value) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled === value;
}
