import { fireEvent, screen } from "@testing-library/react-native";

import { getButton, renderPractice } from "@/src/testFixtures/practiceScreens";

const openSpelling = (wordId = "answer") => renderPractice("Spelling", { kind: "word", wordId });
const getInput = () => screen.getByLabelText("Your spelling");
const findRightTitle = () => screen.findByRole("heading", { name: "That's right!" });

async function checkSpellings(user, ...inputs) {
  for (const input of inputs) {
    await user.paste(getInput(), input);
    await user.press(getButton("Check"));
  }
}

test("plays the word and shows its meaning, but not the word", async () => {
  const { services } = await openSpelling();
  const word = services.book.getWord("answer");

  expect(screen.getByRole("heading", { name: word.zh })).toBeOnTheScreen();
  expect(services.playerStore.getState().wordAudioKey).toBe(word.audioKey);
  expect(screen.queryByLabelText(/^(?!Show).*answer/)).not.toBeOnTheScreen();
});

test("accepts the word in capitals", async () => {
  const { user } = await openSpelling();

  await checkSpellings(user, "ANSWER");

  expect(await findRightTitle()).toBeOnTheScreen();
});

test("names an American spelling when it accepts one", async () => {
  const { user } = await openSpelling("metre");

  await checkSpellings(user, "meter");

  expect(await screen.findByText("meter is the American spelling.")).toBeOnTheScreen();
});

test("checks on the keyboard's return key", async () => {
  const { user } = await openSpelling();

  await user.type(getInput(), "answer", { submitEditing: true, skipBlur: true });

  expect(await findRightTitle()).toBeOnTheScreen();
});

test("uses no attempt on an empty input", async () => {
  await openSpelling();

  await fireEvent(getInput(), "submitEditing");

  expect(getButton("Check")).toBeDisabled();
  expect(screen.getByText("6 letters")).toBeOnTheScreen();
});

test("ignores digits", async () => {
  const { user } = await openSpelling();

  await user.type(getInput(), "a1n2");

  expect(getInput()).toHaveDisplayValue("an");
});

test("asks for a Latin keyboard without suggestions", async () => {
  await openSpelling();

  expect(getInput().props).toMatchObject({
    keyboardType: "ascii-capable",
    autoCorrect: false,
    autoComplete: "off",
    spellCheck: false,
  });
});

test("neither changes nor submits a pinyin composition that fills the boxes", async () => {
  const { services } = await openSpelling();

  await fireEvent.changeText(getInput(), "an's'wer");

  expect(getInput()).toHaveDisplayValue("an's'wer");
  expect(await services.listAttempts()).toEqual([]);
});

test("suggests the English keyboard after Chinese characters", async () => {
  await openSpelling();

  await fireEvent.changeText(getInput(), "安");

  expect(screen.getByText("Switch to the English keyboard.")).toBeOnTheScreen();
});

test.each([
  [["anser"], "Not “anser”. 2 more tries.", "Hint: a _ _ _ _ _"],
  [["anser", "ansor"], "Not “ansor”. One more try.", "Hint: a _ s _ e _"],
])("reveals more letters after %j", async (inputs, expectedStatus, expectedHint) => {
  const { user } = await openSpelling();

  await checkSpellings(user, ...inputs);

  expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
  expect(screen.getByHintText(expectedHint)).toBeOnTheScreen();
});

test("reveals the answer beside the third wrong attempt", async () => {
  const { user } = await openSpelling();

  await checkSpellings(user, "anser", "ansor", "answar");

  expect(await screen.findByRole("img", { name: "The answer is answer." })).toBeOnTheScreen();
  expect(screen.getByText("answar")).toBeOnTheScreen();
});

test.each([
  ["right when the third try solves it", "answer", true],
  ["wrong after three wrong tries", "answar", false],
])("records one attempt, %s", async (_title, lastInput, isCorrect) => {
  const { user, services } = await openSpelling();

  await checkSpellings(user, "anser", "ansor", lastInput);

  await screen.findByRole("button", { name: "Next" });
  expect(await services.listAttempts()).toEqual([
    { kind: "spelling", wordId: "answer", isCorrect },
  ]);
});

test("counts Show answer as a wrong attempt", async () => {
  const { user, services } = await openSpelling();

  await user.press(getButton("Show answer"));

  await screen.findByRole("img", { name: "The answer is answer." });
  expect(await services.listAttempts()).toMatchObject([{ isCorrect: false }]);
});

test("says so when no word can be spelt", async () => {
  await renderPractice("Spelling", { kind: "words", wordIds: ["1.65"] });

  expect(screen.getByRole("heading", { name: "No words to practise here" })).toBeOnTheScreen();
});
