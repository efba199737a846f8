import { useEffect } from "react";
import { AppState } from "react-native";

import { useServices } from "./useServices";

/** Android keeps the app running while the user changes its language in the system settings. */
export function useDeviceLanguage(): void {
  const { applyLanguage } = useServices();

  useEffect(() => {
    const subscription = AppState.addEventListener("change", () => void applyLanguage());
    return () => subscription.remove();
  }, [applyLanguage]);
}
