import Ionicons from '@expo/vector-icons/Ionicons';
import PropTypes from 'prop-types';
import { colors } from '../../theme';

/** An Ionicon. Screen readers skip it: the control around it carries the label. */
export default function Icon({ name, size = 22, color = colors.primary, style }) {
  return <Ionicons name={name} size={size} color={color} style={style} aria-hidden />;
}

Icon.propTypes = {
  name: PropTypes.string.isRequired,
  size: PropTypes.number,
  color: PropTypes.string,
  style: PropTypes.any,
};
