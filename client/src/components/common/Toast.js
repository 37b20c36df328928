import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { expireToast, takeToastAction, useToastStore } from '../../stores/toastStore';
import { CONTENT_WIDTH, radii, TOUCH_TARGET } from '../../theme';

const READING_TIME_MS = 2500;
const UNDO_TIME_MS = 7000;

/** Shows what `showToast` was last given. Mounted once, above the navigator. */
export default function Toast() {
  const toast = useToastStore((state) => state.toast);
  if (!toast) return null;
  const action = toast.actionLabel
    ? { label: toast.actionLabel, onPress: () => takeToastAction(toast), contentStyle: styles.action }
    : undefined;
  return (
    <Snackbar
      key={toast.id}
      visible
      duration={action ? UNDO_TIME_MS : READING_TIME_MS}
      action={action}
      onDismiss={() => expireToast(toast)}
      wrapperStyle={styles.wrapper}
      style={styles.toast}
    >
      {toast.message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  // Clear of the tab bar and of the Result sheet's actions.
  wrapper: { bottom: 84, alignItems: 'center' },
  toast: { width: '92%', maxWidth: CONTENT_WIDTH, borderRadius: radii.control },
  action: { minHeight: TOUCH_TARGET },
});
