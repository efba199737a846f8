import type { ConfigContext } from "expo/config";

/** Stops a release build that could never download audio. The configuration itself is app.json. */
export default function validateAppConfig({ config }: ConfigContext) {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? "";
  const isHttpsUrl = URL.canParse(apiUrl) && new URL(apiUrl).protocol === "https:";
  if (process.env.NODE_ENV === "production" && !isHttpsUrl) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an HTTPS address in a release build, got "${apiUrl}"`,
    );
  }
  return config;
}
