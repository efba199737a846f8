import type { Book } from "./book";
import {
  getSenses,
  type FormLabel,
  type PartOfSpeech,
  type Sense,
  type Word,
  type WordForm,
} from "./content";

const PART_OF_SPEECH_BY_FORM: Partial<Record<FormLabel, PartOfSpeech>> = {
  plural: "noun",
  thirdPerson: "verb",
  past: "verb",
  pastParticiple: "verb",
  presentParticiple: "verb",
  comparative: "adjective",
  superlative: "adjective",
};

/** What to show of an entry. A `WordToken` is one. */
export type WordLookup = {
  wordId: string;
  senseIndex?: number;
  formIndex?: number | null;
  phraseId?: string | null;
};

/** An entry, with the sense, form and phrase that were looked up set apart from the rest. */
export type WordEntry = {
  word: Word;
  sense: Sense;
  otherSenses: Sense[];
  form: WordForm | undefined;
  otherForms: WordForm[];
  phrase: Word | undefined;
};

export function resolveLookup(book: Book, lookup: WordLookup): WordEntry {
  const word = book.getWord(lookup.wordId);
  const senses = getSenses(word);
  const form = word.forms.find((_, index) => index === lookup.formIndex);
  const sense = findSense(senses, lookup.senseIndex, form) ?? word;
  return {
    word,
    sense,
    otherSenses: senses.filter((candidate) => candidate !== sense),
    form,
    otherForms: word.forms.filter((candidate) => candidate !== form),
    phrase: lookup.phraseId ? book.getWord(lookup.phraseId) : undefined,
  };
}

/** Without a `senseIndex` the form decides: "answered" is the verb, though "answer" is first a noun. */
function findSense(senses: Sense[], senseIndex?: number, form?: WordForm): Sense | undefined {
  if (senseIndex !== undefined) return senses[senseIndex];
  return form && senses.find(({ pos }) => pos === PART_OF_SPEECH_BY_FORM[form.label]);
}

/** Equal for lookups that show the same entry. */
export function getLookupKey({ wordId, senseIndex, formIndex, phraseId }: WordLookup): string {
  return JSON.stringify([wordId, senseIndex, formIndex, phraseId]);
}

export function getEntryAudioKey({ form, word }: WordEntry): string {
  return (form ?? word).audioKey;
}
