import PropTypes from 'prop-types';
import Banner from '../common/Banner';

export default function NoticeList({ notices = [] }) {
  return notices.map((notice) => <Banner key={notice}>{notice}</Banner>);
}

NoticeList.propTypes = { notices: PropTypes.arrayOf(PropTypes.string) };
