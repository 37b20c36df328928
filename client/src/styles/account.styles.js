import { StyleSheet } from 'react-native';
import { colors, spacing, typography } from '../theme';

const onMaroon = { color: colors.onPrimary, textAlign: 'center' };

export const signInScreenStyles = StyleSheet.create({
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
  link: {
    minHeight: 44,
    alignSelf: 'center',
    justifyContent: 'center',
    marginVertical: -spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  linkLabel: { ...typography.body, ...onMaroon, textDecorationLine: 'underline' },
});

export const subscriptionRequiredScreenStyles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
  },
  title: { ...typography.title, textAlign: 'center', marginTop: spacing.sm },
  explanation: {
    ...typography.body,
    color: colors.detail,
    textAlign: 'center',
    lineHeight: 23,
    maxWidth: 300,
  },
});

export const accountFactsStyles = StyleSheet.create({
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  label: typography.detail,
  value: { ...typography.strong, maxWidth: '100%' },
});

export const menuRowStyles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  label: { ...typography.strong, flex: 1 },
  value: typography.detail,
});
