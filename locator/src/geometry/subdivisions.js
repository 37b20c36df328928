import { boxHolds, containsPoint, partBox, QUARTERS } from '#plss';
import { intersect } from './clip.js';
import { cutBox } from './cut.js';
import { acresOf } from './measure.js';

const ALIQUOT_LABEL = /^([NS][EW]|[NSEW]2)+$/;
const FORTY_BOXES = QUARTERS.flatMap((quarter) =>
  QUARTERS.map((inner) => partBox([inner, quarter])),
);
// A lot belongs to a part when this much of it lies inside; a river lot that straddles belongs to none.
const LOT_INSIDE_SHARE = 0.85;
const FORTY_FILLED_SHARE = 0.8;

const boxArea = ({ west, south, east, north }) => (east - west) * (north - south);
const totalAcres = (pieces) => pieces.reduce((sum, { polygons }) => sum + acresOf(polygons), 0);

// Nearly every row has one of the same few labels.
const aliquotsByLabel = new Map();

function aliquotLabelled(label) {
  if (!aliquotsByLabel.has(label)) {
    const parts = ALIQUOT_LABEL.test(label) && label.match(/../g);
    aliquotsByLabel.set(label, parts && { parts, box: partBox(parts) });
  }
  return aliquotsByLabel.get(label);
}

/** BLM's second divisions with their meaning: `parts` and `box` on an aliquot, `lot` on a government lot. */
export const readSubdivisions = (rows) =>
  rows.map(({ type, label, polygons }) => {
    const aliquot = (type === 'A' || type === 'B') && aliquotLabelled(label);
    return aliquot
      ? { polygons, parts: aliquot.parts, box: aliquot.box, isRemainder: type === 'B' }
      : { polygons, lot: type === 'L' ? Number(label) || null : null, isWater: type === 'W' };
  });

/** The whole, regular forties, whose corners can be trusted. */
export const regularForties = (subdivisions) =>
  subdivisions.filter(
    ({ box, polygons, isRemainder }) =>
      box &&
      !isRemainder &&
      box.east - box.west === 0.25 &&
      box.north - box.south === 0.25 &&
      Math.abs(acresOf(polygons) - 40) < 6,
  );

const aliquotsIn = (subdivisions, box) =>
  subdivisions.filter((piece) => piece.box && boxHolds(box, piece.box));

/** The surveyed aliquots that make up a box exactly, or null. */
export function aliquotsFilling(subdivisions, box) {
  const inside = aliquotsIn(subdivisions, box);
  const isRepeated = (piece, index) =>
    inside.some(
      (other, otherIndex) =>
        boxHolds(other.box, piece.box) &&
        (boxArea(other.box) > boxArea(piece.box) || otherIndex < index),
    );
  const distinct = inside.filter((piece, index) => !isRepeated(piece, index));
  const area = distinct.reduce((sum, piece) => sum + boxArea(piece.box), 0);
  return area >= boxArea(box) ? inside : null;
}

/** The aliquots and lots that make up a box, or null when they leave a gap in it or spill out of it. */
export function piecesFilling(subdivisions, box, frame, cut) {
  const forties = FORTY_BOXES.filter((forty) => boxHolds(box, forty));
  const unnamed = subdivisions.filter((piece) => !piece.box);
  if (unnamed.length === 0 || forties.length / 16 !== boxArea(box)) return null;

  const lots = unnamed.filter(
    ({ polygons }) => acresOf(intersect(polygons, cut)) > LOT_INSIDE_SHARE * acresOf(polygons),
  );
  const aliquots = aliquotsIn(subdivisions, box);
  const isFilled = (forty) => {
    if (aliquots.some((piece) => boxHolds(piece.box, forty))) return true;
    const land = cutBox(frame, forty);
    if (land.length === 0) return true;
    const cover = [...aliquots, ...lots].map(({ polygons }) => ({
      polygons: intersect(polygons, land),
    }));
    return totalAcres(cover) > FORTY_FILLED_SHARE * acresOf(land);
  };
  const pieces = [...aliquots, ...lots.filter((piece) => !piece.isWater)];
  return pieces.length > 0 && forties.every(isFilled) ? pieces : null;
}

/** The surveyed forty or lot in which a point lies, as `{parts, lot}`, or null. */
export function subdivisionAt(subdivisions, lon, lat) {
  let forty;
  for (const { polygons, lot, parts } of subdivisions) {
    if (!containsPoint(polygons, lon, lat)) continue;
    if (lot) return { parts: [], lot };
    if (!forty && isForty(parts?.slice(-2))) forty = parts.slice(-2);
  }
  return forty ? { parts: forty, lot: null } : null;
}

const isForty = (parts) => parts?.length === 2 && parts.every((part) => QUARTERS.includes(part));
