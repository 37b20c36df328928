import { StyleSheet } from 'react-native';
import { typography } from '../../theme';

export const styles = StyleSheet.create({
  coordinate: { fontSize: 18 },
  hint: typography.detail,
});
