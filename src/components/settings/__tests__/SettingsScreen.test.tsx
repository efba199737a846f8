import { screen } from "@testing-library/react-native";

import { ToastHost } from "@/src/components/toast/ToastHost";
import { buildBillingError, createBillingDouble } from "@/src/testFixtures/billingDouble";
import { createTestServices } from "@/src/testFixtures/createTestServices";
import { passParentalGate } from "@/src/testFixtures/parentalGate";
import { renderWithServices } from "@/src/testFixtures/renderWithServices";

import { SettingsScreen } from "../SettingsScreen";

const findButton = (name) => screen.findByRole("button", { name });
const findRadio = (name) => screen.findByRole("radio", { name });

async function openSettings() {
  const billing = createBillingDouble();
  const services = await createTestServices({ dependencies: { billing } });
  await services.progressRepository.recordOpened(services.book.lessons[0].id);
  const { user } = await renderWithServices(
    <>
      <SettingsScreen />
      <ToastHost />
    </>,
    services,
  );
  return { user, services, billing };
}

test.each([
  ["English", { readingMode: "en" }],
  ["1.25×", { speed: 1.25 }],
  ["L", { textSize: "large" }],
])("stores the choice %s", async (name, expectedSettings) => {
  const { user, services } = await openSettings();

  await user.press(await findRadio(name));

  expect(services.settingsStore.getState()).toMatchObject(expectedSettings);
});

test("shows the chosen play mode", async () => {
  const { user } = await openSettings();

  await user.press(await findButton("Play mode: Whole lesson"));
  await user.press(await findRadio(/Loop book/));

  expect(await findButton("Play mode: Loop book")).toBeOnTheScreen();
});

test("enlarges the sample line with the text size", async () => {
  const { user } = await openSettings();
  const getFontSize = () => screen.getByText("The oriole is singing.").props.style.at(-1).fontSize;
  const normalFontSize = getFontSize();

  await user.press(await findRadio("L"));

  expect(getFontSize()).toBeGreaterThan(normalFontSize);
});

test("switches the interface language at once", async () => {
  const { user } = await openSettings();

  await user.press(await findButton("Language: Same as device"));
  await user.press(await findRadio("简体中文"));

  expect(await screen.findByRole("heading", { name: "设置" })).toBeOnTheScreen();
});

test("shows an error and the previous choice when a setting fails to save", async () => {
  const { user, services } = await openSettings();
  jest.spyOn(services.device.keyValueStorage, "multiSet").mockRejectedValue(new Error("full"));
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});

  await user.press(await findRadio("1.25×"));

  expect(await screen.findByText(/That wasn't saved/)).toBeOnTheScreen();
  expect(await findRadio("1.0×")).toBeChecked();
});

test("restores a purchase", async () => {
  const { user } = await openSettings();

  await user.press(await findButton("Restore purchase"));

  expect(await screen.findByText("Whole book unlocked")).toBeOnTheScreen();
});

test("offers Retry when a restore has no connection", async () => {
  const { user, billing } = await openSettings();
  billing.restore.mockResolvedValueOnce(buildBillingError("connection"));
  await user.press(await findButton("Restore purchase"));

  await user.press(await findButton("Retry"));

  expect(await screen.findByText("Your purchase has been restored.")).toBeOnTheScreen();
});

test("resets progress after the confirmation and the gate", async () => {
  const { user, services } = await openSettings();

  await user.press(await findButton("Reset progress"));
  await user.press(await findButton("Reset"));
  await passParentalGate(user);

  await screen.findByText("Progress has been reset.");
  expect(await services.progressRepository.listProgress()).toEqual([]);
});

test("keeps progress when the gate is cancelled", async () => {
  const { user, services } = await openSettings();

  await user.press(await findButton("Reset progress"));
  await user.press(await findButton("Reset"));
  await user.press(await findButton("Cancel"));

  expect(await services.progressRepository.listProgress()).toHaveLength(1);
});
