import { formatMtrs, geometryOf } from '#plss';
import { quarterLines } from '../geometry/cut.js';
import { centerOf } from '../geometry/measure.js';
import { Division } from '../land/division.js';
import { withoutOverlaps } from './overlaps.js';
import { sectionOfRecord } from './sectionFinder.js';
import { townshipLabel } from './townships.js';

const MAX_SECTIONS = 600;

function collect(items, truncated, propertiesOf) {
  return {
    type: 'FeatureCollection',
    truncated,
    features: items.map((item) => ({
      type: 'Feature',
      properties: propertiesOf(item),
      geometry: geometryOf(item.polygons),
    })),
  };
}

/** GeoJSON for the map's overlays. */
export function createOutlines({ survey, grid, finder, coarseIndex, allowsEstimates }) {
  function propertiesOf({ section, polygons }, withQuarterLines) {
    const { tract, states, accuracyM } = section;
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
      ...(withQuarterLines && { quarterLines: frame ? quarterLines(frame, polygons) : [] }),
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
    const found = [...surveyed, ...estimated];
    const drawn = withoutOverlaps(found.slice(0, MAX_SECTIONS));
    return collect(drawn, found.length > MAX_SECTIONS, (each) =>
      propertiesOf(each, withQuarterLines),
    );
  }

  // The built-in outlines are light enough to send all 700 at once.
  const counties = (bounds) =>
    collect(coarseIndex.inBounds(bounds), false, ({ name, state }) => ({ name, state }));

  return { sections, counties };
}
