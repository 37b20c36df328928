/** Computes once for each object. It suits objects that are replaced, never changed. */
export function memoized(compute) {
  const answers = new WeakMap();
  return (object) => {
    if (!answers.has(object)) answers.set(object, compute(object));
    return answers.get(object);
  };
}
