import type { Lesson } from "./content";

export type AudioVersion = Pick<Lesson, "audioKey" | "audioVersion" | "sha256" | "timingHash">;

/** Timings are bundled in the app, so a published version is usable only if it was built for them. */
export function findPublishedVersion(
  lesson: Lesson,
  catalogue: (AudioVersion & { id: string })[],
): AudioVersion | undefined {
  return catalogue.find(
    ({ id, timingHash }) => id === lesson.id && timingHash === lesson.timingHash,
  );
}
