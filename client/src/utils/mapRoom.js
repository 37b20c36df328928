import { boundsOverlap, metresPerDegree } from '@land-locator/plss';
import { holds } from './mapBounds';

// A scene is `{view, width}`: the bounds that a map shows, and its width in dp.

const TILE_DP = 256;

/** The zoom level of web maps, at which 0 shows the world on one tile. */
export const zoomOf = ({ view: [west, , east], width }) =>
  Math.log2((360 * width) / (TILE_DP * (east - west)));

export const metresPerDp = ({ view: [west, south, east], width }) =>
  ((east - west) * metresPerDegree(south).lon) / width;

/** A mark just off the map may still reach into it, and is there when a pan begins. */
export function aroundView([west, south, east, north]) {
  const [lon, lat] = [(east - west) / 5, (north - south) / 5];
  return [west - lon, south - lat, east + lon, north + lat];
}

/** A box is `[left, top, right, bottom]`, in dp from its point. */
export const squareBox = (side) => [-side / 2, -side / 2, side / 2, side / 2];

/** Puts a point's box on the screen. */
function placer({ view: [west, south, east, north], width }) {
  const across = width / (east - west);
  const down = across / Math.cos(((south + north) / 2) * (Math.PI / 180));
  return ({ lat, lon }, [left, top, right, bottom]) => {
    const [x, y] = [(lon - west) * across, (north - lat) * down];
    return [x + left, y + top, x + right, y + bottom];
  };
}

/**
 * The points in view whose boxes, `boxOf(point)`, cover no earlier one's. `obstacles` are
 * `{point, box}`, and a point may cover its own.
 */
export function thoseWithRoom(points, scene, boxOf, obstacles = []) {
  if (!scene.view) return [];
  const place = placer(scene);
  const around = aroundView(scene.view);
  const taken = obstacles.map(({ point, box }) => ({ point, box: place(point, box) }));
  return points.filter((point) => {
    if (!holds(around, point)) return false;
    const box = place(point, boxOf(point));
    if (taken.some((other) => other.point !== point && boundsOverlap(other.box, box))) return false;
    taken.push({ point, box });
    return true;
  });
}
