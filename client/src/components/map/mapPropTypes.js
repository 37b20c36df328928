import PropTypes from 'prop-types';
import { pointType } from '../../utils/propTypes';

// The phone's map kit and the web's take the same props.

const { array, arrayOf, bool, func, node, number, object, oneOf, shape, string } = PropTypes;

export const boundsType = arrayOf(number);

export const insetsType = shape({ top: number.isRequired, bottom: number.isRequired });

const lookType = shape({
  name: string.isRequired,
  stroke: string.isRequired,
  fill: string,
  dashed: bool,
  width: number.isRequired,
  level: number.isRequired,
});

export const canvasPropTypes = {
  ref: object,
  frame: boundsType.isRequired,
  insets: insetsType.isRequired,
  satellite: bool,
  onViewChange: func.isRequired,
  onUserMove: func,
  onPress: func.isRequired,
  children: node,
};

export const shapePropTypes = {
  polygons: array.isRequired,
  look: lookType.isRequired,
  onPress: func,
};

export const linesPropTypes = { lines: array.isRequired, look: lookType.isRequired };

export const circlePropTypes = {
  center: pointType.isRequired,
  radiusM: number.isRequired,
  look: lookType.isRequired,
};

export const markPropTypes = {
  point: pointType.isRequired,
  anchor: oneOf(['center', 'bottom']),
  level: number,
  label: string,
  onPress: func,
  children: node.isRequired,
};
