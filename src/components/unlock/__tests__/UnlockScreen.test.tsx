import { act, screen } from "@testing-library/react-native";

import { createUnavailableBilling } from "@/src/services/billing/unavailableBilling";
import {
  buildBillingError,
  createBillingDouble,
  deferNextResult,
  SUCCESS,
} from "@/src/testFixtures/billingDouble";
import { createTestServices } from "@/src/testFixtures/createTestServices";
import { enterGateDigits, passParentalGate, readGateDigits } from "@/src/testFixtures/parentalGate";
import { renderWithServices } from "@/src/testFixtures/renderWithServices";

import { UnlockScreen } from "../UnlockScreen";

const findButton = (name) => screen.findByRole("button", { name });
const findSuccessHeading = () => screen.findByRole("heading", { name: "The whole book is yours" });

async function openUnlock(billing = createBillingDouble()) {
  const services = await createTestServices({ dependencies: { billing } });
  return { ...(await renderWithServices(<UnlockScreen />, services)), services, billing };
}

async function buyBook(user) {
  await user.press(await findButton("Buy for ¥30.00"));
  await passParentalGate(user);
}

test("shows the success screen after a purchase", async () => {
  const { user } = await openUnlock();

  await buyBook(user);

  expect(await findSuccessHeading()).toBeOnTheScreen();
});

test("does not buy when the gate's digits are entered in reading order", async () => {
  const { user, billing } = await openUnlock();
  await user.press(await findButton("Buy for ¥30.00"));

  await enterGateDigits(user, await readGateDigits());

  expect(screen.getByText("That's not it. Here is a new set.")).toBeOnTheScreen();
  expect(billing.buy).not.toHaveBeenCalled();
});

test("lets a parent correct a digit in the gate", async () => {
  const { user } = await openUnlock();
  await user.press(await findButton("Buy for ¥30.00"));
  await enterGateDigits(user, [(await readGateDigits())[0]]);

  await user.press(await findButton("Delete"));
  await passParentalGate(user);

  expect(await findSuccessHeading()).toBeOnTheScreen();
});

test("shows the connection error without the gate when Buy is pressed offline", async () => {
  const { user, services } = await openUnlock();
  await act(() => services.doubles.server.setConnected(false));

  await user.press(await findButton("Buy for ¥30.00"));

  expect(await screen.findByRole("alert")).toHaveTextContent(/No connection/);
  expect(screen.queryByRole("heading", { name: "Ask a parent" })).toBeNull();
});

test("shows no error after a cancelled purchase", async () => {
  const { user, billing } = await openUnlock();
  billing.buy.mockResolvedValue({ status: "cancelled" });

  await buyBook(user);

  expect(await screen.findByText(/You haven't been charged/)).toBeOnTheScreen();
  expect(screen.queryByRole("alert")).toBeNull();
});

test("buys on Retry after a store error", async () => {
  const { user, billing } = await openUnlock();
  billing.buy.mockResolvedValueOnce(buildBillingError("failed"));
  await buyBook(user);

  await user.press(await findButton("Retry"));
  await passParentalGate(user);

  expect(await findSuccessHeading()).toBeOnTheScreen();
});

test("restores on Retry, and does not buy again, when a paid purchase was not saved", async () => {
  const { user, services, billing } = await openUnlock();
  jest.spyOn(services.device.keyValueStorage, "multiSet").mockRejectedValueOnce(new Error("full"));
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  await buyBook(user);

  await user.press(await findButton("Retry"));

  expect(await findSuccessHeading()).toBeOnTheScreen();
  expect(billing.buy).toHaveBeenCalledTimes(1);
});

test("unlocks when the store answers after the screen has closed", async () => {
  const { user, billing, services, unmount } = await openUnlock();
  const resolvePurchase = deferNextResult(billing.buy);
  await buyBook(user);
  await unmount();

  await act(async () => resolvePurchase(SUCCESS));

  expect(services.settingsStore.getState().unlocked).toBe(true);
});

test("says when there is no purchase to restore", async () => {
  const { user, billing } = await openUnlock();
  billing.restore.mockResolvedValue(buildBillingError("nothingToRestore"));

  await user.press(await findButton("Restore purchase"));

  expect(await screen.findByRole("alert")).toHaveTextContent(/No purchase to restore/);
});

test("offers no Buy button when the store is unavailable", async () => {
  await openUnlock(createUnavailableBilling());

  expect(await screen.findByRole("alert")).toHaveTextContent(/The store isn't available/);
  expect(screen.queryByRole("button", { name: /^Buy/ })).toBeNull();
});
