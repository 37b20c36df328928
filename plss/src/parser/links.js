// What stands between an item and the one before it, as bit flags. 0 is plain space.
export const COMMA = 1;
export const AND = 1 << 1;
export const SEMICOLON = 1 << 2;
export const COLON = 1 << 3;
export const OF = 1 << 4;
/** Always with OF. */
export const IN = 1 << 5;
export const DASH = 1 << 6;
export const SLASH = 1 << 7;
export const THROUGH = 1 << 8;
export const NEW_LINE = 1 << 9;
export const OPEN = 1 << 10;
export const CLOSE = 1 << 11;
/** Other words stood here and have been passed over. */
export const GAP = 1 << 12;
/** The end of a sentence or a paragraph. */
export const STOP = 1 << 13;
/** These two always come with AND. */
export const ALSO = 1 << 14;
export const OR = 1 << 15;
/** "over", "across", "under". */
export const ON = 1 << 16;
export const LYING = 1 << 17;
/** "being", "described as", "to wit". */
export const NAMELY = 1 << 18;
export const SAID = 1 << 19;

export const TIE = DASH | SLASH;
export const BREAK = AND | SEMICOLON;
export const APART = BREAK | COMMA | STOP;

/** Whether there is an item, and its link has any of the flags. */
export const linked = (item, flags) => item !== undefined && (item.link & flags) !== 0;

/** "of", and not "in". */
export const linkedByOf = (item) => item !== undefined && (item.link & (OF | IN)) === OF;

/** Whether an item opens a new sentence, or a new clause after a semicolon. */
export const startsAfresh = (item) =>
  linked(item, SEMICOLON | ALSO) || (linked(item, STOP) && !linked(item, OF));

/** How firmly a link keeps two things apart. */
export function separation(link) {
  if (link & (SEMICOLON | ALSO)) return 8;
  if (link & STOP && !(link & OF)) return 7;
  if (link & AND) return link & COMMA ? 6 : 5;
  if (link & (OF | COLON)) return 0;
  const lineBreak = link & NEW_LINE ? 1 : 0;
  if (link & COMMA) return 3 + lineBreak;
  return link & TIE ? 0 : 1 + lineBreak;
}
