import { isSection, isTownshipRange, readAs } from '../items.js';

/** Gives "TDUP=A" and "SDUP=U" to the township and section before them. */
export function resolveDuplicateCodes(items) {
  let townshipAt = -1;
  let sectionAt = -1;
  items.forEach((item, index) => {
    if (isTownshipRange(item) && item.value.township) townshipAt = index;
    else if (isSection(item)) sectionAt = index;
    if (item.kind !== 'townshipDup' && item.kind !== 'sectionDup') return;
    const at = item.kind === 'townshipDup' ? townshipAt : sectionAt;
    items[index] = readAs(item, at < 0 ? 'unread' : 'aside');
    if (at < 0) return;
    const [owner, duplicate] = [items[at], item.value];
    items[at] = isSection(owner)
      ? { ...owner, duplicate }
      : { ...owner, value: { ...owner.value, township: { ...owner.value.township, duplicate } } };
  });
}
