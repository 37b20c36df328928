import PropTypes from 'prop-types';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHeight } from '../../hooks/useHeight';
import { useToastClearance } from '../../hooks/useToastClearance';
import { mapScreenStyles as styles } from '../../styles/map.styles';
import Card from '../common/Card';

/** The card that floats at the foot of a map. */
export default function MapDock({ children }) {
  const { bottom } = useSafeAreaInsets();
  const [height, measure] = useHeight();
  useToastClearance(height);
  return (
    <View style={[styles.dock, { bottom }]} onLayout={measure}>
      <Card style={styles.card}>{children}</Card>
    </View>
  );
}

MapDock.propTypes = { children: PropTypes.node.isRequired };
