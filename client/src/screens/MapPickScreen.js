import { STATES } from '@land-locator/plss';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ActionButton from '../components/common/ActionButton';
import Banner from '../components/common/Banner';
import FactChip from '../components/common/FactChip';
import RoundButton from '../components/common/RoundButton';
import Crosshair from '../components/map/Crosshair';
import LandMap from '../components/map/LandMap';
import MapControls from '../components/map/MapControls';
import MapDock from '../components/map/MapDock';
import { MapShape } from '../components/map/mapKit';
import PositionLayer from '../components/map/PositionLayer';
import LookupFailure from '../components/search/LookupFailure';
import { useAimedSection } from '../hooks/useAimedSection';
import { useLookup } from '../hooks/useLookup';
import { useSectionsInView } from '../hooks/useOutlines';
import { usePickFrame } from '../hooks/usePickFrame';
import { openLocationSettings } from '../services/handOffs';
import { pointRequest } from '../services/lookups';
import { useSettingsStore } from '../stores/settingsStore';
import { mapScreenStyles as styles } from '../styles/map.styles';
import { looks } from '../theme';
import { isEstimate } from '../utils/destination';
import { formatCoordinates } from '../utils/format';
import { showsSections } from '../utils/mapBounds';

// Google's logo must stay in view above the card.
const CARD_CLEARANCE = 170;

const NO_FIX = { denied: 'Location is off for this app', lost: 'No position yet' };
const OPEN_SETTINGS = { label: 'Open settings', onPress: openLocationSettings };

const nameOf = ({ mtrs, state }) => `${mtrs}, ${STATES[state].name}`;

function hintFor(view, failed) {
  if (!view || !showsSections(view)) return 'Zoom in to see sections';
  return failed ? 'Section lines could not be loaded' : 'Move the map to your point';
}

export default function MapPickScreen() {
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const coordFormat = useSettingsStore((settings) => settings.coordFormat);
  const map = useRef(null);
  const { frame, fix, seeking, goToUser, stay } = usePickFrame();
  const [satellite, setSatellite] = useState(false);
  const [{ view, center }, setCamera] = useState({});
  const lookup = useLookup((params) => navigation.navigate('Result', params));
  const sections = useSectionsInView(view);
  const aimedAt = useAimedSection(sections, center);

  function followCamera(bounds, point) {
    setCamera({ view: bounds, center: point });
    if (lookup.failure) lookup.reset();
  }

  // The map may still be gliding, so it is asked afresh.
  async function pickPoint() {
    stay();
    lookup.run(pointRequest(await map.current.getCenter()));
  }

  // Equal above and below, so that the map's centre stays under the crosshair.
  const insets = { top: CARD_CLEARANCE + bottom, bottom: CARD_CLEARANCE + bottom };

  let heading = aimedAt ? nameOf(aimedAt) : hintFor(view, sections.failed);
  if (seeking === 'waiting') heading = 'Finding your position…';

  return (
    <View style={styles.screen}>
      <LandMap
        ref={map}
        frame={frame}
        insets={insets}
        satellite={satellite}
        sections={sections.outlines}
        keepClear={center}
        onViewChange={followCamera}
        onUserMove={stay}
      >
        {aimedAt?.polygons && (
          <MapShape
            polygons={aimedAt.polygons}
            look={looks.land[satellite ? 'satellite' : 'road']}
          />
        )}
        {fix && <PositionLayer fix={fix} />}
      </LandMap>
      <Crosshair />
      <MapControls
        onBack={navigation.goBack}
        satellite={satellite}
        onSatelliteChange={setSatellite}
      >
        <RoundButton label="Show my position" icon="locate-outline" onPress={goToUser} />
        <RoundButton label="Zoom out" icon="remove" onPress={() => map.current?.zoomBy(-1)} />
        <RoundButton label="Zoom in" icon="add" onPress={() => map.current?.zoomBy(1)} />
      </MapControls>
      <MapDock>
        <LookupFailure lookup={lookup} />
        {NO_FIX[seeking] && <Banner action={OPEN_SETTINGS}>{NO_FIX[seeking]}</Banner>}
        <View style={styles.words}>
          <Text role="heading" aria-live="polite" style={styles.heading}>
            {heading}
          </Text>
          <View style={styles.reading}>
            <Text testID="crosshair-point" style={styles.coordinates}>
              {center ? formatCoordinates(center, coordFormat) : ' '}
            </Text>
            {aimedAt && isEstimate(aimedAt) && <FactChip kind="notice" label="Estimated" />}
          </View>
        </View>
        <ActionButton
          label="Use this point"
          icon="location"
          disabled={!center}
          loading={lookup.busy}
          onPress={pickPoint}
        />
      </MapDock>
    </View>
  );
}
