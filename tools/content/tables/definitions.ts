import { CHARACTER_FACES, FORM_LABELS, PARTS_OF_SPEECH } from "@/src/domain/content";

import type { SourceLocation } from "../diagnostics";
import {
  booleanColumn,
  type Column,
  defineEnumColumn,
  englishColumn,
  glossColumn,
  idColumn,
  idListColumn,
  makeOptional,
  millisecondsColumn,
  phoneticColumn,
  positiveIntegerColumn,
  slugColumn,
  textColumn,
} from "./columns";

export type TableDefinition = {
  file: string;
  isRequired: boolean;
  columns: Record<string, Column<unknown>>;
};

const senseColumns = {
  pos: defineEnumColumn(PARTS_OF_SPEECH),
  zh: glossColumn,
  exampleEn: englishColumn,
  exampleZh: textColumn,
};

export const TABLES = {
  book: {
    file: "book.csv",
    isRequired: true,
    columns: {
      titleEn: englishColumn,
      titleZh: textColumn,
      sourceEn: englishColumn,
      sourceZh: textColumn,
    },
  },
  units: {
    file: "units.csv",
    isRequired: true,
    columns: { unit: positiveIntegerColumn, title: englishColumn, titleZh: textColumn },
  },
  characters: {
    file: "characters.csv",
    isRequired: false,
    columns: {
      id: idColumn,
      name: englishColumn,
      nameZh: textColumn,
      voice: defineEnumColumn(["female", "male"]),
      face: defineEnumColumn(CHARACTER_FACES),
    },
  },
  lessons: {
    file: "lessons.csv",
    isRequired: true,
    columns: {
      id: slugColumn,
      unit: positiveIntegerColumn,
      title: englishColumn,
      titleZh: textColumn,
      isFree: booleanColumn,
    },
  },
  sentences: {
    file: "sentences.csv",
    isRequired: true,
    columns: {
      id: idColumn,
      lessonId: idColumn,
      speaker: makeOptional(idColumn),
      en: englishColumn,
      zh: textColumn,
      speechStartMs: makeOptional(millisecondsColumn),
      speechEndMs: makeOptional(millisecondsColumn),
    },
  },
  words: {
    file: "words.csv",
    // A new book starts without it, and its first build lists every word to fill in.
    isRequired: false,
    columns: {
      id: idColumn,
      text: englishColumn,
      phonetic: phoneticColumn,
      phoneticUs: makeOptional(phoneticColumn),
      spellingUs: makeOptional(englishColumn),
      ...senseColumns,
    },
  },
  senses: {
    file: "senses.csv",
    isRequired: false,
    columns: { wordId: idColumn, sense: idColumn, ...senseColumns },
  },
  forms: {
    file: "forms.csv",
    isRequired: false,
    columns: {
      wordId: idColumn,
      text: englishColumn,
      label: defineEnumColumn(FORM_LABELS),
      phonetic: phoneticColumn,
      phoneticUs: makeOptional(phoneticColumn),
      expansion: makeOptional(englishColumn),
    },
  },
  annotations: {
    file: "annotations.csv",
    isRequired: false,
    columns: {
      sentenceId: idColumn,
      surface: englishColumn,
      occurrence: makeOptional(positiveIntegerColumn),
      wordId: makeOptional(idColumn),
      sense: makeOptional(idColumn),
      form: makeOptional(defineEnumColumn(["base", ...FORM_LABELS])),
      phraseId: makeOptional(idColumn),
    },
  },
  keyWords: {
    file: "key-words.csv",
    isRequired: false,
    columns: { unit: positiveIntegerColumn, wordId: idColumn, form: makeOptional(englishColumn) },
  },
  synonyms: { file: "synonyms.csv", isRequired: false, columns: { words: idListColumn } },
  pronunciations: {
    file: "pronunciations.csv",
    isRequired: false,
    columns: {
      text: englishColumn,
      form: makeOptional(englishColumn),
      audioKey: makeOptional(englishColumn),
      phonemes: englishColumn,
    },
  },
} satisfies Record<string, TableDefinition>;

export type TableName = keyof typeof TABLES;

export type TableRow<Definition extends TableDefinition> = SourceLocation & {
  [Name in keyof Definition["columns"]]: Definition["columns"][Name]["fallback"];
};

export type Row<Name extends TableName> = TableRow<(typeof TABLES)[Name]>;

export type Tables = { [Name in TableName]: Row<Name>[] };
