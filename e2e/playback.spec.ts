import { expect, FREE_LESSONS, listSentences, test } from "./support/playbackFixtures";

const [firstLesson, secondLesson] = FREE_LESSONS;
const [firstSentence, secondSentence, thirdSentence] = listSentences(firstLesson);
const LONG_POLL = { timeout: 30_000 };

const getDurationMs = (sentence) => sentence.endMs - sentence.startMs;
const listEndedRuns = async (audio) => (await audio.listRuns()).filter((run) => run.endTime);

test.describe("in the first lesson", () => {
  test.beforeEach(async ({ openApp, reader }) => {
    await openApp();
    await reader.openLesson(firstLesson);
  });

  test("a tap plays from its sentence, and the highlight follows the audio", async ({ reader }) => {
    await reader.getRow(secondSentence).tap();

    await reader.expectPlaying(secondSentence);
    await reader.expectPlaying(thirdSentence);
  });

  test("acceptance 4: singleLoop repeats the tapped sentence and keeps it highlighted", async ({
    reader,
    audio,
  }) => {
    await reader.chooseSetting("Play mode", "Loop sentence");

    await reader.getRow(thirdSentence).tap();

    await expect.poll(() => listEndedRuns(audio), LONG_POLL).toHaveLength(2);
    await reader.expectPlaying(thirdSentence);
    const durationsMs = (await audio.listRuns()).map((run) => run.durationMs);
    expect(new Set(durationsMs)).toEqual(new Set([getDurationMs(thirdSentence)]));
  });

  test("acceptance 7: a sentence at 1.25× takes about 80% of its time at 1.0×", async ({
    reader,
    audio,
  }) => {
    async function measureRun() {
      const runCount = (await audio.listRuns()).length;
      const findRun = async () =>
        (await audio.listRuns())
          .slice(runCount)
          .find((run) => run.endTime && run.durationMs === getDurationMs(secondSentence));
      await reader.getRow(secondSentence).tap();
      await expect.poll(findRun, LONG_POLL).toBeDefined();
      await reader.getButton("Pause").tap();
      const run = await findRun();
      return { elapsedMs: run.endTime - run.startTime, preservesPitch: run.preservesPitch };
    }

    const normalRun = await measureRun();
    await reader.chooseSetting("Speed", "1.25×");
    const fastRun = await measureRun();

    expect(fastRun.elapsedMs / normalRun.elapsedMs).toBeCloseTo(0.8, 1);
    expect(fastRun.preservesPitch).toBe(true);
  });

  test("a speed that is chosen during playback carries into the next sentence", async ({
    page,
    reader,
  }) => {
    await reader.getRow(firstSentence).tap();
    await reader.expectPlaying(firstSentence);

    await reader.chooseSetting("Speed", "0.75×");

    await reader.expectPlaying(secondSentence);
    const rate = await page.evaluate(() => [...window.audioProbe.elements].at(-1).playbackRate);
    expect(rate).toBe(0.75);
  });

  test("single stops after its sentence, and Play replays it", async ({ reader, audio }) => {
    await reader.chooseSetting("Play mode", "One sentence");
    await reader.getRow(secondSentence).tap();
    await reader.expectPlaying(secondSentence);

    await reader.getButton("Play").tap();

    await reader.expectPlaying(secondSentence);
    const durationsMs = (await audio.listRuns()).map((run) => run.durationMs);
    expect(new Set(durationsMs)).toEqual(new Set([getDurationMs(secondSentence)]));
  });

  test("media-session Next and Previous move one sentence", async ({ reader, audio }) => {
    await reader.getRow(secondSentence).tap();
    await reader.expectPlaying(secondSentence);

    await audio.pressMediaKey("nexttrack");
    await reader.expectPlaying(thirdSentence);
    await audio.pressMediaKey("previoustrack");
    await reader.expectPlaying(secondSentence);
  });

  test("media-session Pause and Play are reflected in the player", async ({ reader, audio }) => {
    await reader.getRow(secondSentence).tap();
    await reader.expectPlaying(secondSentence);

    await audio.pressMediaKey("pause");
    await expect(reader.getButton("Play")).toBeVisible();
    await reader.expectSilence();
    await audio.pressMediaKey("play");
    await expect(reader.getButton("Pause")).toBeVisible();
    await reader.expectPlaying(secondSentence);
  });

  test("the media session names the playing lesson after a lesson change", async ({
    page,
    reader,
  }) => {
    await reader.getRow(firstSentence).tap();
    await reader.expectPlaying(firstSentence);
    await reader.getButton("Back").tap();
    await reader.openLesson(secondLesson);
    const sentence = listSentences(secondLesson)[1];

    await reader.getRow(sentence).tap();

    await reader.expectPlaying(sentence);
    const title = await page.evaluate(() => navigator.mediaSession.metadata.title);
    expect(title).toBe(secondLesson.title);
  });
});

test("acceptance 5: bookLoop continues at the first lesson after the last unlocked one", async ({
  openApp,
  reader,
}) => {
  const lastLesson = FREE_LESSONS.at(-1);
  const sentences = listSentences(lastLesson);
  await openApp();
  await reader.openLesson(lastLesson);
  await reader.chooseSetting("Play mode", "Loop book");

  await reader.scrollTo(reader.getRow(sentences.at(-1)));
  await reader.getRow(sentences.at(-1)).tap();

  await reader.expectPlaying(sentences.at(-1));
  await reader.expectPlaying(firstSentence);
});
