/** Lesson audio is constant-bit-rate mono MP3 without a bit reservoir, so a time maps to a byte offset. */
export const SAMPLE_RATE_HZ = 24_000;
export const BIT_RATE = 48_000;
export const FRAME_DURATION_MS = 24;
export const FRAME_BYTE_LENGTH = 144;
export const BYTES_PER_MS = FRAME_BYTE_LENGTH / FRAME_DURATION_MS;
