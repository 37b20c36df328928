import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import FactChip from '../components/common/FactChip';
import RoundButton from '../components/common/RoundButton';
import LandMap from '../components/map/LandMap';
import MapControls from '../components/map/MapControls';
import MapDock from '../components/map/MapDock';
import PlaceChooser from '../components/map/PlaceChooser';
import PlaceOutlines from '../components/map/PlaceOutlines';
import PlacesLayer from '../components/map/PlacesLayer';
import PositionLayer from '../components/map/PositionLayer';
import { useDevicePosition } from '../hooks/useDevicePosition';
import { useFavoriteList } from '../hooks/useFavoriteList';
import { useOpenFavorite } from '../hooks/useOpenFavorite';
import { CONTROLS_HEIGHT, mapScreenStyles as styles } from '../styles/map.styles';
import { destinationOf, isEstimate } from '../utils/destination';
import { titleOf } from '../utils/favoriteList';
import { withCommas } from '../utils/format';
import { COVERAGE_BOUNDS, frameAround, framePoints } from '../utils/mapBounds';
import { shareOneSpot } from '../utils/placeClusters';

const CARD_CLEARANCE = 96;
const STEP_M = 15;
const CLUSTER_MARGIN_M = 40;

function placeOf(favorite) {
  const { id, result } = favorite;
  const { lat, lon } = destinationOf(result);
  return { id, result, lat, lon, label: titleOf(favorite), estimated: isEstimate(result) };
}

function usePlaces(ids) {
  const favorites = useFavoriteList();
  return useMemo(() => {
    const showing = new Set(ids);
    return favorites.filter(({ id }) => !ids || showing.has(id)).map(placeOf);
  }, [favorites, ids]);
}

/** Wider than the places, to leave room for the labels of the outermost. */
function frameAll(places) {
  if (places.length === 0) return [...COVERAGE_BOUNDS];
  const [west, south, east, north] = framePoints(places);
  const margin = (east - west) / 4;
  return [west - margin, south, east + margin, north];
}

/** The favourites whose `ids` the list was showing, or all of them. */
export default function FavoritesMapScreen() {
  const navigation = useNavigation();
  const { top, bottom } = useSafeAreaInsets();
  const places = usePlaces(useRoute().params?.ids);
  const openFavorite = useOpenFavorite();
  const { fix } = useDevicePosition({ ask: 'never', stepM: STEP_M });
  // Framed only when asked, so that a sync does not move the map under the user's finger.
  const [frame, setFrame] = useState(() => frameAll(places));
  const [satellite, setSatellite] = useState(false);
  const [offered, setOffered] = useState(null);
  const estimates = places.filter(({ estimated }) => estimated).length;

  function open(place) {
    setOffered(null);
    openFavorite(place);
  }

  const openCluster = (members) =>
    shareOneSpot(members) ? setOffered(members) : setFrame(framePoints(members, CLUSTER_MARGIN_M));

  return (
    <View style={styles.screen}>
      <LandMap
        frame={frame}
        insets={{ top: top + CONTROLS_HEIGHT, bottom: bottom + CARD_CLEARANCE }}
        satellite={satellite}
        keepClear={places}
      >
        <PlaceOutlines places={places} />
        <PlacesLayer places={places} onPlacePress={open} onClusterPress={openCluster} />
        {fix && <PositionLayer fix={fix} />}
      </LandMap>
      <MapControls
        onBack={navigation.goBack}
        satellite={satellite}
        onSatelliteChange={setSatellite}
      >
        <RoundButton
          label="Show every place"
          icon="scan-outline"
          onPress={() => setFrame(frameAll(places))}
        />
        {fix && (
          <RoundButton
            label="Show my position"
            icon="locate-outline"
            onPress={() => setFrame(frameAround(fix))}
          />
        )}
      </MapControls>
      <MapDock>
        <View style={styles.reading}>
          <Text role="heading" style={styles.heading}>
            {withCommas(places.length)} saved {places.length === 1 ? 'place' : 'places'}
          </Text>
          {estimates > 0 && <FactChip kind="notice" label={`${withCommas(estimates)} estimated`} />}
        </View>
      </MapDock>
      {offered && (
        <PlaceChooser places={offered} onChoose={open} onCancel={() => setOffered(null)} />
      )}
    </View>
  );
}
