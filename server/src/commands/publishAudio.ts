import { readAudioDirectory } from "../catalogue/audioDirectory.ts";
import { publishLessons } from "../catalogue/publishLessons.ts";
import { loadConfig } from "../config.ts";
import { runWithDatabase } from "../database/connection.ts";
import { getDirectoryArgument, runCommand } from "./commandLine.ts";

await runCommand(async () => {
  const lessons = await readAudioDirectory(getDirectoryArgument("audio:publish"));
  const { newFileCount } = await runWithDatabase(loadConfig().databaseUrl, (database) =>
    publishLessons(database, lessons),
  );
  console.log(`Published lessons: ${lessons.length}. New audio files: ${newFileCount}.`);
});
