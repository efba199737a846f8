import { expect, test } from "vitest";

import { createProgressReporter } from "../reporting";

test("reports progress at most once in two seconds", () => {
  const lines = [];
  let timeMs = 0;
  const reportProgress = createProgressReporter(
    (line) => lines.push(line),
    () => timeMs,
  );

  for (const doneCount of [1, 2, 3, 4, 5]) {
    timeMs += 1000;
    reportProgress({ stage: "lessons", doneCount, totalCount: 5 });
  }

  expect(lines).toEqual(["Lesson audio: 2 of 5", "Lesson audio: 4 of 5"]);
});
