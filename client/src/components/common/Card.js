import PropTypes from 'prop-types';
import { View } from 'react-native';
import { styles } from '../../styles/common/Card.styles';

export default function Card({ style, ...rest }) {
  return <View style={[styles.card, style]} {...rest} />;
}

Card.propTypes = { style: PropTypes.any };
