import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  diagram: { alignItems: 'center' },
});
