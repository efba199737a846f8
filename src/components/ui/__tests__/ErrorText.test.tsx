import { render } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { ErrorText } from "../ErrorText";

test("announces its message once", async () => {
  const { rerender } = await render(<ErrorText variant="label" message="Saving failed" />);

  await rerender(<ErrorText variant="caption" message="Saving failed" />);

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([["Saving failed"]]);
});
