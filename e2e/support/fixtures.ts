import { test as baseTest } from "@playwright/test";

type Fixtures = {
  /** The origin of the real server, for `page.route` and `request`. */
  apiUrl: string;
  /** Loads the app. `parameters` are added to its query string, and can replace `apiUrl`. */
  openApp: (parameters?: Record<string, string>) => Promise<void>;
};

// Playwright requires the object pattern even in a fixture that has no dependency.
export const test = baseTest.extend<Fixtures>({
  baseURL: async ({}, provide) => provide(getServerUrl("ORIOLE_APP_URL")),
  apiUrl: async ({}, provide) => provide(getServerUrl("ORIOLE_API_URL")),
  openApp: async ({ page, apiUrl }, provide) => {
    await provide(async (parameters) => {
      await page.goto(`/?${new URLSearchParams({ apiUrl, ...parameters })}`);
    });
  },
});

export { expect } from "@playwright/test";

function getServerUrl(variableName: string): string {
  const url = process.env[variableName];
  if (!url) throw new Error(`${variableName} is not set: the config must use createBaseConfig()`);
  return url;
}
