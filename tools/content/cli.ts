import path from "node:path";

import { Command, InvalidArgumentError, Option } from "commander";

import { buildAudio } from "./audio/buildAudio";
import { runAlign, runListen } from "./audio/commands";
import { readBuiltAudio } from "./audio/readBuiltAudio";
import { buildBook } from "./commands/buildBook";
import { checkBook } from "./commands/checkBook";
import { createProgressReporter, reportResult } from "./commands/reporting";
import { Diagnostics } from "./diagnostics";
import { type BookOptions, getLessonAudioDirectory } from "./options";
import { TABLES } from "./tables/definitions";

const REPOSITORY_DIRECTORY = path.resolve(__dirname, "../..");

/** npm runs a script in the repository, and passes the caller's directory as INIT_CWD. */
function resolvePath(value: string): string {
  return path.resolve(process.env.INIT_CWD ?? "", value);
}

function parseEncoding(label: string): string {
  try {
    return new TextDecoder(label).encoding;
  } catch {
    throw new InvalidArgumentError("Expected an encoding label such as utf-8, gbk or utf-16le.");
  }
}

function addTableEncoding(value: string, encodings: Record<string, string>) {
  const [file = "", label] = value.split("=");
  const files = Object.values(TABLES).map((table) => table.file);
  if (!files.includes(file) || label === undefined) {
    throw new InvalidArgumentError(`Expected <file>=<label>, with one of ${files.join(", ")}.`);
  }
  return { ...encodings, [file]: parseEncoding(label) };
}

function createDirectoryOption(flag: string, description: string, defaultPath: string): Option {
  return new Option(`${flag} <directory>`, description)
    .default(path.join(REPOSITORY_DIRECTORY, defaultPath), defaultPath)
    .argParser(resolvePath);
}

const contentOption = createDirectoryOption(
  "--content-directory",
  "the tables, recordings/ and the built lesson audio",
  "content",
);

const program = new Command("content").description("Builds and checks the book.");

function addBookCommand(name: string, description: string): Command {
  return program
    .command(name)
    .description(description)
    .addOption(contentOption)
    .addOption(createDirectoryOption("--output-directory", "the JSON files", "src/data/generated"))
    .addOption(
      createDirectoryOption("--word-audio-directory", "word and example audio", "assets/words"),
    )
    .option("--encoding <label>", "the tables' encoding, such as gbk", parseEncoding, "utf-8")
    .option(
      "--table-encoding <file=label>",
      "one table's encoding, such as sentences.csv=gbk; can be repeated",
      addTableEncoding,
      {},
    );
}

addBookCommand("build", "build the JSON files and the audio that changed").action(
  async (options: BookOptions) => {
    const diagnostics = new Diagnostics();
    const onProgress = createProgressReporter(console.error, Date.now);
    reportResult(await buildBook(options, { buildAudio, onProgress, diagnostics }), diagnostics);
  },
);

addBookCommand("check", "validate the tables, and fail if the built output is stale").action(
  async (options: BookOptions) => {
    const diagnostics = new Diagnostics();
    reportResult(await checkBook(options, { readBuiltAudio, diagnostics }), diagnostics);
  },
);

program
  .command("align")
  .description("print the start and end of each sentence in a recording, as JSON")
  .argument("<recording>", "an MP3, M4A, WAV or FLAC file", resolvePath)
  .argument("<transcript>", "a text file with one sentence a line", resolvePath)
  .option("--clips <directory>", "write each sentence as an MP3 to listen to", resolvePath)
  .action((recordingPath: string, transcriptPath: string, options: { clips?: string }) =>
    runAlign(recordingPath, transcriptPath, { clipsDirectory: options.clips }),
  );

program
  .command("listen")
  .description("write each sentence of a built lesson as an MP3")
  .argument("<lessonId>", "an id from lessons.csv")
  .argument("<directory>", "the directory for the MP3 files", resolvePath)
  .addOption(contentOption)
  .action((lessonId: string, directory: string, options: { contentDirectory: string }) =>
    runListen(getLessonAudioDirectory(options.contentDirectory), lessonId, directory),
  );

program.parseAsync().catch((error: unknown) => {
  console.error(`error: ${error instanceof Error ? error.message : String(error)}`);
  process.exitCode = 1;
});
