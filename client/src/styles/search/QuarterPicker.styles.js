import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  picker: { flex: 1, justifyContent: 'space-between' },
  quarter: { flexBasis: '40%' },
});
