import { sketchLand } from '@land-locator/locator/src/land/sketchLand';
import { boundsOf, polygonsOf } from '@land-locator/plss';
import { isInexact } from './destination';

// A sketch is what SectionDiagram draws: `{polygons, extent, point, beginning}`, in fractions of
// the section from its south-west corner. `sketchLand` makes one from a tract's words alone.

const WHOLE = [0, 0, 1, 1];

/** Carries `[x, y]` from one box to the same place in another. */
const carry =
  ([west, south, east, north], [left, bottom, right, top]) =>
  ([x, y]) => [
    left + ((x - west) / (east - west)) * (right - left),
    bottom + ((y - south) / (north - south)) * (top - bottom),
  ];

/**
 * The words drawn on a square, which keeps a quarter on the diagram's lines. Lots and traverses
 * depend on the ground, so given their section's polygons they are drawn as they really lie.
 */
export function sketchOfResult(result, sectionPolygons) {
  const ground = polygonsOf(result.polygon);
  const asOnGround = sectionPolygons && (result.tract.lots.length > 0 || result.traverse);
  const toSquare = asOnGround && carry(boundsOf(sectionPolygons), WHOLE);
  const polygons = toSquare
    ? ground.map((rings) => rings.map((ring) => ring.map(toSquare)))
    : sketchLand(result.tract).polygons;
  if (polygons.length === 0) return { polygons };

  const place = carry(boundsOf(ground), boundsOf(polygons));
  const spot = (point) => point && place([point.lon, point.lat]);
  return {
    polygons,
    extent: isInexact(result) ? 'within' : 'exact',
    point: spot(result.point),
    beginning: spot(result.traverse?.beginning),
  };
}
