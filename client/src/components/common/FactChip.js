import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { factChipStyles as styles } from '../../styles/common.styles';
import { colors } from '../../theme';
import Icon from './Icon';

const TONES = {
  fact: { color: colors.text, backgroundColor: colors.chip },
  notice: { color: colors.notice, backgroundColor: colors.noticeGround },
  error: { color: colors.error, backgroundColor: colors.errorGround },
};

export default function FactChip({ label, icon, kind = 'fact' }) {
  const { color, backgroundColor } = TONES[kind];
  return (
    <View style={[styles.chip, { backgroundColor }]}>
      {icon && <Icon name={icon} size={15} color={color} />}
      <Text style={[styles.label, { color }]}>{label}</Text>
    </View>
  );
}

FactChip.propTypes = {
  label: PropTypes.string.isRequired,
  icon: PropTypes.string,
  kind: PropTypes.oneOf(Object.keys(TONES)),
};
