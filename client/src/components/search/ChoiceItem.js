import PropTypes from 'prop-types';
import { View } from 'react-native';
import { choiceItemStyles as styles } from '../../styles/search.styles';
import Icon from '../common/Icon';
import Tappable from '../common/Tappable';

export default function ChoiceItem({
  label,
  leading,
  icon = 'chevron-forward',
  onPress,
  children,
}) {
  return (
    <Tappable aria-label={label} onPress={onPress} style={styles.item}>
      {leading}
      <View style={styles.words}>{children}</View>
      <Icon name={icon} size={20} />
    </Tappable>
  );
}

ChoiceItem.propTypes = {
  label: PropTypes.string.isRequired,
  leading: PropTypes.node,
  icon: PropTypes.string,
  onPress: PropTypes.func.isRequired,
  children: PropTypes.node.isRequired,
};
