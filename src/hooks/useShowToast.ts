import { useStore } from "zustand";

import type { Toast } from "@/src/stores/toastStore";

import { useServices } from "./useServices";

export function useShowToast(): (toast: Toast) => void {
  return useStore(useServices().toastStore, (state) => state.showToast);
}
