import PropTypes from 'prop-types';
import { Pressable, StyleSheet } from 'react-native';

/** A button that shows that it was pressed. */
export default function Tappable({ style, ...rest }) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

Tappable.propTypes = { style: PropTypes.any };

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});
