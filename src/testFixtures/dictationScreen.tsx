import { act, screen, userEvent } from "@testing-library/react-native";

import { DictationScreen } from "@/src/components/dictation/DictationScreen";

import { createTestServices } from "./createTestServices";
import { renderApp } from "./renderApp";
import { renderWithServices } from "./renderWithServices";

export const STEP_MS = 200;

export async function pressControl(name, role = "button") {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

/** Toasts, going back and opening Unlock need the whole app. */
export async function renderInApp(services) {
  await renderApp(services);
  await pressControl("New Words", "tab");
  await pressControl("Dictation");
}

export function renderScreen(services) {
  const route = { params: { source: { kind: "newWords" } } };
  return renderWithServices(<DictationScreen route={route} />, services);
}

/** The constant random source keeps the words in alphabetical order. */
export async function openSetup({ newWordIds = [], render = renderScreen, platform } = {}) {
  const services = await createTestServices({ platform, device: { getRandom: () => 0 } });
  const { audio } = services.doubles;
  if (newWordIds.length > 0) await services.newWordRepository.addNewWords(newWordIds);
  const play = jest.spyOn(services.wordPlayer, "play");
  await render(services);
  await screen.findByRole("button", { name: /^Start/ });

  async function advanceTime(durationMs) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS) {
      await act(async () => {
        audio.advanceTime(STEP_MS);
        await jest.advanceTimersByTimeAsync(STEP_MS);
      });
    }
  }
  return { services, audio, advanceTime, listPlayedKeys: () => play.mock.calls.flat() };
}

export async function startDictation(options = {}) {
  const context = await openSetup({ newWordIds: ["dinosaur", "library"], ...options });
  await pressControl(/^Start New Words/);
  return context;
}
