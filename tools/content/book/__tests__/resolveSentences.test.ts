import { describe, expect, test } from "vitest";

import { BASE_WORDS, compileTables, createSentence, createWord } from "../../testFixtures/books";
import { getFormDetails } from "../buildEntries";

const DICTIONARY = {
  words: [
    ...BASE_WORDS,
    createWord("I", "aɪ", "pronoun", "我"),
    createWord("she", "ʃiː", "pronoun", "她"),
    createWord("it", "ɪt", "pronoun", "它"),
    createWord("do", "duː", "auxiliary", "做"),
    createWord("go", "ɡəʊ", "verb", "去"),
    createWord("turn", "tɜːn", "verb", "转"),
    createWord("leave", "liːv", "verb", "离开"),
    createWord("left", "left", "adverb", "向左"),
    createWord("read", "riːd", "verb", "读"),
    createWord("yesterday", "ˈjestədeɪ", "adverb", "昨天"),
    createWord("may", "meɪ", "modal", "可以"),
    createWord("May", "meɪ", "noun", "五月", { id: "may-2" }),
    createWord("look", "lʊk", "verb", "看"),
    createWord("up", "ʌp", "adverb", "向上"),
    createWord("look up", "lʊk ʌp", "phrase", "查阅"),
    createWord("look up fish", "lʊk ʌp fɪʃ", "phrase", "查鱼"),
  ],
  forms: [
    { wordId: "go", text: "went", label: "past", phonetic: "went" },
    { wordId: "leave", text: "left", label: "past", phonetic: "left" },
    { wordId: "read", text: "read", label: "past", phonetic: "red" },
    { wordId: "look", text: "looked", label: "past", phonetic: "lʊkt" },
    { wordId: "look up", text: "looked up", label: "past", phonetic: "lʊkt ʌp" },
    {
      wordId: "do",
      text: "didn't",
      label: "contraction",
      phonetic: "ˈdɪdnt",
      expansion: "did not",
    },
  ],
  senses: [
    {
      wordId: "fish",
      sense: "verb",
      pos: "verb",
      zh: "钓",
      exampleEn: "I fish.",
      exampleZh: "钓。",
    },
  ],
};

function compileSentence(en, annotations = []) {
  const { book, ...result } = compileTables({
    ...DICTIONARY,
    sentences: [createSentence(en)],
    annotations: annotations.map((annotation) => ({ sentenceId: "pets-01", ...annotation })),
  });
  return { ...result, tokens: book?.units[0].lessons[0].sentences[0].tokens };
}

describe("words", () => {
  test.each([
    ["I went.", {}, "go", "went"],
    ["I didn’t.", {}, "do", "ˈdɪdnt"],
    ["She left.", { surface: "left", wordId: "leave" }, "leave", "left"],
    ["Turn left.", { surface: "left", wordId: "left" }, "left", "left"],
    ["I read it yesterday.", { surface: "read", form: "past" }, "read", "red"],
    ["I read it.", { surface: "read", form: "base" }, "read", "riːd"],
    ["I may.", {}, "may", "meɪ"],
    ["Go May.", {}, "may-2", "meɪ"],
  ])("resolves the second word of %s", (en, annotation, expectedId, expectedPhonetic) => {
    const { word } = compileSentence(en, annotation.surface ? [annotation] : []).tokens[1];

    expect([word.entry.id, getFormDetails(word).phonetic]).toEqual([expectedId, expectedPhonetic]);
  });

  test("resolves punctuation to no word", () => {
    expect(compileSentence("Go!").tokens[1].word).toBeNull();
  });

  test("applies an annotation to its occurrence only", () => {
    const annotation = { surface: "fish", occurrence: 2, sense: "verb" };

    const { tokens } = compileSentence("Fish fish fish", [annotation]);

    expect(tokens.map(({ word }) => word.senseIndex)).toEqual([0, 1, 0]);
  });

  test("prefers the row for one occurrence to the row for all", () => {
    const { tokens } = compileSentence("left left", [
      { surface: "left", occurrence: 1, wordId: "leave" },
      { surface: "left", wordId: "left" },
    ]);

    expect(tokens.map(({ word }) => word.entry.id)).toEqual(["leave", "left"]);
  });

  test.each(["She left.", "May I go?", "Look, 'May I go?'"])(
    "requires an annotation for the homograph in %s",
    (en) => {
      expect(compileSentence(en).errors).toEqual([
        expect.stringMatching(/^sentences\.csv, row 2: .* is ambiguous.*annotations\.csv/),
      ]);
    },
  );

  test.each([
    [{ surface: "dog" }, "surface"],
    [{ surface: "fish", occurrence: 2 }, "occurrence"],
    [{ surface: "fish", wordId: "cat" }, "wordId"],
    [{ surface: "fish", sense: "adjective" }, "sense"],
    [{ surface: "fish", phraseId: "go fishing" }, "phraseId"],
  ])("reports the annotation %o", (annotation, expectedColumn) => {
    expect(compileSentence("I fish.", [annotation]).errors).toEqual([
      expect.stringContaining(`annotations.csv, row 2, column ${expectedColumn}:`),
    ]);
  });

  test("lists each missing word once, capitalised only when it is a name", () => {
    expect(compileSentence("Run, run, Mia! Jump!").missingWords).toEqual(["run", "Mia", "jump"]);
  });
});

describe("phrases", () => {
  test.each([
    ["a contiguous phrase", "I look up", [], [null, "look up", "look up"]],
    ["a form of a phrase", "Looked up it", [], ["look up", "look up", null]],
    ["the longest phrase", "look up fish", [], Array(3).fill("look up fish")],
    ["no phrase across punctuation", "Look, up", [], [null, null, null]],
    ["no phrase when undone", "look up", [{ surface: "up", phraseId: "none" }], [null, null]],
    [
      "an annotated split phrase",
      "Look it up",
      [
        { surface: "look", phraseId: "look up" },
        { surface: "up", phraseId: "look up" },
      ],
      ["look up", null, "look up"],
    ],
  ])("matches %s", (_description, en, annotations, expectedPhraseIds) => {
    const { tokens } = compileSentence(en, annotations);

    expect(tokens.map(({ phrase }) => phrase?.entry.id ?? null)).toEqual(expectedPhraseIds);
  });

  test("keeps the entry of each word in a phrase", () => {
    const { tokens } = compileSentence("look up");

    expect(tokens.map(({ word }) => word.entry.id)).toEqual(["look", "up"]);
  });
});
