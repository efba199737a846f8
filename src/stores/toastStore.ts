import { createStore, type StoreApi } from "zustand/vanilla";

export type Toast = { message: string; action?: { label: string; onPress: () => void } };

type ToastState = {
  toast: Toast | null;
  /** Replaces the visible toast. */
  showToast: (toast: Toast) => void;
  hideToast: () => void;
};

export type ToastStore = StoreApi<ToastState>;

export function createToastStore(): ToastStore {
  return createStore<ToastState>((setState) => ({
    toast: null,
    showToast: (toast) => setState({ toast }),
    hideToast: () => setState({ toast: null }),
  }));
}
