import { LIMITS } from '../../limits.js';
import { ofKind } from '../items.js';
import { APART, linked, NEW_LINE, OF } from '../links.js';
import { tooManyTracts } from '../report.js';

const namesLand = ofKind('piece', 'entry');

/** What the text has named so far, by which a clause tells its own words from the next tract's. */
export class Context {
  constructor() {
    this.pieces = [];
    this.section = null;
    this.township = null;
    this.last = null;
    // Whether the pieces in hand were written before their section, or have yet to get one.
    this.piecesFirst = false;
    this.lacksSection = true;
    this.lacksTownship = true;
    this.townshipsFirst = false;
    this.hasSubject = false;
    this.point = null;
    this.hasTraverse = false;
    // The last piece whose "part of" may reach the next, and the last exception that lacks a shape.
    this.portion = null;
    this.openCut = null;
    this.cutsTraverses = false;
    this.earlierPieces = null;
    this.pieceCount = 0;
  }

  note(phrase) {
    if (phrase.kind === 'piece') this.notePiece(phrase);
    else if (phrase.kind === 'section') this.noteSection(phrase);
    else if (phrase.kind === 'townshipRange') this.noteTownship(phrase);
    else if (phrase.kind === 'entry') this.forgetSubject();
    else if (phrase.kind === 'cut' || phrase.kind === 'limit') this.portion = null;
    if (namesLand(phrase)) this.cutsTraverses = false;
    this.last = phrase;
  }

  forgetSubject() {
    this.hasSubject = this.hasTraverse = false;
    this.portion = this.openCut = null;
  }

  notePiece(piece) {
    this.pieceCount += 1;
    if (this.pieceCount > 2 * LIMITS.tracts) throw tooManyTracts();
    if (this.section === null || (this.piecesFirst && !this.lacksSection)) {
      if (!this.lacksSection) this.replacePieces([]);
      this.piecesFirst = this.lacksSection = true;
    }
    this.pieces.push(piece);
    this.hasSubject = true;
    this.hasTraverse = Boolean(piece.traverse);
    this.openCut = null;
  }

  noteSection(section) {
    if (!this.lacksSection || this.pieces.length === 0) {
      // "Sec 14: N/2, and the SW/4 of Sec 15": the last pieces go with the section after them.
      const takesLast = this.last?.kind === 'piece' && linked(section, OF);
      const from = this.pieces.findLastIndex((piece) => linked(piece, APART | NEW_LINE));
      const taken = takesLast
        ? this.pieces.splice(this.isCurrent(section) ? 0 : Math.max(from, 0))
        : [];
      this.replacePieces(taken);
      this.piecesFirst = takesLast;
      if (!takesLast) this.forgetSubject();
    }
    this.section = section;
    this.hasSubject = true;
    this.lacksSection = false;
    this.lacksTownship = !this.townshipsFirst;
  }

  noteTownship(township) {
    if (this.section === null && this.pieces.length === 0) this.townshipsFirst = true;
    this.township = township;
    this.lacksTownship = false;
    if (!this.portion?.steps.some((step) => step.several)) this.portion = null;
  }

  replacePieces(pieces) {
    for (const number of this.section?.value ?? []) {
      (this.earlierPieces ??= new Map()).set(number, this.pieces);
    }
    this.pieces = pieces;
  }

  /** Whether a section item names one of the sections in hand. */
  isCurrent(section) {
    return this.section !== null && this.section.value.includes(section.value[0]);
  }

  /** The pieces named in a section: none if it was named whole, and undefined if not at all. */
  piecesIn(section) {
    return this.isCurrent(section) ? this.pieces : this.earlierPieces?.get(section.value[0]);
  }
}
