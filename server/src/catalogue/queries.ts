import { and, eq } from "drizzle-orm";
import type { Database } from "../database/connection.ts";
import { audioFiles, lessons } from "../database/schema.ts";
import type { AudioFileId, CatalogueLesson } from "./schemas.ts";

export function listLessons(database: Database): Promise<CatalogueLesson[]> {
  return database
    .select({
      id: lessons.id,
      audioKey: lessons.audioKey,
      audioVersion: lessons.audioVersion,
      sha256: audioFiles.sha256,
      timingHash: lessons.timingHash,
    })
    .from(lessons)
    .innerJoin(audioFiles, matchAudioFile(lessons))
    .orderBy(lessons.bookIndex);
}

export async function findAudioBytes(database: Database, id: AudioFileId) {
  const [row] = await database
    .select({ bytes: audioFiles.bytes })
    .from(audioFiles)
    .where(matchAudioFile(id));
  return row?.bytes;
}

export async function findAudioDigest(database: Database, id: AudioFileId) {
  const [row] = await database
    .select({ sha256: audioFiles.sha256 })
    .from(audioFiles)
    .where(matchAudioFile(id));
  return row?.sha256;
}

function matchAudioFile({ audioKey, audioVersion }: AudioFileId | typeof lessons) {
  return and(eq(audioFiles.audioKey, audioKey), eq(audioFiles.audioVersion, audioVersion));
}
