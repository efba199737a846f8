/** Phonemes are lowercase ARPAbet as the synthesisers use it: `ax` is the schwa, and a vowel ends in its stress, 0 or 1. */
export type Phonemes = string[];

const VOWELS = new Set("aa ae ah ao aw ax ay eh er ey ih iy ow oy uh uw".split(" "));
const OBSTRUENTS = new Set("b ch d dh f g jh k p s sh t th v z zh".split(" "));
const CONSONANTS = new Set([...OBSTRUENTS, ..."hh l m n ng r w y".split(" ")]);

// prettier-ignore
const ARPABET_BY_IPA: Record<string, string> = {
  iː: "iy", i: "iy", ɪ: "ih", e: "eh", ɛ: "eh", æ: "ae", ʌ: "ah", ə: "ax",
  ɑː: "aa", ɑ: "aa", ɒ: "aa", ɔː: "ao", ɔ: "ao", ʊ: "uh", uː: "uw", u: "uw",
  ɜːr: "er", ɜː: "er", ɜr: "er", ɝː: "er", ɝ: "er", ər: "er", ɚ: "er",
  eɪ: "ey", aɪ: "ay", ɔɪ: "oy", aʊ: "aw", əʊ: "ow", oʊ: "ow",
  ɪər: "ih r", ɪə: "iy ax", eər: "eh r", eə: "eh r", ʊər: "uh r", ʊə: "uw ax",
  p: "p", b: "b", t: "t", d: "d", k: "k", ɡ: "g", g: "g", tʃ: "ch", dʒ: "jh",
  f: "f", v: "v", θ: "th", ð: "dh", s: "s", z: "z", ʃ: "sh", ʒ: "zh", h: "hh",
  m: "m", n: "n", ŋ: "ng", l: "l", r: "r", ɹ: "r", w: "w", j: "y",
};

const IPA_SYMBOLS_BY_LENGTH = Object.keys(ARPABET_BY_IPA).sort((a, b) => b.length - a.length);
const IPA_SYMBOL_PATTERN = new RegExp(`${IPA_SYMBOLS_BY_LENGTH.join("|")}|.`, "gu");

export const ALL_PHONEMES = [...VOWELS, ...CONSONANTS];

export class PhonemeError extends Error {}

export function removeStress(phoneme: string): string {
  return phoneme.replace(/\d$/, "");
}

export function isVowel(phoneme: string | undefined): boolean {
  return phoneme !== undefined && VOWELS.has(removeStress(phoneme));
}

/** Returns one list for each word of `phonetic`. Of alternatives such as "ðə; ðiː" it takes the first. */
export function convertIpaToPhonemes(phonetic: string): Phonemes[] {
  const ipaWords = phonetic
    .replace(/[;,].*/, "")
    .replace(/[()/[\].\p{Mn}]/gu, "")
    .replaceAll(":", "ː")
    .split(/[\s-]+/)
    .filter(Boolean);
  const words = ipaWords.map((ipaWord) => insertSyllabicSchwas(convertIpaWord(ipaWord)));
  if (words.length === 0 || words.some((phonemes) => phonemes.length === 0)) {
    throw new PhonemeError(`phonetic "${phonetic}" has a word with no phonemes`);
  }
  return words;
}

function convertIpaWord(ipaWord: string): Phonemes {
  const phonemes: Phonemes = [];
  // Dictionaries leave the stress of a monosyllable unmarked.
  const hasStressMark = /[ˈˌ']/.test(ipaWord);
  let isStressPending = !hasStressMark;
  for (const [symbol] of ipaWord.matchAll(IPA_SYMBOL_PATTERN)) {
    if ("ˈˌ'".includes(symbol)) {
      isStressPending = true;
      continue;
    }
    const arpabet = ARPABET_BY_IPA[symbol];
    if (arpabet === undefined) throw new PhonemeError(`"${symbol}" is not an English IPA symbol`);
    for (const phoneme of arpabet.split(" ")) {
      if (isVowel(phoneme)) {
        const isReduced = phoneme === "ax" || (symbol === "ər" && !hasStressMark);
        phonemes.push(`${phoneme}${isStressPending && !isReduced ? 1 : 0}`);
        isStressPending = false;
      } else {
        phonemes.push(phoneme);
      }
    }
  }
  return phonemes;
}

/** IPA writes /ˈlɪtl/ and /ˈlesn/, where the synthesisers need a vowel in every syllable. */
function insertSyllabicSchwas(phonemes: Phonemes): Phonemes {
  return phonemes.flatMap((phoneme, index) => {
    const previous = phonemes[index - 1] ?? "";
    const isSyllabic =
      ["l", "m", "n"].includes(phoneme) &&
      (OBSTRUENTS.has(previous) || (phoneme === "l" && ["m", "n"].includes(previous))) &&
      !isVowel(phonemes[index + 1]) &&
      !["w", "y"].includes(phonemes[index + 1] ?? "");
    return isSyllabic ? ["ax0", phoneme] : [phoneme];
  });
}

/** Accepts CMUdict's notation, such as "SH IY1 AH0 N". */
export function parseArpabet(text: string): Phonemes {
  return text
    .trim()
    .toLowerCase()
    .split(/\s+/)
    .map((symbol) => {
      if (CONSONANTS.has(symbol)) return symbol;
      if (!isVowel(symbol)) throw new PhonemeError(`"${symbol}" is not an ARPAbet phoneme`);
      if (symbol === "ah0") return "ax0";
      return `${removeStress(symbol)}${/[12]$/.test(symbol) ? 1 : 0}`;
    });
}
