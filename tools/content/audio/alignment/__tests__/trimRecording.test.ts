import { expect, test } from "vitest";

import {
  createRecording,
  createSilence,
  createTone,
  getMaxErrorMs,
} from "../../testFixtures/speech";
import { trimRecording } from "../trimRecording";

test("keeps the consonants of a word and drops a click before it", () => {
  const { samples, ranges } = createRecording([createTone(10, 3000), "skates"]);

  expect(getMaxErrorMs([trimRecording(samples).speech], [ranges[1]])).toBeLessThan(50);
});

test("finds no speech in silence", () => {
  expect(trimRecording(createSilence(1000))).toBeNull();
});
