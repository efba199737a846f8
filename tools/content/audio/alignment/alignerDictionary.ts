import { readFile } from "node:fs/promises";
import path from "node:path";

import { deburr, uniq } from "es-toolkit";

import { isVowel, type Phonemes, removeStress } from "../pronunciation/phonemes";
import type { UtteranceWord } from "../pronunciation/utterance";
import { predictPhonemes } from "../synthesis/flite";

/** Debian's location, unless POCKETSPHINX_MODEL_DIRECTORY names another. */
export function getModelPath(name: string): string {
  const directory =
    process.env.POCKETSPHINX_MODEL_DIRECTORY ?? "/usr/share/pocketsphinx/model/en-us";
  return path.join(directory, name);
}

/** Returns, for each word, every way that a reader may say it, in pocketsphinx's notation. */
export async function getPronunciationVariants(words: UtteranceWord[]): Promise<string[][]> {
  const dictionary = await readModelDictionary(new Set(words.map(getSpelling)));
  const variants: string[][] = [];
  for (const word of words) {
    const spelling = getSpelling(word);
    if (!word.phonemes && !dictionary.has(spelling)) {
      dictionary.set(spelling, [await predictPhonemes(spelling)]);
    }
    const pronunciations = [...(dictionary.get(spelling) ?? []), word.phonemes?.flat() ?? []]
      .flatMap((phonemes) => [phonemes, removeRhoticity(phonemes)])
      .filter((phonemes) => phonemes.length > 0);
    variants.push(uniq(pronunciations.map(formatPhonemes)));
  }
  return variants;
}

/** Shortens letters that are repeated for effect, as in "Shhh". */
function getSpelling({ text }: UtteranceWord): string {
  return deburr(text)
    .toLowerCase()
    .replace(/[^ -~]/g, "")
    .replace(/([a-z])\1{2,}/g, "$1");
}

async function readModelDictionary(spellings: Set<string>): Promise<Map<string, Phonemes[]>> {
  const text = await readFile(getModelPath("cmudict-en-us.dict"), "utf8");
  const dictionary = new Map<string, Phonemes[]>();
  for (const [, spelling = "", phonemes = ""] of text.matchAll(/^([^ (]+)\S* (.+)$/gm)) {
    if (!spellings.has(spelling)) continue;
    const knownVariants = dictionary.get(spelling) ?? [];
    dictionary.set(spelling, [...knownVariants, phonemes.toLowerCase().split(" ")]);
  }
  return dictionary;
}

/** The model's dictionary is American, and a British reader says "r" only before a vowel. */
function removeRhoticity(phonemes: Phonemes): Phonemes {
  return phonemes.flatMap((phoneme, index) => {
    if (isVowel(phonemes[index + 1])) return [phoneme];
    if (phoneme === "r") return [];
    return [removeStress(phoneme) === "er" ? "ah" : phoneme];
  });
}

function formatPhonemes(phonemes: Phonemes): string {
  return phonemes.map(removeStress).join(" ").replaceAll("ax", "ah").toUpperCase();
}
