// Where two grids overlap, the map shows each section only where a point lookup would open it.
import { boundsOf, boundsOverlap, formatMtrs } from '#plss';
import { intersect, subtract } from '../geometry/clip.js';
import { metresByAxis } from '../geometry/lines.js';
import { acresOf, measure } from '../geometry/measure.js';

const LEAST_OVERLAP_ACRES = 0.5;
const LEAST_DRAWN_ACRES = 2;
const REACH_M = 10_000;

/** Sections with the same name here were laid out together, and so cannot overlap. */
function gridNameOf({ tract, territories }) {
  if (!territories) return `${tract.meridian} ${tract.townshipDup}`;
  // An estimate that two zones share is wide enough for both, and so belongs to neither.
  return territories.length > 1 ? formatMtrs(tract) : territories[0].name;
}

/** The ground that is nearer to `rival` than to `own`, which are `{lon, lat}`. */
function groundNearer(rival, own) {
  const metres = metresByAxis(own.lat);
  const toward = [(rival.lon - own.lon) * metres[0], (rival.lat - own.lat) * metres[1]];
  const [x, y] = toward.map((step) => (step * REACH_M) / (Math.hypot(...toward) || 1));
  const cornerAt = ([ahead, left]) => [
    (own.lon + rival.lon) / 2 + (ahead * x - left * y) / metres[0],
    (own.lat + rival.lat) / 2 + (ahead * y + left * x) / metres[1],
  ];
  return [[[[0, -1], [1, -1], [1, 1], [0, 1], [0, -1]].map(cornerAt)]]; // prettier-ignore
}

function governedPart(entry) {
  const { polygons, territories } = entry.section;
  entry.governed ??= territories.flatMap((territory) => territory.clip(polygons));
  return entry.governed;
}

/** The survey comes first, then the grid that governs the ground, and then the nearer center. */
function groundLostTo(rival, own) {
  const isEstimate = ({ section }) => section.territories !== undefined;
  if (isEstimate(rival) && !isEstimate(own)) return [];
  const shared = intersect(own.section.polygons, rival.section.polygons);
  if (acresOf(shared) < LEAST_OVERLAP_ACRES) return [];
  if (isEstimate(own) && !isEstimate(rival)) return shared;

  const centers = [rival, own].map(({ section }) => measure(section.polygons));
  const nearer = intersect(shared, groundNearer(...centers));
  if (!isEstimate(own)) return nearer;
  const governedOnlyBy = (one, other) => subtract(governedPart(one), governedPart(other));
  return [
    ...subtract(nearer, governedOnlyBy(own, rival)),
    ...intersect(shared, governedOnlyBy(rival, own)),
  ];
}

/** Sections as `{section, polygons}`, where `polygons` is the part to draw. */
export function withoutOverlaps(sections) {
  const entries = sections.map((section) => ({ section, grid: gridNameOf(section) }));
  if (entries.every(({ grid }) => grid === entries[0].grid)) {
    return sections.map((section) => ({ section, polygons: section.polygons }));
  }
  for (const entry of entries) entry.bounds = boundsOf(entry.section.polygons);
  return entries.flatMap((own) => {
    const { section } = own;
    const lost = entries
      .filter((rival) => boundsOverlap(own.bounds, rival.bounds) && rival.grid !== own.grid)
      .flatMap((rival) => groundLostTo(rival, own));
    if (lost.length === 0) return { section, polygons: section.polygons };
    const kept = subtract(section.polygons, lost);
    const polygons = kept.filter((rings) => acresOf([rings]) >= LEAST_DRAWN_ACRES);
    return polygons.length > 0 ? { section, polygons } : [];
  });
}
