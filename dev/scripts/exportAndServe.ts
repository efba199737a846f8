import { existsSync } from "node:fs";
import path from "node:path";
import { serve } from "@hono/node-server";
import { serveStatic } from "@hono/node-server/serve-static";
import { Hono } from "hono";

import { runOrExit } from "./processes";

/** Exports a minified web build, and serves it on a free port. `outputPath` is relative to the project. */
export function exportAndServe(projectDirectory: string, outputPath: string): void {
  const root = path.join(projectDirectory, outputPath);
  const isExportReused =
    process.env.REUSE_WEB_EXPORT === "1" && existsSync(path.join(root, "index.html"));
  if (!isExportReused) {
    runOrExit(`npx expo export --platform web --output-dir ${outputPath}`, {
      cwd: projectDirectory,
      env: { ...process.env, EXPO_OFFLINE: "1" },
    });
  }

  const app = new Hono().use(serveStatic({ root }));
  serve({ fetch: app.fetch, hostname: "127.0.0.1", port: 0 }, ({ port }) => {
    console.log(`Web export: http://127.0.0.1:${port}`);
  });
}
