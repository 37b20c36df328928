import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  number: { fontSize: 18, fontWeight: '600' },
});
