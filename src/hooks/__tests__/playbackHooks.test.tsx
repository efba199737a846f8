import { act, render, renderHook } from "@testing-library/react-native";
import { AppState } from "react-native";

import {
  createPlaybackHarness,
  SENTENCE_MS,
  SPEECH_END_MS,
} from "@/src/testFixtures/playback/playbackHarness";

import { useDownloadSummary } from "../useDownloads";
import {
  useElapsedSeconds,
  useShadowingTurn,
  useSleepTimerMinutes,
  useSpokenTokenIndex,
} from "../usePlaybackPosition";
import { useIsCurrentSentence, usePausedPlayback } from "../usePlayer";
import { ServicesContext } from "../useServices";

async function createHarness() {
  const app = await createPlaybackHarness();
  app.areTimersRunning = true;
  const wrapper = ({ children }) => <ServicesContext value={app}>{children}</ServicesContext>;
  return { app, wrapper, advance: (durationMs) => act(() => app.advanceTime(durationMs)) };
}

beforeEach(() => void (AppState.currentState = "active"));

test("a sentence change re-renders only the two rows involved", async () => {
  const { app, wrapper, advance } = await createHarness();
  await app.startPlaying("a-2");
  const onRender = jest.fn();
  function Row({ sentenceId }) {
    useIsCurrentSentence(sentenceId);
    useSpokenTokenIndex(sentenceId);
    onRender(sentenceId);
    return null;
  }
  const rows = app.book.getLesson("a").sentenceIds.map((id) => <Row key={id} sentenceId={id} />);
  await render(<>{rows}</>, { wrapper });
  onRender.mockClear();

  await advance(SENTENCE_MS);

  expect(new Set(onRender.mock.calls.flat())).toEqual(new Set(["a-2", "a-3"]));
});

test("the spoken token follows each shadowing repetition", async () => {
  const { app, wrapper, advance } = await createHarness();
  app.player.setShadowing(2);
  await app.startPlaying("a-2");
  const { result } = await renderHook(() => useSpokenTokenIndex("a-2"), { wrapper });
  const tokenIndexes = [];

  for (let stepIndex = 0; stepIndex < 40; stepIndex++) {
    if (tokenIndexes.at(-1) !== result.current) tokenIndexes.push(result.current);
    await advance(100);
  }

  expect(tokenIndexes).toEqual([0, 1, null, 0, 1, null]);
});

test("the position is not polled in the background", async () => {
  const { app, wrapper, advance } = await createHarness();
  await app.startPlaying("a-2");
  AppState.currentState = "background";
  await renderHook(() => useSpokenTokenIndex("a-2"), { wrapper });
  const getPosition = jest.spyOn(app.lessonPlayer, "getPosition");

  await advance(SPEECH_END_MS);

  expect(getPosition).not.toHaveBeenCalled();
});

test("the elapsed time counts from the start of the lesson", async () => {
  const { app, wrapper, advance } = await createHarness();
  await app.startPlaying("a-2");
  const { result } = await renderHook(useElapsedSeconds, { wrapper });

  await advance(2000);

  expect(result.current).toBe(3);
});

test("the user's turn starts when the speech ends", async () => {
  const { app, wrapper, advance } = await createHarness();
  app.player.setShadowing(1);
  await app.startPlaying("a-2");
  const { result } = await renderHook(useShadowingTurn, { wrapper });

  await advance(SPEECH_END_MS);

  expect(result.current).toMatchObject({ repetitionNumber: 1, isUserTurn: true });
});

test("the sleep timer's minutes are rounded up", async () => {
  const { app, wrapper } = await createHarness();
  app.player.setSleepTimer(10);
  const { result } = await renderHook(useSleepTimerMinutes, { wrapper });

  await act(() => app.advanceTime(90_000, { deliveryIntervalMs: 10_000 }));

  expect(result.current).toBe(9);
});

test("usePausedPlayback pauses until it unmounts", async () => {
  const { app, wrapper } = await createHarness();
  await app.startPlaying("a-2");
  const { unmount } = await renderHook(() => usePausedPlayback("library"), { wrapper });
  expect(app.getState().status).toBe("paused");

  await unmount();

  expect(app.getState().status).toBe("playing");
});

test("the download summary counts only unlocked lessons as missing", async () => {
  const { app, wrapper } = await createHarness();
  const { result } = await renderHook(useDownloadSummary, { wrapper });

  await act(() => app.downloads.downloadLesson("a"));

  const { byteLength } = app.book.getLesson("a");
  expect(result.current).toEqual({
    byteLength,
    cachedCount: 1,
    missingCount: 2,
    missingByteLength: 2 * byteLength,
  });
});
