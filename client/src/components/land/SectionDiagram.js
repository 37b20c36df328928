import { QUARTERS, partBox } from '@land-locator/plss';
import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { sectionDiagramStyles as styles } from '../../styles/land.styles';
import Tappable from '../common/Tappable';

const percent = (fraction) => `${fraction * 100}%`;

const boxStyle = ({ west, south, east, north }) => ({
  left: percent(west),
  bottom: percent(south),
  width: percent(east - west),
  height: percent(north - south),
});

const FORTIES = QUARTERS.flatMap((quarter) => QUARTERS.map((forty) => partBox([forty, quarter])));

/** A section with north up. `boxes` are shaded and `spot` is dotted, in fractions from its south-west. */
export default function SectionDiagram({ boxes, spot, size, label, onQuarterPress }) {
  const imageProps = onQuarterPress ? {} : { accessible: true, role: 'img', 'aria-label': label };
  return (
    <View style={[styles.section, { width: size, height: size }]} {...imageProps}>
      {FORTIES.map((box, index) => (
        <View key={index} style={[styles.forty, boxStyle(box)]} />
      ))}
      {boxes.map((box, index) => (
        <View
          key={index}
          testID="shaded-land"
          style={[styles.land, boxes.length === 1 && styles.outlined, boxStyle(box)]}
        />
      ))}
      {QUARTERS.map((quarter) => {
        const style = [styles.quarter, boxStyle(partBox([quarter]))];
        return onQuarterPress ? (
          <Tappable
            key={quarter}
            aria-label={`Open the ${quarter} quarter`}
            onPress={() => onQuarterPress(quarter)}
            style={style}
          >
            <Text style={[styles.quarterName, styles[quarter]]}>{quarter}¼</Text>
          </Tappable>
        ) : (
          <View key={quarter} style={style} />
        );
      })}
      {spot && (
        <View style={[styles.spot, { left: percent(spot.east), bottom: percent(spot.north) }]} />
      )}
    </View>
  );
}

SectionDiagram.propTypes = {
  boxes: PropTypes.arrayOf(PropTypes.object).isRequired,
  spot: PropTypes.shape({ east: PropTypes.number, north: PropTypes.number }),
  size: PropTypes.number.isRequired,
  label: PropTypes.string,
  onQuarterPress: PropTypes.func,
};
