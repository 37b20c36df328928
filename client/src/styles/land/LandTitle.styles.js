import { StyleSheet } from 'react-native';
import { colors, typography } from '../../theme';

export const styles = StyleSheet.create({
  title: { flexShrink: 1, gap: 2 },
  land: { ...typography.heading, color: colors.primary },
  large: typography.title,
  survey: { ...typography.detail, fontSize: 15, color: colors.text },
});
