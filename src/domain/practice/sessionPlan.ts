import { uniq } from "es-toolkit/array/uniq";

import type { Book } from "../book";
import { indexBy } from "../collections";
import { isWordToken, QUESTION_TYPES, type Lesson, type Word } from "../content";
import { isLessonLocked, isUnitLocked } from "../lessonAccess";
import { findRecentLesson } from "../lessonProgress";
import type { LessonProgress, NewWord } from "../records";
import type { PracticeSource } from "./practiceSource";
import type { RandomSource } from "./random";
import { canSpellWord } from "./spelling";
import { selectListedWords, selectMixedWords } from "./wordSelection";

export type SessionKind = "test" | "spelling";

export type SessionContext = {
  book: Book;
  newWords: NewWord[];
  progress: LessonProgress[];
  isUnlocked: boolean;
  getRandom: RandomSource;
};

export type SessionPlan =
  | { status: "ready"; wordIds: string[] }
  | { status: "locked" }
  /** The source has no word that this kind of session can ask. */
  | { status: "empty" };

type SessionRules = { maxOccurrenceCount: number; canAskWord: (word: Word) => boolean };

const SESSION_RULES: Record<SessionKind, SessionRules> = {
  test: { maxOccurrenceCount: QUESTION_TYPES.length, canAskWord: () => true },
  spelling: { maxOccurrenceCount: 1, canAskWord: canSpellWord },
};

export function planSession(
  kind: SessionKind,
  source: PracticeSource,
  context: SessionContext,
): SessionPlan {
  if (isSourceLocked(source, context)) return { status: "locked" };
  const wordIds = selectWords(SESSION_RULES[kind], source, context);
  return wordIds.length > 0 ? { status: "ready", wordIds } : { status: "empty" };
}

export function isSourceLocked(
  source: PracticeSource,
  context: Pick<SessionContext, "book" | "isUnlocked">,
): boolean {
  const { book } = context;
  if (source.kind === "lesson") return isLessonLocked(book.getLesson(source.lessonId), context);
  return source.kind === "unit" && isUnitLocked(book.lessons, source.unitNumber, context);
}

function selectWords(
  { maxOccurrenceCount, canAskWord }: SessionRules,
  source: PracticeSource,
  context: SessionContext,
): string[] {
  const { book, newWords, getRandom } = context;
  const options = { maxOccurrenceCount, getRandom };
  const isAvailable = (wordId: string) => {
    const word = book.findWord(wordId);
    return word !== undefined && canAskWord(word);
  };

  if (source.kind === "words") {
    return selectListedWords(uniq(source.wordIds).filter(isAvailable), options);
  }
  if (source.kind === "unit") {
    const keyWordIds = book.getUnit(source.unitNumber).keyWords.map(({ wordId }) => wordId);
    return selectListedWords(uniq(keyWordIds).filter(isAvailable), options);
  }

  const lesson =
    source.kind === "lesson" ? book.getLesson(source.lessonId) : findDefaultLesson(context);
  const pools = {
    firstWordId: source.kind === "word" && isAvailable(source.wordId) ? source.wordId : null,
    newWords: newWords.filter(({ wordId }) => isAvailable(wordId)),
    lessonWordIds: lesson ? listContentWordIds(book, lesson).filter(isAvailable) : [],
  };
  return selectMixedWords(pools, options);
}

function findDefaultLesson({ book, progress, isUnlocked }: SessionContext): Lesson | undefined {
  const progressByLessonId = indexBy(progress, ({ lessonId }) => lessonId);
  return (
    findRecentLesson(book.lessons, progressByLessonId, { isUnlocked }) ??
    book.lessons.find((lesson) => !isLessonLocked(lesson, { isUnlocked }))
  );
}

/** A token inside a phrase stands for the phrase, whose meaning is the one that the lesson uses. */
function listContentWordIds(book: Book, lesson: Lesson): string[] {
  const wordIds = lesson.sentenceIds
    .flatMap((sentenceId) => book.getTokens(sentenceId))
    .filter(isWordToken)
    .map((token) => token.phraseId ?? token.wordId);
  return uniq(wordIds).filter((wordId) => book.getWord(wordId).isContentWord);
}
