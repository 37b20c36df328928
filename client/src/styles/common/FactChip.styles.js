import { StyleSheet } from 'react-native';
import { radii, spacing, typography } from '../../theme';

export const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 5,
    borderRadius: radii.chip,
  },
  label: { ...typography.chip, flexShrink: 1 },
});
