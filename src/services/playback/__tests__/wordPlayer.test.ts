import { PLATFORMS } from "@/src/testFixtures/playback/audioDouble";
import {
  createPlaybackHarness,
  silenceWarnings,
  START_MS,
} from "@/src/testFixtures/playback/playbackHarness";
import { WORD_DURATION_MS } from "@/src/testFixtures/playback/wordPlayerDouble";

silenceWarnings();

describe.each(PLATFORMS)("word player on %s", (platform) => {
  const createHarness = () => createPlaybackHarness({ platform });

  test("starts synchronously and names the word in the state", async () => {
    const app = await createHarness();

    void app.wordPlayer.play("hi");

    expect([...app.audio.players]).toMatchObject([
      { isAudible: true, options: { keepAudioSessionActive: true } },
    ]);
    expect(app.getState().wordAudioKey).toBe("hi");
  });

  test("pauses the lesson, which then stays paused", async () => {
    const app = await createHarness();
    await app.startPlaying("a-1");

    void app.wordPlayer.play("hi");
    await app.advanceTime(2 * WORD_DURATION_MS);

    expect(app.getAudibleSentenceId()).toBeNull();
  });

  test.each([
    ["finished", "it plays to its end", () => {}],
    ["interrupted", "it is stopped", (app) => app.wordPlayer.stop()],
    ["interrupted", "another word starts", (app) => void app.wordPlayer.play("there")],
    ["interrupted", "a lesson starts", (app) => app.player.playSentence("a-1")],
    ["interrupted", "a call arrives", (app) => app.audio.interrupt()],
    ["failed", "decoding fails", (app) => [...app.audio.players][0].emitStatus({ error: "Bad" })],
  ])("resolves with %s and releases its player when %s", async (expectedResult, _title, act) => {
    const app = await createHarness();
    const result = app.wordPlayer.play("hi");
    await app.advanceTime(START_MS);

    act(app);
    await app.advanceTime(WORD_DURATION_MS);

    expect(await result).toBe(expectedResult);
    expect(app.audio.players.size).toBe(0);
    expect(app.getState().wordAudioKey).toBeNull();
  });

  test("fails when the audio never starts", async () => {
    const app = await createHarness();

    const result = app.wordPlayer.play("hi");
    jest.advanceTimersByTime(5000);

    expect(await result).toBe("failed");
  });

  test("fails for an unknown audioKey", async () => {
    const app = await createHarness();

    expect(await app.wordPlayer.play("unknown")).toBe("failed");
  });

  test("the headphone button controls the lesson after 100 words", async () => {
    const app = await createHarness();
    await app.startPlaying("a-1");
    for (let wordCount = 0; wordCount < 100; wordCount++) {
      void app.wordPlayer.play("hi");
      await app.advanceTime(wordCount % 2 ? WORD_DURATION_MS : START_MS);
    }

    app.audio.pressPlayPause();
    await app.advanceTime(START_MS);

    expect(app.audio.players.size).toBe(0);
    expect(app.getAudibleSentenceId()).toBe("a-1");
  });
});
