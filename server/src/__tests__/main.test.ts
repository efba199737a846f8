import { once } from "node:events";
import { expect, onTestFinished } from "vitest";
import { startServerProcess } from "../../tools/serverProcess.ts";
import { publishLessons } from "../catalogue/publishLessons.ts";
import { test } from "../testFixtures/fixtures.ts";
import { buildLesson } from "../testFixtures/lessons.ts";

async function startTestProcess(databaseUrl: string) {
  const server = await startServerProcess(databaseUrl);
  onTestFinished(() => void server.child.kill("SIGKILL"));
  return server;
}

test("logs each request as one JSON line", async ({ databaseUrl }) => {
  const { origin, readLogRecord } = await startTestProcess(databaseUrl);

  await fetch(`${origin}/health`);

  expect(await readLogRecord()).toMatchObject({ method: "GET", path: "/health", status: 200 });
});

test.for(["SIGINT", "SIGTERM"] as const)(
  "exits with code 0 on %s",
  async (signal, { databaseUrl }) => {
    const { child, origin } = await startTestProcess(databaseUrl);
    await fetch(`${origin}/health`);

    child.kill(signal);

    expect(await once(child, "exit")).toEqual([0, null]);
  },
);

test("completes a download that is in progress at shutdown", async ({ database, databaseUrl }) => {
  // Larger than the socket buffers, so the server still holds part of it at shutdown.
  const lesson = buildLesson({ bytes: Buffer.alloc(24 * 1024 * 1024, 1) });
  await publishLessons(database, [lesson]);
  const { child, origin, readLogRecord } = await startTestProcess(databaseUrl);
  const response = await fetch(`${origin}/audio/height-chart?v=1`);

  child.kill("SIGTERM");
  await expect.poll(readLogRecord).toMatchObject({ msg: "Server stopping" });

  expect((await response.arrayBuffer()).byteLength).toBe(lesson.bytes.byteLength);
});
