import { act, renderHook } from "@testing-library/react-native";
import { range } from "es-toolkit/math/range";

import { useDictionaryItems } from "../useDictionaryItems";

const buildResults = (prefix, count) => range(count).map((index) => ({ wordId: prefix + index }));

/** Renders twenty results, and then replaces them with `nextResults`. */
async function replaceResults(nextResults) {
  const { result, rerender } = await renderHook((results) => useDictionaryItems([], results), {
    initialProps: buildResults("old", 20),
  });
  await act(() => jest.runOnlyPendingTimers());
  await rerender(nextResults);
  return () => result.current.items.flatMap(({ lookup }) => lookup ?? []);
}

test("lists the first five results at once", async () => {
  const results = buildResults("new", 12);

  const listLookups = await replaceResults(results);

  expect(listLookups().slice(0, 5)).toEqual(results.slice(0, 5));
});

test("lists every result, and no earlier one, after the delay", async () => {
  const results = buildResults("new", 12);
  const listLookups = await replaceResults(results);

  await act(() => jest.runOnlyPendingTimers());

  expect(listLookups()).toEqual(results);
});

test("never lists earlier results under a short list", async () => {
  const results = buildResults("new", 5);

  const listLookups = await replaceResults(results);

  expect(listLookups()).toEqual(results);
});
