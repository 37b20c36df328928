import PropTypes from 'prop-types';
import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { textFieldStyles as styles } from '../../styles/controls.styles';
import { colors } from '../../theme';
import FieldFrame from './FieldFrame';

/** `beside` sits to the right of the box. `style` places the field; `inputStyle` styles the box. */
export default function TextField({
  label,
  hideLabel,
  error,
  beside,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...rest
}) {
  const [focused, setFocused] = useState(false);
  const trackFocus = (isFocused, handler) => (event) => {
    setFocused(isFocused);
    handler?.(event);
  };
  return (
    <FieldFrame label={hideLabel ? undefined : label} error={error} style={style}>
      <View style={styles.row}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.placeholder}
          cursorColor={colors.primary}
          onFocus={trackFocus(true, onFocus)}
          onBlur={trackFocus(false, onBlur)}
          style={[
            styles.input,
            rest.multiline && styles.multiline,
            focused && styles.focused,
            Boolean(error) && styles.invalid,
            inputStyle,
          ]}
          {...rest}
        />
        {beside}
      </View>
    </FieldFrame>
  );
}

TextField.propTypes = {
  label: PropTypes.string.isRequired,
  hideLabel: PropTypes.bool,
  error: PropTypes.string,
  beside: PropTypes.node,
  multiline: PropTypes.bool,
  style: PropTypes.any,
  inputStyle: PropTypes.any,
  onFocus: PropTypes.func,
  onBlur: PropTypes.func,
};
