import PropTypes from 'prop-types';
import { ScrollView, Text } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { choiceDialogStyles as styles } from '../../styles/common.styles';
import ActionButton from '../common/ActionButton';

/** A question whose answers are the buttons given as children, and a way out. */
export default function ChoiceDialog({
  title,
  message,
  cancelLabel = 'Cancel',
  onCancel,
  children,
}) {
  return (
    <Portal>
      <Dialog visible onDismiss={onCancel} style={styles.dialog}>
        <ScrollView
          role="dialog"
          aria-label={title}
          style={styles.scroll}
          contentContainerStyle={styles.content}
        >
          <Text role="heading" style={styles.title}>
            {title}
          </Text>
          <Text style={styles.message}>{message}</Text>
          {children}
          <ActionButton kind="text" label={cancelLabel} onPress={onCancel} />
        </ScrollView>
      </Dialog>
    </Portal>
  );
}

ChoiceDialog.propTypes = {
  title: PropTypes.string.isRequired,
  message: PropTypes.string.isRequired,
  cancelLabel: PropTypes.string,
  onCancel: PropTypes.func.isRequired,
  children: PropTypes.node.isRequired,
};
