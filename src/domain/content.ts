/** The records of the bundled book, as the content CLI writes them to src/data/generated. */

export type BookInfo = {
  titleEn: string;
  titleZh: string;
  /** Who wrote or licensed the text, for the About screen. */
  sourceEn: string;
  sourceZh: string;
  /** How many lesson files and dictionary clips were built from each kind of voice. */
  lessonVoices: VoiceCounts;
  dictionaryVoices: VoiceCounts;
  units: Unit[];
  characters: Character[];
};

export type VoiceCounts = { syntheticCount: number; recordedCount: number };

export type Unit = {
  /** 1-based. */
  number: number;
  title: string;
  titleZh: string;
  keyWords: KeyWord[];
};

/** A word that a unit teaches, with the indexes into `Word.forms` that it teaches it in. */
export type KeyWord = { wordId: string; formIndexes: number[] };

export const CHARACTER_FACES = [
  "girlPigtails",
  "girlBob",
  "boyShortHair",
  "boyGlasses",
  "woman",
  "man",
  "grandma",
  "grandpa",
] as const;
export type CharacterFace = (typeof CHARACTER_FACES)[number];

export type Character = { id: string; name: string; nameZh: string; face: CharacterFace };

export type Lesson = {
  id: string;
  unit: number;
  /** 1-based within the unit. */
  order: number;
  title: string;
  titleZh: string;
  isFree: boolean;
  audioKey: string;
  audioVersion: number;
  /** Hexadecimal digest of the audio file of `audioVersion`. */
  sha256: string;
  /** Digest of the sentence and word timings. Audio plays only with the timings that it was built for. */
  timingHash: string;
  byteLength: number;
  durationMs: number;
  /** In reading order, so that progress needs neither the sentences nor the tokens loaded. */
  sentenceIds: string[];
};

/** Times are offsets into the lesson's audio file. */
export type Sentence = {
  id: string;
  lessonId: string;
  /** 1-based within the lesson. */
  order: number;
  /** A `Character.id`, or null for narration. */
  speakerId: string | null;
  en: string;
  zh: string;
  /** `startMs` and `endMs` fall on MP3 frame boundaries, in silence, and ranges are contiguous. */
  startMs: number;
  endMs: number;
  speechStartMs: number;
  speechEndMs: number;
};

type TokenText = {
  sentenceId: string;
  /** 0-based within the sentence. */
  index: number;
  surface: string;
  /** Joining each `surface` and its space gives `Sentence.en` exactly. */
  hasTrailingSpace: boolean;
};

type PunctuationToken = TokenText & { wordId: null };

export type WordToken = TokenText & {
  wordId: string;
  /** Index into `getSenses(word)`. */
  senseIndex: number;
  /** Index into `Word.forms`, or null when the surface is the headword. */
  formIndex: number | null;
  /** The `Word.id` of the phrase that the token is part of. */
  phraseId: string | null;
  startMs: number;
  endMs: number;
};

export type Token = PunctuationToken | WordToken;

export const PARTS_OF_SPEECH = [
  "noun",
  "verb",
  "adjective",
  "adverb",
  "pronoun",
  "determiner",
  "article",
  "preposition",
  "conjunction",
  "modal",
  "auxiliary",
  "interjection",
  "number",
  "name",
  "phrase",
] as const;
export type PartOfSpeech = (typeof PARTS_OF_SPEECH)[number];

export const FORM_LABELS = [
  "plural",
  "present",
  "thirdPerson",
  "past",
  "pastParticiple",
  "presentParticiple",
  "comparative",
  "superlative",
  "contraction",
  "possessive",
] as const;
export type FormLabel = (typeof FORM_LABELS)[number];

export type Pronunciation = {
  /** British IPA, without slashes. */
  phonetic: string;
  /** American IPA, or null when it does not differ. */
  phoneticUs: string | null;
  audioKey: string;
  /** True for a human recording, whose accent is unknown. The synthetic voices are American. */
  isRecorded: boolean;
};

export type Sense = {
  pos: PartOfSpeech;
  zh: string;
  exampleEn: string;
  exampleZh: string;
  exampleAudioKey: string;
  /** Character range [start, end) of the word or phrase in `exampleEn`. */
  exampleRange: [number, number];
};

export type WordForm = Pronunciation & {
  text: string;
  label: FormLabel;
  /** What a contraction stands for: "did not". */
  expansion: string | null;
};

/** The `Sense` fields hold the word's main sense. */
export type Word = Pronunciation &
  Sense & {
    /** The lowercase lemma. */
    id: string;
    text: string;
    spellingUs: string | null;
    otherSenses: Sense[];
    forms: WordForm[];
    /** False for names, numerals and function words, which are tested only on request. */
    isContentWord: boolean;
    /** Synonyms and words that share a meaning. An exercise never offers one beside this word. */
    synonymIds: string[];
  };

export const QUESTION_TYPES = ["enToZh", "zhToEn", "audio"] as const;
export type QuestionType = (typeof QUESTION_TYPES)[number];

export type QuestionItem = {
  id: string;
  wordId: string;
  type: QuestionType;
  correct: string;
  distractors: [string, string, string];
};

export function isWordToken(token: Token): token is WordToken {
  return token.wordId !== null;
}

export function getSenses(word: Word): Sense[] {
  return [word, ...word.otherSenses];
}
