import PropTypes from 'prop-types';
import { Children, Fragment } from 'react';
import { Divider } from 'react-native-paper';
import { styles } from '../../styles/settings/Menu.styles';
import Card from '../common/Card';

export default function Menu({ children }) {
  return (
    <Card style={styles.menu}>
      {Children.map(children, (row, index) => (
        <Fragment>
          {index > 0 && <Divider style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

Menu.propTypes = { children: PropTypes.node.isRequired };
