import { METRES_PER_MILE, padBounds } from '@land-locator/plss';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo } from 'react';
import LandLayer from '../components/map/LandLayer';
import LookupProgress from '../components/result/LookupProgress';
import ResultActions from '../components/result/ResultActions';
import ResultDetails from '../components/result/ResultDetails';
import ResultSummary from '../components/result/ResultSummary';
import SheetOverMap from '../components/result/SheetOverMap';
import ChoiceList from '../components/search/ChoiceList';
import { useDevicePosition } from '../hooks/useDevicePosition';
import { useLookup } from '../hooks/useLookup';
import { useNeighbors } from '../hooks/useNeighbors';
import { useOutlines } from '../hooks/useOutlines';
import { useShownResult } from '../hooks/useShownResult';
import { mtrsRequest } from '../services/lookups';
import { formatCountyAndState } from '../utils/format';
import { boundsOfLand, frameLand, snapOutward } from '../utils/mapBounds';

const NEIGHBORHOOD_M = 2 * METRES_PER_MILE;

export default function ResultScreen() {
  const navigation = useNavigation();
  const { params } = useRoute();
  const shown = useShownResult(params);
  const { result, destination } = shown;
  const { fixAccuracyM } = params;
  const { fix } = useDevicePosition({ ask: 'once' });
  const frame = useMemo(() => frameLand(result), [result]);

  // The divisions of a point share their section, so a change of them asks for nothing.
  const anchor = shown.divisions ? params.result : result;
  // Asked for around the land, never for the view: that would give away where the user is.
  const neighborhood = snapOutward(padBounds(boundsOfLand(anchor), NEIGHBORHOOD_M));
  const { outlines: sections } = useOutlines('sections', neighborhood);
  const neighbors = useNeighbors(anchor);

  const lookup = useLookup((found) => navigation.push('Result', found));
  function open({ mtrs, state }) {
    if (mtrs !== result.mtrs) lookup.run(mtrsRequest({ mtrs, state }));
  }

  return (
    <SheetOverMap
      frame={frame}
      target={destination}
      fix={fix}
      mapShare={0.27}
      land={<LandLayer result={result} destination={destination} />}
      mapProps={{
        sections,
        quarterLines: neighbors?.quarterLines,
        keepClear: destination,
        onSectionPress: open,
      }}
      sheetProps={{
        heading: formatCountyAndState(result) || 'Saved place',
        summary: <ResultSummary shown={shown} fix={fix} fixAccuracyM={fixAccuracyM} />,
        actions: <ResultActions shown={shown} />,
        children: (
          <ResultDetails
            result={result}
            fixAccuracyM={fixAccuracyM}
            sections={sections}
            cells={neighbors?.cells}
            onOpen={open}
          />
        ),
      }}
    >
      <LookupProgress lookup={lookup} />
      <ChoiceList lookup={lookup} />
    </SheetOverMap>
  );
}
