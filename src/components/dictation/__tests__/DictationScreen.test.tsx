import { fireEvent, screen } from "@testing-library/react-native";

import {
  openSetup,
  pressControl,
  renderInApp,
  startDictation,
} from "@/src/testFixtures/dictationScreen";

const ALL_TIME = { startedAt: 0, endedAt: Number.MAX_SAFE_INTEGER };

const findButton = (name) => screen.findByRole("button", { name });

async function openAnswerSheet(options) {
  const context = await startDictation(options);
  const { attemptRepository, studyRepository } = context.services;
  const recordAnswers = jest.spyOn(attemptRepository, "recordAnswers");
  await pressControl("Next word");
  await pressControl("Next word");
  await pressControl("Check answers");
  return { ...context, recordAnswers, listAttempts: () => studyRepository.listAttempts(ALL_TIME) };
}

describe("choosing the words", () => {
  test("selects the free unit while New Words is empty", async () => {
    await openSetup();

    expect(screen.getByRole("radio", { checked: true })).toHaveAccessibleName(/^Unit 1/);
  });

  test("counts as study time", async () => {
    const { services, advanceTime } = await openSetup();

    await advanceTime(12_000);

    expect(await services.studyRepository.getTotalSeconds()).toBeGreaterThanOrEqual(10);
  });

  test("opens Unlock from a locked unit", async () => {
    await openSetup({ render: renderInApp });

    await pressControl(/^Unit 2,.*Locked$/);

    expect(await screen.findByRole("heading", { name: "Unlock the whole book" })).toBeOnTheScreen();
  });
});

describe("the prompt", () => {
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

    expect(screen.getByRole("heading", { name: "Leave the dictation?" })).toBeOnTheScreen();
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
