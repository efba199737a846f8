import { expect, test } from "vitest";

import { convertIpaToPhonemes, parseArpabet } from "../phonemes";

test.each([
  ["stresses an unmarked monosyllable", "red", "r eh1 d"],
  ["stresses the vowel after the mark", "bɪˈkɔːz", "b ih0 k ao1 z"],
  ["leaves a schwa unstressed", "ðə", "dh ax0"],
  ["pronounces an optional r", "ˈænsə(r)", "ae1 n s er0"],
  ["gives a syllabic consonant a vowel", "ˈlɪtl", "l ih1 t ax0 l"],
  ["adds no vowel to a consonant before a vowel", "ˈlʌvli", "l ah1 v l iy0"],
  ["reads an affricate as one phoneme", "tʃeə(r)", "ch eh1 r"],
  ["takes the first of two alternatives", "ə; eɪ", "ax0"],
  ["keeps the words of a phrase apart", "ɡoʊ ˈkæmpɪŋ", "g ow1 | k ae1 m p ih0 ng"],
])("%s", (_, phonetic, expected) => {
  const words = convertIpaToPhonemes(phonetic);

  expect(words.map((phonemes) => phonemes.join(" ")).join(" | ")).toBe(expected);
});

test("names a symbol that is not English IPA", () => {
  expect(() => convertIpaToPhonemes("ɕiː")).toThrow('"ɕ" is not an English IPA symbol');
});

test("reads CMUdict's notation", () => {
  expect(parseArpabet("SH IY2 AA1 N AH0")).toEqual(["sh", "iy1", "aa1", "n", "ax0"]);
});

test("names a symbol that is not ARPAbet", () => {
  expect(() => parseArpabet("x iy1")).toThrow('"x" is not an ARPAbet phoneme');
});
