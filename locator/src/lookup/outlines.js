import { formatMtrs, geometryOf } from '#plss';
import { quarterLines } from '../geometry/cut.js';
import { centerOf } from '../geometry/measure.js';
import { Division } from '../land/division.js';
import { sectionOfRecord } from './sectionFinder.js';
import { townshipLabel } from './townships.js';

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
  function propertiesOf(section, withQuarterLines) {
    const { tract, polygons, states, accuracyM } = section;
    const center = centerOf(polygons);
    const frame = withQuarterLines && new Division(section, survey).frame;
    return {
      mtrs: formatMtrs(tract),
      section: tract.section,
      township: townshipLabel(tract),
      state: states[0],
      basis: accuracyM ? 'estimated' : 'surveyed',
      centerLat: center.lat,
      centerLon: center.lon,
      ...(withQuarterLines && { quarterLines: frame ? quarterLines(frame) : [] }),
    };
  }

  function sections(bounds, withQuarterLines) {
    const surveyed = survey.sectionsIn(bounds, MAX_SECTIONS + 1).map(sectionOfRecord);
    const estimated =
      !allowsEstimates || surveyed.length > MAX_SECTIONS
        ? []
        : grid
            .sectionsIn(bounds, 2 * MAX_SECTIONS + 1)
            .map(finder.unsurveyedSection)
            .filter(Boolean);
    return collect([...surveyed, ...estimated], MAX_SECTIONS, (section) =>
      propertiesOf(section, withQuarterLines),
    );
  }

  // The built-in outlines are light enough to send all 700 at once.
  const counties = (bounds) =>
    collect(coarseIndex.inBounds(bounds), Infinity, ({ name, state }) => ({ name, state }));

  return { sections, counties };
}
