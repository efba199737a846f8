import type { Word } from "../content";

/** False for a numeral, or any other word that the letters-only input cannot produce. */
export function canSpellWord({ text }: Pick<Word, "text">): boolean {
  return /^[a-z][a-z '’.-]*$/i.test(text);
}
