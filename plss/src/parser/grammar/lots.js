import { LIMITS } from '../../limits.js';
import { isPart, ofKind } from '../items.js';
import {
  AND,
  APART,
  BREAK,
  CLOSE,
  COMMA,
  linked,
  NAMELY,
  OF,
  OPEN,
  startsAfresh,
} from '../links.js';

const NEAREST_PLAT = 8;
const endsSearch = ofKind('part', 'exclusion', 'entry', 'traverse', 'proviso');

/** A lot in a block, an addition or any named place is a plat's lot, not the government survey's. */
export function isPlatLot(items, at) {
  if (items[at].government) return false;
  const [before, after] = [items[at - 1], items[at + 1]];
  const isNamed =
    after?.kind === 'word'
      ? after.isCapitalized !== false
      : after?.kind === 'portion' && !linked(after, COMMA);
  if (isNamed && !linked(after, BREAK | NAMELY | OPEN) && !startsAfresh(after)) return true;
  if (after?.kind === 'lots' && linked(after, OF)) return true;
  if (before?.kind === 'plat' && !linked(items[at], BREAK)) return true;
  for (let next = at + 1; next <= at + NEAREST_PLAT && items[next]; next += 1) {
    if (startsAfresh(items[next]) || endsSearch(items[next])) return false;
    if (items[next].kind === 'plat') return true;
  }
  return false;
}

/** The index of what follows "(", "a/k/a" or "being" at `at`, where land is named again; or 0. */
export function aliasAt(items, at) {
  if (items[at]?.value === 'alias') return at + 1;
  return linked(items[at], OPEN | NAMELY) && !linked(items[at], AND | OF) ? at : 0;
}

/** "Lot 4 (NWNW)", "Lot 4 a/k/a SW/4 SW/4": the lots as a step, with the `parts` where they lie. */
export function readLotsWithAlias(items, at) {
  const from = aliasAt(items, at + 1);
  if (!from || !isPart(items[from])) return { step: items[at], next: at + 1 };
  let next = from + 1;
  while (isPart(items[next]) && !linked(items[next], APART | CLOSE)) next += 1;
  const parts = items.slice(from, next).map((part) => part.value);
  // A lone quarter only says which one holds the lot.
  const isPlace = parts.length > 1 && parts.length <= LIMITS.partLevels;
  return { step: { ...items[at], parts: isPlace ? parts : [], end: items[next - 1].end }, next };
}
