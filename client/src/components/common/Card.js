import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { colors, radii, softShadow, spacing } from '../../theme';

export default function Card({ style, ...rest }) {
  return <View style={[styles.card, style]} {...rest} />;
}

Card.propTypes = { style: PropTypes.any };

const styles = StyleSheet.create({
  card: {
    ...softShadow,
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
});
