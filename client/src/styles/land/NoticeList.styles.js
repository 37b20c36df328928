import { StyleSheet } from 'react-native';
import { colors, radii } from '../../theme';

export const styles = StyleSheet.create({
  // Several notices share one block, to leave room for the map.
  list: { paddingVertical: 6, borderRadius: radii.control, backgroundColor: colors.noticeGround },
  notice: { marginVertical: -6, backgroundColor: colors.transparent },
});
