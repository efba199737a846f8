import { expect, test } from "vitest";

import { BASE_WORDS, compileTables, createWord } from "../../testFixtures/books";
import { planClips } from "../planClips";

const READ = createWord("read", "riːd", "verb", "读");
const PAST = { wordId: "read", text: "read", label: "past", phonetic: "red" };

function planAudioKeys(words, forms = [], senses = []) {
  const { entries } = compileTables({ words: [...BASE_WORDS, ...words], forms, senses }).book;
  const { audioKeys } = planClips(entries);
  return words.map((word) => audioKeys.get(entries.find(({ id }) => id === word.id)));
}

test("names the clips of a headword, a form and an example", () => {
  expect(planAudioKeys([READ], [PAST])).toEqual([
    { headword: "word_read", forms: ["form_read_read"], examples: ["example_read"] },
  ]);
});

test("shares one clip between forms that sound the same", () => {
  const [{ forms }] = planAudioKeys([READ], [PAST, { ...PAST, label: "pastParticiple" }]);

  expect(forms).toEqual(["form_read_read", "form_read_read"]);
});

test("numbers the keys of ids that differ only in punctuation", () => {
  const keys = planAudioKeys([
    createWord("café bar", "ˈkæfeɪ bɑː", "noun", "咖啡馆"),
    createWord("cafe-bar", "ˈkæfeɪ bɑː", "noun", "酒吧"),
  ]);

  expect(keys.map(({ headword }) => headword)).toEqual(["word_cafe_bar", "word_cafe_bar_2"]);
});

test("keeps the key of a phrase's example when its first word gains a sense", () => {
  const words = [READ, createWord("read out", "riːd aʊt", "phrase", "朗诵")];
  const sense = { ...READ, wordId: "read", sense: "out" };

  expect(planAudioKeys(words, [], [sense]).map(({ examples }) => examples)).toEqual([
    ["example_read", "sense_read_out"],
    ["example_read_out"],
  ]);
});
