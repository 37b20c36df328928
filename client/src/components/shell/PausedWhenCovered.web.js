import { useIsFocused } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { Freeze } from 'react-freeze';

/** A covered screen has no size in a browser, and a list whose rows measure 0 draws all of them. */
export default function PausedWhenCovered({ children }) {
  return <Freeze freeze={!useIsFocused()}>{children}</Freeze>;
}

PausedWhenCovered.propTypes = { children: PropTypes.node.isRequired };
