import { StyleSheet } from 'react-native';
import { colors, CONTENT_WIDTH, radii, spacing, typography } from '../theme';

export const swipeToDeleteStyles = StyleSheet.create({
  frame: { marginBottom: spacing.md, borderRadius: radii.card },
  card: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  backdrop: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingRight: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: colors.error,
  },
  backdropLabel: { ...typography.strong, color: colors.onPrimary },
});

/** The height of the map that the card hides. */
export const CARD_ROOM = 120;

export const favoritesMapScreenStyles = StyleSheet.create({
  screen: { flex: 1 },
  footer: { position: 'absolute', left: 0, right: 0, padding: spacing.lg, pointerEvents: 'none' },
  card: { width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center', gap: spacing.xs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  title: typography.title,
  hint: typography.detail,
});
