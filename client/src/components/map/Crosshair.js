import { View } from 'react-native';
import { crosshairStyles as styles } from '../../styles/map.styles';

/** Marks the middle of its parent, and leaves the point itself uncovered. */
export default function Crosshair() {
  return (
    <View testID="crosshair" style={styles.stage}>
      <View style={styles.ring} />
      {['north', 'south', 'east', 'west'].map((side) => (
        <View key={side} style={[styles.hair, styles[side]]} />
      ))}
      <View style={styles.dot} />
    </View>
  );
}
