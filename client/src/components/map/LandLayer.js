import { Text, View } from 'react-native';
import { markStyles as styles } from '../../styles/map.styles';
import { looks } from '../../theme';
import { destinationOf, isEstimate } from '../../utils/destination';
import { landResultType, pointType } from '../../utils/propTypes';
import LandOutline from './LandOutline';
import { MapCircle, MapMark } from './mapKit';
import MapPin from './MapPin';

/** A result: its outline, its destination, its other points, and the radius of an estimate. */
export default function LandLayer({ result, destination = destinationOf(result) }) {
  const { point, traverse, accuracyM } = result;
  const estimated = isEstimate(result);
  const pointIsApart = point && (point.lat !== destination.lat || point.lon !== destination.lon);
  return (
    <>
      <LandOutline result={result} />
      {estimated && accuracyM > 0 && (
        <MapCircle center={destination} radiusM={accuracyM} look={looks.estimate} />
      )}
      {traverse?.beginning && (
        <MapMark point={traverse.beginning} level={1} label="Point of beginning">
          <Text style={styles.beginning}>POB</Text>
        </MapMark>
      )}
      <MapMark
        key={`${destination.name} ${estimated}`}
        point={destination}
        anchor="bottom"
        level={2}
      >
        <MapPin label={destination.name} estimated={estimated} />
      </MapMark>
      <MapMark point={destination} level={3}>
        <View style={[styles.dot, styles.destination]} />
      </MapMark>
      {pointIsApart && (
        <MapMark point={point} level={3} label={destinationOf(result).name}>
          <View style={[styles.dot, styles.searched]} />
        </MapMark>
      )}
    </>
  );
}

LandLayer.propTypes = {
  result: landResultType.isRequired,
  destination: pointType,
};
