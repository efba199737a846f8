import { describe, expect, test } from "vitest";

import { convertIpaToPhonemes } from "../../pronunciation/phonemes";
import { createTemporaryDirectory } from "../../testFixtures/speech";
import { runFestival } from "../festival";
import { runFlite } from "../flite";
import { getSynthesizerWords } from "../synthesizerWords";
import { synthesizeSpeech } from "../synthesizeSpeech";

function createWord(text, phonetic, punctuation = "") {
  return { text, phonemes: phonetic && convertIpaToPhonemes(phonetic), punctuation };
}

describe.each([
  ["flite", runFlite],
  ["festival", runFestival],
])("%s", (_, runSynthesizer) => {
  async function getSpokenPhones(utterance) {
    const [{ segments }] = await runSynthesizer(
      [getSynthesizerWords(utterance)],
      createTemporaryDirectory(),
    );
    return segments.flatMap(({ name }) => (name === "pau" ? [] : name)).join(" ");
  }

  test("speaks one spelling in two ways", async () => {
    const utterance = [createWord("read", "riːd"), createWord("read", "red")];

    expect(await getSpokenPhones(utterance)).toBe("r iy d r eh d");
  });

  test("speaks a repeated word twice", async () => {
    const utterance = [createWord("Very", "ˈveri", ","), createWord("very", "ˈveri")];

    expect(await getSpokenPhones(utterance)).toBe("v eh r iy v eh r iy");
  });

  test("speaks an abbreviation and a numeral as their phonetics", async () => {
    const utterance = [createWord("Ms.", "mɪz"), createWord("1.5", "wʌn faɪv")];

    expect(await getSpokenPhones(utterance)).toBe("m ih z w ah n f ay v");
  });

  test("treats Scheme and SSML syntax in a word as text", async () => {
    expect(await getSpokenPhones([createWord('")(<cat>\\', null)])).toBe("k ae t");
  });
});

test("returns the segments in request order when the voices alternate", async () => {
  const word = createWord("cat", "kæt");

  const segments = await synthesizeSpeech([
    { voice: "female", utterance: [word] },
    { voice: "male", utterance: [word, word] },
    { voice: "female", utterance: [word, word, word] },
  ]);

  expect(segments.map(({ words }) => words.length)).toEqual([1, 2, 3]);
});

test("word times keep rising across a full stop", async () => {
  const utterance = [createWord("Hello", "həˈloʊ", "."), createWord("Sam", "sæm")];

  const [{ words }] = await synthesizeSpeech([{ voice: "male", utterance }]);

  expect(words[1].startMs).toBeGreaterThan(words[0].endMs);
});
