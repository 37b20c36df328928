import { standing } from './drafts.js';

/**
 * Gives each notice to the drafts whose stretch of the text it arose in (see `visitRiders`), and
 * returns those of no single tract.
 */
export function shareNotices(notices, marks, drafts) {
  if (notices.length === 0) return [];
  const general = new Set();
  let at = -1;
  for (const { start, sentence } of [...notices].sort((one, other) => one.start - other.start)) {
    while (marks[at + 1]?.start <= start) at += 1;
    // Words after "Tract 2:" belong to the land that follows.
    const named = marks[at] && (marks[at].drafts ?? marks[at + 1]?.drafts);
    const owners = drafts.length === 1 ? drafts : standing(named ?? []);
    if (owners.length === 0) general.add(sentence);
    for (const draft of owners) draft.notices.push(sentence);
  }
  return [...general];
}
