import PropTypes from 'prop-types';
import { useImperativeHandle } from 'react';
import { View } from 'react-native';

export const PROVIDER_GOOGLE = 'google';

/** What every MapView's ref offers, for tests to steer and inspect. */
export const mapHandle = {
  animateCamera: jest.fn(),
  fitToCoordinates: jest.fn(),
  getCamera: jest.fn(async () => ({ center: { latitude: 39, longitude: -98 }, zoom: 12 })),
};

export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => mapHandle);
  return <View {...props} />;
}

MapView.propTypes = { ref: PropTypes.object };

export const Marker = View;
export const Polygon = View;
export const Polyline = View;
export const Circle = View;
