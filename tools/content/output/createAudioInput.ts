import type { AudioInput, ClipInput, SentenceInput, Voice } from "../audio/types";
import type { CompiledBook, ResolvedSentence } from "../book/types";
import { getRequired } from "../collections";
import { type BookOptions, getLessonAudioDirectory, getRecordingsDirectory } from "../options";
import { getEndOffset } from "../text/tokenize";
import { createWordInput } from "./planClips";

const NARRATOR_VOICE: Voice = "female";

export function createAudioInput(
  book: CompiledBook,
  clips: ClipInput[],
  { contentDirectory, wordAudioDirectory }: BookOptions,
): AudioInput {
  const voices = new Map(book.characters.map(({ id, voice }) => [id, voice]));

  function createSentenceInput(sentence: ResolvedSentence): SentenceInput {
    const { id, row, en, speaker, speechStartMs, speechEndMs, tokens } = sentence;
    const voice = speaker === null ? NARRATOR_VOICE : getRequired(voices, speaker);
    const words = tokens.flatMap((token) =>
      token.word ? [createWordInput(token.word, [token.offset, getEndOffset(token)])] : [],
    );
    return { id, row, text: en, voice, words, speechStartMs, speechEndMs };
  }

  return {
    lessons: book.units
      .flatMap(({ lessons }) => lessons)
      .map(({ id, file, row, sentences }) => ({
        id,
        location: { file, row },
        audioKey: id,
        sentences: sentences.map(createSentenceInput),
      })),
    clips,
    pronunciations: book.pronunciations.map(({ row, text, form, audioKey, phonemes }) => ({
      row,
      text,
      form: form ?? "",
      audioKey: audioKey ?? "",
      phonemes,
    })),
    recordingsDirectory: getRecordingsDirectory(contentDirectory),
    lessonAudioDirectory: getLessonAudioDirectory(contentDirectory),
    clipAudioDirectory: wordAudioDirectory,
  };
}
