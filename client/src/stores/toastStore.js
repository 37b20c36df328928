import { create } from 'zustand';

/**
 * `toast.under` is an earlier toast whose action can still be taken once this one has gone.
 * `clearance` is what the screen in front has asked toasts to stay above.
 */
export const useToastStore = create(() => ({ toast: null, clearance: null }));

let toastsShown = 0;

export function showToast(message, { actionLabel, onAction } = {}) {
  const { toast: shown } = useToastStore.getState();
  const under = shown?.onAction ? shown : shown?.under;
  toastsShown += 1;
  useToastStore.setState({ toast: { id: toastsShown, message, actionLabel, onAction, under } });
}

export const dismissToast = () => useToastStore.setState({ toast: null });

/** Uncovers the toast before, so that several deletions can be undone one by one. */
export function takeToastAction(toast) {
  useToastStore.setState({ toast: toast.under ?? null });
  toast.onAction();
}

/** An action that was left to time out takes the older ones with it. */
export function expireToast(toast) {
  if (useToastStore.getState().toast !== toast) return;
  useToastStore.setState({ toast: toast.onAction ? null : (toast.under ?? null) });
}
