import PropTypes from 'prop-types';
import { StyleSheet, Text, View } from 'react-native';
import { colors, typography } from '../../theme';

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

const styles = StyleSheet.create({
  group: { gap: 10 },
  header: { gap: 2 },
  title: { ...typography.heading, color: colors.primary },
  caption: typography.detail,
});
