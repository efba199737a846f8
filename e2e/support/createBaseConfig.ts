import path from "node:path";
import type { PlaywrightTestConfig } from "@playwright/test";
import which from "which";

const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
const CHROMIUM_COMMANDS = ["chromium", "chromium-browser", "google-chrome"];

export const API_SERVER = {
  name: "API",
  command: "npm run --silent start:temporary --prefix server -- content/audio",
  cwd: ROOT_DIRECTORY,
  env: { LOG_LEVEL: "warn" },
  wait: { stdout: /API server: (?<oriole_api_url>\S+)\n/ },
  // The server drops its database on SIGTERM. The default SIGKILL would leave it behind.
  gracefulShutdown: { signal: "SIGTERM", timeout: 30_000 },
} as const;

export function createAppServer(script: string, variableName: string) {
  return {
    name: "App",
    command: `npx tsx ${script}`,
    cwd: ROOT_DIRECTORY,
    wait: { stdout: new RegExp(`Web export: (?<${variableName}>\\S+)\n`) },
    timeout: 600_000,
  };
}

/**
 * The browser and the two servers that the test, screenshot and benchmark configs share.
 * Each server takes a free port. Playwright copies the named groups of `wait` into the
 * environment, as ORIOLE_API_URL and ORIOLE_APP_URL, where the fixtures read them.
 */
export function createBaseConfig(): PlaywrightTestConfig {
  return {
    forbidOnly: Boolean(process.env.CI),
    reporter: "list",
    use: {
      viewport: { width: 390, height: 844 },
      hasTouch: true,
      locale: "en-US",
      launchOptions: {
        executablePath: findChromium(),
        args: ["--autoplay-policy=no-user-gesture-required"],
      },
    },
    webServer: [API_SERVER, createAppServer("dev/scripts/serveWebExport.ts", "oriole_app_url")],
  };
}

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(
      `None of ${CHROMIUM_COMMANDS.join(", ")} is on PATH. ` +
        "Install Chromium, or set CHROMIUM_PATH to its executable.",
    );
  }
  return executablePath;
}
