import { act, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { ServicesContext } from "@/src/hooks/useServices";
import { createTestServices } from "@/src/testFixtures/createTestServices";

import { AdSlot } from "../AdSlot";
import { EmptyAdBanner } from "../EmptyAdBanner";

const TextBanner = () => <Text>Advertisement</Text>;

async function renderSlot(AdBanner) {
  const services = await createTestServices({ dependencies: { AdBanner } });
  await render(
    <ServicesContext value={services}>
      <AdSlot style={{ margin: 16 }} />
    </ServicesContext>,
  );
  return services;
}

test("shows the banner until the book is unlocked", async () => {
  const { settingsStore } = await renderSlot(TextBanner);
  expect(screen.getByText("Advertisement")).toBeOnTheScreen();

  await act(() => settingsStore.getState().updateSettings({ unlocked: true }));

  expect(screen.queryByText("Advertisement")).toBeNull();
});

test("renders no view when the banner is empty", async () => {
  await renderSlot(EmptyAdBanner);

  expect(screen.container.children).toEqual([]);
});
