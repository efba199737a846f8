import type { BookSource } from "@/src/domain/book";

import { findWordAudio } from "./generated/wordAudio";

export function getBundledBookSource(): BookSource {
  return {
    info: require("./generated/book.json"),
    lessons: require("./generated/lessons.json"),
    loadSentences: () => require("./generated/sentences.json"),
    loadTokens: () => require("./generated/tokens.json"),
    loadWords: () => require("./generated/words.json"),
    loadQuestions: () => require("./generated/questions.json"),
    findWordAudio,
  };
}
