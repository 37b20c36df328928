import { formatMtrs, geometryOf } from '#plss';
import { centreOf } from '../../survey/geometry/measure.js';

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
export function createOutlines({ store, grid, finder, atlasIndex, production }) {
  function sections(bounds) {
    const surveyed = store.sectionsIn(bounds, MAX_SECTIONS + 1);
    const estimated =
      production || surveyed.length > MAX_SECTIONS
        ? []
        : grid
            .sectionsIn(bounds, 2 * MAX_SECTIONS + 1)
            .map(finder.unstoredPlace)
            .filter(Boolean);
    return collect([...surveyed, ...estimated], MAX_SECTIONS, ({ tract, polygons, accuracyM }) => {
      const centre = centreOf(polygons);
      return {
        mtrs: formatMtrs(tract),
        section: tract.section,
        basis: accuracyM ? 'estimated' : 'surveyed',
        centerLat: centre.lat,
        centerLon: centre.lon,
      };
    });
  }

  // The built-in outlines are light enough to send all 700 at once.
  const counties = (bounds) =>
    collect(atlasIndex.inBounds(bounds), Infinity, ({ name, state }) => ({ name, state }));

  return { sections, counties };
}
