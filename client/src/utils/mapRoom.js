import { boundsOverlap, metresPerDegree } from '@land-locator/plss';
import { boundsOfLand, holds } from './mapBounds';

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

// Smaller than this, land has no shape to hide, and a label helps to find it.
const SPECK_DP = 24;

/** Whether a label's `box`, standing in the middle of a result, would cover some of its outline. */
export function labelHidesLand(result, scene, [left, top, right]) {
  if (!scene.view) return false;
  const [west, south, east, north] = boundsOfLand(result);
  const [x1, y1] = placer(scene)({ lat: north, lon: west }, squareBox(0));
  const [x2, y2] = placer(scene)({ lat: south, lon: east }, squareBox(0));
  const [width, height] = [x2 - x1, y2 - y1];
  if (Math.max(width, height) < SPECK_DP) return false;
  return Boolean(result.tract?.land) || width < right - left || height / 2 < -top;
}
