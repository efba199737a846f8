import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";

import { App } from "./App";
import type { AppDependencies } from "./dependencies";
import { createI18n, resolveLanguage } from "./i18n/createI18n";
import { createAppServices, type AppServices } from "./services/createAppServices";
import { createDeviceApis } from "./services/deviceApis";

export function registerApp(dependencies: AppDependencies): void {
  void preventAutoHideAsync();
  const device = createDeviceApis();
  const i18n = createI18n(resolveLanguage("system", device.getLanguageCode()));

  // Android can recreate the root component while audio plays on, so services outlive it.
  let services: Promise<AppServices> | undefined;
  function loadServices(): Promise<AppServices> {
    services ??= createAppServices(dependencies, device, i18n).catch((error: unknown) => {
      services = undefined;
      throw error;
    });
    return services;
  }

  registerRootComponent(() => <App i18n={i18n} loadServices={loadServices} />);
}
