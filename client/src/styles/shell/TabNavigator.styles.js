import { StyleSheet } from 'react-native';

export const TAB_BAR_HEIGHT = 62;

export const styles = StyleSheet.create({
  label: { fontFamily: 'System', fontSize: 13, lineHeight: 18, fontWeight: '600' },
});
