// Without these measurements the list has no viewport, and renders every word of the book.

import { act, screen } from "@testing-library/react-native";

import { renderApp } from "@/src/testFixtures/renderApp";

async function openDictionary() {
  const { user, services } = await renderApp();
  await user.press(screen.getByRole("tab", { name: "Dictionary" }));
  const enterQuery = (query) => user.paste(screen.getByLabelText("Search the dictionary"), query);
  return { user, services, enterQuery };
}

test("browses from A when the search box is empty", async () => {
  await openDictionary();

  expect(await screen.findByRole("button", { name: "Pronounce a little" })).toBeOnTheScreen();
});

test("browses a unit's key words", async () => {
  const { user } = await openDictionary();

  await user.press(screen.getByRole("radio", { name: "Units" }));

  expect(await screen.findByRole("heading", { name: /^Key words/ })).toBeOnTheScreen();
});

test("finds a word that only locked lessons use", async () => {
  const { enterQuery } = await openDictionary();

  await enterQuery("chee");

  expect(await screen.findByRole("button", { name: /^cheetah/ })).toBeOnTheScreen();
});

test("opens a result at the form that matched", async () => {
  const { user, enterQuery } = await openDictionary();
  await enterQuery("went");

  await user.press(await screen.findByRole("button", { name: /^go \/.*past tense went$/ }));

  expect(screen.getByRole("heading", { name: "Other forms" })).toBeOnTheScreen();
});

test("lists no result of the previous query", async () => {
  const { enterQuery } = await openDictionary();
  await enterQuery("s");
  await act(() => jest.advanceTimersByTime(100));

  await enterQuery("p");
  await act(() => jest.advanceTimersByTime(100));

  expect(screen.queryByRole("button", { name: /^Pronounce s/ })).not.toBeOnTheScreen();
});

test.each(["%", "("])("shows the no-match message for %s", async (query) => {
  const { enterQuery } = await openDictionary();

  await enterQuery(query);

  expect(await screen.findByText("Not in this book's word list.")).toBeOnTheScreen();
});

test("returns to browsing when the search is cleared", async () => {
  const { user, enterQuery } = await openDictionary();
  await enterQuery("lib");

  await user.press(screen.getByRole("button", { name: "Clear the search" }));

  expect(screen.getByRole("radio", { name: "A", checked: true })).toBeOnTheScreen();
});
