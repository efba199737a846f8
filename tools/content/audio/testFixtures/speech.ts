import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { onTestFinished } from "vitest";

import { SAMPLE_RATE_HZ } from "@/src/domain/audioFormat";

import { tokenizeText } from "../../text/tokenize";
import { encodeSamples } from "../signal/ffmpeg";
import { SAMPLES_PER_MS } from "../signal/samples";

const PAUSE_MS = 500;

export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), "oriole-audio-test-"));
  onTestFinished(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

export function createSilence(durationMs) {
  return new Float32Array(durationMs * SAMPLES_PER_MS);
}

export function createTone(durationMs, frequencyHz = 440, amplitude = 0.3) {
  return createSilence(durationMs).map(
    (_, index) => amplitude * Math.sin((2 * Math.PI * frequencyHz * index) / SAMPLE_RATE_HZ),
  );
}

export function concatenateSamples(parts) {
  return new Float32Array(new Uint8Array(Buffer.concat(parts.map(getBytes))).buffer);
}

function getBytes(samples) {
  return new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength);
}

/** Stands in for a human reader: flite with its own lexicon and pace, trimmed by ffmpeg. */
function synthesizeReading(text) {
  const wavPath = path.join(createTemporaryDirectory(), "speech.wav");
  execFileSync("flite", ["-voice", "rms", "-t", text, "-o", wavPath]);
  const trim = "silenceremove=start_periods=1:start_threshold=-45dB,areverse";
  const bytes = execFileSync("ffmpeg", [
    ...["-v", "error", "-i", wavPath, "-af", `${trim},${trim}`],
    ...["-ar", `${SAMPLE_RATE_HZ}`, "-f", "f32le", "-"],
  ]);
  return new Float32Array(new Uint8Array(bytes).buffer);
}

/** Joins texts and sounds with pauses, and returns the time range of each. */
export function createRecording(items) {
  const parts = items.map((item) => (typeof item === "string" ? synthesizeReading(item) : item));
  let endMs = 0;
  const ranges = parts.map((part) => {
    const startMs = endMs + PAUSE_MS;
    endMs = startMs + Math.round(part.length / SAMPLES_PER_MS);
    return { startMs, endMs };
  });
  const pause = createSilence(PAUSE_MS);
  return {
    samples: concatenateSamples([pause, ...parts.flatMap((part) => [part, pause])]),
    ranges,
  };
}

export function writeRecording(outputPath, samples, outputOptions = []) {
  return encodeSamples([{ samples, outputPath }], outputOptions);
}

/** `corrections` maps a sentence's index to its `speechStartMs` and `speechEndMs`. */
export function createTranscript(texts, corrections = {}) {
  return texts.map((text, index) => ({
    utterance: tokenizeText(text)
      .filter(({ isWord }) => isWord)
      .map(({ surface }) => ({ text: surface, phonemes: null, punctuation: "" })),
    speechStartMs: null,
    speechEndMs: null,
    ...corrections[index],
  }));
}

/** Returns the largest distance between corresponding boundaries. */
export function getMaxErrorMs(ranges, expectedRanges) {
  return Math.max(
    ...expectedRanges.flatMap(({ startMs, endMs }, index) => [
      Math.abs(ranges[index].startMs - startMs),
      Math.abs(ranges[index].endMs - endMs),
    ]),
  );
}
