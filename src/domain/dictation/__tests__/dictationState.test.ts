import { advanceDictation, isRunning, pauseDictation, startItem } from "../dictationState";

function listStates(items) {
  const states = [startItem(0, items.length)];
  while (isRunning(states.at(-1))) states.push(advanceDictation(states.at(-1), items));
  return states;
}

test("reads a word twice, then counts down its writing time", () => {
  const states = listStates([{ writingSeconds: 3 }]);

  expect(states.map(({ phase, remainingSeconds }) => [phase, remainingSeconds])).toEqual([
    ["firstReading", 0],
    ["betweenReadings", 2],
    ["betweenReadings", 1],
    ["secondReading", 0],
    ["writing", 3],
    ["writing", 2],
    ["writing", 1],
    ["finished", 0],
  ]);
});

test("reads the words in order", () => {
  const states = listStates([{ writingSeconds: 1 }, { writingSeconds: 1 }]);

  const firstReadings = states.filter(({ phase }) => phase === "firstReading");
  expect(firstReadings.map(({ itemIndex }) => itemIndex)).toEqual([0, 1]);
});

test("finishes on the last word", () => {
  expect(startItem(3, 3)).toMatchObject({ itemIndex: 2, phase: "finished" });
});

test("does not pause a finished dictation", () => {
  expect(pauseDictation(startItem(3, 3)).phase).toBe("finished");
});
