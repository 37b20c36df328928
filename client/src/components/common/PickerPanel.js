import PropTypes from 'prop-types';
import { ScrollView, Text, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useTapShield } from '../../stores/tapShieldStore';
import { pickerPanelStyles as styles } from '../../styles/controls.styles';
import RoundButton from './RoundButton';

/** A panel over the screen: within reach of a thumb or, `forTyping`, clear of the keyboard. */
export default function PickerPanel({ title, footer, forTyping = false, onClose, children }) {
  useTapShield();
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onClose}
        style={[styles.stage, forTyping && styles.stageAtTop]}
        contentContainerStyle={styles.panel}
      >
        <View role="dialog" aria-modal aria-label={title} style={styles.dialog}>
          <View style={styles.header}>
            <Text role="heading" style={styles.title}>
              {title}
            </Text>
            <RoundButton plain label="Close" icon="close" onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.list}>
            {children}
          </ScrollView>
          {footer}
        </View>
      </Modal>
    </Portal>
  );
}

PickerPanel.propTypes = {
  title: PropTypes.string.isRequired,
  footer: PropTypes.node,
  forTyping: PropTypes.bool,
  onClose: PropTypes.func.isRequired,
  children: PropTypes.node.isRequired,
};
