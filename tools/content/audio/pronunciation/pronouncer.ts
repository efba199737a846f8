import { compact, sortBy } from "es-toolkit";

import { FORM_LABELS } from "@/src/domain/content";

import { getEndOffset, tokenizeText } from "../../text/tokenize";
import type { AudioProblem, ClipInput, PronunciationRow, WordInput } from "../types";
import {
  convertIpaToPhonemes,
  isVowel,
  parseArpabet,
  PhonemeError,
  type Phonemes,
} from "./phonemes";
import { findPunctuation, type Utterance } from "./utterance";

const OVERRIDE_FORMS = ["", "base", ...FORM_LABELS];

type LocatedWord = { range: [number, number]; entry: WordInput | null };

/**
 * Gives each word the phonemes of its dictionary entry, so that the voice says what the app shows
 * and a homograph sounds as its token was annotated. A row of pronunciations.csv takes precedence.
 */
export class Pronouncer {
  private readonly overrides = new Map<string, Phonemes>();
  private readonly entriesByText = new Map<string, WordInput>();
  private readonly problems: AudioProblem[] = [];

  constructor(overrideRows: PronunciationRow[], clips: ClipInput[]) {
    const audioKeys = new Set(clips.map(({ audioKey }) => audioKey));
    overrideRows.forEach((row) => this.addOverride(row, audioKeys));
    // An example's other words have no annotation, so a headword ("read") is preferred to a form.
    for (const { text, word } of clips.filter((clip) => !clip.isExample)) {
      const current = this.entriesByText.get(text.toLowerCase());
      if (!current || (current.formLabel !== null && word.formLabel === null)) {
        this.entriesByText.set(text.toLowerCase(), word);
      }
    }
  }

  getProblems(): AudioProblem[] {
    return this.problems;
  }

  pronounceSentence(text: string, words: WordInput[]): Utterance {
    return this.pronounceWords(
      text,
      words.map((entry) => ({ range: entry.range, entry })),
      "",
    );
  }

  pronounceClip({ audioKey, text, word }: ClipInput): Utterance {
    const [wordStart, wordEnd] = word.range;
    // The range of a separated phrase ("look it up") covers more words than its phonetic.
    const wordText = text.slice(wordStart, wordEnd);
    const isSeparated = wordText.split(" ").length > word.phonetic.split(/[\s-]/).length;
    const words = tokenizeText(text)
      .filter((token) => token.isWord)
      .filter((token) => isSeparated || getEndOffset(token) <= wordStart || token.offset >= wordEnd)
      .map<LocatedWord>((token) => ({
        range: [token.offset, getEndOffset(token)],
        entry: this.entriesByText.get(token.surface.toLowerCase()) ?? null,
      }));
    if (!isSeparated) words.push({ range: word.range, entry: word });
    return this.pronounceWords(text, sortBy(words, [({ range }) => range[0]]), audioKey);
  }

  private pronounceWords(text: string, words: LocatedWord[], audioKey: string): Utterance {
    const utterance = words.map(({ range, entry }, index) => ({
      text: text.slice(...range),
      phonemes: this.getPhonemes(text.slice(...range), entry, audioKey),
      punctuation: findPunctuation(text.slice(range[1], words[index + 1]?.range[0])),
    }));
    return utterance.map((word, index) =>
      word.text.toLowerCase() === "the" && isVowel(utterance[index + 1]?.phonemes?.[0]?.[0])
        ? { ...word, phonemes: [["dh", "iy0"]] }
        : word,
    );
  }

  private getPhonemes(text: string, entry: WordInput | null, audioKey: string): Phonemes[] | null {
    const scopes = compact([audioKey, entry && (entry.formLabel ?? "base")]);
    const override = [...scopes, ""]
      .map((scope) => this.overrides.get(getOverrideKey(text, scope)))
      .find(Boolean);
    if (override) return [override];
    return entry && convertIpaToPhonemes(entry.phoneticUs ?? entry.phonetic);
  }

  private addOverride(
    { row, text, form, audioKey, phonemes }: PronunciationRow,
    audioKeys: Set<string>,
  ): void {
    const addProblem = (message: string) =>
      this.problems.push({ file: "pronunciations.csv", row, message });
    const key = getOverrideKey(text, audioKey || form);
    if (!OVERRIDE_FORMS.includes(form)) {
      addProblem(`form "${form}" must be empty or one of base, ${FORM_LABELS.join(", ")}`);
    }
    if (audioKey && !audioKeys.has(audioKey)) addProblem(`audioKey "${audioKey}" matches no clip`);
    if (this.overrides.has(key)) addProblem(`an earlier row already overrides text "${text}"`);
    try {
      this.overrides.set(key, parseArpabet(phonemes));
    } catch (error) {
      if (!(error instanceof PhonemeError)) throw error;
      addProblem(`phonemes "${phonemes}": ${error.message}`);
    }
  }
}

/** `scope` is an audioKey, a form label, "base", or empty for every use of the text. */
function getOverrideKey(text: string, scope: string): string {
  return `${text.toLowerCase()}/${scope}`;
}
