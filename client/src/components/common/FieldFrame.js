import PropTypes from 'prop-types';
import { StyleSheet, Text, View } from 'react-native';
import { typography } from '../../theme';

/** A control with its label above and its error below. */
export default function FieldFrame({ label, error, style, children }) {
  return (
    <View style={[styles.frame, style]}>
      {Boolean(label) && <Text style={styles.label}>{label}</Text>}
      {children}
      {Boolean(error) && (
        <Text role="alert" aria-live="polite" style={styles.error}>
          {error}
        </Text>
      )}
    </View>
  );
}

FieldFrame.propTypes = {
  label: PropTypes.string,
  error: PropTypes.string,
  style: PropTypes.any,
  children: PropTypes.node.isRequired,
};

const styles = StyleSheet.create({
  frame: { gap: 6 },
  label: typography.label,
  error: typography.error,
});
