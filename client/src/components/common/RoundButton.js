import PropTypes from 'prop-types';
import { roundButtonStyles as styles } from '../../styles/controls.styles';
import Icon from './Icon';
import Tappable from './Tappable';

/** An icon button: outlined to float on a map, or `plain` inside a row. */
export default function RoundButton({ label, icon, plain = false, style, ...rest }) {
  return (
    <Tappable
      aria-label={label}
      style={[styles.button, !plain && styles.floating, style]}
      {...rest}
    >
      <Icon name={icon} />
    </Tappable>
  );
}

RoundButton.propTypes = {
  label: PropTypes.string.isRequired,
  icon: PropTypes.string.isRequired,
  plain: PropTypes.bool,
  style: PropTypes.any,
};
