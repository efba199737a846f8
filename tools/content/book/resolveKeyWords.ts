import { compact, uniq } from "es-toolkit";

import type { KeyWord } from "@/src/domain/content";

import { groupByKeys } from "../collections";
import type { Diagnostics } from "../diagnostics";
import type { Row } from "../tables/definitions";
import { getFormDetails } from "./buildEntries";
import type { ResolvedLesson } from "./types";

/** Merges one unit's rows of key-words.csv by word, and checks that its lessons use each of them. */
export function resolveKeyWords(
  rows: Row<"keyWords">[],
  lessons: ResolvedLesson[],
  diagnostics: Diagnostics,
): KeyWord[] {
  const uses = lessons
    .flatMap(({ sentences }) => sentences)
    .flatMap(({ tokens }) => tokens)
    .flatMap(({ word, phrase }) => compact([word, phrase]));
  const usesByWordId = groupByKeys(uses, ({ entry }) => [entry.id]);

  function findFormIndexes(row: Row<"keyWords">): number[] {
    const { unit, wordId, form } = row;
    const wordUses = usesByWordId.get(wordId);
    if (!wordUses) {
      diagnostics.addCellError(row, "wordId", `no sentence of unit ${unit} uses "${wordId}"`);
      return [];
    }
    if (form === null) return [];
    const formUses = wordUses.filter(
      (use) => getFormDetails(use).text.toLowerCase() === form.toLowerCase(),
    );
    if (formUses.length === 0) {
      const message = `no sentence of unit ${unit} uses "${form}" as a form of "${wordId}"`;
      diagnostics.addCellError(row, "form", message);
    }
    return formUses.flatMap(({ formIndex }) => formIndex ?? []);
  }

  return Array.from(
    groupByKeys(rows, ({ wordId }) => [wordId]),
    ([wordId, wordRows]) => ({ wordId, formIndexes: uniq(wordRows.flatMap(findFormIndexes)) }),
  );
}
