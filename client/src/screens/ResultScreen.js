import { METRES_PER_MILE, padBounds } from '@land-locator/plss';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import RoundButton from '../components/common/RoundButton';
import LandLayer from '../components/map/LandLayer';
import LandMap from '../components/map/LandMap';
import MapControls from '../components/map/MapControls';
import PositionLayer from '../components/map/PositionLayer';
import LookupProgress from '../components/result/LookupProgress';
import ResultDetails from '../components/result/ResultDetails';
import ResultSheet from '../components/result/ResultSheet';
import ResultSummary from '../components/result/ResultSummary';
import ChoiceList from '../components/search/ChoiceList';
import { useDevicePosition } from '../hooks/useDevicePosition';
import { useHeight } from '../hooks/useHeight';
import { useLookup } from '../hooks/useLookup';
import { useOutlines } from '../hooks/useOutlines';
import { CONTROLS_HEIGHT } from '../styles/map.styles';
import { colors } from '../theme';
import { destinationOf } from '../utils/destination';
import { formatCountyAndState } from '../utils/format';
import { boundsOfLand, frameLand, framePoints, snapOutward } from '../utils/mapBounds';

const NEIGHBORHOOD_M = 2 * METRES_PER_MILE;
const LEAST_MAP_HEIGHT = 120;

export default function ResultScreen() {
  const navigation = useNavigation();
  const { result, favoriteId, fixAccuracyM } = useRoute().params;
  const { top } = useSafeAreaInsets();
  const [height, measure] = useHeight(useWindowDimensions().height);
  const [sheetHeight, setSheetHeight] = useState(null);
  const [satellite, setSatellite] = useState(false);
  const [chosenFrame, setChosenFrame] = useState(null);
  const { fix } = useDevicePosition({ ask: 'once' });
  const lookup = useLookup((params) => navigation.replace('Result', params));

  // Asked for around the land, never for the view: that would give away where the user is.
  const neighborhood = snapOutward(padBounds(boundsOfLand(result), NEIGHBORHOOD_M));
  const { outlines: sections } = useOutlines('sections', neighborhood);

  const destination = useMemo(() => destinationOf(result), [result]);
  const covered = Math.min(sheetHeight ?? height / 2, height - top - LEAST_MAP_HEIGHT);
  const landFrame = useMemo(() => frameLand(result), [result]);

  return (
    <View style={styles.screen} onLayout={measure}>
      <LandMap
        frame={chosenFrame ?? landFrame}
        insets={{ top, bottom: covered }}
        satellite={satellite}
        sections={sections}
        keepClear={destination}
      >
        <LandLayer result={result} satellite={satellite} />
        {fix && <PositionLayer fix={fix} />}
      </LandMap>
      <MapControls
        onBack={navigation.goBack}
        satellite={satellite}
        onSatelliteChange={setSatellite}
      >
        <RoundButton
          label="Show the land"
          icon="scan-outline"
          onPress={() => setChosenFrame(frameLand(result))}
        />
        {fix && (
          <RoundButton
            label="Show me and the land"
            icon="locate-outline"
            onPress={() => setChosenFrame(framePoints([fix, destination]))}
          />
        )}
      </MapControls>
      <ResultSheet
        countyAndState={formatCountyAndState(result)}
        fullHeight={height - top - CONTROLS_HEIGHT}
        onRestingHeight={setSheetHeight}
        summary={
          <ResultSummary
            result={result}
            favoriteId={favoriteId}
            fix={fix}
            fixAccuracyM={fixAccuracyM}
          />
        }
      >
        <ResultDetails result={result} sections={sections} onOpen={lookup.run} />
      </ResultSheet>
      <LookupProgress lookup={lookup} />
      <ChoiceList lookup={lookup} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.mapGround },
});
