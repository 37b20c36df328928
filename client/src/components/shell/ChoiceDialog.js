import PropTypes from 'prop-types';
import { ScrollView, Text } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { useTapShield } from '../../stores/tapShieldStore';
import { choiceDialogStyles as styles } from '../../styles/common.styles';
import ActionButton from '../common/ActionButton';

/** A question whose answers are the buttons given as children, and a way out unless it is `busy`. */
export default function ChoiceDialog({
  title,
  message,
  cancelLabel = 'Cancel',
  busy = false,
  onCancel,
  children,
}) {
  useTapShield();
  return (
    <Portal>
      <Dialog visible dismissable={!busy} onDismiss={onCancel} style={styles.dialog}>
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
          <ActionButton kind="text" label={cancelLabel} disabled={busy} onPress={onCancel} />
        </ScrollView>
      </Dialog>
    </Portal>
  );
}

ChoiceDialog.propTypes = {
  title: PropTypes.string.isRequired,
  message: PropTypes.string.isRequired,
  cancelLabel: PropTypes.string,
  busy: PropTypes.bool,
  onCancel: PropTypes.func.isRequired,
  children: PropTypes.node.isRequired,
};
