import { act, screen } from "@testing-library/react-native";

import { createTestServices } from "@/src/testFixtures/createTestServices";
import { renderApp } from "@/src/testFixtures/renderApp";

const findButton = (name) => screen.findByRole("button", { name });

async function openUnitReview() {
  const { user, services } = await renderApp();
  await user.press(await findButton(/^Revision and dictation, .*Unit 1/));
  return { user, services };
}

test("opens the popup from a key word", async () => {
  const { user } = await openUnitReview();

  await user.press(await findButton(/^heavy, heavier/));

  expect(await findButton("Add to New Words")).toBeOnTheScreen();
});

test("pronounces the taught form after its headword", async () => {
  const { user, services } = await openUnitReview();
  await user.press(await findButton("Pronounce heavy, heavier"));

  await act(async () => services.doubles.audio.advanceTime(1000));

  expect(services.playerStore.getState().wordAudioKey).toBe("form_heavy_heavier");
});

test("opens a dictation of the unit", async () => {
  const { user } = await openUnitReview();

  await user.press(await findButton("Dictation"));

  expect(await findButton(/^Start Unit 1/)).toBeOnTheScreen();
});

test("opens Unlock from a locked unit", async () => {
  const { user } = await renderApp();

  await user.press(await findButton("Revision and dictation, Locked, Unit 2"));

  expect(await screen.findByRole("heading", { name: "Unlock the whole book" })).toBeOnTheScreen();
});

test("is not offered among the favourites", async () => {
  const services = await createTestServices();
  await services.favouriteRepository.toggleFavourite(services.book.lessons[0].id);
  const { user } = await renderApp(services);

  await user.press(await screen.findByRole("radio", { name: /^Favourites/ }));

  expect(screen.queryByRole("button", { name: /^Revision and dictation/ })).toBeNull();
});
