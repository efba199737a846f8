import { deburr } from "es-toolkit";

import type { ClipInput, WordInput } from "../audio/types";
import { getFormDetails } from "../book/buildEntries";
import type { Entry, EntryForm } from "../book/types";

/** The audio keys of one entry. `forms` and `examples` are parallel to its forms and senses. */
type EntryAudioKeys = { headword: string; forms: string[]; examples: string[] };

export type ClipPlan = { clips: ClipInput[]; audioKeys: Map<Entry, EntryAudioKeys> };

/** Lists the dictionary's clips, with keys such as word_go, form_go_went and sense_trip_noun. */
export function planClips(entries: Entry[]): ClipPlan {
  const clipsByKey = new Map<string, ClipInput>();

  /** Clips with the same name share a key when they sound the same, and are numbered otherwise. */
  function addClip(nameParts: string[], clip: Omit<ClipInput, "audioKey">): string {
    const baseKey = deburr(nameParts.join("_"))
      .toLowerCase()
      .replace(/[^a-z0-9]+/g, "_")
      .replace(/_$/, "");
    for (let number = 1; ; number += 1) {
      const audioKey = number === 1 ? baseKey : `${baseKey}_${number}`;
      const existingClip = clipsByKey.get(audioKey);
      if (!existingClip) clipsByKey.set(audioKey, { ...clip, audioKey });
      if (!existingClip || isSameSound(existingClip, clip)) return audioKey;
    }
  }

  function addWordClip(nameParts: string[], form: EntryForm): string {
    const { text, location } = getFormDetails(form);
    const word = createWordInput(form, [0, text.length]);
    return addClip(nameParts, { location, text, isExample: false, word });
  }

  function addEntryClips(entry: Entry): EntryAudioKeys {
    return {
      headword: addWordClip(["word", entry.id], { entry, formIndex: null }),
      forms: entry.forms.map(({ text }, formIndex) =>
        addWordClip(["form", entry.id, text], { entry, formIndex }),
      ),
      examples: entry.senses.map(({ key, file, row, exampleEn, exampleRange, exampleFormIndex }) =>
        addClip(key === null ? ["example", entry.id] : ["sense", entry.id, key], {
          location: { file, row },
          text: exampleEn,
          isExample: true,
          word: createWordInput({ entry, formIndex: exampleFormIndex }, exampleRange),
        }),
      ),
    };
  }

  const audioKeys = new Map(entries.map((entry) => [entry, addEntryClips(entry)]));
  return { clips: [...clipsByKey.values()], audioKeys };
}

export function createWordInput(form: EntryForm, range: [number, number]): WordInput {
  const { phonetic, phoneticUs, label } = getFormDetails(form);
  return { range, phonetic, phoneticUs, formLabel: label };
}

function isSameSound(a: Omit<ClipInput, "audioKey">, b: Omit<ClipInput, "audioKey">): boolean {
  return (
    a.text === b.text &&
    a.word.phonetic === b.word.phonetic &&
    a.word.phoneticUs === b.word.phoneticUs
  );
}
