import { useState } from 'react';

/**
 * A map keeps its frame in view as `insets` change, until the user moves it and `release` is called.
 * `key` changes whenever the frame should be fitted again.
 */
export function useFitting(frame, insets) {
  const [released, setReleased] = useState(null);
  const key = released?.frame === frame ? released.key : `${insets.top} ${insets.bottom}`;
  const release = () => setReleased((last) => (last?.frame === frame ? last : { frame, key }));
  return { key, release };
}
