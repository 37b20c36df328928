import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { expireToast, takeToastAction, useToastStore } from '../../stores/toastStore';
import { CONTENT_WIDTH, radii, TOUCH_TARGET } from '../../theme';

const READING_TIME_MS = 2500;
const UNDO_TIME_MS = 7000;
// The tab bar, or a page's one button. The snackbar adds the home bar itself.
const USUAL_CLEARANCE = 84;

/** Shows what `showToast` was last given. Mounted once, above the navigator. */
export default function Toast() {
  const { toast, clearance } = useToastStore();
  if (!toast) return null;
  const action = toast.actionLabel
    ? {
        label: toast.actionLabel,
        onPress: () => takeToastAction(toast),
        contentStyle: styles.action,
      }
    : undefined;
  return (
    <Snackbar
      key={toast.id}
      visible
      duration={action ? UNDO_TIME_MS : READING_TIME_MS}
      action={action}
      onDismiss={() => expireToast(toast)}
      wrapperStyle={[styles.wrapper, { bottom: clearance?.height ?? USUAL_CLEARANCE }]}
      style={styles.toast}
    >
      {toast.message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { alignItems: 'center' },
  toast: { width: '92%', maxWidth: CONTENT_WIDTH, borderRadius: radii.control },
  action: { minHeight: TOUCH_TARGET },
});
