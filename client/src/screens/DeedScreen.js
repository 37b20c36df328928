import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo } from 'react';
import DeedSummary from '../components/deed/DeedSummary';
import SaveAll from '../components/deed/SaveAll';
import TractRow from '../components/deed/TractRow';
import TractsLayer from '../components/map/TractsLayer';
import SheetOverMap from '../components/result/SheetOverMap';
import { useDevicePosition } from '../hooks/useDevicePosition';
import { locatedTracts, placeOfDeed } from '../utils/deed';
import { centerOf } from '../utils/destination';
import { frameResults } from '../utils/mapBounds';

// More than fill the sheet's first stop. The rest wait until it is lifted.
const FIRST_ROWS = 6;

/** The Result of a text that names several tracts. */
export default function DeedScreen() {
  const navigation = useNavigation();
  const { deed } = useRoute().params;
  const { fix } = useDevicePosition({ ask: 'never' });
  const frame = useMemo(() => frameResults(deed.tracts), [deed]);
  const centers = useMemo(() => locatedTracts(deed).map(centerOf), [deed]);

  const { open, rows } = useMemo(() => {
    const openTract = (index) => navigation.navigate('Result', { result: deed.tracts[index] });
    return {
      open: openTract,
      // Kept between fixes, since there may be hundreds.
      rows: deed.tracts.map((tract, index) => (
        <TractRow key={index} number={index + 1} tract={tract} onPress={() => openTract(index)} />
      )),
    };
  }, [deed, navigation]);

  return (
    <SheetOverMap
      frame={frame}
      target={centers[0]}
      fix={fix}
      mapShare={0.42}
      fillsMap
      land={<TractsLayer results={deed.tracts} onPress={open} />}
      mapProps={{ keepClear: centers }}
      sheetProps={{
        heading: placeOfDeed(deed),
        moreLabel: 'List',
        summary: <DeedSummary deed={deed}>{rows.slice(0, FIRST_ROWS)}</DeedSummary>,
        actions: <SaveAll deed={deed} />,
        children: rows.slice(FIRST_ROWS),
      }}
    />
  );
}
