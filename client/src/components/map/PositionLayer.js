import { View } from 'react-native';
import { markStyles as styles } from '../../styles/map.styles';
import { looks } from '../../theme';
import { fixType } from '../../utils/propTypes';
import { MapCircle, MapMark } from './mapKit';

export default function PositionLayer({ fix }) {
  return (
    <>
      {fix.accuracyM > 0 && (
        <MapCircle center={fix} radiusM={fix.accuracyM} look={looks.position} />
      )}
      <MapMark point={fix} level={4} label="Your position">
        <View style={[styles.dot, styles.position]} />
      </MapMark>
    </>
  );
}

PositionLayer.propTypes = { fix: fixType.isRequired };
