import { buildAudioClip, createSilentAudio, getClipByteLength } from "../audioClip";
import { BYTES_PER_MS } from "../audioFormat";
import { getClipLayout } from "../clipLayout";

const sentence = { id: "s", startMs: 240, speechStartMs: 288, speechEndMs: 480, endMs: 1200 };
const lessonAudio = Uint8Array.from({ length: 2400 * BYTES_PER_MS }, (_byte, index) => index % 251);
const sentenceBytes = [...lessonAudio.subarray(240 * BYTES_PER_MS, 1200 * BYTES_PER_MS)];

test("a plain clip is the sentence's bytes", () => {
  expect([...buildAudioClip(lessonAudio, getClipLayout(sentence, null))]).toEqual(sentenceBytes);
});

test("a shadowing clip follows each repetition with silent frames", () => {
  const layout = getClipLayout(sentence, 2);
  const repetition = [...sentenceBytes, ...createSilentAudio(layout.pauseMs)];

  expect([...buildAudioClip(lessonAudio, layout)]).toEqual([...repetition, ...repetition]);
});

test.each([null, 1, 3])("getClipByteLength predicts the clip for repeatCount %s", (repeatCount) => {
  const layout = getClipLayout(sentence, repeatCount);

  expect(buildAudioClip(lessonAudio, layout)).toHaveLength(getClipByteLength(layout));
});

test("a sentence beyond the audio is rejected", () => {
  const layout = getClipLayout({ ...sentence, endMs: 2424 }, null);

  expect(() => buildAudioClip(lessonAudio, layout)).toThrow(
    "endMs 2424 exceeds audio duration 2400",
  );
});
