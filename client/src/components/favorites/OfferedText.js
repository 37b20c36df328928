import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { offerStyles as styles } from '../../styles/favorites.styles';
import ActionButton from '../common/ActionButton';

const KEEP_LABELS = { label: 'Use this label', note: 'Add to note' };

/** Text that lost to a later change from a device that had not seen it. */
export default function OfferedText({ offer: { field, text }, onKeep, onDiscard }) {
  return (
    <View style={styles.offer}>
      <Text
        style={styles.reason}
      >{`Two devices changed the ${field}. This is the other text:`}</Text>
      <Text selectable style={styles.text}>
        {text}
      </Text>
      <View style={styles.actions}>
        <ActionButton kind="outlined" label={KEEP_LABELS[field]} onPress={onKeep} />
        <ActionButton kind="text" label="Drop it" onPress={onDiscard} />
      </View>
    </View>
  );
}

OfferedText.propTypes = {
  offer: PropTypes.shape({
    field: PropTypes.oneOf(Object.keys(KEEP_LABELS)).isRequired,
    text: PropTypes.string.isRequired,
  }).isRequired,
  onKeep: PropTypes.func.isRequired,
  onDiscard: PropTypes.func.isRequired,
};
