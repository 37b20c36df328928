import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { emptyStateStyles as styles } from '../../styles/common.styles';
import Icon from './Icon';

export default function EmptyState({ icon, message, children }) {
  return (
    <View style={styles.empty}>
      <View style={styles.badge}>
        <Icon name={icon} size={34} />
      </View>
      <Text style={styles.message}>{message}</Text>
      {children}
    </View>
  );
}

EmptyState.propTypes = {
  icon: PropTypes.string.isRequired,
  message: PropTypes.string.isRequired,
  children: PropTypes.node,
};
