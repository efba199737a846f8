import { setImmediate } from "node:timers/promises";

import { buildLesson } from "../builders";
import { createTestServices } from "../createTestServices";
import { createMemoryKeyValueStorage } from "../memoryStorage";
import { buildLessonAudio, computeSha256, readFrameLabel } from "./audioServerDouble";
import { createMemoryAudioFileStore } from "./memoryAudioFileStore";

export const SENTENCE_MS = 1440;
export const SPEECH_END_MS = 840;
export const LESSON_MS = 4 * SENTENCE_MS;
/** Long enough for a clip to load and start. */
export const START_MS = 200;
const STEP_MS = 20;

/** Lessons a to d, of which b is locked. Each has sentences `<id>-1` to `<id>-4`, of two words. */
function buildBookSource() {
  const lessons = ["a", "b", "c", "d"].map((id, lessonIndex) => {
    const audio = buildLessonAudio({ lessonIndex, durationMs: LESSON_MS, audioVersion: 1 });
    return buildLesson({
      id,
      isFree: id !== "b",
      durationMs: LESSON_MS,
      byteLength: audio.length,
      sha256: computeSha256(audio),
    });
  });
  const sentences = lessons.flatMap((lesson) =>
    lesson.sentenceIds.map((id, index) => ({
      id,
      lessonId: lesson.id,
      order: index + 1,
      startMs: index * SENTENCE_MS,
      speechStartMs: index * SENTENCE_MS + 48,
      speechEndMs: index * SENTENCE_MS + SPEECH_END_MS,
      endMs: (index + 1) * SENTENCE_MS,
    })),
  );
  const tokens = sentences.flatMap(({ id, startMs, speechStartMs, speechEndMs }) => [
    { sentenceId: id, index: 0, wordId: "hi", startMs: speechStartMs, endMs: startMs + 400 },
    { sentenceId: id, index: 1, wordId: "there", startMs: startMs + 440, endMs: speechEndMs },
  ]);
  return {
    info: { titleEn: "Test book" },
    lessons,
    loadSentences: () => sentences,
    loadTokens: () => tokens,
    findWordAudio: (audioKey) => ({ hi: 1, there: 2 })[audioKey],
  };
}

/**
 * The app's real services on a four-lesson book and a simulated clock. JavaScript timers are frozen,
 * as in Android's background, unless `areTimersRunning` is set.
 */
export async function createPlaybackHarness({
  platform = "ios",
  settings = {},
  bookSource = buildBookSource(),
  audioFileStore = createMemoryAudioFileStore(),
  keyValueStorage = createMemoryKeyValueStorage(),
} = {}) {
  // After `restart`, no timer of the previous app may fire.
  jest.clearAllTimers();
  let time = 0;
  const services = await createTestServices({
    platform,
    dependencies: { bookSource, audioFileStore },
    device: { keyValueStorage, getTime: () => 1e12 + time, getMonotonicTime: () => time },
  });
  const { book, playerStore, settingsStore } = services;
  const { audio } = services.doubles;
  await settingsStore.getState().updateSettings(settings);

  /** Null in silence. A `sentenceId` is that of the clip, and `isSpeech` that of the current frame. */
  function findAudibleClip() {
    const playlist = audio.getPlaylist();
    if (!playlist?.isAudible) return null;
    const { lessonIndex, timeMs, audioVersion } = readFrameLabel(playlist.audio, 0);
    const sentence = book
      .getSentences(book.lessons[lessonIndex].id)
      .find(({ startMs }) => startMs === timeMs);
    const frame = readFrameLabel(playlist.audio, playlist.positionMs);
    const isSpeech =
      frame !== null &&
      frame.timeMs >= sentence.speechStartMs &&
      frame.timeMs < sentence.speechEndMs;
    return { sentenceId: sentence.id, lessonId: sentence.lessonId, audioVersion, isSpeech };
  }

  let wasSpeech = false;
  const harness = {
    ...services,
    ...services.doubles,
    player: services.lessonPlayer,
    keyValueStorage,
    areTimersRunning: false,
    /** One entry for each time that speech started or resumed. */
    heardSentenceIds: [],
    findAudibleClip,
    getAudibleSentenceId: () => findAudibleClip()?.sentenceId ?? null,
    getState: playerStore.getState,
    getElapsedMs: () => time,
    getToastMessage: () => services.toastStore.getState().toast?.message ?? null,
    getDownload: (lessonId) => services.downloadStore.getState().downloadsByLessonId[lessonId],
    listLessonFileNames: () => [...audioFileStore.lessons.files.keys()],
    updateSettings: (changes) => settingsStore.getState().updateSettings(changes),

    async getProgress(lessonId) {
      const records = await services.progressRepository.listProgress();
      return records.find((record) => record.lessonId === lessonId);
    },

    /** Delivers pending events and lets promises settle. */
    flush: () => setImmediate(),

    /** Runs the audio without delivering its events, as while the JavaScript thread is busy. */
    advanceWithoutEvents(durationMs) {
      for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS) {
        time += STEP_MS;
        audio.advanceTime(STEP_MS);
        const clip = findAudibleClip();
        if (clip?.isSpeech && !wasSpeech) harness.heardSentenceIds.push(clip.sentenceId);
        wasSpeech = clip?.isSpeech ?? false;
      }
    },

    async advanceTime(durationMs, { deliveryIntervalMs = STEP_MS } = {}) {
      await harness.flush();
      for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += deliveryIntervalMs) {
        harness.advanceWithoutEvents(deliveryIntervalMs);
        await harness.flush();
        if (harness.areTimersRunning) jest.advanceTimersByTime(deliveryIntervalMs);
      }
    },

    /** Opens the sentence's lesson, taps the sentence and waits until it is audible. */
    async startPlaying(sentenceId) {
      await harness.player.prepareLesson(book.getSentence(sentenceId).lessonId);
      harness.player.playSentence(sentenceId);
      await harness.advanceTime(START_MS);
    },

    /** The app after a restart, on the same stored settings and files. */
    restart: (options = {}) =>
      createPlaybackHarness({ platform, bookSource, audioFileStore, keyValueStorage, ...options }),
  };
  return harness;
}

/** For tests that provoke a failure which the services log. */
export function silenceWarnings() {
  beforeEach(() => void jest.spyOn(console, "warn").mockImplementation(() => {}));
  afterEach(() => jest.restoreAllMocks());
}
