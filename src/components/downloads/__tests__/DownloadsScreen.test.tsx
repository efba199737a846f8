import { act, screen } from "@testing-library/react-native";

import { getBundledBookSource } from "@/src/data/bundledBook";
import { createTestServices } from "@/src/testFixtures/createTestServices";
import { renderWithServices } from "@/src/testFixtures/renderWithServices";

import { DownloadsScreen } from "../DownloadsScreen";

const findButton = (name) => screen.findByRole("button", { name });

/** The book has two free lessons and a locked one. */
async function openDownloads() {
  const bundledSource = getBundledBookSource();
  const lessons = bundledSource.lessons
    .slice(0, 3)
    .map((lesson, index) => ({ ...lesson, isFree: index < 2 }));
  const bookSource = { ...bundledSource, lessons };
  const services = await createTestServices({ dependencies: { bookSource } });
  const { user } = await renderWithServices(<DownloadsScreen />, services);
  return { user, lessons, server: services.doubles.server };
}

test("downloads every unlocked lesson", async () => {
  const { user } = await openDownloads();

  await user.press(await findButton(/^Download all/));

  expect(await screen.findByText("2 of 2 unlocked lessons on this device")).toBeOnTheScreen();
});

test("shows progress until the download is cancelled", async () => {
  const { user, server } = await openDownloads();
  server.isHoldingAudio = true;
  await user.press(await findButton(/^Download all/));
  await screen.findByText("Downloading 1 of 2");

  await user.press(await findButton("Cancel"));

  expect(await findButton(/^Download all/)).toBeOnTheScreen();
});

test("says how many lessons failed", async () => {
  const logWarning = jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  const { user, lessons, server } = await openDownloads();
  server.failingAudioKeys.add(lessons[1].audioKey);

  await user.press(await findButton(/^Download all/));

  expect(await screen.findByRole("alert")).toHaveTextContent(/^1 lesson couldn't be downloaded/);
  expect(logWarning.mock.lastCall[0]).toContain(lessons[1].id);
});

test("asks for a connection when offline", async () => {
  const { user, server } = await openDownloads();
  await act(() => server.setConnected(false));

  await user.press(await findButton(/^Download all/));

  expect(await screen.findByRole("alert")).toHaveTextContent(/^No connection/);
});

test("deletes one lesson's audio", async () => {
  const { user, lessons } = await openDownloads();
  await user.press(await findButton(/^Download all/));

  await user.press(await findButton(`Delete the audio of ${lessons[1].title}`));

  expect(await screen.findByText("1 of 2 unlocked lessons on this device")).toBeOnTheScreen();
});

test("deletes all audio after a confirmation", async () => {
  const { user } = await openDownloads();
  await user.press(await findButton(/^Download all/));
  await screen.findByText("Ready to listen offline");

  await user.press(await findButton("Delete all"));
  await user.press(await findButton("Delete"));

  expect(await screen.findByText("Listen offline")).toBeOnTheScreen();
});
