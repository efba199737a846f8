import type { PlayerStore } from "@/src/stores/playerStore";
import type { Database } from "@/src/storage/database";
import { createStudyRepository } from "@/src/storage/studyRepository";

import type { DeviceApis } from "../deviceApis";
import type { LessonPlayer } from "../playback/lessonPlayer";
import { createSessionRecorder } from "./sessionRecorder";
import { createStudyTimer } from "./studyTimer";

type Dependencies = {
  database: Database;
  device: DeviceApis;
  lessonPlayer: LessonPlayer;
  playerStore: PlayerStore;
  reportSaveError: (error: unknown) => void;
};

export function createStudyServices(dependencies: Dependencies) {
  const { database, device, lessonPlayer, playerStore, reportSaveError } = dependencies;
  const { createId, getTime, getMonotonicTime } = device;
  const studyRepository = createStudyRepository(database);
  const recorder = createSessionRecorder({ studyRepository, createId, reportSaveError });
  const studyTimer = createStudyTimer({ recorder, getTime, getMonotonicTime });

  lessonPlayer.subscribeToStatus(({ isPlaying, lessonId }) =>
    studyTimer.setPlayingLesson(isPlaying ? lessonId : null),
  );
  playerStore.subscribe((state, previousState) => {
    if (state.wordAudioKey !== previousState.wordAudioKey) studyTimer.recordInteraction();
  });

  /** Playback stops first, because a playing lesson would write new progress at once. */
  function resetProgress(): Promise<void> {
    lessonPlayer.stop();
    return recorder.resetProgress();
  }

  return { studyRepository, studyTimer, resetProgress };
}
