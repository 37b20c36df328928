import { holdersOf, landOf, LocatorError, METRES_PER_MILE, wholeSection } from '#plss';
import { metresByAxis } from '../geometry/lines.js';
import { Division } from './division.js';
import { drawTract } from './drawTract.js';
import { isLostLot } from './lots.js';
import { separateLots } from './separateLots.js';

// Any place would do; on the equator, degrees are nearest to even.
const MILE = metresByAxis(0).map((metres) => METRES_PER_MILE / metres);
const SQUARE = [[0, 0], [1, 0], [1, 1], [0, 1], [0, 0]].map(([x, y]) => [x * MILE[0], y * MILE[1]]); // prettier-ignore
const SECTION_WITHOUT_LOTS = 15;
const NO_SURVEY = { subdivisionsOf: () => [] };

const sharesOf = ([lon, lat]) => [lon / MILE[0], lat / MILE[1]];
const sharesAt = (point) => point && sharesOf([point.lon, point.lat]);

/** A whole square mile, with the tract's address. */
const squareOf = (tract) => ({
  tract: { ...wholeSection(tract), section: tract.section ?? SECTION_WITHOUT_LOTS },
  polygons: [[SQUARE]],
  states: [tract.state],
});

/** Leaves out a point that cannot be placed, so that the land still shows. */
function drawPossible(division, tract) {
  const divisionOf = ({ section }) =>
    section === null || section === tract.section ? division : null;
  const draw = (asked) => drawTract(division, asked, divisionOf);
  const bare = { ...tract, footage: undefined, point: undefined };
  try {
    return draw(tract.point?.lat === undefined ? tract : bare);
  } catch (error) {
    if (!(error instanceof LocatorError)) throw error;
    return draw(bare);
  }
}

/**
 * A tract on a square mile, for previews: `{polygons, extent, point, beginning}`, in shares of the
 * side from the south-west corner. Lots that only the survey can place are left out.
 */
export function sketchLand(tract) {
  const division = new Division(squareOf(tract), NO_SURVEY);
  const [placed, ...lost] = separateLots(division, tract);
  const land = drawPossible(division, placed);
  const isLost = holdersOf(landOf(placed)).every((holder) => isLostLot(division, holder));
  return {
    polygons: isLost ? [] : land.polygons.map((rings) => rings.map((ring) => ring.map(sharesOf))),
    extent: land.isExact && lost.length === 0 ? 'exact' : 'within',
    point: sharesAt(land.point),
    beginning: sharesAt(land.traverse?.beginning),
  };
}
