import { test as baseTest } from "@playwright/test";

type Fixtures = {
  /** The origin of the real server, for `page.route` and `request`. */
  apiUrl: string;
  /** Loads the app. `parameters` are added to its query string, and can replace `apiUrl`. */
  openApp: (parameters?: Record<string, string>) => Promise<void>;
};

// The servers of createBaseConfig set both variables before a worker loads this file.
export const test = baseTest.extend<Fixtures>({
  baseURL: process.env.ORIOLE_APP_URL,
  apiUrl: process.env.ORIOLE_API_URL,
  openApp: async ({ page, apiUrl }, provide) => {
    await provide(async (parameters) => {
      await page.goto(`/?${new URLSearchParams({ apiUrl, ...parameters })}`);
    });
  },
});

export { expect } from "@playwright/test";
