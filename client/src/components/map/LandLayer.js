import { Text, useWindowDimensions, View } from 'react-native';
import { markStyles as styles } from '../../styles/map.styles';
import { looks } from '../../theme';
import { destinationOf, isEstimate, searchedPointOf } from '../../utils/destination';
import { labelHidesLand, thoseWithRoom } from '../../utils/mapRoom';
import { landResultType, pointType } from '../../utils/propTypes';
import LandOutline from './LandOutline';
import { MapCircle, MapMark } from './mapKit';
import MapPin, { boxOfPin } from './MapPin';
import { useMapScene } from './mapScene';

const BEGINNING_BOX = [-18, -10, 18, 10];

/** A result: its outline, its destination, its other points, and the radius of an estimate. */
export default function LandLayer({ result, destination = destinationOf(result) }) {
  const scene = useMapScene();
  const { fontScale } = useWindowDimensions();
  const { point, accuracyM } = result;
  const beginning = result.traverse?.beginning;
  const estimated = isEstimate(result);
  const pointIsApart = point && (point.lat !== destination.lat || point.lon !== destination.lon);
  // A searched point is where it is. Only the lines around it are estimated.
  const inDoubt = estimated && (pointIsApart || !searchedPointOf(result));
  const pin = { label: destination.name, ...(inDoubt && { estimated, caption: 'estimated' }) };
  const pinBox = () => boxOfPin(pin, fontScale);
  const pinHidesBeginning =
    beginning &&
    thoseWithRoom([destination], scene, pinBox, [{ point: beginning, box: BEGINNING_BOX }])
      .length === 0;
  return (
    <>
      <LandOutline result={result} />
      {estimated && accuracyM > 0 && (
        <MapCircle center={destination} radiusM={accuracyM} look={looks.estimate} />
      )}
      {beginning && (
        <MapMark point={beginning} level={1} label="Point of beginning">
          <Text style={styles.beginning}>POB</Text>
        </MapMark>
      )}
      {!pinHidesBeginning && !labelHidesLand(result, scene, pinBox()) && (
        <MapMark
          key={`${pin.label} ${pin.estimated}`}
          point={destination}
          anchor="bottom"
          level={2}
        >
          <MapPin {...pin} />
        </MapMark>
      )}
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
