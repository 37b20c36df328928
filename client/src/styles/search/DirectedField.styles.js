import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  directions: { width: '48%' },
});
