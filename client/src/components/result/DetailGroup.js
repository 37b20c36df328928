import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { styles } from '../../styles/result/DetailGroup.styles';

export default function DetailGroup({ title, caption, children }) {
  return (
    <View style={styles.group}>
      <View style={styles.header}>
        <Text role="heading" style={styles.title}>
          {title}
        </Text>
        {Boolean(caption) && <Text style={styles.caption}>{caption}</Text>}
      </View>
      {Boolean(children) && <View>{children}</View>}
    </View>
  );
}

DetailGroup.propTypes = {
  title: PropTypes.string.isRequired,
  caption: PropTypes.string,
  children: PropTypes.node,
};
