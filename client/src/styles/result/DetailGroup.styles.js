import { StyleSheet } from 'react-native';
import { colors, typography } from '../../theme';

export const styles = StyleSheet.create({
  group: { gap: 10 },
  header: { gap: 2 },
  title: { ...typography.heading, color: colors.primary },
  caption: typography.detail,
});
