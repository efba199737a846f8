import { writeFile } from "node:fs/promises";
import { drizzle } from "drizzle-orm/node-postgres";
import { pino } from "pino";
import { createApp } from "../src/http/createApp.ts";

const app = createApp({ database: drizzle.mock(), logger: pino(), audioCacheByteLimit: 1 });
const document = app.getOpenAPI31Document({
  openapi: "3.1.0",
  info: {
    title: "Oriole API",
    version: "1.0.0",
    description: "The lesson catalogue and lesson audio. Read-only, with no authentication.",
  },
});

await writeFile(
  new URL("../openapi.json", import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
