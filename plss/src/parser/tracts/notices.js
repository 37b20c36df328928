import { standing } from './drafts.js';

export const MOST_NOTICES = 8;

/**
 * Gives each notice to the drafts whose stretch of the text it arose in (see `visitRiders`), and
 * returns those of no single tract.
 */
export function shareNotices(raised, marks, drafts) {
  if (raised.length === 0) return [];
  const general = new Set();
  let at = -1;
  let ownersAt = null;
  let owners;
  for (const { start, sentence } of [...raised].sort((one, other) => one.start - other.start)) {
    while (marks[at + 1]?.start <= start) at += 1;
    // Words after "Tract 2:" belong to the land that follows.
    const named = marks[at] && (marks[at].drafts ?? marks[at + 1]?.drafts);
    if (at !== ownersAt) owners = drafts.length === 1 ? drafts : standing(named ?? []);
    ownersAt = at;
    if (owners.length === 0) general.add(sentence);
    for (const { notices } of owners) if (notices.length < MOST_NOTICES) notices.push(sentence);
  }
  return [...general].slice(0, MOST_NOTICES);
}
