import { fireEvent, screen, within } from "@testing-library/react-native";

import { getBundledBookSource } from "@/src/data/bundledBook";
import { createCloze } from "@/src/domain/practice/cloze";
import { createDistractorIndex } from "@/src/domain/practice/distractorIndex";
import {
  createPracticeServices,
  findEnabledButton,
  getButton,
} from "@/src/testFixtures/practiceScreens";
import { renderApp } from "@/src/testFixtures/renderApp";
import { createSeededRandom } from "@/src/testFixtures/seededRandom";

const SENTENCE_COUNT = 4;

/** Shortens the first lesson, because most tests fill every blank. */
function getShortenedBookSource() {
  const source = getBundledBookSource();
  const [lesson, ...otherLessons] = source.lessons;
  const removedIds = lesson.sentenceIds.slice(SENTENCE_COUNT);
  return {
    ...source,
    lessons: [
      { ...lesson, sentenceIds: lesson.sentenceIds.slice(0, SENTENCE_COUNT) },
      ...otherLessons,
    ],
    loadSentences: () => source.loadSentences().filter(({ id }) => !removedIds.includes(id)),
    loadTokens: () =>
      source.loadTokens().filter(({ sentenceId }) => !removedIds.includes(sentenceId)),
  };
}

async function openCloze(settings = {}) {
  const services = await createPracticeServices({ bookSource: getShortenedBookSource() });
  await services.settingsStore.getState().updateSettings(settings);
  const { book } = services;
  const [lesson] = book.lessons;
  const { user } = await renderApp(services);
  await user.press(await screen.findByRole("button", { name: new RegExp(`^${lesson.title},`) }));
  await user.press(await screen.findByRole("button", { name: "Cloze" }));
  // The services use the same seed, so these are the blanks on the screen.
  const blanks = createCloze(book, lesson.id, {
    index: createDistractorIndex(book),
    previousBlanks: [],
    getRandom: createSeededRandom(1),
  });
  return { user, services, lesson, blanks };
}

const getWrongOption = ({ token, options }) => options.find((option) => option !== token.surface);
const chooseOption = (name) =>
  fireEvent.press(within(screen.getByLabelText(/^Options for blank/)).getByRole("radio", { name }));
const getBlank = (number) => screen.getByLabelText(new RegExp(`^Blank ${number},`));

/** Gets the first blank wrong, and the others right. */
async function fillBlanks([firstBlank, ...otherBlanks]) {
  await chooseOption(getWrongOption(firstBlank));
  for (const { token } of otherBlanks) await chooseOption(token.surface);
}

async function submitBlanks(blanks) {
  await fillBlanks(blanks);
  await fireEvent.press(getButton("Submit"));
  await screen.findByRole("heading", { name: /^Score/ });
}

test("shows the translation in the English-only reading mode", async () => {
  const { services, lesson } = await openCloze({ readingMode: "en" });

  expect(screen.getByText(services.book.getSentences(lesson.id)[0].zh)).toBeOnTheScreen();
});

test("hides the English title, which could reveal an answer", async () => {
  const { lesson } = await openCloze();

  expect(screen.queryByText(lesson.title)).not.toBeOnTheScreen();
});

test("keeps the answer out of a blank's label", async () => {
  const { blanks } = await openCloze();

  expect(getBlank(1)).toHaveAccessibleName(/^Blank 1, empty\. .*\(blank\)/);
  expect(getBlank(1)).not.toHaveAccessibleName(new RegExp(`\\b${blanks[0].token.surface}\\b`));
});

test("moves to the next blank after a choice", async () => {
  const { blanks } = await openCloze();

  await chooseOption(blanks[0].options[0]);

  expect(screen.getByLabelText("Options for blank 2")).toBeOnTheScreen();
});

test("lets the pupil change an answer", async () => {
  const { user, blanks } = await openCloze();
  const [firstOption, secondOption] = blanks[0].options;
  await chooseOption(firstOption);

  await user.press(getBlank(1));
  await chooseOption(secondOption);

  expect(getBlank(1)).toHaveAccessibleName(new RegExp(`^Blank 1, ${secondOption}\\.`));
});

test("plays the sentence of the active blank", async () => {
  const { user, services, blanks } = await openCloze();
  await user.press(getBlank(3));

  await user.press(getButton("Listen"));

  expect(services.playerStore.getState().sentenceId).toBe(blanks[2].token.sentenceId);
});

test("disables Submit while one blank is empty", async () => {
  const { blanks } = await openCloze();

  await fillBlanks(blanks.slice(0, -1));

  expect(getButton("Submit")).toBeDisabled();
});

test("marks each blank and shows the right word", async () => {
  const { blanks } = await openCloze();

  await submitBlanks(blanks);

  expect(getBlank(1)).toHaveAccessibleName(
    new RegExp(`, wrong\\. Your choice and the answer: \\S+, ${blanks[0].token.surface}\\.`),
  );
  expect(getBlank(2)).toHaveAccessibleName(/, right\./);
});

test("saves the score as the lesson's best", async () => {
  const { services, blanks } = await openCloze();

  await submitBlanks(blanks);

  expect(await services.progressRepository.listProgress()).toMatchObject([
    { clozeBestScore: Math.floor((100 * (blanks.length - 1)) / blanks.length) },
  ]);
});

test("records each blank once after a double tap on Submit", async () => {
  const { services, blanks } = await openCloze();
  await fillBlanks(blanks);
  const unblockWrites = services.storage.blockWrites();

  await fireEvent.press(getButton("Submit"));
  await fireEvent.press(getButton("Submit"));
  unblockWrites();

  await screen.findByRole("heading", { name: /^Score/ });
  expect(await services.listAttempts()).toHaveLength(blanks.length);
});

test("keeps the answers for another Submit after a failed save", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  const { user, services, blanks } = await openCloze();
  await fillBlanks(blanks);
  services.storage.isFull = true;
  await user.press(getButton("Submit"));
  await screen.findByText(/That wasn't saved/);
  services.storage.isFull = false;

  await user.press(getButton("Submit"));

  expect(await screen.findByRole("heading", { name: /^Score/ })).toBeOnTheScreen();
});

test("starts another attempt with empty blanks", async () => {
  const { user, blanks } = await openCloze();
  await submitBlanks(blanks);

  await user.press(await findEnabledButton("Try again"));

  expect(screen.getByLabelText(/^0 of \d+ blanks filled$/)).toBeOnTheScreen();
});

test("leaves without a confirmation before the first choice", async () => {
  const { user } = await openCloze();

  await user.press(getButton("Leave Cloze"));

  expect(getButton("Cloze")).toBeOnTheScreen();
});

test.each(["Leave Cloze", "Back"])("keeps the answers when %s is cancelled", async (name) => {
  const { user, blanks } = await openCloze();
  await chooseOption(blanks[0].options[0]);

  await user.press(getButton(name));
  await user.press(getButton("Keep going"));

  expect(screen.getByLabelText(/^1 of \d+ blanks filled$/)).toBeOnTheScreen();
});

test.each([
  ["Leave Cloze", "button", "Cloze"],
  ["Back", "tab", "Book"],
])("leaves when %s is confirmed", async (name, expectedRole, expectedName) => {
  const { user, blanks } = await openCloze();
  await chooseOption(blanks[0].options[0]);

  await user.press(getButton(name));
  await user.press(getButton("Leave"));

  expect(await screen.findByRole(expectedRole, { name: expectedName })).toBeOnTheScreen();
});
