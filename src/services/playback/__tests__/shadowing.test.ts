import { PLATFORMS } from "@/src/testFixtures/playback/audioDouble";
import {
  createPlaybackHarness,
  SENTENCE_MS,
  SPEECH_END_MS,
  START_MS,
} from "@/src/testFixtures/playback/playbackHarness";

/** One sentence of the test book with its pause. */
const REPETITION_MS = SENTENCE_MS + 1032;

describe.each(PLATFORMS)("shadowing on %s", (platform) => {
  async function createHarness(repeatCount, settings = {}) {
    const app = await createPlaybackHarness({ platform, settings });
    app.player.setShadowing(repeatCount);
    return app;
  }

  test.each([
    [1, 1, ["a-3", "a-4"]],
    [2, 0.75, ["a-3", "a-3", "a-4", "a-4"]],
    [3, 1.25, ["a-3", "a-3", "a-3", "a-4", "a-4", "a-4"]],
  ])("repeat count %d at speed %d plays %j", async (repeatCount, speed, expectedIds) => {
    const app = await createHarness(repeatCount, { speed });

    await app.startPlaying("a-3");
    await app.advanceTime(8 * REPETITION_MS);

    expect(app.heardSentenceIds).toEqual(expectedIds);
  });

  test.each([
    ["single", ["a-4", "a-4"]],
    ["singleLoop", ["a-4", "a-4", "a-4", "a-4"]],
    ["fullLoop", ["a-4", "a-4", "a-1", "a-1"]],
    ["bookLoop", ["a-4", "a-4", "c-1", "c-1"]],
  ])("%s plays %j", async (playMode, expectedIds) => {
    const app = await createHarness(2, { playMode });

    await app.startPlaying("a-4");
    await app.advanceTime(3.5 * REPETITION_MS);

    expect(app.heardSentenceIds).toEqual(expectedIds);
  });

  test.each([
    [0, { repetitionNumber: 1, isUserTurn: false }],
    [SPEECH_END_MS, { repetitionNumber: 1, isUserTurn: true }],
    [REPETITION_MS, { repetitionNumber: 2, isUserTurn: false }],
    [REPETITION_MS + SENTENCE_MS, { repetitionNumber: 2, isUserTurn: true }],
  ])("after %d ms the position is %j", async (elapsedMs, expectedPosition) => {
    const app = await createHarness(2);

    await app.startPlaying("a-2");
    await app.advanceTime(elapsedMs);

    expect(app.player.getPosition()).toMatchObject(expectedPosition);
  });

  test.each([
    ["playNext", "a-3"],
    ["playPrevious", "a-1"],
  ])("%s during a later repetition starts %s from its first", async (command, expectedId) => {
    const app = await createHarness(3);
    await app.startPlaying("a-2");
    await app.advanceTime(REPETITION_MS + SENTENCE_MS);

    app.player[command]();
    await app.advanceTime(START_MS);

    expect(app.getAudibleSentenceId()).toBe(expectedId);
    expect(app.player.getPosition().repetitionNumber).toBe(1);
  });

  test("headphone Previous late in a clip restarts it only on Android", async () => {
    const app = await createHarness(2);
    await app.startPlaying("a-2");
    await app.advanceTime(REPETITION_MS + SENTENCE_MS);

    app.audio.pressPrevious();
    await app.advanceTime(START_MS);

    expect(app.getState().sentenceId).toBe({ ios: "a-1", android: "a-2" }[platform]);
    expect(app.player.getPosition()).toMatchObject({ repetitionNumber: 1, isUserTurn: false });
  });

  test("a pause holds the user's turn where it is", async () => {
    const app = await createHarness(2);
    await app.startPlaying("a-2");
    await app.advanceTime(SENTENCE_MS);
    const position = app.player.getPosition();

    app.player.pause();
    await app.advanceTime(REPETITION_MS);

    expect(app.player.getPosition()).toEqual(position);
  });

  test("turning it on during playback restarts the sentence with repeats", async () => {
    const app = await createHarness(null);
    await app.startPlaying("a-2");

    app.player.setShadowing(2);
    await app.advanceTime(2 * REPETITION_MS + START_MS);

    expect(app.heardSentenceIds).toEqual(["a-2", "a-2", "a-2", "a-3"]);
  });

  test("turning it off while paused stays silent, and applies to headphone Play", async () => {
    const app = await createHarness(3);
    await app.startPlaying("a-2");
    app.player.pause();

    app.player.setShadowing(null);
    await app.advanceTime(SENTENCE_MS);
    app.audio.pressPlayPause();
    await app.advanceTime(SENTENCE_MS + START_MS);

    expect(app.heardSentenceIds).toEqual(["a-2", "a-2", "a-3"]);
  });

  test("it is off after a restart, and its clips are then deleted", async () => {
    const previousApp = await createHarness(2);
    await previousApp.startPlaying("a-1");

    const app = await previousApp.restart();
    await app.startPlaying("a-1");

    expect(app.getState().repeatCount).toBeNull();
    expect(app.audioFileStore.clips.files.size).toBe(4);
  });
});
