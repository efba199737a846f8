import { BYTES_PER_MS, FRAME_BYTE_LENGTH } from "./audioFormat";
import type { ClipLayout } from "./clipLayout";

/** MPEG-2 Layer III, 48 kbit/s, 24 kHz, mono. A frame with this header and a zero body is silent. */
const FRAME_HEADER = [0xff, 0xf3, 0x64, 0xc0];

export function getClipByteLength(layout: ClipLayout): number {
  return layout.durationMs * BYTES_PER_MS;
}

export function buildAudioClip(
  lessonAudio: Uint8Array,
  layout: ClipLayout,
): Uint8Array<ArrayBuffer> {
  const speech = sliceSentenceAudio(lessonAudio, layout);
  const clip = createSilentAudio(layout.durationMs);
  for (let index = 0; index < layout.repetitionCount; index++) {
    clip.set(speech, index * layout.repetitionMs * BYTES_PER_MS);
  }
  return clip;
}

/** `durationMs` is a whole number of frames. */
export function createSilentAudio(durationMs: number): Uint8Array<ArrayBuffer> {
  const audio = new Uint8Array(durationMs * BYTES_PER_MS);
  for (let offset = 0; offset < audio.length; offset += FRAME_BYTE_LENGTH) {
    audio.set(FRAME_HEADER, offset);
  }
  return audio;
}

function sliceSentenceAudio(lessonAudio: Uint8Array, { sentence }: ClipLayout): Uint8Array {
  const audioDurationMs = lessonAudio.length / BYTES_PER_MS;
  if (sentence.endMs > audioDurationMs) {
    throw new RangeError(
      `endMs ${sentence.endMs} exceeds audio duration ${audioDurationMs} for sentenceId "${sentence.id}"`,
    );
  }
  return lessonAudio.subarray(sentence.startMs * BYTES_PER_MS, sentence.endMs * BYTES_PER_MS);
}
