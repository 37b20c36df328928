import { useRef } from 'react';

const DOUBLE_TAP_MS = 1000;

/** `action`, deaf to the second half of a double tap. A call with another argument is a new tap. */
export function useSingleTap(action) {
  const last = useRef({ at: -Infinity });
  return (argument) => {
    const tap = { key: JSON.stringify(argument), at: performance.now() };
    if (last.current.key === tap.key && tap.at - last.current.at < DOUBLE_TAP_MS) return;
    last.current = tap;
    action(argument);
  };
}
