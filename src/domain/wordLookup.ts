import type { Book } from "./book";
import { getSenses, type Sense, type Word, type WordForm } from "./content";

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
  const sense = senses[lookup.senseIndex ?? 0] ?? word;
  const form = word.forms.find((_, index) => index === lookup.formIndex);
  return {
    word,
    sense,
    otherSenses: senses.filter((candidate) => candidate !== sense),
    form,
    otherForms: word.forms.filter((candidate) => candidate !== form),
    phrase: lookup.phraseId ? book.getWord(lookup.phraseId) : undefined,
  };
}
