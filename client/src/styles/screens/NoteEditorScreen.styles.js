import { StyleSheet } from 'react-native';
import { colors, typography } from '../../theme';

export const styles = StyleSheet.create({
  description: { ...typography.body, color: colors.detail, lineHeight: 22 },
  note: { minHeight: 180, maxHeight: 240 },
});
