import { render, screen, userEvent } from "@testing-library/react-native";

import { App } from "@/src/App";
import { createI18n } from "@/src/i18n/createI18n";
import { createTestServices } from "@/src/testFixtures/createTestServices";
import { openMemoryConnection } from "@/src/testFixtures/memoryStorage";

beforeEach(() => jest.spyOn(console, "warn").mockImplementation(() => {}));
afterEach(() => console.warn.mockRestore());

function renderWithConnection(openSqlConnection) {
  const loadServices = () => createTestServices({ device: { openSqlConnection } });
  return render(<App i18n={createI18n("en")} loadServices={loadServices} />);
}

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
