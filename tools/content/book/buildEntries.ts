import { pick, uniqBy } from "es-toolkit";

import { groupByKeys } from "../collections";
import type { Diagnostics } from "../diagnostics";
import type { Row, Tables } from "../tables/definitions";
import { findEntryRange } from "../text/findEntryRange";
import type { Entry, EntryForm, EntrySense } from "./types";

/** Joins each word with its forms and senses, and sorts the entries alphabetically. */
export function buildEntries(tables: Tables, diagnostics: Diagnostics): Entry[] {
  const formsByWordId = groupByKeys(tables.forms, ({ wordId }) => [wordId]);
  const sensesByWordId = groupByKeys(tables.senses, ({ wordId }) => [wordId]);
  const collator = new Intl.Collator("en", { sensitivity: "base", numeric: true });

  return uniqBy(tables.words, ({ id }) => id)
    .map((word): Entry => {
      const forms = formsByWordId.get(word.id) ?? [];
      const texts = [word, ...forms].map(({ text }) => text);
      const otherSenses = (sensesByWordId.get(word.id) ?? []).map((row) =>
        buildSense(row, row.sense, texts, diagnostics),
      );
      return {
        ...word,
        forms,
        senses: [buildSense(word, null, texts, diagnostics), ...otherSenses],
      };
    })
    .sort((a, b) => collator.compare(a.text, b.text) || (a.id < b.id ? -1 : 1));
}

function buildSense(
  row: Row<"words"> | Row<"senses">,
  key: string | null,
  texts: string[],
  diagnostics: Diagnostics,
): EntrySense {
  const { exampleEn } = row;
  const match = findEntryRange(exampleEn, texts);
  if (!match && texts[0]) {
    const message = `"${exampleEn}" contains neither "${texts[0]}" nor a form of it from forms.csv`;
    diagnostics.addCellError(row, "exampleEn", message);
  }
  const exampleRange = match?.range ?? [0, 0];
  const exampleFormIndex = match && match.textIndex > 0 ? match.textIndex - 1 : null;
  const cells = pick(row, ["file", "row", "pos", "zh", "exampleEn", "exampleZh"]);
  return { ...cells, key, exampleRange, exampleFormIndex };
}

export function listEntryForms(entry: Entry): EntryForm[] {
  return [null, ...entry.forms.keys()].map((formIndex) => ({ entry, formIndex }));
}

/** Returns the spelling, sound, label and row of a headword or form. A headword's label is null. */
export function getFormDetails({ entry, formIndex }: EntryForm) {
  const form = formIndex === null ? undefined : entry.forms[formIndex];
  const { text, phonetic, phoneticUs, file, row } = form ?? entry;
  return { text, phonetic, phoneticUs, label: form?.label ?? null, location: { file, row } };
}
