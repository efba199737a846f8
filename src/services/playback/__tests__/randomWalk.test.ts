import { sumBy } from "es-toolkit/math/sumBy";
import { uniformInt } from "pure-rand/distribution/uniformInt";
import { xoroshiro128plus } from "pure-rand/generator/xoroshiro128plus";

import { REPEAT_COUNTS } from "@/src/domain/clipLayout";
import { PLAY_MODES, SPEEDS } from "@/src/domain/settings";
import { PLATFORMS } from "@/src/testFixtures/playback/audioDouble";
import {
  createPlaybackHarness,
  silenceWarnings,
} from "@/src/testFixtures/playback/playbackHarness";

const STEP_COUNT = 5000;
const SEED = 1;
const LESSON_IDS = ["a", "b", "c", "d"];
const WAIT_DURATIONS_MS = [0, 0, 20, 60, 100, 400, 900, 1600];

silenceWarnings();

/** Each of these may start playback. */
function listPlayActions({ player, audio }, pickItem) {
  const pickSentenceId = () => `${pickItem(LESSON_IDS)}-${pickItem([1, 2, 3, 4])}`;
  return {
    tap: () => player.playSentence(pickSentenceId()),
    tapLastSentence: () => player.playSentence(`${pickItem(LESSON_IDS)}-4`),
    tapOnce: () => player.playSentenceOnce(pickSentenceId()),
    playLesson: () => player.playLesson(pickItem(LESSON_IDS), null),
    toggle: player.toggle,
    next: player.playNext,
    previous: player.playPrevious,
    headphoneToggle: audio.pressPlayPause,
    headphoneNext: audio.pressNext,
    headphonePrevious: audio.pressPrevious,
  };
}

/** Each of these must be followed by silence. */
function listPauseActions({ player, wordPlayer }) {
  return { pause: player.pause, stop: player.stop, playWord: () => void wordPlayer.play("hi") };
}

/** None of these may start playback. */
function listNeutralActions(app, pickItem) {
  const { player, server } = app;
  return {
    call: app.audio.interrupt,
    prepare: () => void player.prepareLesson(pickItem(LESSON_IDS)),
    setPlayMode: () => void app.updateSettings({ playMode: pickItem(PLAY_MODES) }),
    setBookLoop: () => void app.updateSettings({ playMode: "bookLoop" }),
    setSpeed: () => void app.updateSettings({ speed: pickItem(SPEEDS) }),
    setUnlocked: () => void app.updateSettings({ unlocked: pickItem([true, false, false]) }),
    setShadowing: () => player.setShadowing(pickItem([null, null, null, ...REPEAT_COUNTS])),
    setSleepTimer: () => player.setSleepTimer(pickItem([null, 10, "endOfLesson"])),
    setConnected: () => server.setConnected(pickItem([true, true, false])),
    setServerDown: () => void (server.isDown = pickItem([false, false, true])),
    holdDownloads: () => void (server.isHoldingAudio = true),
    releaseDownloads: server.releaseRequests,
    deleteLesson: () => void app.downloads.deleteLesson(pickItem(LESSON_IDS)),
    setTimersRunning: () => void (app.areTimersRunning = pickItem([true, false])),
  };
}

function findViolation(app, { isPlaybackRequested }) {
  const clip = app.findAudibleClip();
  const { status, sentenceId } = app.getState();
  if (!clip) return null;
  if (clip.lessonId === "b" && !app.settingsStore.getState().unlocked) return "locked lesson plays";
  if (!isPlaybackRequested) return "playback resumed by itself";
  if (clip.sentenceId !== sentenceId)
    return `${clip.sentenceId} plays, ${sentenceId} is highlighted`;
  return status === "playing" ? null : `${clip.sentenceId} plays while status is ${status}`;
}

test.each(PLATFORMS)(
  `${STEP_COUNT} random steps on %s break no playback invariant`,
  async (platform) => {
    const app = await createPlaybackHarness({ platform });
    const generator = xoroshiro128plus(SEED);
    const pickItem = (items) => items[uniformInt(generator, 0, items.length - 1)];
    const playActions = listPlayActions(app, pickItem);
    const pauseActions = listPauseActions(app);
    const actions = { ...playActions, ...pauseActions, ...listNeutralActions(app, pickItem) };
    const actionNames = [];
    let isPlaybackRequested = false;
    let audibleStepCount = 0;

    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
      // The action races with the events of this interval.
      app.advanceWithoutEvents(pickItem([0, 0, 20, 100]));
      const actionName = pickItem(Object.keys(actions));
      const isInterruption = actionName === "call" && app.findAudibleClip() !== null;
      actionNames.push(actionName);
      actions[actionName]();
      if (actionName in playActions) isPlaybackRequested = true;
      if (actionName in pauseActions || isInterruption) isPlaybackRequested = false;
      await app.advanceTime(pickItem(WAIT_DURATIONS_MS));

      const violation = findViolation(app, { isPlaybackRequested });
      if (violation) {
        throw new Error(
          `Step ${stepIndex}: ${violation}, after ${actionNames.slice(-8).join(", ")}`,
        );
      }
      if (app.findAudibleClip()) audibleStepCount += 1;
      const isAtRest = !app.audio.getPlaylist()?.shouldPlay;
      if (isAtRest && ["idle", "paused", "ended"].includes(app.getState().status)) {
        isPlaybackRequested = false;
      }
    }

    app.player.stop();
    await app.flush();
    const sessions = await app.studyRepository.listSessions({ startedAt: 0, endedAt: 2e12 });
    const studyMs = sumBy(sessions, (session) => session.seconds) * 1000;
    expect(audibleStepCount).toBeGreaterThan(STEP_COUNT / 10);
    expect(studyMs).toBeGreaterThan(0);
    expect(studyMs).toBeLessThanOrEqual(app.getElapsedMs());
  },
  180_000,
);
