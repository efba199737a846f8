import { mkdirSync, renameSync, rmSync } from "node:fs";
import path from "node:path";

import { buildAudio } from "../buildAudio";
import { createRecording, createTemporaryDirectory, writeRecording } from "./speech";

const PHONETICS = { good: "ɡʊd", morning: "ˈmɔːrnɪŋ", thank: "θæŋk", you: "juː", sam: "sæm" };
export const TEXTS = ["Good morning.", "Thank you, Sam."];

function createWordInput(text, offset = 0) {
  const range = [offset, offset + text.length];
  return { range, phonetic: PHONETICS[text.toLowerCase()], phoneticUs: null, formLabel: null };
}

export function createLesson(id, texts = TEXTS) {
  const sentences = texts.map((text, index) => ({
    id: `${id}-${index}`,
    row: index + 2,
    text,
    voice: "male",
    words: [...text.matchAll(/\w+/g)].map((match) => createWordInput(match[0], match.index)),
    speechStartMs: null,
    speechEndMs: null,
  }));
  return { id, location: { file: "lessons.csv", row: 2 }, audioKey: id, sentences };
}

export function createInput(overrides = {}) {
  const directory = createTemporaryDirectory();
  for (const name of ["recordings/words", "audio", "words"]) {
    mkdirSync(path.join(directory, name), { recursive: true });
  }
  return {
    lessons: [createLesson("hello")],
    clips: [],
    pronunciations: [],
    recordingsDirectory: path.join(directory, "recordings"),
    lessonAudioDirectory: path.join(directory, "audio"),
    clipAudioDirectory: path.join(directory, "words"),
    ...overrides,
  };
}

export function createClipInput() {
  const clip = {
    audioKey: "word_good",
    text: "good",
    isExample: false,
    word: createWordInput("good"),
  };
  return createInput({ lessons: [], clips: [clip] });
}

export async function buildAndInstall(input) {
  const result = await buildAudio(input, {
    stagingDirectory: createTemporaryDirectory(),
    onProgress: () => {},
  });
  result.stagedFiles?.forEach(({ stagedPath, targetPath }) => renameSync(stagedPath, targetPath));
  result.obsoletePaths?.forEach((obsoletePath) => rmSync(obsoletePath));
  return result;
}

export function addRecording(input, name, items, outputOptions) {
  return writeRecording(
    path.join(input.recordingsDirectory, name),
    createRecording(items).samples,
    outputOptions,
  );
}
