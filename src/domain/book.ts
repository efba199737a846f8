import { once } from "es-toolkit/function/once";

import { indexBy, indexGroupsBy } from "./collections";
import type {
  BookInfo,
  Character,
  Lesson,
  QuestionItem,
  Sentence,
  Token,
  Unit,
  Word,
} from "./content";

/** The large tables are loaders, so that start-up evaluates only what Home shows. */
export type BookSource = {
  info: BookInfo;
  lessons: Lesson[];
  loadSentences: () => Sentence[];
  loadTokens: () => Token[];
  loadWords: () => Word[];
  loadQuestions: () => QuestionItem[];
  /** Returns the asset module id. */
  findWordAudio: (audioKey: string) => number | undefined;
};

/**
 * `get` methods take ids that come from the book, and throw on an unknown one. `find` methods take
 * ids from the pupil's records, which can outlive an edition.
 */
export type Book = {
  info: BookInfo;
  /** In reading order. */
  lessons: Lesson[];
  getUnit: (unitNumber: number) => Unit;
  getCharacter: (characterId: string) => Character;
  getLesson: (lessonId: string) => Lesson;
  findLesson: (lessonId: string) => Lesson | undefined;
  getSentences: (lessonId: string) => Sentence[];
  getSentence: (sentenceId: string) => Sentence;
  getTokens: (sentenceId: string) => Token[];
  getAllTokens: () => Token[];
  /** In alphabetical order. */
  getWords: () => Word[];
  getWord: (wordId: string) => Word;
  findWord: (wordId: string) => Word | undefined;
  getQuestions: (wordId: string) => QuestionItem[];
  getWordAudio: (audioKey: string) => number;
  /** Each builds one index ahead of its first use. Those that the Reader needs come first. */
  indexBuilders: (() => unknown)[];
};

export function createBook(source: BookSource): Book {
  const { info, lessons } = source;
  const getAllSentences = once(source.loadSentences);
  const getAllTokens = once(source.loadTokens);
  const getWords = once(source.loadWords);

  const units = createIndex("unitNumber", () => indexBy(info.units, (unit) => unit.number));
  const characters = createIndex("characterId", () => indexBy(info.characters, getId));
  const lessonIndex = createIndex("lessonId", () => indexBy(lessons, getId));
  const sentences = createIndex("sentenceId", () => indexBy(getAllSentences(), getId));
  const words = createIndex("wordId", () => indexBy(getWords(), getId));
  const lessonSentences = createIndex("lessonId", () =>
    indexGroupsBy(getAllSentences(), (sentence) => sentence.lessonId),
  );
  const sentenceTokens = createIndex("sentenceId", () =>
    indexGroupsBy(getAllTokens(), (token) => token.sentenceId),
  );
  const wordQuestions = createIndex("wordId", () =>
    indexGroupsBy(source.loadQuestions(), (question) => question.wordId),
  );

  return {
    info,
    lessons,
    getUnit: units.get,
    getCharacter: characters.get,
    getLesson: lessonIndex.get,
    findLesson: lessonIndex.find,
    getSentences: lessonSentences.get,
    getSentence: sentences.get,
    getTokens: sentenceTokens.get,
    getAllTokens,
    getWords,
    getWord: words.get,
    findWord: words.find,
    getQuestions: wordQuestions.get,
    getWordAudio: (audioKey) => requireValue("audioKey", audioKey, source.findWordAudio(audioKey)),
    indexBuilders: [sentenceTokens, lessonSentences, sentences, words, wordQuestions].map(
      (index) => index.getMap,
    ),
  };
}

/** A map that is built on first use. */
function createIndex<Key, Value>(keyName: string, buildMap: () => Map<Key, Value>) {
  const getMap = once(buildMap);
  return {
    getMap,
    find: (key: Key) => getMap().get(key),
    get: (key: Key) => requireValue(keyName, key, getMap().get(key)),
  };
}

function requireValue<Value>(keyName: string, key: unknown, value: Value | undefined): Value {
  if (value === undefined) throw new RangeError(`${keyName} "${key}" is not in the book`);
  return value;
}

function getId(record: { id: string }): string {
  return record.id;
}
