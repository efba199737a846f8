import { act, screen } from "@testing-library/react-native";

import { createTestServices } from "@/src/testFixtures/createTestServices";
import { renderApp } from "@/src/testFixtures/renderApp";

const findButton = (name) => screen.findByRole("button", { name });

async function openMistakes(incorrectWordIds) {
  const services = await createTestServices();
  const recordAnswer = (wordId, isCorrect) =>
    services.attemptRepository.recordAnswers({
      kind: "test",
      lessonId: null,
      answers: [{ wordId, isCorrect }],
    });
  for (const wordId of incorrectWordIds) await recordAnswer(wordId, false);
  const { user } = await renderApp(services);
  await user.press(screen.getByRole("tab", { name: "New Words" }));
  await user.press(await findButton(/^Mistakes/));
  return { user, recordAnswer };
}

test("is empty when the only missed word has left the book", async () => {
  await openMistakes(["dodo"]);

  expect(await screen.findByRole("heading", { name: "No mistakes to fix" })).toBeOnTheScreen();
});

test("drops a word once it is answered correctly", async () => {
  const { recordAnswer } = await openMistakes(["library"]);
  await findButton("Pronounce library");

  await act(() => recordAnswer("library", true));

  expect(await screen.findByRole("heading", { name: "No mistakes to fix" })).toBeOnTheScreen();
});

test("practises the spelling of the missed words only", async () => {
  const { user } = await openMistakes(["library", "go"]);

  await user.press(await findButton("Spelling"));

  expect(await screen.findByLabelText("Question 1 of 2")).toBeOnTheScreen();
});

test("opens a dictation of the missed words", async () => {
  const { user } = await openMistakes(["library", "go"]);

  await user.press(await findButton("Dictation"));

  expect(await findButton("Start Mistakes · 2 words")).toBeOnTheScreen();
});
