/* eslint-disable react/prop-types */
import {
  createContext,
  useContext,
  useEffect,
  useId,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { Platform, View } from 'react-native';

// Each shape and mark is a View whose props are what the native side holds, which is not always
// what it was given. __tests__/support/nativeMap.js adds the rules that depend on the whole tree.

/** The version whose source this follows. A test fails when another is installed. */
export const MODELLED_VERSION = '1.28.2';

export const PROVIDER_GOOGLE = 'google';

const onAndroid = Platform.OS === 'android';
const NativeMap = createContext(null);

/** What every MapView's ref offers, for tests to steer and inspect. */
export const mapHandle = {
  animateCamera: jest.fn(),
  fitToCoordinates: jest.fn(),
  getCamera: jest.fn(async () => ({ center: { latitude: 39, longitude: -98 }, zoom: 12 })),
};

/** MapView.tsx mounts no children until the map is ready. `uncover` is an event of the mock's own. */
export default function MapView({ ref, children, ...props }) {
  const [ready, setReady] = useState(false);
  const [uncoverings, setUncoverings] = useState(0);
  const firstOnMapReady = useRef(props.onMapReady);
  useImperativeHandle(ref, () => mapHandle);
  useEffect(() => {
    setReady(true);
    firstOnMapReady.current?.();
  }, []);
  const press = (nativeEvent) => props.onPress?.({ nativeEvent });
  return (
    <View {...props} onUncover={() => setUncoverings(uncoverings + 1)}>
      <NativeMap value={{ press, uncoverings }}>{ready && children}</NativeMap>
    </View>
  );
}

/** MapView.java adds each shape again when its screen is uncovered, from its first options. */
function useHeldProps(props) {
  const { uncoverings } = useContext(NativeMap);
  const held = useRef({ first: props, last: props, uncoverings }).current;
  const text = ({ coordinates, center, radius, strokeColor }) =>
    JSON.stringify([coordinates, center, radius, strokeColor]);
  if (text(props) !== text(held.last)) Object.assign(held, { last: props, uncoverings });
  const shown = onAndroid && held.uncoverings !== uncoverings ? held.first : props;
  return { ...shown, nativeID: useId() };
}

/** `onPress` is a bubbling event, so the map gets what its child does not stop. */
function useBubblingPress(onPress, nativeEvent) {
  const map = useContext(NativeMap);
  return () => {
    let stopped = false;
    onPress?.({ nativeEvent, stopPropagation: () => (stopped = true) });
    if (!stopped) map.press(nativeEvent);
  };
}

/** Neither phone's polygon has dashes. */
export function Polygon({ lineDashPattern: _dropped, ...given }) {
  const props = useHeldProps(given);
  const map = useContext(NativeMap);
  const event = { action: onAndroid ? 'polygon-press' : 'press', coordinate: props.coordinates[0] };
  const bubble = useBubblingPress(props.onPress, event);

  // RNMapsGooglePolygonView.mm compares only the numbers of vertices.
  const path = useRef(props.coordinates);
  if (onAndroid || path.current.length !== props.coordinates.length) {
    path.current = props.coordinates;
  }

  function press() {
    if (!props.tappable) return map.press({ ...event, action: 'press' });
    bubble();
    // MapView.java sends the map an event of its own as well.
    return onAndroid && map.press(event);
  }

  // fabric/PolygonManager.java has no setZIndex.
  const zIndex = onAndroid ? 0 : props.zIndex;
  return (
    <View {...props} kind="polygon" coordinates={path.current} zIndex={zIndex} onPress={press} />
  );
}

/** MapPolyline.java turns dashes into dots under round caps, which MapPolyline.tsx defaults to. */
export function Polyline(given) {
  const { lineCap = 'round', ...props } = useHeldProps(given);
  const broken = onAndroid && lineCap === 'round' ? 'dotted' : 'dashed';
  return <View {...props} kind="polyline" stroke={props.lineDashPattern ? broken : 'solid'} />;
}

export const Circle = (props) => <View {...useHeldProps(props)} kind="circle" />;

/** It is a snapshot, taken while `tracksViewChanges` holds. Android ignores `tappable`. */
export function Marker({ children, onPress, ...props }) {
  const snapshot = useRef(children);
  if (props.tracksViewChanges !== false) snapshot.current = children;
  const takesPress = onAndroid || props.tappable !== false;
  const event = { action: takesPress ? 'marker-press' : 'press', coordinate: props.coordinate };
  const press = useBubblingPress(takesPress ? onPress : undefined, event);
  return (
    <View {...props} kind="marker" onPress={press}>
      {snapshot.current}
    </View>
  );
}
