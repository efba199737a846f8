import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { ResultButtons } from "../ResultButtons";

test.each([
  { delayMs: 300, expectedCallCount: 0 },
  { delayMs: 500, expectedCallCount: 1 },
])(
  "a tap $delayMs ms after the result appears calls onPress $expectedCallCount times",
  async ({ delayMs, expectedCallCount }) => {
    const onPress = jest.fn();
    await render(
      <ResultButtons
        secondary={{ label: "Again", onPress }}
        primary={{ label: "Done", onPress }}
      />,
    );
    await act(() => jest.advanceTimersByTime(delayMs));

    await fireEvent.press(screen.getByRole("button", { name: "Done" }));

    expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
  },
);
