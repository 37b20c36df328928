import { useCallback, useState } from 'react';

/** `[height, onLayout]`. On the web a covered screen measures 0, which is ignored. */
export function useHeight(initial = 0) {
  const [height, setHeight] = useState(initial);
  const onLayout = useCallback(({ nativeEvent: { layout } }) => {
    if (layout.height > 0) setHeight(Math.ceil(layout.height));
  }, []);
  return [height, onLayout];
}
