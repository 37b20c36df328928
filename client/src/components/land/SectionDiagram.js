import { QUARTERS } from '@land-locator/plss';
import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { sectionDiagramStyles as styles } from '../../styles/land.styles';
import { colors } from '../../theme';
import Tappable from '../common/Tappable';

// Room for a dot on the section's line.
const MARGIN = 5;

// prettier-ignore
const linesAt = (fractions) => fractions.flatMap((at) => [[[at, 0], [at, 1]], [[0, at], [1, at]]]);

/** A section with north up, and a sketch of land on it (see utils/sectionSketch.js). */
export default function SectionDiagram({ sketch, size, onQuarterPress }) {
  const side = size - 2 * MARGIN;
  const toPixels = ([x, y]) => [MARGIN + x * side, MARGIN + (1 - y) * side];
  const pathOf = (lines) => lines.map((line) => `M${line.map(toPixels).join('L')}`).join('');
  const dotAt = (spot) => {
    const [cx, cy] = toPixels(spot);
    return { cx, cy, r: MARGIN - 1, strokeWidth: 2 };
  };
  const inexact = sketch.extent === 'within';
  const imageProps = { accessible: true, role: 'img', 'aria-label': 'Section diagram' };

  return (
    <View style={{ width: size, height: size }} {...(!onQuarterPress && imageProps)}>
      <Svg width={size} height={size}>
        <Path d={pathOf(linesAt([0.25, 0.75]))} stroke={colors.divider} />
        <Path d={pathOf(linesAt([0, 0.5, 1]))} stroke={colors.sectionLine} />
        {sketch.polygons.length > 0 && (
          <Path
            testID="shaded-land"
            d={pathOf(sketch.polygons.flat())}
            fill={inexact ? colors.primaryTint : colors.landFill}
            fillRule="evenodd"
            stroke={colors.primary}
            strokeWidth={1.5}
            strokeLinecap={inexact ? 'butt' : 'square'}
            strokeDasharray={inexact ? '4 3' : undefined}
          />
        )}
        {sketch.beginning && (
          <Circle {...dotAt(sketch.beginning)} fill={colors.surface} stroke={colors.text} />
        )}
        {sketch.point && (
          <Circle {...dotAt(sketch.point)} fill={colors.text} stroke={colors.text} />
        )}
      </Svg>
      {onQuarterPress &&
        QUARTERS.map((quarter) => (
          <Tappable
            key={quarter}
            aria-label={`Open the ${quarter} quarter`}
            onPress={() => onQuarterPress(quarter)}
            style={[styles.quarter, styles[quarter]]}
          >
            <Text style={[styles.quarterName, styles[quarter]]}>{quarter}¼</Text>
          </Tappable>
        ))}
    </View>
  );
}

SectionDiagram.propTypes = {
  sketch: PropTypes.shape({
    polygons: PropTypes.array.isRequired,
    extent: PropTypes.string,
    point: PropTypes.arrayOf(PropTypes.number),
    beginning: PropTypes.arrayOf(PropTypes.number),
  }).isRequired,
  size: PropTypes.number.isRequired,
  onQuarterPress: PropTypes.func,
};
