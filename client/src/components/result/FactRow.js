import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { copyText } from '../../services/clipboard';
import { styles } from '../../styles/result/FactRow.styles';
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
