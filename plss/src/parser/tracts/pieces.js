import { aliquot } from '../../land.js';
import { LIMITS } from '../../limits.js';
import { describeParts } from '../../wording.js';
import { pieceOf } from '../grammar/pieces.js';
import { isPart } from '../items.js';
import {
  AND,
  APART,
  BREAK,
  COLON,
  COMMA,
  GAP,
  linked,
  linkedByOf,
  NAMELY,
  OF,
  OR,
  SLASH,
  STOP,
  THROUGH,
} from '../links.js';
import { mayOverlap, sketchAcres } from '../sketch.js';

const valuesOf = (parts) => parts.map((part) => part.value);
const isHalf = (part) => part.value.endsWith('2');
const isParts = (piece) => piece.steps.every(isPart);
const totalAcres = (pieces) => pieces.reduce((sum, piece) => sum + sketchAcres(piece.land), 0);

function noteReadAsOne(parts, report) {
  const quoted = report.quote(parts[0], parts.at(-1));
  report.notice(
    parts[0],
    `Read ${quoted} as the ${describeParts(valuesOf(parts))}. For separate tracts, write “and”.`,
  );
}

/** Whether commas between parts mean "of" ("SE¼, NW¼, SW¼"). They do unless the list shows otherwise. */
function commasMeanOf(pieces, { section, isStated, isSpot, report }) {
  const onlyCommas = pieces
    .slice(1)
    .every(
      (piece) =>
        isParts(piece) && linked(piece, COMMA) && !linked(piece, BREAK | GAP | STOP | NAMELY),
    );
  if (!onlyCommas || !isPart(pieces[0].steps.at(-1)) || pieces[0].traverse) return false;
  const parts = pieces.flatMap((piece) => piece.steps.filter(isPart));
  const straddles =
    section && pieces[0].start < section.start && pieces.at(-1).start > section.start;
  if (parts.length > LIMITS.partLevels || straddles) return false;
  const lands = parts.map((part) => aliquot([part.value]));
  const overlapping = lands.some((one, index) =>
    lands.slice(index + 1).some((other) => mayOverlap(one, other)),
  );
  const singles = parts.length === pieces.length;

  const isUnderHeading = section && section.start < parts[0].start;
  if (isUnderHeading && !singles) return false;
  if ((singles && overlapping) || isStated(sketchAcres(aliquot(valuesOf(parts))))) return true;
  if (isStated(totalAcres(pieces))) return false;
  if (isSpot) return true;
  if (
    (isUnderHeading && linked(pieces[0], COLON)) ||
    isHalf(parts.at(-1)) ||
    pieces.at(-1).steps.length > 1
  )
    return false;
  if (singles) noteReadAsOne(parts, report);
  else {
    const quoted = report.quote(parts[0], parts.at(-1));
    report.notice(
      parts[0],
      `Read ${quoted} as separate tracts. If one lies within the other, write “of”.`,
    );
  }
  return singles;
}

/** "the N/2 and SE/4 of the NW/4": the first is of the NW/4 too, if it cannot be of the section. */
function shareHolder(piece, next, { isStated, report }) {
  const levels = piece.steps.length;
  const isPair = next?.link === AND && isParts(piece) && isParts(next) && !piece.portion;
  if (!isPair || !linked(next.steps[levels], OF)) return piece;
  const steps = [...piece.steps, ...next.steps.slice(levels)];
  const shared = { ...pieceOf(steps, report), link: piece.link, end: piece.end };
  if (/(quarters|halves)$/i.test(report.source(next.steps[0]))) return shared;
  if (mayOverlap(shared.land, next.land) || isStated(totalAcres([piece, next]))) return piece;
  if (mayOverlap(piece.land, next.land) || isStated(totalAcres([shared, next]))) return shared;
  if (piece.steps.every((step, level) => isHalf(step) === isHalf(next.steps[level]))) {
    report.notice(
      piece,
      `In ${report.quote(piece, next)}, read ${report.quote(piece)} as a part of the whole section.`,
    );
  }
  return piece;
}

/** The notice for two neighboring pieces that could also be read as one, or undefined. */
function doubtBetween(before, piece, { section, report }) {
  const both = () => report.quote(before, piece);
  if (linked(piece, OR)) return `${both()} gives a choice; showing both.`;
  if (
    before.steps.at(-1).kind === 'lots' &&
    isParts(piece) &&
    piece.link === 0 &&
    piece.steps.length === 1
  ) {
    return `Read ${both()} as both together. If the lot lies in that part, write “of”.`;
  }
  const isUnderHeading =
    section && section.start < before.start && piece.link !== 0 && !linked(before, COMMA);
  const isOneALine = piece.link !== 0 && before.steps.length > 1 && piece.steps.length > 1;
  const mayBeOne =
    piece.mayContinue &&
    isParts(piece) &&
    isPart(before.steps.at(-1)) &&
    !isUnderHeading &&
    !isOneALine;
  const straddles = section && before.start < section.start && piece.start > section.start;
  const isCutOff = linkedByOf(piece) && linked(piece, GAP) && !linked(piece, APART);
  if (
    mayBeOne ||
    isCutOff ||
    linked(piece, THROUGH) ||
    (straddles && !linked(piece, BREAK | STOP | NAMELY))
  ) {
    return `Read ${report.quote(before)} and ${report.quote(piece)} as separate pieces of land.`;
  }
  return undefined;
}

const isSlashed = ({ steps }) =>
  steps.some(
    (step, index) =>
      index > 0 &&
      step.signed &&
      steps[index - 1].signed &&
      linked(step, SLASH) &&
      !linked(step, OF),
  );

/**
 * Reads the pieces of one section as a list. Returns `{piece, phrases}` for each land in it, where
 * `phrases` are the pieces that it was read from.
 */
export function readPieceList(phrases, context) {
  const { report } = context;
  // Beside other pieces, "all" is the "all in" of "NE/4 and SW/4, all of Section 9".
  const named = phrases.filter(({ steps }) => steps.length > 1 || steps[0].kind !== 'all');
  const pieces = named.length > 0 ? named : phrases.slice(0, 1);
  if (pieces.length > 1 && commasMeanOf(pieces, context)) {
    const joined = pieceOf(
      pieces.flatMap((piece) => piece.steps),
      report,
    );
    return [
      { piece: { ...joined, link: pieces[0].link, portion: pieces[0].portion }, phrases: pieces },
    ];
  }
  return pieces.map((piece, index) => {
    const doubt = index > 0 && doubtBetween(pieces[index - 1], piece, context);
    if (doubt) report.notice(piece, doubt);
    if (isSlashed(piece) && isParts(piece)) noteReadAsOne(piece.steps, report);
    return { piece: shareHolder(piece, pieces[index + 1], context), phrases: [piece] };
  });
}
