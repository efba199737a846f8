import { describe, expect, test } from "vitest";

import {
  createRecording,
  createSilence,
  createTone,
  createTranscript,
  getMaxErrorMs,
} from "../../testFixtures/speech";
import { alignRecording } from "../alignRecording";

const TOLERANCE_MS = 80;
const TEXTS = [
  "My sister is taller than me.",
  "We went to the park on Sunday.",
  "Did you like it?",
];
const [FIRST, SECOND, THIRD] = TEXTS;

async function getAlignmentErrorMs(samples, transcript, expectedRanges) {
  const { sentences, problems } = await alignRecording(samples, transcript);
  expect(problems).toEqual([]);
  return getMaxErrorMs(
    sentences.map(({ speech }) => speech),
    expectedRanges,
  );
}

describe("a correct reading", () => {
  test.each([
    ["nothing else", [], []],
    ["a spoken title", ["Unit one, lesson two."], []],
    ["a title equal to the first sentence", [FIRST], []],
    ["a title that starts like the first sentence", ["My sister."], []],
    [
      "music before and after",
      [createTone(800, 330), createTone(800, 440)],
      [createTone(900, 550)],
    ],
    ["closing credits", [], ["Thank you for listening."]],
  ])("is aligned with %s around it", async (_, before, after) => {
    const { samples, ranges } = createRecording([...before, ...TEXTS, ...after]);
    const expectedRanges = ranges.slice(before.length, before.length + TEXTS.length);

    expect(
      await getAlignmentErrorMs(samples, createTranscript(TEXTS), expectedRanges),
    ).toBeLessThan(TOLERANCE_MS);
  });

  test("is aligned when it is very quiet", async () => {
    const { samples, ranges } = createRecording(TEXTS);
    const quietSamples = samples.map((sample) => sample / 100);

    expect(await getAlignmentErrorMs(quietSamples, createTranscript(TEXTS), ranges)).toBeLessThan(
      TOLERANCE_MS,
    );
  });

  test("is aligned when the dictionary lacks its words", async () => {
    const texts = ["Lubukusu is 1.65 metres tall.", "Zorblat went ice-skating."];
    const { samples, ranges } = createRecording(texts);

    expect(await getAlignmentErrorMs(samples, createTranscript(texts), ranges)).toBeLessThan(
      TOLERANCE_MS,
    );
  });

  test("is cut outside the sound of each sentence", async () => {
    const texts = ["Fish swim fast.", "School starts at six."];
    const { samples, ranges } = createRecording(texts);

    const { sentences } = await alignRecording(samples, createTranscript(texts));

    const margins = sentences.flatMap(({ cut }, index) => [
      ranges[index].startMs - cut.startMs,
      cut.endMs - ranges[index].endMs,
    ]);
    expect(Math.min(...margins)).toBeGreaterThan(0);
  });

  test("lists a title as ignored", async () => {
    const { samples, ranges } = createRecording(["Unit one.", FIRST]);

    const { ignoredRanges } = await alignRecording(samples, createTranscript([FIRST]));

    expect(getMaxErrorMs(ignoredRanges, [ranges[0]])).toBeLessThan(250);
  });
});

describe("low confidence", () => {
  test.each([
    ["a repeated sentence", [FIRST, SECOND, SECOND, THIRD], 1],
    ["a false start", [FIRST, "We went to", SECOND, THIRD], 1],
    ["a sentence that the text lacks", [FIRST, "Open your books.", SECOND, THIRD], 1],
    ["a missing sentence", [FIRST, THIRD], 1],
    ["a missing last sentence", [FIRST, SECOND], 2],
    ["a different sentence", [FIRST, "Open your books and read.", THIRD], 1],
  ])("%s is reported at its sentence", async (_, spokenTexts, sentenceIndex) => {
    const { samples } = createRecording(spokenTexts);

    const { problems } = await alignRecording(samples, createTranscript(TEXTS));

    expect(problems).toMatchObject([{ sentenceIndex }]);
  });

  test("a retake is reported at its time", async () => {
    const { samples, ranges } = createRecording([FIRST, SECOND, SECOND, THIRD]);

    const { problems } = await alignRecording(samples, createTranscript(TEXTS));

    expect(Math.abs(problems[0].timeMs - ranges[1].startMs)).toBeLessThan(250);
  });

  test("every sentence of the wrong recording is reported", async () => {
    const { samples } = createRecording(["Open your books.", "The cat is under the chair."]);

    expect((await alignRecording(samples, createTranscript(TEXTS))).problems).toHaveLength(3);
  });

  test("every sentence of a silent recording is reported", async () => {
    expect(
      (await alignRecording(createSilence(3000), createTranscript(TEXTS))).problems,
    ).toHaveLength(3);
  });
});

describe("corrections", () => {
  test.each([
    ["the start of the good take", (ranges) => ({ 1: { speechStartMs: ranges[2].startMs } })],
    ["the end of the sentence before", (ranges) => ({ 0: { speechEndMs: ranges[0].endMs } })],
  ])("%s skips a retake", async (_, getCorrections) => {
    const { samples, ranges } = createRecording([FIRST, "We went to the", SECOND, THIRD]);
    const transcript = createTranscript(TEXTS, getCorrections(ranges));

    expect(
      await getAlignmentErrorMs(samples, transcript, [ranges[0], ranges[2], ranges[3]]),
    ).toBeLessThan(TOLERANCE_MS);
  });

  test("both boundaries accept a sentence that the decoder cannot follow", async () => {
    const { samples, ranges } = createRecording([FIRST, createTone(1200), THIRD]);
    const correction = { speechStartMs: ranges[1].startMs, speechEndMs: ranges[1].endMs };

    expect(
      await getAlignmentErrorMs(samples, createTranscript(TEXTS, { 1: correction }), ranges),
    ).toBeLessThan(TOLERANCE_MS);
  });

  test.each([
    [{ 1: { speechEndMs: 9000 } }, "speechEndMs exceeds the recording's duration"],
    [{ 1: { speechStartMs: 2000, speechEndMs: 1000 } }, "speechEndMs precedes"],
    [{ 0: { speechEndMs: 2000 }, 1: { speechStartMs: 1500 } }, "speechStartMs precedes"],
  ])("%j is refused", async (corrections, reason) => {
    const { problems } = await alignRecording(
      createSilence(3000),
      createTranscript(TEXTS, corrections),
    );

    expect(problems).toMatchObject([{ sentenceIndex: 1, reason: expect.stringContaining(reason) }]);
  });
});
