import { FRAME_BYTE_LENGTH, FRAME_DURATION_MS } from "@/src/domain/audioFormat";

/** MPEG-2 Layer III, no CRC, 48 kbit/s, 24 kHz, mono. A frame with an all-zero body is silent. */
const FRAME_HEADER = [0xff, 0xf3, 0x64, 0xc4];

export function createSilentMp3(durationMs: number): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(Math.ceil(durationMs / FRAME_DURATION_MS) * FRAME_BYTE_LENGTH);
  for (let offset = 0; offset < bytes.length; offset += FRAME_BYTE_LENGTH) {
    bytes.set(FRAME_HEADER, offset);
  }
  return bytes;
}
