import { Text } from 'react-native';
import { useOutlines } from '../../hooks/useOutlines';
import { markStyles as styles } from '../../styles/map.styles';
import { centerOf } from '../../utils/destination';
import { showsTownships, snapOutward } from '../../utils/mapBounds';
import { thoseWithRoom } from '../../utils/mapRoom';
import { MapMark } from './mapKit';
import { useMapScene } from './mapScene';

const boxOfLabel = ({ township: { length } }) => [-3.6 * length, -9, 3.6 * length, 9];

/** Each township's numbers, once the view is too wide for those of sections. */
export default function TownshipLayer() {
  const scene = useMapScene();
  const bounds = showsTownships(scene.view) ? snapOutward(scene.view, 0.25) : null;
  const { outlines } = useOutlines('townships', bounds);
  const townships = outlines.map((township) => ({ ...township, ...centerOf(township) }));
  return thoseWithRoom(townships, scene, boxOfLabel).map((point) => (
    <MapMark key={`${point.township} ${point.lat} ${point.lon}`} point={point}>
      <Text style={styles.townshipLabel}>{point.township}</Text>
    </MapMark>
  ));
}
