import { booleanOpWithPolyTree, ClipType, FillRule, PolyTree64 } from 'clipper2-ts';
import { acresOf } from './measure.js';

const UNITS_PER_DEGREE = 1e7;
const HAIRLINE_ACRES = 0.05;

function combine(operation, subject, clip) {
  // Clipper works in integers, and is fastest while their products stay within 53 bits.
  const originX = Math.round(subject[0][0][0][0] * UNITS_PER_DEGREE);
  const originY = Math.round(subject[0][0][0][1] * UNITS_PER_DEGREE);
  const toPaths = (polygons) =>
    polygons.flat().map((ring) =>
      ring.map((position) => ({
        x: Math.round(position[0] * UNITS_PER_DEGREE) - originX,
        y: Math.round(position[1] * UNITS_PER_DEGREE) - originY,
      })),
    );
  const toRing = ({ poly }) =>
    [...poly, poly[0]].map(({ x, y }) => [
      (x + originX) / UNITS_PER_DEGREE,
      (y + originY) / UNITS_PER_DEGREE,
    ]);
  const childrenOf = (node) => Array.from({ length: node.count }, (_, index) => node.child(index));
  const polygonsUnder = (node) =>
    childrenOf(node).flatMap((outer) => {
      const holes = childrenOf(outer);
      return [[outer, ...holes].map(toRing), ...holes.flatMap(polygonsUnder)];
    });

  const tree = new PolyTree64();
  booleanOpWithPolyTree(operation, toPaths(subject), toPaths(clip), tree, FillRule.NonZero);
  return polygonsUnder(tree);
}

export const intersect = (subject, clip) => combine(ClipType.Intersection, subject, clip);

/** Joins pieces, each with `polygons`, closing the hairline holes that rounding leaves between them. */
export function unite(pieces) {
  if (pieces.length === 1 && pieces[0].polygons.length === 1) return pieces[0].polygons;
  const polygons = pieces.flatMap((piece) => piece.polygons);
  return combine(ClipType.Union, polygons, []).map(([outer, ...holes]) => [
    outer,
    ...holes.filter((hole) => acresOf([[hole]]) > HAIRLINE_ACRES),
  ]);
}
