import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";

import { z } from "zod";

import { BIT_RATE, SAMPLE_RATE_HZ } from "@/src/domain/audioFormat";

import { getRequiredAt } from "../../collections";
import { MissingProgramError, runProgram, withTemporaryDirectory } from "../runProgram";

/** LAME and the decoder together delay the signal by 1105 samples, unless a Xing header says so. */
export const ENCODER_DELAY_MS = 46;

/** Files for one ffmpeg process, well inside the limit on open files. */
export const MAX_BATCH_SIZE = 50;

const CLIP_BIT_RATE = 40_000;
const PCM_OPTIONS = ["-f", "f32le", "-ac", "1", "-ar", `${SAMPLE_RATE_HZ}`];
const MP3_OPTIONS = ["-c:a", "libmp3lame", "-id3v2_version", "0", "-bitexact", "-f", "mp3"];
const LESSON_OPTIONS = [
  ...MP3_OPTIONS,
  "-b:a",
  `${BIT_RATE}`,
  "-reservoir",
  "0",
  "-write_xing",
  "0",
];
const CLIP_OPTIONS = [...MP3_OPTIONS, "-b:a", `${CLIP_BIT_RATE}`];

const probeSchema = z.object({
  streams: z.tuple([z.object({ channels: z.number().positive() })]),
  format: z.object({ duration: z.coerce.number() }),
});

type Conversion = { inputPath: string; outputPath: string };

/** One process converts the whole batch, because ffmpeg takes longer to start than to convert a clip. */
async function convertFiles(
  conversions: Conversion[],
  inputOptions: string[],
  outputOptions: string[],
): Promise<void> {
  if (conversions.length === 0) return;
  // ffmpeg never takes an absolute path for an option or a protocol.
  await runProgram("ffmpeg", [
    ...["-v", "error", "-y"],
    ...conversions.flatMap(({ inputPath }) => [...inputOptions, "-i", path.resolve(inputPath)]),
    ...conversions.flatMap(({ outputPath }, index) => [
      ...["-map", `${index}:a:0`, ...outputOptions],
      path.resolve(outputPath),
    ]),
  ]);
}

/** Decodes each file to mono samples at SAMPLE_RATE_HZ. */
export function decodeFiles(inputPaths: string[]): Promise<Float32Array[]> {
  return withTemporaryDirectory(async (directory) => {
    const conversions = inputPaths.map((inputPath, index) => ({
      inputPath,
      outputPath: path.join(directory, `${index}.raw`),
    }));
    await convertFiles(conversions, [], PCM_OPTIONS);
    return Promise.all(
      conversions.map(async ({ outputPath }) => {
        const bytes = await readFile(outputPath);
        return new Float32Array(bytes.buffer, bytes.byteOffset, bytes.byteLength / 4);
      }),
    );
  });
}

export async function decodeFile(inputPath: string): Promise<Float32Array> {
  return getRequiredAt(await decodeFiles([inputPath]), 0);
}

export type EncodingJob = { samples: Float32Array; outputPath: string };

export function encodeSamples(jobs: EncodingJob[], outputOptions: string[]): Promise<void> {
  return withTemporaryDirectory(async (directory) => {
    const conversions = await Promise.all(
      jobs.map(async ({ samples, outputPath }, index) => {
        const inputPath = path.join(directory, `${index}.raw`);
        await writeFile(inputPath, samples);
        return { inputPath, outputPath };
      }),
    );
    await convertFiles(conversions, PCM_OPTIONS, outputOptions);
  });
}

export function encodeLesson(job: EncodingJob): Promise<void> {
  return encodeSamples([job], LESSON_OPTIONS);
}

export function encodeClips(jobs: EncodingJob[]): Promise<void> {
  return encodeSamples(jobs, CLIP_OPTIONS);
}

/** Reads only the header. Returns null when the file holds no audio that ffmpeg can decode. */
export async function probeDurationMs(filePath: string): Promise<number | null> {
  try {
    const output = await runProgram("ffprobe", [
      ...["-v", "error", "-select_streams", "a:0", "-of", "json"],
      ...["-show_entries", "stream=channels:format=duration", path.resolve(filePath)],
    ]);
    const probe = probeSchema.safeParse(JSON.parse(output));
    return probe.success ? Math.round(probe.data.format.duration * 1000) : null;
  } catch (error) {
    if (error instanceof MissingProgramError) throw error;
    return null;
  }
}
