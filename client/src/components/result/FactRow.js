import PropTypes from 'prop-types';
import { StyleSheet, Text, View } from 'react-native';
import { copyText } from '../../services/clipboard';
import { colors, spacing, TOUCH_TARGET, typography } from '../../theme';
import RoundButton from '../common/RoundButton';

/** A labelled value. `copyAs` names it and adds a copy button; `children` are further buttons. */
export default function FactRow({ label, value, copyAs, divided = true, children }) {
  return (
    <View style={[styles.row, divided && styles.divided]}>
      <View style={styles.words}>
        <Text style={styles.label}>{label}</Text>
        <Text selectable style={styles.value}>
          {value}
        </Text>
      </View>
      {Boolean(copyAs) && (
        <RoundButton
          plain
          label={`Copy ${copyAs}`}
          icon="copy-outline"
          onPress={() => copyText(value, copyAs[0].toUpperCase() + copyAs.slice(1))}
        />
      )}
      {children}
    </View>
  );
}

FactRow.propTypes = {
  label: PropTypes.string.isRequired,
  value: PropTypes.string.isRequired,
  copyAs: PropTypes.string,
  divided: PropTypes.bool,
  children: PropTypes.node,
};

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center' },
  divided: { borderTopWidth: 1, borderColor: colors.divider },
  words: { flex: 1, gap: 1, paddingVertical: spacing.sm },
  label: { ...typography.detail, fontSize: 13 },
  value: { ...typography.body, fontWeight: '500', fontVariant: ['tabular-nums'] },
});
