import { act, fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import { AppState } from "react-native";

import { createTestServices } from "@/src/testFixtures/createTestServices";
import { renderApp } from "@/src/testFixtures/renderApp";
import { renderWithServices } from "@/src/testFixtures/renderWithServices";

import { DictationScreen } from "../DictationScreen";

const STEP_MS = 200;
const ALL_TIME = { startedAt: 0, endedAt: Number.MAX_SAFE_INTEGER };

const findButton = (name) => screen.findByRole("button", { name });
const getHeading = (name) => screen.getByRole("heading", { name });

const pressControl = async (name, role = "button") =>
  userEvent
    .setup({ advanceTimers: jest.advanceTimersByTime })
    .press(await screen.findByRole(role, { name, disabled: false }));

beforeEach(() => jest.useFakeTimers({ doNotFake: ["setImmediate", "nextTick", "queueMicrotask"] }));

function renderScreen(services) {
  const route = { params: { source: { kind: "newWords" } } };
  return renderWithServices(<DictationScreen route={route} />, services);
}

/** Toasts, going back and opening Unlock need the whole app. */
async function renderInApp(services) {
  await renderApp(services);
  await pressControl("New Words", "tab");
  await pressControl("Dictation");
}

/** The constant random source keeps the words in alphabetical order. */
async function openSetup(newWordIds = [], render = renderScreen) {
  const services = await createTestServices({ device: { getRandom: () => 0 } });
  if (newWordIds.length > 0) await services.newWordRepository.addNewWords(newWordIds);
  const recordAnswers = jest.spyOn(services.attemptRepository, "recordAnswers");
  await render(services);
  await findButton(/^Start/);
  return { services, audio: services.doubles.audio, recordAnswers };
}

async function startDictation({ newWordIds = ["dinosaur", "library"], render } = {}) {
  const context = await openSetup(newWordIds, render);
  const play = jest.spyOn(context.services.wordPlayer, "play");
  await pressControl(/^Start New Words/);

  async function advanceTime(durationMs) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS) {
      await act(async () => {
        context.audio.advanceTime(STEP_MS);
        await jest.advanceTimersByTimeAsync(STEP_MS);
      });
    }
  }
  return { ...context, advanceTime, listPlayedKeys: () => play.mock.calls.flat() };
}

async function openAnswerSheet(options) {
  const context = await startDictation(options);
  await pressControl("Next word");
  await pressControl("Next word");
  await pressControl("Check answers");
  return {
    ...context,
    listAttempts: () => context.services.studyRepository.listAttempts(ALL_TIME),
  };
}

describe("choosing the words", () => {
  test("selects the free unit while New Words is empty", async () => {
    await openSetup();

    expect(screen.getByRole("radio", { checked: true })).toHaveAccessibleName(/^Unit 1/);
  });

  test("pauses a playing lesson", async () => {
    const services = await createTestServices();
    await services.lessonPlayer.prepareLesson("library-saturday");
    await services.lessonPlayer.playSentence("library-saturday-02");

    await renderScreen(services);
    await findButton(/^Start/);

    expect(services.playerStore.getState().status).toBe("paused");
  });

  test("counts as study time", async () => {
    const { services } = await openSetup();

    await act(() => jest.advanceTimersByTimeAsync(12_000));

    expect(await services.studyRepository.getTotalSeconds()).toBeGreaterThanOrEqual(10);
  });

  test("opens Unlock from a locked unit", async () => {
    await openSetup([], renderInApp);

    await pressControl(/^Unit 2,.*Locked$/);

    expect(await screen.findByRole("heading", { name: "Unlock the whole book" })).toBeOnTheScreen();
  });
});

describe("reading", () => {
  test("reads each word twice", async () => {
    const { advanceTime, listPlayedKeys } = await startDictation({ newWordIds: ["big", "go"] });

    await advanceTime(20_000);

    expect(listPlayedKeys()).toEqual(["word_big", "word_big", "word_go", "word_go"]);
  });

  test("names the word in no text and no label", async () => {
    await startDictation();

    await pressControl("Hint", "switch");

    expect(screen.queryByText(/dinosaur/i)).toBeNull();
    expect(screen.queryByLabelText(/dinosaur/i)).toBeNull();
  });

  test("shows the meaning only on request", async () => {
    await startDictation();
    expect(screen.queryByText("恐龙")).toBeNull();

    await pressControl("Hint", "switch");

    expect(screen.getByText("恐龙")).toBeOnTheScreen();
  });

  test("shows the meaning of a homophone unasked", async () => {
    await startDictation({ newWordIds: ["sea"] });

    expect(screen.getByText(/^Another word sounds the same/)).toBeOnTheScreen();
  });

  test("reads nothing while paused", async () => {
    const { advanceTime, listPlayedKeys } = await startDictation();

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
    const { listPlayedKeys } = await startDictation();

    for (const name of buttonNames) await pressControl(name);

    expect(listPlayedKeys().slice(1).at(-1)).toBe(expectedAudioKey);
  });

  test("pauses in the background", async () => {
    AppState.addEventListener.mockClear();
    const { audio } = await startDictation();

    await act(() =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) => listener("background")),
    );

    expect(screen.getByText("Paused")).toBeOnTheScreen();
    expect(audio.players.size).toBe(0);
  });

  test("pauses when a call interrupts the word", async () => {
    const { audio, advanceTime } = await startDictation();
    await advanceTime(STEP_MS);

    await act(async () => audio.interrupt());

    expect(screen.getByText("Paused")).toBeOnTheScreen();
  });

  test("keeps the headphone button from resuming the lesson", async () => {
    const { services, audio } = await openSetup(["library"]);
    const getStatus = () => services.playerStore.getState().status;
    await act(() => services.lessonPlayer.playSentence("library-saturday-02"));
    await waitFor(() => expect(getStatus()).toBe("playing"));
    await pressControl(/^Start New Words/);

    await act(async () => audio.pressPlayPause());
    await act(async () => audio.advanceTime(STEP_MS));

    expect(getStatus()).toBe("paused");
  });

  test("says when a word cannot be played", async () => {
    const { audio } = await startDictation({ render: renderInApp });

    await act(async () =>
      audio.players.forEach((player) => player.emitStatus({ error: "decode" })),
    );

    expect(screen.getByText(/^The word didn't play/)).toBeOnTheScreen();
  });

  test("keeps the screen awake until it is paused", async () => {
    const { audio } = await startDictation();
    expect(audio.isKeptAwake()).toBe(true);

    await pressControl("Pause");

    expect(audio.isKeptAwake()).toBe(false);
  });

  test("waits while it asks whether to leave", async () => {
    const { advanceTime, listPlayedKeys } = await startDictation({ render: renderInApp });

    await pressControl("Close");
    await advanceTime(5000);

    expect(getHeading("Leave the dictation?")).toBeOnTheScreen();
    expect(listPlayedKeys()).toEqual(["word_dinosaur"]);
  });

  test("counts as study time", async () => {
    const { services, advanceTime } = await startDictation();

    await advanceTime(12_000);

    expect(await services.studyRepository.getTotalSeconds()).toBeGreaterThanOrEqual(10);
  });
});

describe("marking", () => {
  test("saves the marks as spelling attempts", async () => {
    const { listAttempts } = await openAnswerSheet();

    await pressControl(/library/, "checkbox");
    await pressControl("Save");
    await findButton("Done");

    expect(await listAttempts()).toMatchObject([
      { kind: "spelling", wordId: "dinosaur", correct: true },
      { kind: "spelling", wordId: "library", correct: false },
    ]);
  });

  test("saves once on a double tap", async () => {
    const { recordAnswers } = await openAnswerSheet();
    recordAnswers.mockReturnValue(new Promise(() => {}));
    const saveButton = await findButton("Save");

    await fireEvent.press(saveButton);
    await fireEvent.press(saveButton);

    expect(recordAnswers).toHaveBeenCalledTimes(1);
  });

  test("keeps the marks after a failed save", async () => {
    const { recordAnswers, listAttempts } = await openAnswerSheet({ render: renderInApp });
    jest.spyOn(console, "warn").mockImplementationOnce(() => {});
    await pressControl(/library/, "checkbox");
    recordAnswers.mockRejectedValueOnce(new Error("disk full"));
    await pressControl("Save");
    await screen.findByText(/^That wasn't saved/);

    await pressControl("Save");
    await findButton("Done");

    expect(await listAttempts()).toMatchObject([{ correct: true }, { correct: false }]);
  });

  test("asks before unsaved marks are lost", async () => {
    await openAnswerSheet({ render: renderInApp });

    await pressControl("Back");

    expect(getHeading("Leave the dictation?")).toBeOnTheScreen();
  });

  test("counts the summary as study time", async () => {
    const { services, advanceTime } = await openAnswerSheet();
    await pressControl("Save");
    await findButton("Done");
    const secondsBefore = await services.studyRepository.getTotalSeconds();

    await advanceTime(12_000);

    expect(await services.studyRepository.getTotalSeconds()).toBeGreaterThan(secondsBefore);
  });

  test("dictates the missed words again from the summary", async () => {
    const { listPlayedKeys } = await openAnswerSheet();
    await pressControl(/library/, "checkbox");
    await pressControl("Save");
    const playedCount = listPlayedKeys().length;

    await pressControl("Retry 1 word");

    expect(listPlayedKeys().slice(playedCount)).toEqual(["word_library"]);
  });
});
