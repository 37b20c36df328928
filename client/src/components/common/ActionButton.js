import PropTypes from 'prop-types';
import { ActivityIndicator, Text } from 'react-native';
import { actionButtonStyles as styles } from '../../styles/controls.styles';
import { colors } from '../../theme';
import Icon from './Icon';
import Tappable from './Tappable';

/** Unlike Paper's button, its label wraps, so large text is never cut off. */
export default function ActionButton({
  label,
  icon,
  kind = 'filled',
  disabled = false,
  loading = false,
  style,
  ...rest
}) {
  const enabledColor = kind === 'filled' ? colors.onPrimary : colors.primary;
  const color = disabled ? colors.detail : enabledColor;
  return (
    <Tappable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[styles.button, styles[kind], disabled && kind !== 'text' && styles.disabled, style]}
      {...rest}
    >
      {loading ? <ActivityIndicator color={color} /> : icon && <Icon name={icon} color={color} />}
      <Text style={[styles.label, { color }]}>{label}</Text>
    </Tappable>
  );
}

ActionButton.propTypes = {
  label: PropTypes.string.isRequired,
  icon: PropTypes.string,
  kind: PropTypes.oneOf(['filled', 'outlined', 'text', 'pill']),
  disabled: PropTypes.bool,
  loading: PropTypes.bool,
  style: PropTypes.any,
};
