import { View } from 'react-native';
import { looks } from '../../styles/map/looks';
import { styles } from '../../styles/map/marks.styles';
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
