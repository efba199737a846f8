import { readAudioDirectory } from "../src/catalogue/audioDirectory.ts";
import { publishLessons } from "../src/catalogue/publishLessons.ts";
import {
  getDirectoryArgument,
  runCommand,
  waitForShutdownSignal,
} from "../src/commands/commandLine.ts";
import { loadConfig } from "../src/config.ts";
import { runWithDatabase } from "../src/database/connection.ts";
import { startServer } from "../src/startServer.ts";
import { runWithTemporaryDatabase } from "./temporaryDatabase.ts";

await runCommand(async () => {
  const shutdownSignal = waitForShutdownSignal();
  const lessons = await readAudioDirectory(getDirectoryArgument("start:temporary"));
  await runWithTemporaryDatabase(async (databaseUrl) => {
    await runWithDatabase(databaseUrl, (database) => publishLessons(database, lessons));
    const server = await startServer({ ...loadConfig(), databaseUrl, port: 0 });
    console.log(`API server: http://127.0.0.1:${server.port}`);
    await shutdownSignal;
    await server.stop();
  });
});
