import { writeFileSync } from "node:fs";
import path from "node:path";

const SENTENCE_DURATION_MS = 2400;
const WORD_DURATION_MS = 100;

/** Gives every sentence and every word a fixed duration. */
function createBookAudio({ lessons, clips }) {
  return {
    lessons: lessons.map(({ id, audioKey, sentences }) => ({
      id,
      audioKey,
      audioVersion: 1,
      sha256: "sha256",
      timingHash: "timingHash",
      byteLength: 0,
      durationMs: sentences.length * SENTENCE_DURATION_MS,
      isRecorded: false,
      sentences: sentences.map(({ words }, sentenceIndex) => {
        const startMs = sentenceIndex * SENTENCE_DURATION_MS;
        return {
          startMs,
          endMs: startMs + SENTENCE_DURATION_MS,
          speechStartMs: startMs,
          speechEndMs: startMs + words.length * WORD_DURATION_MS,
          words: words.map((_word, wordIndex) => ({
            startMs: startMs + wordIndex * WORD_DURATION_MS,
            endMs: startMs + (wordIndex + 1) * WORD_DURATION_MS,
          })),
        };
      }),
    })),
    clips: clips.map(({ audioKey }) => ({ audioKey, isRecorded: false })),
  };
}

export async function buildFakeAudio(input, { stagingDirectory }) {
  const stagedFiles = input.clips.map(({ audioKey, text }) => {
    const stagedPath = path.join(stagingDirectory, audioKey);
    writeFileSync(stagedPath, text);
    return { stagedPath, targetPath: path.join(input.clipAudioDirectory, `${audioKey}.mp3`) };
  });
  return {
    isValid: true,
    audio: createBookAudio(input),
    stagedFiles,
    obsoletePaths: [],
    warnings: [],
  };
}

export async function readFakeAudio(input) {
  return { isValid: true, audio: createBookAudio(input) };
}
