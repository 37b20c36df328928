import { StyleSheet } from 'react-native';
import { typography } from '../../theme';

export const styles = StyleSheet.create({
  count: { ...typography.detail, position: 'absolute', top: 0, right: 0 },
});
