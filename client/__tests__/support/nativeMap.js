import { fireEvent, screen } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';
import { mapHandle } from 'react-native-maps';
import { settle } from './renderApp';

const PAINTS = /color|border|shadow|opacity|transform|overflow/i;

export const map = () => screen.getByTestId('map');

export const toLatLng = ({ lat, lon }) => ({ latitude: lat, longitude: lon });

export const layOutMap = () =>
  fireEvent(map(), 'layout', { nativeEvent: { layout: { width: 390, height: 800 } } });

/** Brings the camera to rest over a point, with `span` degrees in view. */
export async function lookAt(point, span) {
  const center = toLatLng(point);
  mapHandle.getCamera.mockResolvedValue({ center, zoom: 12 });
  fireEvent(map(), 'regionChangeComplete', {
    ...center,
    latitudeDelta: span,
    longitudeDelta: span,
  });
  await settle();
}

/** Whether the map was last asked to show this point. */
export function isFramed({ lat, lon }) {
  const [[southWest, northEast]] = mapHandle.fitToCoordinates.mock.lastCall;
  return (
    southWest.latitude < lat &&
    lat < northEast.latitude &&
    southWest.longitude < lon &&
    lon < northEast.longitude
  );
}

export const drawn = (kind) =>
  map().findAll((node) => typeof node.type === 'string' && node.props.kind === kind);

/**
 * Call it after each change, for the polygons lost so far. React Native moves a view by taking it
 * out and putting it back, and RNMapsGooglePolygonView.mm then has no path and sees no need of one.
 */
export function watchPolygons() {
  let order = [];
  const lost = [];
  return () => {
    const now = drawn('polygon').map(({ props }) => props.nativeID);
    const before = order.filter((id) => now.includes(id));
    const moved = now.filter((id) => order.includes(id)).filter((id, at) => id !== before[at]);
    if (Platform.OS === 'ios') lost.push(...moved);
    order = now;
    return lost;
  };
}

/**
 * fabric/MarkerManager.java sizes a snapshot by the mark's first native child, and React Native
 * leaves out a view that only lays out others.
 */
export function isCropped(marker) {
  const [, root] = marker.findAll((node) => typeof node.type === 'string');
  const paints = Object.keys(StyleSheet.flatten(root.props.style) ?? {}).some((name) =>
    PAINTS.test(name),
  );
  const flattened = root.type === 'View' && root.props.collapsable !== false && !paints;
  return Platform.OS === 'android' && flattened;
}
