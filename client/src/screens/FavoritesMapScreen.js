import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Card from '../components/common/Card';
import FactChip from '../components/common/FactChip';
import LandMap from '../components/map/LandMap';
import MapControls from '../components/map/MapControls';
import { useFavoriteList } from '../hooks/useFavoriteList';
import { useOpenFavorite } from '../hooks/useOpenFavorite';
import { CARD_ROOM, favoritesMapScreenStyles as styles } from '../styles/favorites.styles';
import { destinationOf, isEstimate } from '../utils/destination';
import { titleOf } from '../utils/favoriteList';
import { withCommas } from '../utils/format';
import { COVERAGE_BOUNDS, framePoints } from '../utils/mapBounds';
import { thinPins } from '../utils/thinPins';

function toPin(favorite) {
  const { lat, lon } = destinationOf(favorite.result);
  const estimated = isEstimate(favorite.result);
  return { id: favorite.id, lat, lon, label: titleOf(favorite), estimated };
}

export default function FavoritesMapScreen() {
  const navigation = useNavigation();
  const { top, bottom } = useSafeAreaInsets();
  const favorites = useFavoriteList();
  const openFavorite = useOpenFavorite();
  const pins = useMemo(() => favorites.map(toPin), [favorites]);
  // Framed once, so that a sync does not move the map under the user's finger.
  const [frame] = useState(() => (pins.length > 0 ? framePoints(pins) : COVERAGE_BOUNDS));
  const [view, setView] = useState(frame);
  const [satellite, setSatellite] = useState(false);
  const drawn = useMemo(() => thinPins(pins, view), [pins, view]);
  const estimates = pins.filter(({ estimated }) => estimated).length;

  return (
    <View style={styles.screen}>
      <LandMap
        frame={frame}
        pins={drawn}
        insets={{ top, bottom: bottom + CARD_ROOM }}
        satellite={satellite}
        onViewChange={setView}
        onPinPress={(pin) => openFavorite(favorites.find(({ id }) => id === pin.id))}
      />
      <MapControls
        onBack={navigation.goBack}
        satellite={satellite}
        onSatelliteChange={setSatellite}
      />
      <View style={[styles.footer, { bottom }]}>
        <Card style={styles.card}>
          <View style={styles.heading}>
            <Text role="heading" style={styles.title}>
              {withCommas(pins.length)} saved {pins.length === 1 ? 'place' : 'places'}
            </Text>
            {estimates > 0 && (
              <FactChip kind="notice" label={`${withCommas(estimates)} estimated`} />
            )}
          </View>
          <Text style={styles.hint}>
            {drawn.length < pins.length
              ? `Showing ${drawn.length}. Move or zoom in to see the others.`
              : 'Tap a marker to open it.'}
          </Text>
        </Card>
      </View>
    </View>
  );
}
