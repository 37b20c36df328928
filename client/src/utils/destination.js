export const centerOf = (result) => ({ lat: result.centerLat, lon: result.centerLon });

export const isEstimate = (result) => result.basis === 'estimated';

const isFootageCall = (result) => Boolean(result.tract?.footage && result.point);

/** The one point that Navigate, distance, bearing and Share all use, and its name. */
export function destinationOf(result) {
  if (!isFootageCall(result)) return { ...centerOf(result), name: 'Centre' };
  return { lat: result.point.lat, lon: result.point.lon, name: 'Called point' };
}

/** The point from which a Lat/Long, Map or Current location search started, if any. */
export const searchedPointOf = (result) => (isFootageCall(result) ? undefined : result.point);
