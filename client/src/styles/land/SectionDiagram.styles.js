import { StyleSheet } from 'react-native';
import { colors, radii, typography } from '../../theme';

export const styles = StyleSheet.create({
  section: { borderWidth: 1.5, borderColor: colors.primary, backgroundColor: colors.surface },
  forty: {
    position: 'absolute',
    borderLeftWidth: 1,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  land: { position: 'absolute', backgroundColor: colors.landFill },
  outlined: { borderWidth: 1.5, borderColor: colors.primary },
  quarter: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 0.5,
    borderColor: colors.primary,
  },
  quarterName: {
    ...typography.strong,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.chip,
    overflow: 'hidden',
    color: colors.primary,
    backgroundColor: colors.surface,
  },
  spot: {
    position: 'absolute',
    width: 12,
    height: 12,
    marginLeft: -6,
    marginBottom: -6,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
});
