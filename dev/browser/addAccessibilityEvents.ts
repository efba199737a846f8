import { AccessibilityInfo } from "react-native";

/** React Native Web lacks this function, with which the app moves a screen reader's focus. */
export function addAccessibilityEvents(): void {
  AccessibilityInfo.sendAccessibilityEvent = () => {};
}
