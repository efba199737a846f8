import { render, screen, userEvent } from "@testing-library/react-native";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { I18nextProvider } from "react-i18next";

import { App } from "@/src/App";
import { createI18n } from "@/src/i18n/createI18n";
import { createTestServices } from "@/src/testFixtures/createTestServices";
import { openMemoryConnection } from "@/src/testFixtures/memoryStorage";

import { ServicesProvider } from "../ServicesProvider";

jest.mock("expo-splash-screen", () => ({ hide: jest.fn() }));

beforeEach(() => jest.spyOn(console, "warn").mockImplementation(() => {}));
afterEach(() => {
  console.warn.mockRestore();
  hideSplashScreen.mockClear();
});

function renderWithConnection(openSqlConnection) {
  const loadServices = () => createTestServices({ device: { openSqlConnection } });
  return render(<App i18n={createI18n("en")} loadServices={loadServices} />);
}

test("hides the splash screen only after the app has rendered", async () => {
  const services = await createTestServices();
  const Home = jest.fn(() => null);

  await render(
    <I18nextProvider i18n={services.i18n}>
      <ServicesProvider loadServices={async () => services}>
        <Home />
      </ServicesProvider>
    </I18nextProvider>,
  );

  const [renderOrder] = Home.mock.invocationCallOrder;
  expect(hideSplashScreen.mock.invocationCallOrder[0]).toBeGreaterThan(renderOrder);
});

test("hides the splash screen when the database fails to open", async () => {
  await renderWithConnection(() => Promise.reject(new Error("database is locked")));

  await screen.findByRole("button", { name: "Retry" });

  expect(hideSplashScreen).toHaveBeenCalled();
});

test("opens the app on Retry after the database failed to open", async () => {
  const openSqlConnection = jest.fn(() => openMemoryConnection());
  openSqlConnection.mockRejectedValueOnce(new Error("database is locked"));
  await renderWithConnection(openSqlConnection);

  await userEvent.press(await screen.findByRole("button", { name: "Retry" }));

  expect(await screen.findByRole("tab", { name: "Book" })).toBeOnTheScreen();
});

test("offers no second Retry while the database is opening", async () => {
  const openSqlConnection = jest.fn(() => new Promise(() => {}));
  openSqlConnection.mockRejectedValueOnce(new Error("database is locked"));
  await renderWithConnection(openSqlConnection);

  await userEvent.press(await screen.findByRole("button", { name: "Retry" }));

  expect(screen.queryByRole("button", { name: "Retry" })).toBeNull();
});

test("shows the error and keeps the data when the database fails to migrate", async () => {
  const connection = await openMemoryConnection();
  await connection.execute("CREATE TABLE new_words AS SELECT 'library' AS word_id");

  await renderWithConnection(async () => connection);

  expect(await screen.findByText("Oriole couldn't open your records")).toBeOnTheScreen();
  expect(await connection.execute("SELECT * FROM new_words")).toEqual([["library"]]);
});
