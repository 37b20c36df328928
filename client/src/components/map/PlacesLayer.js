import PropTypes from 'prop-types';
import { useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { LARGE_BADGE_SIZE, mapBadgeStyles, markStyles } from '../../styles/map.styles';
import { withCommas } from '../../utils/format';
import { squareBox, thoseWithRoom } from '../../utils/mapRoom';
import { clusterPlaces } from '../../utils/placeClusters';
import MapBadge from './MapBadge';
import { MapMark } from './mapKit';
import MapPin, { boxOfPin } from './MapPin';
import { useMapScene } from './mapScene';

const DOT_BOX = squareBox(markStyles.dot.width);
const CLUSTER_BOX = squareBox(LARGE_BADGE_SIZE);

/** Many places: clustered where they crowd, and labelled where there is room. */
export default function PlacesLayer({ places, onPlacePress, onClusterPress }) {
  const scene = useMapScene();
  const { fontScale } = useWindowDimensions();
  const { marksIn, placesOf } = useMemo(() => clusterPlaces(places), [places]);
  const { alone, clusters } = marksIn(scene);
  const obstacles = [
    ...alone.map((point) => ({ point, box: DOT_BOX })),
    ...clusters.map((point) => ({ point, box: CLUSTER_BOX })),
  ];
  const labelled = new Set(
    thoseWithRoom(alone, scene, (place) => boxOfPin(place, fontScale), obstacles),
  );

  return (
    <>
      {clusters.map((cluster) => (
        <MapMark
          key={`${cluster.lat} ${cluster.lon} ${cluster.count}`}
          point={cluster}
          level={5}
          label={`${withCommas(cluster.count)} places`}
          onPress={() => onClusterPress(placesOf(cluster))}
        >
          <MapBadge large text={withCommas(cluster.count)} />
        </MapMark>
      ))}
      {alone.map((place) => (
        <MapMark
          key={`${place.id} ${place.estimated} ${labelled.has(place) && place.label}`}
          point={place}
          anchor={labelled.has(place) ? 'bottom' : 'center'}
          level={3}
          label={place.estimated ? `${place.label}, estimated` : place.label}
          onPress={() => onPlacePress(place)}
        >
          {labelled.has(place) ? (
            <MapPin label={place.label} estimated={place.estimated} />
          ) : (
            <View style={mapBadgeStyles.target}>
              <View
                style={[markStyles.dot, place.estimated ? markStyles.estimated : markStyles.place]}
              />
            </View>
          )}
        </MapMark>
      ))}
    </>
  );
}

PlacesLayer.propTypes = {
  places: PropTypes.arrayOf(
    PropTypes.shape({
      id: PropTypes.string.isRequired,
      lat: PropTypes.number.isRequired,
      lon: PropTypes.number.isRequired,
      label: PropTypes.string.isRequired,
      estimated: PropTypes.bool,
    }),
  ).isRequired,
  onPlacePress: PropTypes.func.isRequired,
  onClusterPress: PropTypes.func.isRequired,
};
