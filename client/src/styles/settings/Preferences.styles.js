import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  twoAcross: { flexBasis: '40%' },
  fiveAcross: { flexBasis: '17%', paddingHorizontal: 0 },
});
