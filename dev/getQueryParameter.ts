import { Platform } from "react-native";

/** Reads the browser preview's address. Null on a phone. */
export function getQueryParameter(name: string): string | null {
  return Platform.OS === "web" ? new URLSearchParams(location.search).get(name) : null;
}
