import { act, waitFor } from "@testing-library/react-native";

import { changeAppState } from "@/src/testFixtures/appState";
import { renderApp } from "@/src/testFixtures/renderApp";

async function playLessonInApp() {
  const { services } = await renderApp();
  await act(() => services.lessonPlayer.playSentence("library-saturday-02"));
  await waitFor(() => expect(services.playerStore.getState().status).toBe("playing"));
  return { lessonPlayer: services.lessonPlayer, audio: services.doubles.audio };
}

test("keeps the screen awake until the lesson is paused", async () => {
  const { lessonPlayer, audio } = await playLessonInApp();
  expect(audio.isKeptAwake()).toBe(true);

  await act(() => lessonPlayer.pause());

  expect(audio.isKeptAwake()).toBe(false);
});

test("releases the request in the background, while Android still has an activity", async () => {
  const { audio } = await playLessonInApp();

  await changeAppState("background");

  expect(audio.isKeptAwake()).toBe(false);
});

test("keeps the screen awake again in the foreground", async () => {
  const { audio } = await playLessonInApp();
  await changeAppState("background");

  await changeAppState("active");

  expect(audio.isKeptAwake()).toBe(true);
});
