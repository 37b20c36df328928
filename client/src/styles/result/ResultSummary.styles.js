import { StyleSheet } from 'react-native';
import { typography } from '../../theme';

export const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  note: { ...typography.detail, fontStyle: 'italic' },
});
