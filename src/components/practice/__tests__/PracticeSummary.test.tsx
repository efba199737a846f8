import { screen } from "@testing-library/react-native";

import { buildNewWord } from "@/src/testFixtures/builders";
import {
  createPracticeServices,
  findEnabledButton,
  getButton,
  leaveFeedback,
  renderPractice,
} from "@/src/testFixtures/practiceScreens";

/** Spells `correctWordIds` correctly, and presses Show answer for `missedWordIds`. */
async function openSummary({ correctWordIds = [], missedWordIds = [], newWords = [] }) {
  const services = await createPracticeServices();
  for (const record of newWords) await services.newWordRepository.restoreNewWord(record);
  const wordIds = [...correctWordIds, ...missedWordIds];
  const { user } = await renderPractice("Spelling", { kind: "words", wordIds }, services);

  for (let index = 0; index < wordIds.length; index += 1) {
    const word = correctWordIds
      .map(services.book.getWord)
      .find(({ zh }) => screen.queryByRole("heading", { name: zh }));
    if (word) await user.paste(screen.getByLabelText("Your spelling"), word.text);
    await user.press(getButton(word ? "Check" : "Show answer"));
    await leaveFeedback(user);
  }
  return { user, services };
}

async function listNewWordIds(services) {
  return (await services.newWordRepository.listNewWords()).map(({ wordId }) => wordId).sort();
}

test("shows the score", async () => {
  await openSummary({ correctWordIds: ["library"], missedWordIds: ["heavy"] });

  expect(screen.getByLabelText("1 of 2 right")).toBeOnTheScreen();
  expect(screen.getByRole("img", { name: "1 of 3 stars" })).toBeOnTheScreen();
});

test("shows mastery before and after for new words only", async () => {
  await openSummary({
    correctWordIds: ["library", "heavy"],
    newWords: [buildNewWord({ wordId: "library", correctCount: 1, mastery: 33 })],
  });

  expect(screen.getByRole("img", { name: /^Mastery/ })).toHaveAccessibleName(
    "Mastery from 33% to 50%",
  );
});

test("adds one missed word to New Words", async () => {
  const { user, services } = await openSummary({ missedWordIds: ["heavy", "library"] });

  await user.press(getButton("Add heavy to New Words"));

  await screen.findByText("Added");
  expect(await listNewWordIds(services)).toEqual(["heavy"]);
});

test("adds all missed words to New Words", async () => {
  const { user, services } = await openSummary({
    correctWordIds: ["answer"],
    missedWordIds: ["heavy", "library"],
  });

  await user.press(getButton("Add all to New Words"));

  await screen.findAllByText("Added");
  expect(await listNewWordIds(services)).toEqual(["heavy", "library"]);
});

test("retries only the missed words", async () => {
  const { user } = await openSummary({ correctWordIds: ["heavy"], missedWordIds: ["library"] });

  await user.press(await findEnabledButton("Retry 1 word"));

  expect(await screen.findByLabelText("Question 1 of 1")).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "图书馆" })).toBeOnTheScreen();
});

test("offers another round when nothing was missed", async () => {
  const { user } = await openSummary({ correctWordIds: ["heavy", "library"] });

  await user.press(await findEnabledButton("Another round"));

  expect(await screen.findByLabelText("Question 1 of 2")).toBeOnTheScreen();
});

test("navigates back with Done", async () => {
  const { user } = await openSummary({ correctWordIds: ["library"] });

  await user.press(await findEnabledButton("Done"));

  expect(screen.getByRole("heading", { name: "Previous screen" })).toBeOnTheScreen();
});
