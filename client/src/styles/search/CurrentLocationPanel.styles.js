import { StyleSheet } from 'react-native';
import { colors, spacing, typography } from '../../theme';

export const styles = StyleSheet.create({
  panel: { paddingVertical: spacing.xl },
  badge: { alignSelf: 'center', minHeight: 52 },
  heading: { ...typography.title, color: colors.text, textAlign: 'center' },
  explanation: { ...typography.body, color: colors.detail, textAlign: 'center' },
});
