import { StyleSheet } from 'react-native';
import { colors, spacing, typography } from '../../theme';

const onMaroon = { color: colors.onPrimary, textAlign: 'center' };

export const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.primary },
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.xl,
  },
  name: { ...onMaroon, fontSize: 32, lineHeight: 38, fontWeight: '700', marginTop: spacing.md },
  pitch: { ...typography.body, ...onMaroon, lineHeight: 24, maxWidth: 300 },
  smallPrint: { ...typography.strong, ...onMaroon, marginTop: spacing.xs },
  states: { ...typography.chip, ...onMaroon, color: colors.primaryTint },
});
