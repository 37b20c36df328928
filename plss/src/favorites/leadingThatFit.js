/** The first items, up to a `count` and a total `size`, and always at least one. */
export function leadingThatFit(items, sizeOf, { count, size }) {
  const leading = items.slice(0, count);
  let total = 0;
  const end = leading.findIndex((item, index) => {
    total += sizeOf(item);
    return index > 0 && total > size;
  });
  return end < 0 ? leading : leading.slice(0, end);
}
