import Constants from "expo-constants";

import { getQueryParameter } from "./getQueryParameter";

const DEFAULT_API_PORT = "3000";

/** By default the server is on the computer that runs Metro, so a phone on the same network finds it. */
export function getApiUrl(): string {
  const metroHost = Constants.expoConfig?.hostUri ?? location.host;
  const port = process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_API_PORT;
  return (
    getQueryParameter("apiUrl") ??
    process.env.EXPO_PUBLIC_API_URL ??
    `http://${new URL(`http://${metroHost}`).hostname}:${port}`
  );
}
