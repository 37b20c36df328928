import PropTypes from 'prop-types';
import { Text } from 'react-native';
import { menuRowStyles as styles } from '../../styles/account.styles';
import { colors } from '../../theme';
import Icon from '../common/Icon';
import Tappable from '../common/Tappable';

export default function MenuRow({ label, icon, value, external = false, onPress }) {
  return (
    <Tappable
      aria-label={value ? `${label}: ${value}` : label}
      onPress={onPress}
      style={styles.row}
    >
      <Icon name={icon} />
      <Text style={styles.label}>{label}</Text>
      {value && <Text style={styles.value}>{value}</Text>}
      <Icon name={external ? 'open-outline' : 'chevron-forward'} size={18} color={colors.outline} />
    </Tappable>
  );
}

MenuRow.propTypes = {
  label: PropTypes.string.isRequired,
  icon: PropTypes.string.isRequired,
  value: PropTypes.string,
  external: PropTypes.bool,
  onPress: PropTypes.func.isRequired,
};
