import type { Character, KeyWord, QuestionItem } from "@/src/domain/content";

import type { Row } from "../tables/definitions";
import type { EntryMatch } from "../text/findEntryRange";
import type { TextToken } from "../text/tokenize";

export type EntrySense = Pick<
  Row<"words">,
  "file" | "row" | "pos" | "zh" | "exampleEn" | "exampleZh"
> & {
  /** The key in senses.csv, or null for the main sense. */
  key: string | null;
  exampleRange: EntryMatch["range"];
  /** Index into `Entry.forms` of the form in the example, or null for the headword. */
  exampleFormIndex: number | null;
};

/** A row of words.csv with its forms and senses. */
export type Entry = Row<"words"> & {
  forms: Row<"forms">[];
  senses: [EntrySense, ...EntrySense[]];
};

/** A headword (`formIndex` is null) or a form. */
export type EntryForm = { entry: Entry; formIndex: number | null };

export type ResolvedToken = TextToken & {
  /** Null for punctuation. */
  word: (EntryForm & { senseIndex: number }) | null;
  phrase: EntryForm | null;
};

export type ResolvedSentence = Row<"sentences"> & { tokens: ResolvedToken[] };

export type ResolvedLesson = Row<"lessons"> & { sentences: ResolvedSentence[] };

export type ResolvedUnit = Row<"units"> & { keyWords: KeyWord[]; lessons: ResolvedLesson[] };

/** Everything that follows from the tables alone, before any audio exists. */
export type CompiledBook = {
  info: Row<"book">;
  units: ResolvedUnit[];
  characters: (Character & Pick<Row<"characters">, "voice">)[];
  /** In alphabetical order. */
  entries: Entry[];
  synonymIds: Map<string, string[]>;
  questions: QuestionItem[];
  pronunciations: Row<"pronunciations">[];
};
