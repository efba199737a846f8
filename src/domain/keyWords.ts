import type { Book } from "./book";
import { isWordToken, type Lesson, type Word } from "./content";

/** The key words and phrases of the lesson's unit that the lesson itself uses. */
export function listLessonKeyWords(book: Book, lesson: Lesson): Word[] {
  const tokens = lesson.sentenceIds.flatMap(book.getTokens).filter(isWordToken);
  const usedWordIds = new Set(tokens.flatMap((token) => [token.wordId, token.phraseId]));
  return book
    .getUnit(lesson.unit)
    .keyWords.filter(({ wordId }) => usedWordIds.has(wordId))
    .map(({ wordId }) => book.getWord(wordId));
}
