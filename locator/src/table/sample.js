/** Up to `count` items, evenly spaced, since a sorted table's first rows are all alike. */
export function spread(items, count) {
  if (items.length <= count) return items;
  return Array.from({ length: count }, (_, at) => items[Math.floor((at * items.length) / count)]);
}

export const shareOf = (items, test) =>
  items.length === 0 ? 0 : items.filter((item) => test(item)).length / items.length;
