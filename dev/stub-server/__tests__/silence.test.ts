/** @jest-environment node */
import { readFileSync } from "node:fs";

import lessons from "@/src/data/generated/lessons.json";
import { FRAME_BYTE_LENGTH } from "@/src/domain/audioFormat";

import { createSilentMp3 } from "../silence";

const HEADER_BYTE_LENGTH = 4;

test("rounds the duration up to whole frames", () => {
  expect(createSilentMp3(25)).toHaveLength(2 * FRAME_BYTE_LENGTH);
});

test("starts each frame with the header of real lesson audio", () => {
  const lessonAudio = readFileSync(`content/audio/${lessons[0].audioKey}.mp3`);
  const expectedHeader = [...lessonAudio.subarray(0, HEADER_BYTE_LENGTH)];

  const silence = createSilentMp3(48);

  for (const offset of [0, FRAME_BYTE_LENGTH]) {
    expect([...silence.subarray(offset, offset + HEADER_BYTE_LENGTH)]).toEqual(expectedHeader);
  }
});
