import { pick } from "es-toolkit";

import type {
  BookInfo,
  Lesson,
  Pronunciation,
  QuestionItem,
  Sense,
  Sentence,
  Token,
  VoiceCounts,
  Word,
} from "@/src/domain/content";

import type { BookAudio, SentenceTiming } from "../audio/types";
import { isContentWord } from "../book/isContentWord";
import type { CompiledBook, Entry, ResolvedSentence } from "../book/types";
import { getRequired, getRequiredAt } from "../collections";
import type { ClipPlan } from "./planClips";

export type BookRecords = {
  book: BookInfo;
  lessons: Lesson[];
  sentences: Sentence[];
  tokens: Token[];
  words: Word[];
  questions: QuestionItem[];
};

/** Combines the compiled tables with their audio into the records that the app bundles. */
export function assembleRecords(book: CompiledBook, plan: ClipPlan, audio: BookAudio): BookRecords {
  const lessonAudioById = new Map(audio.lessons.map((lesson) => [lesson.id, lesson]));
  const lessons = book.units.flatMap((unit) =>
    unit.lessons.map((lesson, index) => ({
      lesson,
      order: index + 1,
      lessonAudio: getRequired(lessonAudioById, lesson.id),
    })),
  );
  const sentences = lessons.flatMap(({ lesson, lessonAudio }) =>
    lesson.sentences.map((sentence, index) => ({
      sentence,
      order: index + 1,
      timing: getRequiredAt(lessonAudio.sentences, index),
    })),
  );

  return {
    book: assembleBookInfo(book, audio),
    lessons: lessons.map(({ lesson, order, lessonAudio }) => ({
      ...pick(lesson, ["id", "unit"]),
      order,
      ...pick(lesson, ["title", "titleZh", "isFree"]),
      ...pick(lessonAudio, ["audioKey", "audioVersion", "sha256", "timingHash"]),
      ...pick(lessonAudio, ["byteLength", "durationMs"]),
      sentenceIds: lesson.sentences.map(({ id }) => id),
    })),
    sentences: sentences.map(({ sentence, order, timing }) => ({
      ...pick(sentence, ["id", "lessonId"]),
      order,
      speakerId: sentence.speaker,
      ...pick(sentence, ["en", "zh"]),
      ...pick(timing, ["startMs", "endMs", "speechStartMs", "speechEndMs"]),
    })),
    tokens: sentences.flatMap(({ sentence, timing }) => assembleTokens(sentence, timing)),
    words: assembleWords(book, plan, audio),
    questions: book.questions,
  };
}

function assembleBookInfo(book: CompiledBook, audio: BookAudio): BookInfo {
  return {
    ...pick(book.info, ["titleEn", "titleZh", "sourceEn", "sourceZh"]),
    lessonVoices: countVoices(audio.lessons),
    dictionaryVoices: countVoices(audio.clips),
    units: book.units.map(({ unit, title, titleZh, keyWords }) => ({
      number: unit,
      title,
      titleZh,
      keyWords,
    })),
    characters: book.characters.map(({ id, name, nameZh, face }) => ({ id, name, nameZh, face })),
  };
}

function countVoices(files: { isRecorded: boolean }[]): VoiceCounts {
  const recordedCount = files.filter(({ isRecorded }) => isRecorded).length;
  return { syntheticCount: files.length - recordedCount, recordedCount };
}

function assembleTokens(sentence: ResolvedSentence, timing: SentenceTiming): Token[] {
  let wordIndex = 0;
  return sentence.tokens.map(({ surface, hasTrailingSpace, word, phrase }, index): Token => {
    const text = { sentenceId: sentence.id, index, surface, hasTrailingSpace };
    if (!word) return { ...text, wordId: null };
    const { startMs, endMs } = getRequiredAt(timing.words, wordIndex++);
    const { entry, senseIndex, formIndex } = word;
    const phraseId = phrase?.entry.id ?? null;
    return { ...text, wordId: entry.id, senseIndex, formIndex, phraseId, startMs, endMs };
  });
}

function assembleWords(book: CompiledBook, plan: ClipPlan, audio: BookAudio): Word[] {
  const clipsByKey = new Map(audio.clips.map((clip) => [clip.audioKey, clip]));

  function assemblePronunciation(
    { phonetic, phoneticUs }: Pick<Entry, "phonetic" | "phoneticUs">,
    audioKey: string,
  ): Pronunciation {
    const { isRecorded } = getRequired(clipsByKey, audioKey);
    return {
      phonetic,
      phoneticUs: phoneticUs === phonetic ? null : phoneticUs,
      audioKey,
      isRecorded,
    };
  }

  return book.entries.map((entry) => {
    const audioKeys = getRequired(plan.audioKeys, entry);
    const senses = entry.senses.map((sense, index): Sense => ({
      ...pick(sense, ["pos", "zh", "exampleEn", "exampleZh", "exampleRange"]),
      exampleAudioKey: getRequiredAt(audioKeys.examples, index),
    }));
    return {
      ...pick(entry, ["id", "text", "spellingUs"]),
      ...assemblePronunciation(entry, audioKeys.headword),
      ...getRequiredAt(senses, 0),
      otherSenses: senses.slice(1),
      forms: entry.forms.map((form, index) => ({
        ...pick(form, ["text", "label", "expansion"]),
        ...assemblePronunciation(form, getRequiredAt(audioKeys.forms, index)),
      })),
      isContentWord: isContentWord(entry),
      synonymIds: getRequired(book.synonymIds, entry.id),
    };
  });
}
