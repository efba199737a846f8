import { renderHook } from "@testing-library/react-native";

import { changeAppState } from "@/src/testFixtures/appState";
import { createTestServices } from "@/src/testFixtures/createTestServices";

import { useDeviceLanguage } from "../useDeviceLanguage";
import { ServicesContext } from "../useServices";

test("follows a device language that changed while the app was in the background", async () => {
  const getLanguageCode = jest.fn(() => "en");
  const services = await createTestServices({ device: { getLanguageCode } });
  await renderHook(useDeviceLanguage, {
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });

  getLanguageCode.mockReturnValue("zh");
  await changeAppState("active");

  expect(services.i18n.language).toBe("zh");
});
