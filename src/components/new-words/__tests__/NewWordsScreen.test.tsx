import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { buildNewWord } from "@/src/testFixtures/builders";
import { createTestServices } from "@/src/testFixtures/createTestServices";
import { renderApp } from "@/src/testFixtures/renderApp";

const NOW = new Date(2027, 2, 10, 0, 30).getTime();
const EMPTY_MESSAGE = "Long-press any word in a lesson to add it.";

async function openNewWords(records) {
  const services = await createTestServices({ device: { getTime: () => NOW } });
  for (const record of records) {
    await services.newWordRepository.restoreNewWord(buildNewWord(record));
  }
  const { user } = await renderApp(services);
  await user.press(screen.getByRole("tab", { name: "New Words" }));
  return { user, services };
}

test("offers the test and spelling when the list is empty", async () => {
  await openNewWords([]);

  await screen.findByText(EMPTY_MESSAGE);
  expect(screen.getByRole("button", { name: /^Word Test/ })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /^Spelling/ })).toBeOnTheScreen();
});

test("counts the words below 80% as still to master", async () => {
  await openNewWords([
    { wordId: "go", mastery: 79 },
    { wordId: "library", mastery: 80 },
  ]);

  expect(await screen.findByText("2 words · 1 to master")).toBeOnTheScreen();
});

test.each([
  { addedAt: new Date(2027, 2, 10, 0, 5), expected: "Today" },
  { addedAt: new Date(2027, 2, 9, 23, 55), expected: "Yesterday" },
  { addedAt: new Date(2027, 0, 7), expected: "7 Jan" },
  { addedAt: new Date(2026, 11, 30), expected: "30 Dec 2026" },
])("shows the date added as $expected", async ({ addedAt, expected }) => {
  await openNewWords([{ wordId: "go", addedAt: addedAt.getTime() }]);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test("hides but keeps a record whose word the book no longer has", async () => {
  const { services } = await openNewWords([{ wordId: "zeppelin" }]);

  await screen.findByText(EMPTY_MESSAGE);
  expect(await services.newWordRepository.listNewWords()).toHaveLength(1);
});

test("opens the popup from a row", async () => {
  const { user } = await openNewWords([{ wordId: "library" }]);

  await user.press(await screen.findByRole("button", { name: /图书馆/ }));

  expect(screen.getByRole("button", { name: "Remove from New Words" })).toBeOnTheScreen();
});

test("deletes a word with the screen reader's action", async () => {
  await openNewWords([{ wordId: "library" }]);
  const row = await screen.findByRole("button", { name: /图书馆/ });

  await fireEvent(row, "accessibilityAction", { nativeEvent: { actionName: "delete" } });

  expect(await screen.findByText(EMPTY_MESSAGE)).toBeOnTheScreen();
});

test("Undo restores the whole record", async () => {
  const record = buildNewWord({ wordId: "library", addedAt: 7, correctCount: 2, mastery: 50 });
  const { user, services } = await openNewWords([record]);
  await user.press(await screen.findByRole("button", { name: "Edit the list" }));
  await user.press(screen.getByRole("button", { name: "Delete library" }));

  await user.press(await screen.findByRole("button", { name: "Undo" }));

  await waitFor(async () =>
    expect(await services.newWordRepository.listNewWords()).toEqual([record]),
  );
});
