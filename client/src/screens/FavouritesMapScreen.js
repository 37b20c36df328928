import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { Text, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import Card from '../components/common/Card';
import FactChip from '../components/common/FactChip';
import RoundButton from '../components/common/RoundButton';
import LandMap from '../components/map/LandMap';
import { useFavoriteList } from '../hooks/useFavoriteList';
import { useOpenFavorite } from '../hooks/useOpenFavorite';
import { COVERED, styles } from '../styles/screens/FavouritesMapScreen.styles';
import { destinationOf, isEstimate } from '../utils/destination';
import { titleOf } from '../utils/favoriteList';

function toPlace(favorite) {
  const { lat, lon } = destinationOf(favorite.result);
  const estimated = isEstimate(favorite.result);
  return { id: favorite.id, lat, lon, label: titleOf(favorite), estimated };
}

export default function FavouritesMapScreen() {
  const navigation = useNavigation();
  const favorites = useFavoriteList();
  const openFavorite = useOpenFavorite();
  const places = useMemo(() => favorites.map(toPlace), [favorites]);
  const estimates = places.filter(({ estimated }) => estimated).length;

  return (
    <View style={styles.screen}>
      <LandMap
        places={places}
        insets={COVERED}
        onPlacePress={(place) => openFavorite(favorites.find(({ id }) => id === place.id))}
      />
      <SafeAreaView style={styles.overlay}>
        <RoundButton label="Back" icon="arrow-back" onPress={() => navigation.goBack()} />
        <Card style={styles.card}>
          <View style={styles.heading}>
            <Text role="heading" style={styles.title}>
              {places.length.toLocaleString('en-US')} saved{' '}
              {places.length === 1 ? 'place' : 'places'}
            </Text>
            {estimates > 0 && (
              <FactChip kind="notice" label={`${estimates.toLocaleString('en-US')} estimated`} />
            )}
          </View>
          <Text style={styles.hint}>Tap a marker to open it.</Text>
        </Card>
      </SafeAreaView>
    </View>
  );
}
