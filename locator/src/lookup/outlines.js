import { formatMtrs, geometryOf } from '#plss';
import { centerOf } from '../geometry/measure.js';

const MAX_SECTIONS = 600;

function collect(items, limit, propertiesOf) {
  return {
    type: 'FeatureCollection',
    truncated: items.length > limit,
    features: items.slice(0, limit).map((item) => ({
      type: 'Feature',
      properties: propertiesOf(item),
      geometry: geometryOf(item.polygons),
    })),
  };
}

/** GeoJSON for the map's overlays. */
export function createOutlines({ survey, grid, finder, coarseIndex, allowsEstimates }) {
  function sections(bounds) {
    const surveyed = survey.sectionsIn(bounds, MAX_SECTIONS + 1);
    const estimated =
      !allowsEstimates || surveyed.length > MAX_SECTIONS
        ? []
        : grid
            .sectionsIn(bounds, 2 * MAX_SECTIONS + 1)
            .map(finder.unsurveyedSection)
            .filter(Boolean);
    return collect([...surveyed, ...estimated], MAX_SECTIONS, ({ tract, polygons, accuracyM }) => {
      const center = centerOf(polygons);
      return {
        mtrs: formatMtrs(tract),
        section: tract.section,
        basis: accuracyM ? 'estimated' : 'surveyed',
        centerLat: center.lat,
        centerLon: center.lon,
      };
    });
  }

  // The built-in outlines are light enough to send all 700 at once.
  const counties = (bounds) =>
    collect(coarseIndex.inBounds(bounds), Infinity, ({ name, state }) => ({ name, state }));

  return { sections, counties };
}
