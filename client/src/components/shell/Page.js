import PropTypes from 'prop-types';
import Screen from '../common/Screen';

const EVERY_EDGE = ['top', 'left', 'right', 'bottom'];

/** A Screen that may stand outside the tabs, where it clears the home bar. */
export default function Page({ inTabs = false, ...rest }) {
  return <Screen edges={inTabs ? undefined : EVERY_EDGE} {...rest} />;
}

Page.propTypes = { inTabs: PropTypes.bool };
