import PropTypes from 'prop-types';
import { ScrollView, Text, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { pickerPanelStyles as styles } from '../../styles/controls.styles';
import RoundButton from './RoundButton';

/** A list to choose from, over the screen and within reach of a thumb. */
export default function PickerPanel({ title, footer, onClose, children }) {
  return (
    <Portal>
      <Modal visible onDismiss={onClose} style={styles.stage} contentContainerStyle={styles.panel}>
        <View role="dialog" aria-modal aria-label={title} style={styles.dialog}>
          <View style={styles.header}>
            <Text role="heading" style={styles.title}>
              {title}
            </Text>
            <RoundButton plain label="Close" icon="close" onPress={onClose} />
          </View>
          <ScrollView contentContainerStyle={styles.list}>{children}</ScrollView>
          {footer}
        </View>
      </Modal>
    </Portal>
  );
}

PickerPanel.propTypes = {
  title: PropTypes.string.isRequired,
  footer: PropTypes.node,
  onClose: PropTypes.func.isRequired,
  children: PropTypes.node.isRequired,
};
