import { polygonsOf } from '@land-locator/plss';
import PropTypes from 'prop-types';
import { useMemo } from 'react';
import { View } from 'react-native';
import { markStyles as styles } from '../../styles/map.styles';
import { looks } from '../../theme';
import { destinationOf, isEstimate, searchedPointOf } from '../../utils/destination';
import { landResultType } from '../../utils/propTypes';
import { MapCircle, MapMark, MapShape } from './mapKit';
import MapPin from './MapPin';

/** A result: its outline, its destination, and the radius of an estimate. */
export default function LandLayer({ result, satellite }) {
  const polygons = useMemo(() => polygonsOf(result.polygon), [result.polygon]);
  const destination = destinationOf(result);
  const searched = searchedPointOf(result);
  const estimated = isEstimate(result);
  return (
    <>
      <MapShape polygons={polygons} look={satellite ? looks.landOnSatellite : looks.land} />
      {estimated && (
        <MapCircle center={destination} radiusM={result.accuracyM} look={looks.estimate} />
      )}
      <MapMark point={destination} anchor="bottom" level={1}>
        <MapPin label={destination.name} estimated={estimated} />
      </MapMark>
      <MapMark point={destination} level={2}>
        <View style={[styles.dot, styles.destination]} />
      </MapMark>
      {searched && (
        <MapMark point={searched} level={3} label="Searched point">
          <View style={[styles.dot, styles.searched]} />
        </MapMark>
      )}
    </>
  );
}

LandLayer.propTypes = { result: landResultType.isRequired, satellite: PropTypes.bool };
