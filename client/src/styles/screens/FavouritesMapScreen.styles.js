import { StyleSheet } from 'react-native';
import { CONTENT_WIDTH, spacing, typography } from '../../theme';

/** The height of the map that the card hides. */
export const CARD_ROOM = 120;

export const styles = StyleSheet.create({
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
