/** Splits a gloss into comparable meanings: "（个子）高的，高大的" gives 高 and 高大. */
export function splitMeanings(gloss: string): string[] {
  const withoutNotes = gloss.replace(/[（(][^）)]*[）)]/g, "");
  return (withoutNotes.trim() || gloss)
    .split(/[，；;、]/)
    .map((meaning) =>
      meaning.replace(/[\s…。！？!?（）()]|\.{2,}/g, "").replace(/(?<=.)[的地]$/, ""),
    )
    .filter(Boolean);
}

/**
 * Reduces IPA to what a listener can tell apart. Stress, spacing, an optional r and the ð of
 * "clothes" do not count.
 */
export function getPhonemeKey(phonetic: string): string {
  return phonetic
    .replace(/\(r\)|[ˈˌ\s().-]/g, "")
    .replaceAll("ðz", "z")
    .replaceAll("ɡ", "g")
    .replaceAll("ɛ", "e");
}
