import type { Book } from "@/src/domain/book";
import type { AudioFileStore } from "@/src/services/downloads/audioFileStore";
import type { Downloads } from "@/src/services/downloads/createDownloadServices";
import type { LessonDownloader } from "@/src/services/downloads/lessonDownloader";
import type { ProgressRepository } from "@/src/storage/progressRepository";
import { createPlayerStore } from "@/src/stores/playerStore";
import type { SettingsStore } from "@/src/stores/settingsStore";

import { createClipCache } from "./clipCache";
import { createClipPlaylist } from "./clipPlaylist";
import { createErrorRecovery } from "./errorRecovery";
import { createLessonPlayer } from "./lessonPlayer";
import type { PlaybackApis } from "./playbackApis";
import type { PlaybackNotice } from "./playbackNotice";
import { createPlaylistListener } from "./playlistListener";
import { createProgressRecorder } from "./progressRecorder";
import { bindSettings } from "./settingsBinding";
import { createSleepTimerControl } from "./sleepTimerControl";
import { createStatusFeed } from "./statusFeed";
import { bindLockScreen, configureAudioMode } from "./systemIntegration";
import { createTransport } from "./transport";
import { createWordPlayer } from "./wordPlayer";

type Dependencies = {
  audioFileStore: AudioFileStore;
  book: Book;
  device: PlaybackApis & { getTime: () => number; getMonotonicTime: () => number };
  downloader: LessonDownloader;
  downloads: Downloads;
  progressRepository: ProgressRepository;
  settingsStore: SettingsStore;
  showNotice: (notice: PlaybackNotice) => void;
  reportSaveError: (error: unknown) => void;
};

export function createPlaybackServices(dependencies: Dependencies) {
  const { book, device, downloader } = dependencies;
  const playerStore = createPlayerStore();
  const playlist = createClipPlaylist(device);
  const clipCache = createClipCache({
    book,
    downloader,
    directory: dependencies.audioFileStore.clips,
    getRepeatCount: () => playerStore.getState().repeatCount,
  });
  const parts = { ...dependencies, playerStore, playlist, clipCache };
  const transport = createTransport({
    ...parts,
    isCached: (lessonId) => downloader.findAudio(lessonId) !== undefined,
  });
  const sleepTimer = createSleepTimerControl(playerStore, device.getTime);
  const statusFeed = createStatusFeed(playerStore);

  playlist.setListener(
    createPlaylistListener({
      ...parts,
      transport,
      sleepTimer,
      progressRecorder: createProgressRecorder(parts),
      errorRecovery: createErrorRecovery({ ...parts, transport }),
      onStatus: statusFeed.emitStatus,
    }),
  );
  dependencies.downloads.addDeletionListener(async (lessonId) => {
    const isQueued = playlist.getClips().some((clip) => clip.sentence.lessonId === lessonId);
    if (isQueued || playerStore.getState().lessonId === lessonId) transport.stopPlayback();
    await clipCache.deleteClips(lessonId);
  });
  configureAudioMode(device);
  bindSettings({ ...parts, transport });
  bindLockScreen(book, playerStore, playlist);

  return {
    playerStore,
    lessonPlayer: createLessonPlayer({ ...parts, transport, sleepTimer, statusFeed }),
    wordPlayer: createWordPlayer({
      book,
      playerStore,
      createAudioPlayer: device.createAudioPlayer,
      pauseLesson: transport.pausePlayback,
    }),
  };
}
