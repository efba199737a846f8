import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { sql } from "drizzle-orm";
import { test as baseTest } from "vitest";
import { runWithTemporaryDatabase } from "../../tools/temporaryDatabase.ts";
import { loadConfig } from "../config.ts";
import { runWithDatabase, type Database } from "../database/connection.ts";
import { audioFiles, lessons } from "../database/schema.ts";
import { startServer, type RunningServer } from "../startServer.ts";
import { startDatabaseProxy, type DatabaseProxy } from "./databaseProxy.ts";

type Fixtures = {
  /** A temporary database, shared by the tests of one file. */
  databaseUrl: string;
  /** A connection to that database, whose tables are empty at the start of the test. */
  database: Database;
  databaseProxy: DatabaseProxy;
  /** Reaches the database through `databaseProxy`. */
  server: RunningServer;
  fetchPath: (requestPath: string, init?: RequestInit) => Promise<Response>;
  directory: string;
};

export const test = baseTest.extend<Fixtures>({
  databaseUrl: [({}, provide) => runWithTemporaryDatabase(provide), { scope: "file" }],
  database: ({ databaseUrl }, provide) =>
    runWithDatabase(databaseUrl, async (database) => {
      await database.execute(sql`truncate ${lessons}, ${audioFiles}`);
      await provide(database);
    }),
  databaseProxy: async ({ databaseUrl }, provide) => {
    const proxy = await startDatabaseProxy(databaseUrl);
    await provide(proxy);
    proxy.close();
  },
  server: async ({ databaseProxy }, provide) => {
    const { databaseUrl } = databaseProxy;
    const server = await startServer({ ...loadConfig(), databaseUrl, port: 0, logLevel: "silent" });
    await provide(server);
    await server.stop();
  },
  fetchPath: ({ server }, provide) =>
    provide((requestPath, init) => fetch(`http://127.0.0.1:${server.port}${requestPath}`, init)),
  directory: async ({}, provide) => {
    const directory = await mkdtemp(path.join(tmpdir(), "oriole-"));
    await provide(directory);
    await rm(directory, { recursive: true });
  },
});
