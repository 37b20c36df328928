import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { bannerStyles as styles } from '../../styles/common.styles';
import { colors } from '../../theme';
import Icon from './Icon';
import Tappable from './Tappable';

const TONES = {
  notice: { icon: 'warning', color: colors.notice, backgroundColor: colors.noticeGround },
  error: { icon: 'alert-circle', color: colors.error, backgroundColor: colors.errorGround },
};

export default function Banner({ kind = 'notice', action, style, children }) {
  const { icon, color, backgroundColor } = TONES[kind];
  return (
    <View style={[styles.banner, { backgroundColor }, style]}>
      <View style={styles.message}>
        <Icon name={icon} size={18} color={color} />
        <Text
          role={kind === 'error' ? 'alert' : undefined}
          aria-live="polite"
          style={[styles.text, { color }]}
        >
          {children}
        </Text>
      </View>
      {action && (
        <Tappable style={styles.action} onPress={action.onPress}>
          <Text style={[styles.actionLabel, { color }]}>{action.label}</Text>
        </Tappable>
      )}
    </View>
  );
}

Banner.propTypes = {
  kind: PropTypes.oneOf(Object.keys(TONES)),
  action: PropTypes.shape({
    label: PropTypes.string.isRequired,
    onPress: PropTypes.func.isRequired,
  }),
  style: PropTypes.any,
  children: PropTypes.node.isRequired,
};
