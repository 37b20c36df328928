import { StyleSheet } from 'react-native';
import { colors, CONTENT_WIDTH, radii, spacing, typography } from '../../theme';

export const styles = StyleSheet.create({
  stage: { justifyContent: 'flex-end', alignItems: 'center', padding: spacing.sm },
  panel: {
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    maxHeight: '94%',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  dialog: { flexShrink: 1, gap: spacing.xs, padding: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.sm },
  title: { ...typography.title, flex: 1 },
  list: { gap: spacing.sm, paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
});
