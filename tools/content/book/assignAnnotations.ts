import { sortBy } from "es-toolkit";

import type { Diagnostics } from "../diagnostics";
import type { Row } from "../tables/definitions";
import type { TextToken } from "../text/tokenize";

export type Annotation = Row<"annotations">;

/**
 * Returns the annotation of each token index. A row for one occurrence takes its empty cells from
 * the row for every occurrence.
 */
export function assignAnnotations(
  tokens: TextToken[],
  annotations: Annotation[],
  diagnostics: Diagnostics,
): Map<number, Annotation> {
  const annotationsByIndex = new Map<number, Annotation>();
  for (const annotation of sortBy(annotations, [({ occurrence }) => occurrence ?? 0])) {
    const { sentenceId, surface, occurrence } = annotation;
    const indexes = tokens.flatMap((token, index) =>
      token.isWord && token.surface.toLowerCase() === surface.toLowerCase() ? [index] : [],
    );
    if (indexes.length === 0) {
      const message = `sentence "${sentenceId}" has no word "${surface}"`;
      diagnostics.addCellError(annotation, "surface", message);
    } else if (occurrence !== null && occurrence > indexes.length) {
      const message = `${occurrence} exceeds the count of "${surface}" in sentence "${sentenceId}", ${indexes.length}`;
      diagnostics.addCellError(annotation, "occurrence", message);
    }
    for (const index of occurrence === null ? indexes : indexes.slice(occurrence - 1, occurrence)) {
      const general = annotationsByIndex.get(index);
      annotationsByIndex.set(index, {
        ...annotation,
        wordId: annotation.wordId ?? general?.wordId ?? null,
        sense: annotation.sense ?? general?.sense ?? null,
        form: annotation.form ?? general?.form ?? null,
        phraseId: annotation.phraseId ?? general?.phraseId ?? null,
      });
    }
  }
  return annotationsByIndex;
}
