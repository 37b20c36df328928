import { StyleSheet } from 'react-native';
import { colors, radii, spacing, typography } from '../../theme';

export const styles = StyleSheet.create({
  sectionNumber: {
    ...typography.strong,
    color: colors.primary,
    paddingHorizontal: 3,
    borderRadius: radii.chip,
    overflow: 'hidden',
    backgroundColor: colors.mapGround,
  },

  countyName: { fontSize: 12, fontWeight: '500', color: colors.detail },
  stateName: {
    ...typography.chip,
    fontWeight: '700',
    color: colors.primary,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.chip,
    backgroundColor: colors.surface,
  },
  dot: {
    width: 18,
    height: 18,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.surface,
  },
  destination: { width: 14, height: 14, borderWidth: 2, backgroundColor: colors.primary },
  searched: { borderWidth: 5, borderColor: colors.text, backgroundColor: colors.surface },
  position: { backgroundColor: colors.position },
});
