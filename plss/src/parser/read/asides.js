import { SEMICOLON } from '../links.js';
import { readAmount } from './numerals.js';

const MONTH = /^(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)/;
const NUMERIC_DATE =
  /\d{1,2}([-/])\d{1,2}\1(?:19|20)\d\d(?![\dnsew])|(?:19|20)\d\d-\d\d-\d\d(?![\dnsew])/iy;

/** The index after a run of touching figures, letters and dashes, such as "35-073-12345" or "1-14H". */
function skipCode(scan, at) {
  let next = at + 1;
  while (
    (scan.token(next).glued || scan.token(next).dotted) &&
    /^[-/a-z0-9]/.test(scan.text(next))
  ) {
    next += 1;
  }
  return next;
}

/** Whether tokens hold a township and a range, as "14-12N-5W" does, and so are no mere code. */
function holdsLand(scan, from, to) {
  const code = scan.report.source(scan.token(from), scan.token(to - 1));
  return /\d[ns]\b|\d[ns][r\d]|\d[ew]\b/i.test(code);
}

/** The index after the code at `at`, or 0 if none is there. */
function skipReferenceCode(scan, at) {
  if (scan.token(at).kind !== 'number') return 0;
  const next = skipCode(scan, at);
  return holdsLand(scan, at, next) ? 0 : next;
}

/** "Book 12", "API No. 35-073-12345", "March 5, 2020", "#2": numbers that are not the land's. */
export function readReference(scan, at, term) {
  const codeAt = scan.skipMark(scan.skipFiller(term.next), '#:');
  let next = skipReferenceCode(scan, codeAt);
  if (!next) return 0;
  const yearAt = scan.skipMark(next, ',');
  if (MONTH.test(scan.text(at)) && /^(19|20)\d\d$/.test(scan.text(yearAt))) next = yearAt + 1;
  return scan.take('aside', at, next);
}

/** "Tract 1:" heads an entry of a list; any other tract or parcel is only some of the land named. */
export function readPortion(scan, at, term) {
  const numberAt = scan.skipMark(scan.skipFiller(term.next), '#');
  const canBeNumbered = /^(tract|tr|parcel)$/.test(scan.text(at));
  const lettered = /^[b-d]$/.test(scan.text(numberAt)) ? numberAt + 1 : 0;
  const next = canBeNumbered && (skipReferenceCode(scan, numberAt) || lettered);
  if (!next) return scan.take('portion', at, term.next);
  if (!/^[:-]$/.test(scan.text(next))) return scan.take('portion', at, next);
  scan.link |= SEMICOLON;
  return scan.take('entry', at, next + 1);
}

/** "Block 2", "Outlot 3", "Addition". */
export function readSubdivision(scan, at, term) {
  const numbered = /^(bl|out|filing|c)/.test(scan.text(at));
  const next = numbered && skipReferenceCode(scan, scan.skipFiller(term.next));
  return scan.take('subdivision', at, next || term.next);
}

/** The "1." or "2)" that numbers an entry of a list. Entries count up from 1. */
export function readEntryNumber(scan, at) {
  const token = scan.token(at);
  if (token.value !== scan.entries + 1 || (scan.entries === 0 && at > 0 && !token.newLine))
    return 0;
  if (!/^[.)]\s/.test(scan.report.text.slice(token.end, token.end + 2))) return 0;
  if (scan.term(at + 1).type === 'township' && scan.items.length === 0) return 0;
  scan.entries += 1;
  scan.link |= SEMICOLON;
  return scan.take('entry', at, scan.skipMark(at + 1, ')'));
}

/** A date, a horizontal well's number ("1-14H"), or a share ("1/2 interest"). */
export function readNumericAside(scan, at) {
  const following = scan.token(at + 1);
  if (following.kind === 'mark' || following.text[0] === 'h' || following.text[0] === 'i') {
    NUMERIC_DATE.lastIndex = scan.token(at).start;
    if (NUMERIC_DATE.test(scan.report.text)) return scan.take('aside', at, at + 5);
    const last =
      scan.token(at + 2).kind === 'number' && /^[-/]$/.test(following.text) ? at + 3 : at + 1;
    const isWell =
      scan.token(last).glued && /^[a-z]{0,2}hx?$/.test(scan.text(last)) && scan.text(last) !== 'th';
    if (isWell || scan.text(last) === 'interest') return scan.take('aside', at, last + 1);
  }
  return 0;
}

/** The index after a lot's acreage in brackets, as in "Lots 1 (40.12), 2 (39.80)"; otherwise 0. */
export function skipBracketedAcreage(scan, at) {
  if (!['lots', 'number'].includes(scan.lastItem?.kind)) return 0;
  const amount = scan.token(at + 1).kind === 'number' && readAmount(scan, at + 1);
  if (!amount) return 0;
  const unit = scan.term(amount.next);
  const close = unit.type === 'acres' ? unit.next : amount.next;
  return scan.text(close) === ')' && close > at + 2 ? close + 1 : 0;
}
