import { containsPoint, padBounds } from '@land-locator/plss';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ActionButton from '../components/common/ActionButton';
import Card from '../components/common/Card';
import FactChip from '../components/common/FactChip';
import RoundButton from '../components/common/RoundButton';
import Crosshair from '../components/map/Crosshair';
import LandMap from '../components/map/LandMap';
import MapControls from '../components/map/MapControls';
import { MapShape } from '../components/map/mapKit';
import LookupFailure from '../components/search/LookupFailure';
import { useLookup } from '../hooks/useLookup';
import { useOutlines } from '../hooks/useOutlines';
import { pointRequest } from '../services/lookups';
import { useSearchStore } from '../stores/searchStore';
import { useSettingsStore } from '../stores/settingsStore';
import { mapPickScreenStyles as styles } from '../styles/search.styles';
import { looks } from '../theme';
import { isEstimate } from '../utils/destination';
import { formatCoordinates } from '../utils/format';
import {
  COVERAGE_BOUNDS,
  framePoints,
  showsSections,
  snapOutward,
  STATE_BOUNDS,
} from '../utils/mapBounds';

// Google's logo must stay in view above the card.
const CARD_CLEARANCE = 170;
const AROUND_LAST_CENTER_M = 1500;

// Never the device's position: the request for section lines would give it away.
function startingFrame() {
  const { lastCenter } = useSearchStore.getState();
  if (lastCenter) return padBounds(framePoints([lastCenter]), AROUND_LAST_CENTER_M);
  const { defaultState, lastState } = useSettingsStore.getState();
  return STATE_BOUNDS[defaultState ?? lastState] ?? COVERAGE_BOUNDS;
}

export default function MapPickScreen() {
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const coordFormat = useSettingsStore((settings) => settings.coordFormat);
  const map = useRef(null);
  const [frame] = useState(startingFrame);
  const [satellite, setSatellite] = useState(false);
  const [{ view, center }, setCamera] = useState({});
  const lookup = useLookup((params) => navigation.navigate('Result', params));

  const zoomedIn = Boolean(view) && showsSections(view);
  const { outlines: sections, failed } = useOutlines(
    'sections',
    zoomedIn ? snapOutward(view) : null,
  );
  const aimedAt = sections.find(({ polygons }) => containsPoint(polygons, center.lon, center.lat));

  function followCamera(bounds, point) {
    setCamera({ view: bounds, center: point });
    if (lookup.failure) lookup.reset();
  }

  // The map may still be gliding, so it is asked afresh.
  const pickPoint = async () => lookup.run(pointRequest(await map.current.getCenter()));

  // Equal above and below, so that the map's centre stays under the crosshair.
  const insets = { top: CARD_CLEARANCE + bottom, bottom: CARD_CLEARANCE + bottom };

  let heading = 'Zoom in to see sections';
  if (zoomedIn)
    heading = failed ? 'Section lines could not be loaded' : 'Move the map to your point';

  return (
    <View style={styles.screen}>
      <LandMap
        ref={map}
        frame={frame}
        insets={insets}
        satellite={satellite}
        sections={sections}
        keepClear={center}
        onViewChange={followCamera}
      >
        {aimedAt && (
          <MapShape
            polygons={aimedAt.polygons}
            look={satellite ? looks.landOnSatellite : looks.land}
          />
        )}
      </LandMap>
      <Crosshair />
      <MapControls
        onBack={navigation.goBack}
        satellite={satellite}
        onSatelliteChange={setSatellite}
      >
        <RoundButton label="Zoom out" icon="remove" onPress={() => map.current?.zoomBy(-1)} />
        <RoundButton label="Zoom in" icon="add" onPress={() => map.current?.zoomBy(1)} />
      </MapControls>
      <View style={[styles.dock, { bottom }]}>
        <Card style={styles.card}>
          <LookupFailure lookup={lookup} />
          <View style={styles.words}>
            <View style={styles.reading}>
              <Text role="heading" aria-live="polite" style={styles.heading}>
                {aimedAt?.mtrs ?? heading}
              </Text>
              {aimedAt && isEstimate(aimedAt) && <FactChip kind="notice" label="Estimated" />}
            </View>
            <Text testID="crosshair-point" style={styles.coordinates}>
              {center ? formatCoordinates(center, coordFormat) : ' '}
            </Text>
          </View>
          <ActionButton
            label="Use this point"
            icon="location"
            disabled={!center}
            loading={lookup.busy}
            onPress={pickPoint}
          />
        </Card>
      </View>
    </View>
  );
}
