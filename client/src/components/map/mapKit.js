import Constants from 'expo-constants';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import { useFitting } from '../../hooks/useFitting';
import { mapKitStyles as styles } from '../../styles/map.styles';
import { middleOf } from '../../utils/mapBounds';
import EmptyState from '../common/EmptyState';
import { keptFromMap, toLatLng, toPath } from './googleShapes';
import { canvasPropTypes, markPropTypes } from './mapPropTypes';

export { MapCircle, MapLines, MapShape } from './googleShapes';

/** Whether the map brings its own roads, borders and satellite pictures. */
export const HAS_BASE_MAP = true;

const ANCHORS = { center: { x: 0.5, y: 0.5 }, bottom: { x: 0.5, y: 1 } };
const MARK_DRAWING_MS = 500;

const fromLatLng = ({ latitude, longitude }) => ({ lat: latitude, lon: longitude });

const toRegion = (bounds) => ({
  ...toLatLng(middleOf(bounds)),
  longitudeDelta: bounds[2] - bounds[0],
  latitudeDelta: bounds[3] - bounds[1],
});

/** Google's region leaves out the padding, though the map still shows there. */
function toBounds({ latitude, longitude, latitudeDelta, longitudeDelta }, { top, bottom }, height) {
  const degreesPerDp = height > top + bottom ? latitudeDelta / (height - top - bottom) : 0;
  return [
    longitude - longitudeDelta / 2,
    latitude - latitudeDelta / 2 - bottom * degreesPerDp,
    longitude + longitudeDelta / 2,
    latitude + latitudeDelta / 2 + top * degreesPerDp,
  ];
}

function GoogleCanvas({
  ref,
  frame,
  insets,
  satellite,
  onViewChange,
  onUserMove,
  onPress,
  children,
}) {
  const map = useRef(null);
  const fitting = useFitting(frame, insets);
  const takeOver = () => {
    fitting.release();
    onUserMove?.();
  };
  const [started, setStarted] = useState(false);
  const [height, setHeight] = useState(0);
  // On Android, padding or fitting a map throws until it has both started and been laid out.
  const ready = started && height > 0;

  // A region's middle is the mean of its edges, which is not the point under the crosshair.
  const getCenter = async () => fromLatLng((await map.current.getCamera()).center);

  // The camera cannot be read from a map that is closing, and by then nobody needs it.
  const reportView = (region) =>
    getCenter().then(
      (center) => onViewChange(toBounds(region, insets, height), center),
      () => {},
    );

  // Android tells the map of a press on a shape too. It also lets no press pass through a mark,
  // so one that bubbles up from a label counts as a press on the ground beneath.
  function press({ nativeEvent: { action, coordinate } }) {
    if (action !== 'polygon-press') onPress(fromLatLng(coordinate));
  }

  async function zoomBy(steps) {
    takeOver();
    const { zoom } = await map.current.getCamera();
    map.current?.animateCamera({ zoom: zoom + steps }, { duration: 200 });
  }

  useImperativeHandle(ref, () => ({ getCenter, zoomBy }));

  useEffect(() => {
    if (!ready) return;
    map.current.fitToCoordinates(toPath([frame.slice(0, 2), frame.slice(2)]), { animated: false });
  }, [ready, frame, fitting.key]);

  return (
    <MapView
      ref={map}
      testID="map"
      provider={PROVIDER_GOOGLE}
      style={styles.map}
      initialRegion={toRegion(frame)}
      mapType={satellite ? 'hybrid' : 'standard'}
      mapPadding={ready ? { ...insets, left: 0, right: 0 } : undefined}
      paddingAdjustmentBehavior="never"
      userInterfaceStyle="light"
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onPress={press}
      onPanDrag={takeOver}
      onMapReady={() => setStarted(true)}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      onRegionChangeComplete={reportView}
    >
      {children}
    </MapView>
  );
}

GoogleCanvas.propTypes = canvasPropTypes;

/** Google's map crashes a build that has no key for it. */
export function MapCanvas(props) {
  if (Constants.expoConfig.extra.hasMapsKey[Platform.OS]) return <GoogleCanvas {...props} />;
  return (
    <View style={[styles.map, props.insets]}>
      <EmptyState icon="map-outline" message="This build has no Google Maps key." />
    </View>
  );
}

MapCanvas.propTypes = canvasPropTypes;

/** Google draws a mark from a snapshot of its children, so change its key when they change. */
export function MapMark({ point, anchor = 'center', level = 0, label, onPress, children }) {
  const [drawing, setDrawing] = useState(true);
  const timer = useRef(null);
  useEffect(() => () => clearTimeout(timer.current), []);
  function stopDrawingSoon() {
    timer.current ??= setTimeout(() => setDrawing(false), MARK_DRAWING_MS);
  }
  return (
    <Marker
      coordinate={toLatLng(point)}
      anchor={ANCHORS[anchor]}
      zIndex={level}
      accessibilityLabel={label}
      tappable={Boolean(onPress)}
      tracksViewChanges={drawing}
      onPress={onPress && keptFromMap(onPress)}
    >
      {/* Android crops the snapshot to the first native view, so the root must not be flattened. */}
      <View collapsable={false} onLayout={stopDrawingSoon}>
        {children}
      </View>
    </Marker>
  );
}

MapMark.propTypes = markPropTypes;
