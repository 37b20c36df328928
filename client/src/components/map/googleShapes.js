import { distanceMetres } from '@land-locator/plss';
import { useMemo } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Circle, Polygon, Polyline } from 'react-native-maps';
import { circlePropTypes, linesPropTypes, shapePropTypes } from './mapPropTypes';

const DASH_DP = [9, 6];
const DASHES_PER_RING = 40;

export const toLatLng = ({ lat, lon }) => ({ latitude: lat, longitude: lon });

const toPoint = ([lon, lat]) => ({ lat, lon });

export const toPath = (line) => line.map((position) => toLatLng(toPoint(position)));

/** A press on a shape or a mark bubbles up to the map unless it is stopped. */
export const keptFromMap = (onPress) => (event) => {
  event?.stopPropagation();
  onPress();
};

const paint = (look) => ({
  testID: look.name,
  strokeColor: look.stroke,
  strokeWidth: look.width,
  zIndex: look.level,
});

/**
 * A shape is replaced, never changed or reordered. iOS ignores new vertices unless their number
 * changes, and drops the path of a polygon that moves among its siblings. Android brings back a
 * shape's first props when its screen is uncovered.
 */
function keyed(geometries, look) {
  const byKey = new Map(
    geometries.map((geometry) => [`${look.name} ${look.stroke} ${geometry}`, geometry]),
  );
  return [...byKey.keys()].sort().map((key) => [key, byKey.get(key)]);
}

/** Android measures dashes in pixels, and iOS in metres of ground. */
function dashPattern(line) {
  if (Platform.OS === 'android') return DASH_DP.map(PixelRatio.getPixelSizeForLayoutSize);
  const metres = line
    .slice(1)
    .reduce((sum, end, index) => sum + distanceMetres(toPoint(line[index]), toPoint(end)), 0);
  return [0.6, 0.4].map((share) => (share * metres) / DASHES_PER_RING);
}

export function MapLines({ lines, look }) {
  return useMemo(
    () =>
      keyed(lines, look).map(([key, line]) => (
        <Polyline
          key={key}
          coordinates={toPath(line)}
          // With round caps, Android draws dots for dashes.
          lineCap="butt"
          lineDashPattern={look.dashed ? dashPattern(line) : undefined}
          {...paint(look)}
        />
      )),
    [lines, look],
  );
}

MapLines.propTypes = linesPropTypes;

/** Neither phone can dash a polygon, so a dashed edge is a line of its own. */
export function MapShape({ polygons, look, onPress }) {
  const dashes = useMemo(() => (look.dashed ? polygons.flat() : []), [polygons, look]);
  const pieces = useMemo(
    () => keyed(polygons, look).map(([key, rings]) => [key, rings.map(toPath)]),
    [polygons, look],
  );
  return (
    <>
      {pieces.map(([key, [outer, ...holes]]) => (
        <Polygon
          key={key}
          coordinates={outer}
          holes={holes.length > 0 ? holes : undefined}
          fillColor={look.fill}
          tappable={Boolean(onPress)}
          onPress={onPress && keptFromMap(onPress)}
          {...paint(look)}
          {...(look.dashed && { strokeWidth: 0 })}
        />
      ))}
      <MapLines lines={dashes} look={look} />
    </>
  );
}

MapShape.propTypes = shapePropTypes;

export function MapCircle({ center, radiusM, look }) {
  return (
    <Circle
      key={`${center.lat} ${center.lon} ${radiusM}`}
      center={toLatLng(center)}
      radius={radiusM}
      fillColor={look.fill}
      {...paint(look)}
    />
  );
}

MapCircle.propTypes = circlePropTypes;
