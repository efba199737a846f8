import { findSpokenTokenIndex, getClipLayout, getSentencePosition } from "../clipLayout";

const buildSentence = (speechMs, silenceMs = 600) => ({
  startMs: 2400,
  speechStartMs: 2400,
  speechEndMs: 2400 + speechMs,
  endMs: 2400 + speechMs + silenceMs,
});

test.each([
  [960, 1248],
  [4800, 6240],
  [1000, 1320],
])("%d ms of speech gets a pause of %d ms, in whole frames", (speechMs, expectedPauseMs) => {
  expect(getClipLayout(buildSentence(speechMs), 1).pauseMs).toBe(expectedPauseMs);
});

test("playback never stops before the speech ends, however short the silence", () => {
  expect(getClipLayout(buildSentence(960, 96), null).stopMs).toBe(960);
});

test("the trailing silence of a plain clip is not the user's turn", () => {
  const layout = getClipLayout(buildSentence(960), null);

  expect(getSentencePosition(layout, 1500).isUserTurn).toBe(false);
});

test.each([
  [100, { lessonTimeMs: 2500, repetitionNumber: 1, isUserTurn: false, turnProgress: 0 }],
  [1884, { repetitionNumber: 1, isUserTurn: true, turnProgress: 0.5 }],
  [2908, { lessonTimeMs: 2500, repetitionNumber: 2, isUserTurn: false }],
  [9999, { repetitionNumber: 2, isUserTurn: true }],
])("%d ms into a clip of two repetitions is %j", (clipPositionMs, expectedPosition) => {
  const layout = getClipLayout(buildSentence(960), 2);

  expect(getSentencePosition(layout, clipPositionMs)).toMatchObject(expectedPosition);
});

test.each([
  [50, null],
  [100, 0],
  [350, 0],
  [400, 2],
  [700, null],
])("the spoken token at %d ms is %s", (lessonTimeMs, expectedIndex) => {
  const tokens = [
    { index: 0, wordId: "hi", startMs: 100, endMs: 300 },
    { index: 1, wordId: null },
    { index: 2, wordId: "there", startMs: 400, endMs: 700 },
  ];

  expect(findSpokenTokenIndex(tokens, lessonTimeMs)).toBe(expectedIndex);
});
