import { render, screen, userEvent } from "@testing-library/react-native";

import { App } from "@/src/App";

import { createTestServices } from "./createTestServices";

/** Renders the whole app on doubles, and waits for Home. Pass `services` to arrange data first. */
export async function renderApp(services?) {
  services ??= await createTestServices();
  await render(<App i18n={services.i18n} loadServices={async () => services} />);
  await screen.findByRole("tab", { selected: true });
  return { services, user: userEvent.setup() };
}
