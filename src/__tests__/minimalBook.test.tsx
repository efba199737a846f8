import { fireEvent, screen } from "@testing-library/react-native";

import { getBundledBookSource } from "@/src/data/bundledBook";
import { createTestServices } from "@/src/testFixtures/createTestServices";
import { renderApp } from "@/src/testFixtures/renderApp";

/** One lesson of one sentence, with no key words and no characters. */
function buildBookSource({ isFree }) {
  const source = getBundledBookSource();
  const sentence = { ...source.loadSentences()[0], speakerId: null };
  const tokens = source.loadTokens().filter(({ sentenceId }) => sentenceId === sentence.id);
  const wordIds = tokens.flatMap(({ wordId, phraseId }) => [wordId, phraseId]);
  return {
    ...source,
    info: { ...source.info, units: [{ ...source.info.units[0], keyWords: [] }], characters: [] },
    lessons: [{ ...source.lessons[0], isFree, sentenceIds: [sentence.id] }],
    loadSentences: () => [sentence],
    loadTokens: () => tokens,
    loadWords: () => source.loadWords().filter(({ id }) => wordIds.includes(id)),
  };
}

/** The stored records all belong to an earlier edition. */
async function openApp({ isFree = true } = {}) {
  const bookSource = buildBookSource({ isFree });
  const services = await createTestServices({ dependencies: { bookSource } });
  await services.newWordRepository.addNewWords(["dodo"]);
  await services.favouriteRepository.toggleFavourite("removed");
  await services.progressRepository.recordPosition("removed", "removed-01");
  await services.attemptRepository.recordCloze("removed", [{ wordId: "dodo", isCorrect: false }]);
  await renderApp(services);
}

const pressControl = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));

test("Progress counts nothing of a removed lesson", async () => {
  await openApp();

  await pressControl("tab", "Progress");

  expect(await screen.findByRole("img", { name: /\b0%/ })).toBeOnTheScreen();
});

test("the cloze has a blank, though the book has few words to offer", async () => {
  await openApp();
  await pressControl("button", "Start");

  await pressControl("button", "Cloze");

  expect(await screen.findByLabelText(/^Blank 1, empty/)).toBeOnTheScreen();
});

test("a word test asks the lesson's words", async () => {
  await openApp();
  await pressControl("tab", "New Words");

  await pressControl("button", /^Word Test/);

  expect(await screen.findByLabelText(/^Question 1 of/)).toBeOnTheScreen();
});

test("without a free lesson, a word test says that it has no words", async () => {
  await openApp({ isFree: false });
  await pressControl("tab", "New Words");

  await pressControl("button", /^Word Test/);

  expect(
    await screen.findByRole("heading", { name: "No words to practise here" }),
  ).toBeOnTheScreen();
});
