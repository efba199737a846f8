import { findResumePoint } from "@/src/domain/lessonProgress";
import { PLATFORMS } from "@/src/testFixtures/playback/audioDouble";
import {
  createPlaybackHarness,
  SENTENCE_MS,
  silenceWarnings,
  SPEECH_END_MS,
  START_MS,
} from "@/src/testFixtures/playback/playbackHarness";

silenceWarnings();

describe.each(PLATFORMS)("progress on %s", (platform) => {
  const createHarness = (settings) => createPlaybackHarness({ platform, settings });

  test("a sentence counts as played only once its speech has ended", async () => {
    const app = await createHarness();
    await app.startPlaying("a-2");
    expect((await app.getProgress("a")).playedSentenceIds).toEqual([]);

    await app.advanceTime(SPEECH_END_MS);

    expect((await app.getProgress("a")).playedSentenceIds).toEqual(["a-2"]);
  });

  test.each([
    ["Next", (app) => app.player.playNext()],
    ["headphone Next", (app) => app.audio.pressNext()],
  ])("a sentence that is skipped with %s does not count", async (_name, skip) => {
    const app = await createHarness();
    await app.startPlaying("a-1");

    skip(app);
    await app.advanceTime(SENTENCE_MS);

    expect((await app.getProgress("a")).playedSentenceIds).toEqual(["a-2"]);
  });

  test("the highlight and progress match the audio after 60 s with timers frozen", async () => {
    const app = await createHarness({ playMode: "bookLoop" });
    await app.startPlaying("a-1");

    await app.advanceTime(60_000);

    const { lessonId, sentenceId } = app.findAudibleClip();
    expect(app.getState().sentenceId).toBe(sentenceId);
    expect(await app.getProgress(lessonId)).toMatchObject({
      lastSentenceId: sentenceId,
      playedSentenceIds: app.book.getLesson(lessonId).sentenceIds,
    });
  });

  test("of several quick taps, only the last is saved as the resume point", async () => {
    const app = await createHarness();
    await app.player.prepareLesson("a");
    const recordPosition = jest.spyOn(app.progressRepository, "recordPosition");

    ["a-1", "a-4", "a-3"].forEach(app.player.playSentence);
    await app.advanceTime(START_MS);

    expect(recordPosition.mock.calls).toEqual([["a", "a-3"]]);
  });

  test.each([
    ["the next lesson after a lesson was heard in full", "a-1", "c"],
    ["the same lesson after only its end was heard", "a-4", "a"],
  ])("the resume point is the start of %s", async (_title, firstSentenceId, expectedLessonId) => {
    const app = await createHarness();

    await app.startPlaying(firstSentenceId);
    await app.advanceTime(5 * SENTENCE_MS);

    const progressByLessonId = new Map([["a", await app.getProgress("a")]]);
    const point = findResumePoint(app.book.lessons, progressByLessonId, { isUnlocked: false });
    expect(point).toMatchObject({ lesson: { id: expectedLessonId }, sentenceIndex: 0 });
  });

  test("a failed save is shown, and playback continues", async () => {
    const app = await createHarness();
    jest.spyOn(app.progressRepository, "recordPlayedSentence").mockRejectedValue(new Error("Full"));

    await app.startPlaying("a-1");
    await app.advanceTime(SENTENCE_MS + START_MS);

    expect(app.getToastMessage()).toBe(app.i18n.t("common.saveFailed"));
    expect(app.getAudibleSentenceId()).toBe("a-2");
  });

  test.each([0.75, 1.25])("the position between statuses follows speed %d", async (speed) => {
    const app = await createHarness({ speed });
    await app.startPlaying("a-2");

    app.advanceWithoutEvents(400);

    expect(app.player.getPosition().lessonTimeMs).toBe(
      SENTENCE_MS + app.audio.getPlaylist().positionMs,
    );
  });
});
