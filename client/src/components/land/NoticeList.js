import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';
import Banner from '../common/Banner';

export default function NoticeList({ notices = [] }) {
  if (notices.length === 0) return null;
  return (
    <View style={styles.list}>
      {notices.map((notice) => (
        <Banner key={notice} style={styles.notice}>
          {notice}
        </Banner>
      ))}
    </View>
  );
}

NoticeList.propTypes = { notices: PropTypes.arrayOf(PropTypes.string) };

const styles = StyleSheet.create({
  // Several notices share one block, to leave room for the map.
  list: { paddingVertical: 6, borderRadius: radii.control, backgroundColor: colors.noticeGround },
  notice: { marginVertical: -6, backgroundColor: colors.transparent },
});
