import { StyleSheet } from 'react-native';
import { spacing, typography } from '../../theme';

export const styles = StyleSheet.create({
  preview: { gap: spacing.sm },
  heading: typography.label,
  body: { gap: spacing.sm },
});
