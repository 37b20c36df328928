import { StyleSheet } from 'react-native';
import { colors, CONTENT_WIDTH, spacing, typography } from '../../theme';

export const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  dock: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    padding: spacing.md,
    pointerEvents: 'box-none',
  },
  card: { width: '100%', maxWidth: CONTENT_WIDTH },
  reading: { flexDirection: 'row', gap: spacing.sm },
  words: { gap: 2 },
  heading: { ...typography.title, flex: 1 },
  coordinates: { ...typography.body, color: colors.detail, fontVariant: ['tabular-nums'] },
});
