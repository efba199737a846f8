import { existsSync } from "node:fs";
import path from "node:path";
import { serve } from "@hono/node-server";
import { serveStatic } from "@hono/node-server/serve-static";
import { Hono } from "hono";

import { DEV_DIRECTORY, runOrExit } from "./processes";

const OUTPUT_DIRECTORY = path.join(DEV_DIRECTORY, "dist");
const INDEX_PATH = path.join(OUTPUT_DIRECTORY, "index.html");

const isExportReused = process.env.REUSE_WEB_EXPORT === "1" && existsSync(INDEX_PATH);
if (!isExportReused) {
  runOrExit("npx expo export --platform web", {
    cwd: DEV_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: "1" },
  });
}

const app = new Hono().use(serveStatic({ root: OUTPUT_DIRECTORY }));

serve({ fetch: app.fetch, hostname: "127.0.0.1", port: 0 }, ({ port }) => {
  console.log(`Web export: http://127.0.0.1:${port}`);
});
