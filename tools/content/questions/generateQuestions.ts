import { QUESTION_TYPES, type QuestionItem, type QuestionType } from "@/src/domain/content";

import type { Entry } from "../book/types";
import type { Diagnostics } from "../diagnostics";
import {
  type CandidateSource,
  createSameClassSource,
  createSimilarSoundSource,
} from "./candidateSources";
import type { ConflictIndex } from "./conflictIndex";

const DISTRACTOR_COUNT = 3;

type Exclusions = {
  conflicts: ConflictIndex;
  /** A pupil has not met these alone, and their glosses refer to their phrases. */
  phraseOnlyWords: Set<Entry>;
};

/** Generates one question of each type for every entry. The same entries give the same questions. */
export function generateQuestions(
  entries: Entry[],
  exclusions: Exclusions,
  diagnostics: Diagnostics,
): QuestionItem[] {
  const sources: Record<QuestionType, CandidateSource> = {
    enToZh: createSameClassSource(entries, "enToZh"),
    zhToEn: createSameClassSource(entries, "zhToEn"),
    audio: createSimilarSoundSource(entries),
  };

  return entries.flatMap((entry) =>
    QUESTION_TYPES.flatMap((type): QuestionItem[] => {
      const getOption = ({ zh, text }: Entry) => (type === "enToZh" ? zh : text);
      const distractors = selectDistractors(entry, sources[type](entry), exclusions);
      const [first, second, third] = distractors.map(getOption);
      if (first === undefined || second === undefined || third === undefined) {
        diagnostics.addCellError(
          entry,
          "id",
          `a question on "${entry.id}" needs ${DISTRACTOR_COUNT} words that differ from it and ` +
            `from each other in meaning and sound; found ${distractors.length}`,
        );
        return [];
      }
      const id = `${entry.id}:${type}`;
      const correct = getOption(entry);
      return [{ id, wordId: entry.id, type, correct, distractors: [first, second, third] }];
    }),
  );
}

function selectDistractors(
  entry: Entry,
  candidates: Iterable<Entry>,
  { conflicts, phraseOnlyWords }: Exclusions,
): Entry[] {
  const options = [entry];
  for (const candidate of candidates) {
    if (phraseOnlyWords.has(candidate)) continue;
    if (options.some((option) => conflicts.hasConflict(option, candidate))) continue;
    options.push(candidate);
    if (options.length > DISTRACTOR_COUNT) break;
  }
  return options.slice(1);
}
