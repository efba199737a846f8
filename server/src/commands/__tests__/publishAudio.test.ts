import { execFile } from "node:child_process";
import path from "node:path";
import { promisify } from "node:util";
import { expect } from "vitest";
import { listLessons } from "../../catalogue/queries.ts";
import { test } from "../../testFixtures/fixtures.ts";
import { buildLesson, writeAudioDirectory } from "../../testFixtures/lessons.ts";

const SERVER_DIRECTORY = path.resolve(import.meta.dirname, "../../..");

function runPublishScript(databaseUrl: string, cwd: string, scriptArguments: string[]) {
  return promisify(execFile)(
    "npm",
    ["run", "audio:publish", "--prefix", SERVER_DIRECTORY, "--", ...scriptArguments],
    { cwd, env: { ...process.env, DATABASE_URL: databaseUrl } },
  );
}

test("resolves a relative directory from the caller's working directory", async ({
  database,
  databaseUrl,
  directory,
}) => {
  await writeAudioDirectory(directory, [buildLesson()]);

  await runPublishScript(databaseUrl, directory, ["."]);

  expect(await listLessons(database)).toMatchObject([{ id: "height-chart" }]);
});

test("prints the usage without a directory argument", async ({ databaseUrl, directory }) => {
  await expect(runPublishScript(databaseUrl, directory, [])).rejects.toThrow(
    "Usage: npm run audio:publish -- <directory>",
  );
});

test("says what to do when PostgreSQL is unreachable", async ({ databaseProxy, directory }) => {
  await writeAudioDirectory(directory, [buildLesson()]);
  databaseProxy.beginOutage();

  await expect(runPublishScript(databaseProxy.databaseUrl, directory, ["."])).rejects.toThrow(
    "Start PostgreSQL, or set DATABASE_URL",
  );
});
