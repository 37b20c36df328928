import PropTypes from 'prop-types';
import { lookupType } from '../../utils/propTypes';
import Banner from '../common/Banner';

export default function LookupFailure({ lookup: { failure, retry }, hidden = false }) {
  if (!failure || hidden) return null;
  return (
    <Banner kind="error" action={failure.canRetry ? { label: 'Retry', onPress: retry } : undefined}>
      {failure.message}
    </Banner>
  );
}

LookupFailure.propTypes = { lookup: lookupType.isRequired, hidden: PropTypes.bool };
