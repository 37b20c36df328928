import { StyleSheet } from 'react-native';
import { CONTENT_WIDTH, spacing, typography } from '../../theme';

/** The heights hidden by the back button and the card. */
export const COVERED = { top: 110, bottom: 150 };

export const styles = StyleSheet.create({
  screen: { flex: 1 },
  overlay: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'space-between',
    alignItems: 'flex-start',
    padding: spacing.lg,
    pointerEvents: 'box-none',
  },
  card: {
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    alignSelf: 'center',
    gap: spacing.xs,
    marginBottom: spacing.lg,
  },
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
