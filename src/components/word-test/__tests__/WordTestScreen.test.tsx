import { act, screen } from "@testing-library/react-native";
import { notificationAsync } from "expo-haptics";

import {
  createPracticeServices,
  findEnabledButton,
  getButton,
  getOptionButtons,
  leaveFeedback,
  renderPractice,
} from "@/src/testFixtures/practiceScreens";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(),
}));

const LIBRARY_SOURCE = { kind: "words", wordIds: ["library"] };
const RIGHT_OPTION = /^(library|图书馆)$/;

const openTest = (services?) => renderPractice("WordTest", LIBRARY_SOURCE, services);
const getWrongOption = () =>
  getOptionButtons().find((button) => button !== getButton(RIGHT_OPTION));
const findNextButton = () => screen.findByRole("button", { name: "Next" });
const unlockBook = (services) =>
  act(() => services.settingsStore.getState().updateSettings({ unlocked: true }));

test("asks ten questions with four options when New Words is empty", async () => {
  await renderPractice("WordTest", { kind: "newWords" });

  expect(screen.getByLabelText("Question 1 of 10")).toBeOnTheScreen();
  expect(getOptionButtons()).toHaveLength(4);
});

test("confirms a right answer", async () => {
  const { user } = await openTest();

  await user.press(getButton(RIGHT_OPTION));

  expect(await screen.findByRole("heading", { name: "That's right!" })).toBeOnTheScreen();
  expect(notificationAsync).toHaveBeenLastCalledWith("success");
});

test("marks a wrong option and the right one", async () => {
  const { user } = await openTest();

  await user.press(getWrongOption());

  expect(await screen.findByRole("button", { name: /, Wrong$/ })).toBeOnTheScreen();
  expect(getButton(/^(library|图书馆), Right$/)).toBeOnTheScreen();
  expect(notificationAsync).toHaveBeenLastCalledWith("error");
});

test("teaches a missed word with its sound and its example", async () => {
  const { user, services } = await openTest();
  const word = services.book.getWord("library");

  await user.press(getWrongOption());

  expect(await screen.findByText(word.exampleZh)).toBeOnTheScreen();
  expect(services.playerStore.getState().wordAudioKey).toBe(word.audioKey);
});

test("asks a single word in each of the three types", async () => {
  const { user } = await openTest();
  const instructions = [];

  for (let index = 0; index < 3; index += 1) {
    instructions.push(screen.getByText(/^Choose/).children.join(""));
    await user.press(await findEnabledButton(RIGHT_OPTION));
    await leaveFeedback(user);
  }

  expect(instructions.sort()).toEqual([
    "Choose the English",
    "Choose the meaning",
    "Choose what you hear",
  ]);
});

test("records one attempt for a double tap", async () => {
  const { user, services } = await openTest();
  const unblockWrites = services.storage.blockWrites();

  await user.press(getButton(RIGHT_OPTION));
  await user.press(getButton(RIGHT_OPTION));
  unblockWrites();

  await findNextButton();
  expect(await services.listAttempts()).toEqual([
    { kind: "test", wordId: "library", isCorrect: true },
  ]);
});

test("does not take the second tap on Next as an answer", async () => {
  const { user } = await openTest();
  await user.press(getButton(RIGHT_OPTION));

  await leaveFeedback(user);

  expect(getButton(RIGHT_OPTION)).toBeDisabled();
});

test("does not take the second tap on an option as Next", async () => {
  const { user } = await openTest();
  await user.press(getButton(RIGHT_OPTION));

  await user.press(await findNextButton());

  expect(screen.getByRole("heading", { name: "That's right!" })).toBeOnTheScreen();
});

test("keeps its position when a purchase completes", async () => {
  const { user, services } = await openTest();
  await user.press(getButton(RIGHT_OPTION));
  await leaveFeedback(user);

  await unlockBook(services);

  expect(await screen.findByLabelText("Question 2 of 3")).toBeOnTheScreen();
});

test("keeps the answers of a test that is closed midway", async () => {
  const { user, services } = await openTest();
  await user.press(getButton(RIGHT_OPTION));
  await leaveFeedback(user);

  await user.press(getButton("Close"));

  expect(screen.getByRole("heading", { name: "Previous screen" })).toBeOnTheScreen();
  expect(await services.listAttempts()).toHaveLength(1);
});

test("lets the pupil answer again after a failed save", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  const { user, services } = await openTest();
  services.storage.isFull = true;
  await user.press(getButton(RIGHT_OPTION));
  await screen.findByText(/That wasn't saved/);
  services.storage.isFull = false;

  await user.press(getButton(RIGHT_OPTION));

  await findNextButton();
  expect(await services.listAttempts()).toHaveLength(1);
});

test("pauses the lesson on entry", async () => {
  const services = await createPracticeServices();
  const [lesson] = services.book.lessons;
  await services.lessonPlayer.prepareLesson(lesson.id);
  await services.lessonPlayer.playSentence(lesson.sentenceIds[0]);

  await openTest(services);

  expect(services.playerStore.getState().status).toBe("paused");
});

test("navigates from a locked unit to Unlock", async () => {
  const { user } = await renderPractice("WordTest", { kind: "unit", unitNumber: 2 });
  expect(screen.getByRole("heading", { name: "These words are locked" })).toBeOnTheScreen();

  await user.press(getButton("Unlock the book"));

  expect(await screen.findByRole("heading", { name: "Unlock the whole book" })).toBeOnTheScreen();
});

test("starts a locked unit's test once the book is unlocked", async () => {
  const { services } = await renderPractice("WordTest", { kind: "unit", unitNumber: 2 });

  await unlockBook(services);

  expect(await screen.findByLabelText("Question 1 of 10")).toBeOnTheScreen();
});
