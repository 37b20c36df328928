import { create } from 'zustand';

export const useToastStore = create(() => ({ toast: null }));

let toastsShown = 0;

export function showToast(message, { actionLabel, onAction } = {}) {
  toastsShown += 1;
  useToastStore.setState({ toast: { id: toastsShown, message, actionLabel, onAction } });
}

export const dismissToast = () => useToastStore.setState({ toast: null });
