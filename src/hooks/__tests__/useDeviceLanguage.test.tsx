import { act, screen } from "@testing-library/react-native";
import { AppState } from "react-native";

import { createTestServices } from "@/src/testFixtures/createTestServices";
import { renderApp } from "@/src/testFixtures/renderApp";

test("follows a device language that changed while the app was in the background", async () => {
  const getLanguageCode = jest.fn(() => "en");
  await renderApp(await createTestServices({ device: { getLanguageCode } }));

  getLanguageCode.mockReturnValue("zh");
  await act(() =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener("active")),
  );

  expect(await screen.findByRole("tab", { name: "设置" })).toBeOnTheScreen();
});
