import {
  containsPoint,
  describesPoint,
  distanceMetres,
  isBetterPosition,
  legalWording,
  polygonsOf,
  relocate,
  tractMeant,
} from '@land-locator/plss';
import { serverNow } from '../../stores/clockStore';
import { destinationOf } from '../../utils/destination';
import { ask } from '../locating';
import { keyOf } from './places';
import { asPending, toIso } from './stamps';

// Less than a phone's GPS can tell.
const WORTH_TELLING_M = 5;
const DIVISIONS_BY_DEPTH = [undefined, 'quarter', 'forty', 'ten'];

const ownPointOf = (saved) =>
  saved.point && !describesPoint(saved)
    ? { lat: saved.point.lat, lon: saved.point.lon }
    : undefined;

/** The text query that finds a saved result's land again. */
export const queryFor = (saved) => ({
  text: legalWording(tractMeant(saved)),
  state: saved.state,
  point: ownPointOf(saved),
});

/** The land of the saved size that the survey puts around a point. */
async function landAround(point, { parts, lots }) {
  const { divisions, ...section } = await ask('point', { ...point, divisions: true });
  return divisions?.[DIVISIONS_BY_DEPTH[lots.length > 0 ? 2 : parts.length]] ?? section;
}

/** A better result than `saved`, if the `answer` to its query leads to one. */
export async function betterResultFrom(answer, saved) {
  const [found, ...others] = answer.tracts ?? [];
  if (!found || found.error || others.length > 0 || !isBetterPosition(found, saved)) return null;
  const point = ownPointOf(saved);
  // The point is where the user stood, so it stays, and the land around it may be other land.
  const hasLeftPoint = point && !containsPoint(polygonsOf(found.polygon), point.lon, point.lat);
  if (hasLeftPoint) return landAround(point, saved.tract);
  const { text, statedAcres } = saved;
  return { ...found, text, statedAcres, point: found.point ?? point };
}

/** The favorite at a better position, with how it has moved since the user last took note. */
export function movedTo(favorite, result) {
  const saved = favorite.result;
  const meters = Math.round(distanceMetres(destinationOf(saved), destinationOf(result)));
  const from = ownPointOf(saved) && keyOf(saved) !== keyOf(result) ? saved.mtrs : undefined;
  const moved = meters >= WORTH_TELLING_M || from ? { meters, from } : favorite.history?.moved;
  return asPending(
    relocate(favorite, { result, moved, at: toIso(serverNow()) }),
    favorite.editClocks,
  );
}

export const withMoveNoted = (favorite) =>
  asPending(
    relocate(favorite, { result: favorite.result, at: toIso(serverNow()) }),
    favorite.editClocks,
  );
