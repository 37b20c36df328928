import { CLOSE, COLON, GAP, keepItems, linked, OPEN, SEMICOLON } from '../links.js';

const PLACES = ['state', 'county', 'meridian', 'townshipDup', 'sectionDup'];
const OPENERS = ['exclusion', 'start', 'course'];

const isOpener = (item) => OPENERS.includes(item.kind);

/** What the land read so far still lacks, which a clause may therefore supply. */
class Progress {
  constructor() {
    this.sections = 0;
    this.piecesFirst = false;
    this.lacksSection = true;
    this.lacksTownship = true;
    this.townshipsFirst = false;
  }

  note({ kind }) {
    if (kind === 'part' || kind === 'lots') {
      if (this.sections === 0) this.piecesFirst = true;
      if (this.piecesFirst) this.lacksSection = true;
    } else if (kind === 'section') {
      this.sections += 1;
      this.lacksSection = false;
      this.lacksTownship = !this.townshipsFirst;
    } else if (kind === 'townshipRange') {
      if (this.sections === 0) this.townshipsFirst = true;
      this.lacksTownship = false;
    }
  }
}

/** Whether the item at `index` is the main description again, and so ends the clause. */
function endsClause(items, index, opener, progress, lastSection) {
  const item = items[index];
  if (item.kind === 'entry' || (linked(opener, OPEN) && linked(item, CLOSE))) return true;
  if (opener.kind === 'exclusion' && linked(item, SEMICOLON) && index <= lastSection) return true;
  if (item.kind === 'townshipRange') return progress.lacksTownship && opener.kind === 'exclusion';
  if (item.kind !== 'section' || opener.kind !== 'exclusion') return false;
  if (items[index - 1] === opener) return false;
  return progress.lacksSection || linked(items[index + 1], COLON);
}

/** Metes and bounds often name the section and township only in passing, after the courses. */
function isStillNeeded(item, progress, opener) {
  if (PLACES.includes(item.kind)) return true;
  if (opener.kind === 'exclusion') return false;
  if (item.kind === 'townshipRange') return progress.lacksTownship;
  return (
    item.kind === 'section' && progress.lacksSection && !(item.short && opener.kind === 'course')
  );
}

/**
 * Takes out "except …" and "beginning at … thence …" with a notice, so that the land they mention
 * is never mistaken for the land described.
 */
export function dropClauses(items, report) {
  if (!items.some(isOpener)) return items;
  const lastSection = items.map(({ kind }) => kind).lastIndexOf('section');
  const progress = new Progress();
  const dropped = new Set();
  const clauses = [];
  let clause = null;
  items.forEach((item, index) => {
    if (clause && endsClause(items, index, clause.opener, progress, lastSection)) clause = null;
    if (isOpener(item) && (!clause || (item.kind === 'course' && clause.opener.kind === 'start'))) {
      clause = { opener: item, last: item };
      clauses.push(clause);
    }
    if (!clause || isStillNeeded(item, progress, clause.opener)) return progress.note(item);
    clause.last = item;
    return dropped.add(item);
  });

  for (const { opener, last } of clauses.slice(0, 3)) {
    report.notice(
      opener.kind === 'exclusion'
        ? `${report.quote(opener, last)} is not applied; the land shown still includes what it leaves out.`
        : 'Metes and bounds are not followed; showing the land named with them.',
    );
  }
  // An "and" inside a clause joins nothing outside it.
  for (const item of dropped) item.link = 0;
  return keepItems(items, (item) => !dropped.has(item), GAP);
}
