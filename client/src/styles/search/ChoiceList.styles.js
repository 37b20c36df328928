import { StyleSheet } from 'react-native';
import { colors, spacing, typography } from '../../theme';

export const styles = StyleSheet.create({
  advice: { ...typography.body, color: colors.detail },
  place: { ...typography.heading, color: colors.primary },
  detail: typography.detail,
  busy: { padding: spacing.sm },
});
