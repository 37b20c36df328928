// What stands between an item and the one before it, as bit flags. 0 is plain space.
export const COMMA = 1;
export const AND = 2;
export const SEMICOLON = 4;
export const COLON = 8;
export const OF = 16;
export const IN = 32;
export const DASH = 64;
export const SLASH = 128;
export const THROUGH = 256;
export const NEW_LINE = 512;
export const OPEN = 1024;
export const CLOSE = 2048;
/** Other words stood here and have been taken out. */
export const GAP = 4096;

export const TIE = DASH | SLASH;
export const BREAK = AND | SEMICOLON;

/** Whether there is an item, and its link has any of the flags. */
export const linked = (item, flags) => item !== undefined && (item.link & flags) !== 0;

/** How firmly a link keeps two things apart. */
export function separation(link) {
  if (link & SEMICOLON) return 6;
  if (link & AND) return 5;
  if (link & (OF | COLON)) return 0;
  const lineBreak = link & NEW_LINE ? 1 : 0;
  if (link & COMMA) return 3 + lineBreak;
  return link & TIE ? 0 : 1 + lineBreak;
}

/** The items that pass a test. The links of the others go to the next one kept, with `mark`. */
export function keepItems(items, isKept, mark = 0) {
  const kept = [];
  let carried = 0;
  for (const item of items) {
    if (isKept(item)) {
      item.link |= carried;
      carried = 0;
      kept.push(item);
    } else {
      carried |= item.link | mark;
    }
  }
  return kept;
}
