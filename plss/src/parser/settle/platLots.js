import { BREAK, linked } from '../links.js';

const NAMES = ['word', 'portion'];

/** A lot in a block, an addition or any named place is a plat's lot, not the government survey's. */
export function dropPlatLots(items) {
  const platted = items.some((item) => item.kind === 'subdivision');
  items.forEach((item, index) => {
    if (item.kind !== 'lots' || item.government) return;
    const after = items[index + 1];
    if (platted || (NAMES.includes(after?.kind) && !linked(after, BREAK)))
      item.kind = 'subdivision';
  });
}
