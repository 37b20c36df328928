import { ok } from './fakeReplies';

/** A result as the overlay of sections gives it. */
export const sectionFeature = ({ polygon, mtrs, tract, state, basis, centerLat, centerLon }) => ({
  geometry: polygon,
  properties: { mtrs, section: tract.section, state, basis, centerLat, centerLon },
});

/** Answers the next request for 'sections', 'townships' or 'counties'. */
export const sendNext = (server, layer, features) =>
  server.onNext(new RegExp(`GET /${layer}`), () => ok({ features }));

export const boxesAskedFor = (server, layer) =>
  server.requests.filter(({ line }) => line === `GET /${layer}`).map(({ params }) => params.bbox);

/** The same land, moved east and numbered anew. */
export function movedEast(result, degrees, section) {
  const coordinates = result.polygon.coordinates.map((ring) =>
    ring.map(([lon, lat]) => [lon + degrees, lat]),
  );
  return {
    ...result,
    mtrs: result.mtrs.replace(/\d+$/, section),
    tract: { ...result.tract, section },
    centerLon: result.centerLon + degrees,
    polygon: { type: 'Polygon', coordinates },
  };
}
