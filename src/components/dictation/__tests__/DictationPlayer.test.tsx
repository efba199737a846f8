import { act, screen, waitFor } from "@testing-library/react-native";

import { changeAppState } from "@/src/testFixtures/appState";
import { createTestServices } from "@/src/testFixtures/createTestServices";
import {
  openSetup,
  pressControl,
  renderInApp,
  renderScreen,
  startDictation,
  STEP_MS,
} from "@/src/testFixtures/dictationScreen";
import { PLATFORMS } from "@/src/testFixtures/playback/audioDouble";

describe.each(PLATFORMS)("dictation audio on %s", (platform) => {
  test("pauses a playing lesson when the set-up opens", async () => {
    const services = await createTestServices({ platform });
    await services.lessonPlayer.prepareLesson("library-saturday");
    await services.lessonPlayer.playSentence("library-saturday-02");

    await renderScreen(services);
    await screen.findByRole("button", { name: /^Start/ });

    expect(services.playerStore.getState().status).toBe("paused");
  });

  test("reads each word twice", async () => {
    const { advanceTime, listPlayedKeys } = await startDictation({
      platform,
      newWordIds: ["big", "go"],
    });

    await advanceTime(20_000);

    expect(listPlayedKeys()).toEqual(["word_big", "word_big", "word_go", "word_go"]);
  });

  test("reads nothing while paused", async () => {
    const { advanceTime, listPlayedKeys } = await startDictation({ platform });

    await pressControl("Pause");
    await advanceTime(5000);

    expect(listPlayedKeys()).toEqual(["word_dinosaur"]);
  });

  test.each([
    [["Repeat"], "word_dinosaur"],
    [["Pause", "Play"], "word_dinosaur"],
    [["Next word"], "word_library"],
    [["Next word", "Previous word"], "word_dinosaur"],
  ])("after %j reads %s", async (buttonNames, expectedAudioKey) => {
    const { listPlayedKeys } = await startDictation({ platform });

    for (const name of buttonNames) await pressControl(name);

    expect(listPlayedKeys().slice(1).at(-1)).toBe(expectedAudioKey);
  });

  test("pauses in the background", async () => {
    const { audio } = await startDictation({ platform });

    await changeAppState("background");

    expect(screen.getByText("Paused")).toBeOnTheScreen();
    expect(audio.players.size).toBe(0);
  });

  test("pauses when a call interrupts the word", async () => {
    const { audio, advanceTime } = await startDictation({ platform });
    await advanceTime(STEP_MS);

    await act(async () => audio.interrupt());

    expect(screen.getByText("Paused")).toBeOnTheScreen();
  });

  test("keeps the headphone button from resuming the lesson", async () => {
    const { services, audio } = await openSetup({ platform, newWordIds: ["library"] });
    const getStatus = () => services.playerStore.getState().status;
    await act(() => services.lessonPlayer.playSentence("library-saturday-02"));
    await waitFor(() => expect(getStatus()).toBe("playing"));
    await pressControl(/^Start New Words/);

    await act(async () => audio.pressPlayPause());
    await act(async () => audio.advanceTime(STEP_MS));

    expect(getStatus()).toBe("paused");
  });

  test("says when a word cannot be played", async () => {
    const { audio } = await startDictation({ platform, render: renderInApp });

    await act(async () =>
      audio.players.forEach((player) => player.emitStatus({ error: "decode" })),
    );

    expect(screen.getByText(/^The word didn't play/)).toBeOnTheScreen();
  });

  test("keeps the screen awake until it is paused", async () => {
    const { audio } = await startDictation({ platform });
    expect(audio.isKeptAwake()).toBe(true);

    await pressControl("Pause");

    expect(audio.isKeptAwake()).toBe(false);
  });

  test("waits while it asks whether to leave", async () => {
    const { advanceTime, listPlayedKeys } = await startDictation({ platform, render: renderInApp });

    await pressControl("Close");
    await advanceTime(5000);

    expect(screen.getByRole("heading", { name: "Leave the dictation?" })).toBeOnTheScreen();
    expect(listPlayedKeys()).toEqual(["word_dinosaur"]);
  });

  test("counts as study time", async () => {
    const { services, advanceTime } = await startDictation({ platform });

    await advanceTime(12_000);

    expect(await services.studyRepository.getTotalSeconds()).toBeGreaterThanOrEqual(10);
  });
});
