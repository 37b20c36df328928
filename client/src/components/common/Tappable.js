import PropTypes from 'prop-types';
import { Pressable } from 'react-native';
import { styles } from '../../styles/common/Tappable.styles';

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
