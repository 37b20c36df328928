import PropTypes from 'prop-types';
import { useEffect, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { copyText } from '../../services/clipboard';
import { colors, TOUCH_TARGET, typography } from '../../theme';
import { capitalize } from '../../utils/format';
import RoundButton from '../common/RoundButton';

const CONFIRMATION_MS = 2000;

/** A labelled value. `copyAs` names it and adds a copy button; `children` are further buttons. */
export default function FactRow({ label, value, copyAs, divided = true, children }) {
  // Confirmed in place, since a toast would cover what was copied.
  const [copied, setCopied] = useState(false);
  useEffect(() => {
    if (!copied) return undefined;
    const timer = setTimeout(() => setCopied(false), CONFIRMATION_MS);
    return () => clearTimeout(timer);
  }, [copied]);

  return (
    <View style={[styles.row, divided && styles.divided]}>
      <View style={styles.words}>
        <Text aria-live="polite" style={[styles.label, copied && styles.confirmation]}>
          {copied ? `${capitalize(copyAs)} copied` : label}
        </Text>
        <Text selectable style={styles.value}>
          {value}
        </Text>
      </View>
      {Boolean(copyAs) && (
        <RoundButton
          plain
          label={`Copy ${copyAs}`}
          icon={copied ? 'checkmark' : 'copy-outline'}
          onPress={() => copyText(value, capitalize(copyAs)).then(setCopied)}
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
  row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'flex-start' },
  divided: { borderTopWidth: 1, borderColor: colors.divider },
  words: { flex: 1, gap: 1, paddingVertical: 6 },
  label: { ...typography.detail, fontSize: 13 },
  confirmation: { color: colors.success, fontWeight: '700' },
  value: { ...typography.body, fontWeight: '500', fontVariant: ['tabular-nums'] },
});
