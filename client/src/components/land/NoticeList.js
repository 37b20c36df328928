import PropTypes from 'prop-types';
import { View } from 'react-native';
import { styles } from '../../styles/land/NoticeList.styles';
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
