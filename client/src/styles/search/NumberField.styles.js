import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  number: { fontSize: 18 },
});
