import Leaflet from 'leaflet';
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { createPortal } from 'react-dom';
import { Pressable, View } from 'react-native';
import { useFitting } from '../../hooks/useFitting';
import { leafletStyle, mapKitStyles as styles } from '../../styles/map.styles';
import './leafletPanes.css';
import {
  canvasPropTypes,
  circlePropTypes,
  linesPropTypes,
  markPropTypes,
  shapePropTypes,
} from './mapPropTypes';

export const HAS_BASE_MAP = false;

const MAP_OPTIONS = {
  zoomControl: false,
  attributionControl: false,
  // Leaflet ends a zoom animation on a timer, which throws if the screen has closed by then.
  zoomAnimation: false,
  zoomSnap: 0,
  minZoom: 3,
  maxZoom: 18,
};
const OVERLAY_PANE_Z = 410;
const DOUBLE_CLICK_MS = 250;

const MapContext = createContext(null);

function centerOfMap(map) {
  const { lat, lng } = map.getCenter().wrap();
  return { lat, lon: lng };
}

function paint(map, look) {
  const pane = `level-${look.level}`;
  if (!map.getPane(pane)) map.createPane(pane).style.zIndex = OVERLAY_PANE_Z + look.level;
  return {
    pane,
    className: look.name,
    color: look.stroke,
    weight: look.width,
    dashArray: look.dashed ? '9 6' : null,
    lineCap: 'butt',
    fillColor: look.fill,
    fillOpacity: 1,
    interactive: false,
  };
}

function show(map, layer) {
  layer.addTo(map);
  return () => void layer.remove();
}

/** Leaflet reports both halves of a double click, which zooms, as clicks. */
function onSingleClick(map, report) {
  let timer;
  map.on('click dblclick unload', ({ type, latlng }) => {
    clearTimeout(timer);
    if (type === 'click') timer = setTimeout(() => report(latlng), DOUBLE_CLICK_MS);
  });
}

export function MapCanvas({ ref, frame, insets, onViewChange, onUserMove, onPress, children }) {
  const container = useRef(null);
  const [map, setMap] = useState(null);
  const fitting = useFitting(frame, insets);
  const takeOver = () => {
    fitting.release();
    onUserMove?.();
  };

  const fit = useEffectEvent((leaflet) =>
    leaflet.fitBounds(Leaflet.GeoJSON.coordsToLatLngs([frame.slice(0, 2), frame.slice(2)]), {
      paddingTopLeft: [0, insets.top],
      paddingBottomRight: [0, insets.bottom],
      animate: false,
    }),
  );
  const reportView = useEffectEvent(({ target }) =>
    onViewChange(target.getBounds().toBBoxString().split(',').map(Number), centerOfMap(target)),
  );
  const reportPress = useEffectEvent(({ lat, lng }) => onPress({ lat, lon: lng }));

  useLayoutEffect(() => {
    const leaflet = Leaflet.map(container.current, MAP_OPTIONS);
    leaflet.on('moveend', (event) => reportView(event));
    onSingleClick(leaflet, (latlng) => reportPress(latlng));
    fit(leaflet);
    setMap(leaflet);
    // A covered screen has no size, and Leaflet would lose its place.
    const observer = new ResizeObserver(([{ target }]) => {
      const size = [target.clientWidth, target.clientHeight];
      if (size[1] > 0 && !leaflet.getSize().equals(size)) leaflet.invalidateSize();
    });
    observer.observe(container.current);
    return () => {
      observer.disconnect();
      leaflet.remove();
    };
  }, []);

  useLayoutEffect(() => {
    if (map) fit(map);
  }, [map, frame, fitting.key]);

  useImperativeHandle(ref, () => ({
    getCenter: async () => centerOfMap(map),
    zoomBy: (steps) => {
      takeOver();
      map.setZoom(map.getZoom() + steps);
    },
  }));

  return (
    <View testID="map" style={styles.map}>
      <div
        ref={container}
        onPointerDown={takeOver}
        onWheel={takeOver}
        onKeyDown={takeOver}
        role="application"
        aria-label="Map"
        style={leafletStyle}
      />
      {map && <MapContext value={map}>{children}</MapContext>}
    </View>
  );
}

MapCanvas.propTypes = canvasPropTypes;

export function MapShape({ polygons, look, onPress }) {
  const map = useContext(MapContext);
  const interactive = Boolean(onPress);
  const press = useEffectEvent(() => onPress());
  useEffect(() => {
    const rings = Leaflet.GeoJSON.coordsToLatLngs(polygons, 2);
    const options = { ...paint(map, look), interactive, bubblingMouseEvents: false };
    return show(
      map,
      Leaflet.polygon(rings, options).on('click', () => press()),
    );
  }, [map, polygons, look, interactive]);
  return null;
}

MapShape.propTypes = shapePropTypes;

export function MapLines({ lines, look }) {
  const map = useContext(MapContext);
  useEffect(
    () => show(map, Leaflet.polyline(Leaflet.GeoJSON.coordsToLatLngs(lines, 1), paint(map, look))),
    [map, lines, look],
  );
  return null;
}

MapLines.propTypes = linesPropTypes;

export function MapCircle({ center: { lat, lon }, radiusM, look }) {
  const map = useContext(MapContext);
  useEffect(
    () => show(map, Leaflet.circle([lat, lon], { radius: radiusM, ...paint(map, look) })),
    [map, lat, lon, radiusM, look],
  );
  return null;
}

MapCircle.propTypes = circlePropTypes;

/** React draws into Leaflet's marker, so a user's label is never read as HTML. */
export function MapMark({ point, anchor = 'center', level = 0, label, onPress, children }) {
  const map = useContext(MapContext);
  const [html] = useState(() => document.createElement('div'));
  const { lat, lon } = point;
  const interactive = Boolean(onPress);
  useEffect(() => {
    const icon = Leaflet.divIcon({ html, className: '', iconSize: [0, 0] });
    const options = { icon, interactive, keyboard: false, zIndexOffset: level * 1000 };
    // Leaflet gives the map any click that a marker does not listen for.
    return show(
      map,
      Leaflet.marker([lat, lon], options).on('click', () => {}),
    );
  }, [map, html, lat, lon, level, interactive]);

  const style = [styles.webMark, styles[anchor]];
  return createPortal(
    interactive ? (
      <Pressable role="button" aria-label={label} onPress={onPress} style={style}>
        {children}
      </Pressable>
    ) : (
      <View role="img" aria-label={label} aria-hidden={!label} style={style}>
        {children}
      </View>
    ),
    html,
  );
}

MapMark.propTypes = markPropTypes;
