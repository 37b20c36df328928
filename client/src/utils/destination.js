export const centerOf = (result) => ({ lat: result.centerLat, lon: result.centerLon });

export const isEstimate = (result) => result.basis === 'estimated';

/** The land lies somewhere inside the outline, and need not fill it. */
export const isInexact = (result) => result.extent === 'within';

// Favorites from the first release have footages, but no `called`.
const isCalled = ({ point, tract }) => Boolean(point && (point.called || tract?.footage));

/** The point given by its coordinates, if any, as against one called by a corner or footages. */
export const searchedPointOf = (result) => (isCalled(result) ? undefined : result.point);

/**
 * The one place that Navigate, distance, bearing and Copy use, and its name: the result's point if
 * it has one, unless `aim` is 'center'.
 */
export function destinationOf(result, aim = 'point') {
  const { point } = result;
  if (!point || aim === 'center') return { ...centerOf(result), name: 'Centre' };
  return { lat: point.lat, lon: point.lon, name: isCalled(result) ? 'Called point' : 'Point' };
}
