/** Removes invisible characters, and reduces every run of white space to one space. */
export function normalizeSpacing(text: string): string {
  return text
    .normalize("NFC")
    .replace(/[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g, "")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim();
}

/** Replaces curly and full-width characters with their ASCII equivalents. */
export function normalizeEnglish(text: string): string {
  const asciiText = text
    // A full-width mark includes the space that follows it.
    .replace(/([，。！？；：、）])(?=\p{L}|[“‘])/gu, "$1 ")
    .replace(/(?<=[\p{L}\p{N}])（/gu, " （")
    .replace(/[‘’‚‛ʼ′´`]/g, "'")
    .replace(/[“”„‟″]/g, '"')
    .replace(/[！-～…ﬁﬂ]/g, (character) => character.normalize("NFKC"))
    .replace(/[‐‑−]/g, "-")
    .replaceAll("。", ".")
    .replaceAll("、", ",");
  return normalizeSpacing(asciiText);
}

/** Writes the separator between the meanings of a gloss as a full-width comma. */
export function normalizeGloss(text: string): string {
  return text.replace(/ ?(?:，|(?<!\d),|,(?!\d)) ?/g, "，");
}

/** Removes enclosing slashes or brackets, and replaces keyboard substitutes with IPA symbols. */
export function normalizePhonetic(text: string): string {
  return text
    .replace(/^[/／[［]\s*|\s*[/／\]］]$/g, "")
    .replace(/['‘’]/g, "ˈ")
    .replace(/[:：]/g, "ː")
    .replaceAll("（", "(")
    .replaceAll("）", ")");
}

/** Reduces a column name or keyword to lowercase letters and digits: "Lesson ID" is "lessonid". */
export function normalizeName(text: string): string {
  return text
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, "");
}
