import { act, screen, waitFor } from "@testing-library/react-native";
import { delay } from "es-toolkit/promise/delay";

import { createTestServices } from "@/src/testFixtures/createTestServices";
import { renderApp } from "@/src/testFixtures/renderApp";

const findButton = (name) => screen.findByRole("button", { name });

test("continues at the last sentence", async () => {
  const services = await createTestServices();
  await services.progressRepository.recordPosition("library-saturday", "library-saturday-03");
  const { user } = await renderApp(services);

  await user.press(await findButton("Continue"));

  await waitFor(() =>
    expect(services.playerStore.getState()).toMatchObject({
      sentenceId: "library-saturday-03",
      status: "playing",
    }),
  );
});

test("shows the stored progress in its first render", async () => {
  const services = await createTestServices();
  await services.progressRepository.recordPosition("library-saturday", "library-saturday-03");
  const { listProgress } = services.progressRepository;
  services.progressRepository.listProgress = () => delay(200).then(listProgress);

  await renderApp(services);

  expect(screen.getByRole("button", { name: "Continue" })).toBeOnTheScreen();
});

test("updates a lesson's percentage when a sentence has been played", async () => {
  const { services } = await renderApp();
  const [lesson] = services.book.lessons;
  const expectedPercent = Math.floor(100 / lesson.sentenceIds.length);

  await act(() =>
    services.progressRepository.recordPlayedSentence(lesson.id, lesson.sentenceIds[0]),
  );

  expect(
    await findButton(new RegExp(`^${lesson.title}.* ${expectedPercent}% done`)),
  ).toBeOnTheScreen();
});

test("lists only starred lessons under Favourites", async () => {
  const { user } = await renderApp();
  await user.press(await findButton("Add In the Dinosaur Hall to favourites"));

  await user.press(await screen.findByRole("radio", { name: "Favourites 1" }));

  const rows = screen.getAllByRole("button", { name: /% done/ });
  expect(rows).toHaveLength(1);
  expect(rows[0]).toHaveAccessibleName(/^In the Dinosaur Hall/);
});

test("explains an empty list of favourites", async () => {
  const { user } = await renderApp();

  await user.press(screen.getByRole("radio", { name: "Favourites" }));

  expect(screen.getByText("Tap a lesson's star to keep it here.")).toBeOnTheScreen();
});

test("does not count a favourite that the book no longer has", async () => {
  const services = await createTestServices();
  await services.favouriteRepository.toggleFavourite("removed-lesson");
  await services.favouriteRepository.toggleFavourite("height-chart");

  await renderApp(services);

  expect(await screen.findByRole("radio", { name: "Favourites 1" })).toBeOnTheScreen();
});

test("marks a lesson as downloaded after its download button is pressed", async () => {
  const { user } = await renderApp();

  await user.press(await findButton("Download In the Dinosaur Hall"));

  expect(await screen.findByLabelText("In the Dinosaur Hall is downloaded")).toBeOnTheScreen();
});

test("says why a download cannot start offline", async () => {
  const { user, services } = await renderApp();
  services.doubles.server.setConnected(false);

  await user.press(await findButton("Download In the Dinosaur Hall"));

  expect(
    await screen.findByText("Connect once to download this lesson's audio."),
  ).toBeOnTheScreen();
});

test("closes the mini-player with its stop button", async () => {
  const { user, services } = await renderApp();
  await act(() => services.lessonPlayer.playSentence("height-chart-02"));

  await user.press(await findButton("Stop playing"));

  expect(screen.queryByRole("button", { name: /^Open the playing lesson/ })).toBeNull();
});
