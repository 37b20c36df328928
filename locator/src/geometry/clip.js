import {
  booleanOpWithPolyTree,
  ClipType,
  EndType,
  FillRule,
  inflatePaths,
  JoinType,
  PolyTree64,
} from 'clipper2-ts';
import { acresOf } from './measure.js';

const UNITS_PER_DEGREE = 1e7;
const HAIRLINE_ACRES = 0.05;
// About 3 cm: wider than the cracks that rounding leaves between pieces cut along one line.
const CRACK_UNITS = 3;
const SPECK_ACRES = 0.001;

const grown = (paths, units) => inflatePaths(paths, units, JoinType.Miter, EndType.Polygon, 4);

/** `prepare` may change the subject's and the clip's paths first. */
function combine(operation, subject, clip, prepare = (...paths) => paths) {
  if (subject.length === 0) return [];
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
  const [subjectPaths, clipPaths] = prepare(toPaths(subject), toPaths(clip));
  booleanOpWithPolyTree(operation, subjectPaths, clipPaths, tree, FillRule.NonZero);
  return polygonsUnder(tree);
}

export const intersect = (subject, clip) => combine(ClipType.Intersection, subject, clip);

/** What is left of `subject`, without the hairlines that would stay along an edge that `cut` shares. */
export const subtract = (subject, cut) =>
  combine(ClipType.Difference, subject, cut, (kept, removed) => [
    kept,
    grown(removed, CRACK_UNITS),
  ]).filter((rings) => acresOf([rings]) > SPECK_ACRES);

/** Joins the survey's pieces, each with `polygons`, closing the hairline holes that it leaves between them. */
export function unite(pieces) {
  if (pieces.length === 1 && pieces[0].polygons.length === 1) return pieces[0].polygons;
  const polygons = pieces.flatMap((piece) => piece.polygons);
  return combine(ClipType.Union, polygons, []).map(([outer, ...holes]) => [
    outer,
    ...holes.filter((hole) => acresOf([[hole]]) > HAIRLINE_ACRES),
  ]);
}

/** Joins outlines that were cut separately, and so need not share vertices where they touch. */
export function weld(outlines) {
  if (outlines.length === 1) return outlines[0];
  return combine(ClipType.Union, outlines.flat(), [], (paths) => [
    grown(grown(paths, CRACK_UNITS), -CRACK_UNITS),
    [],
  ]);
}
