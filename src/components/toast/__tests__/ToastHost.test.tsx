import { act } from "@testing-library/react-native";
import { Keyboard } from "react-native";

import { createTestServices } from "@/src/testFixtures/createTestServices";
import { renderWithServices } from "@/src/testFixtures/renderWithServices";

import { ToastHost } from "../ToastHost";

test("closes the keyboard that would cover a toast", async () => {
  const services = await createTestServices();
  await renderWithServices(<ToastHost />, services);
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");

  await act(() => services.toastStore.getState().showToast({ message: "Saving failed" }));

  expect(dismissKeyboard).toHaveBeenCalled();
});
