import PropTypes from 'prop-types';
import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { spacing } from '../../theme';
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

const styles = StyleSheet.create({
  menu: { gap: 0, paddingHorizontal: 0, paddingVertical: spacing.xs },
  divider: { marginLeft: 50 },
});
