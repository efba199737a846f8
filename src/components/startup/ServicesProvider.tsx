import { QueryClientProvider } from "@tanstack/react-query";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { prefetchHomeQueries } from "@/src/components/home/prefetchHomeQueries";
import { ServicesContext } from "@/src/hooks/useServices";
import type { AppServices } from "@/src/services/createAppServices";

import { ErrorScreen } from "./ErrorScreen";

type Props = {
  loadServices: () => Promise<AppServices>;
  children: ReactNode;
};

/** Keeps the splash screen up until the stored data has opened, or has failed to. */
export function ServicesProvider({ loadServices, children }: Props) {
  const { t } = useTranslation();
  const [services, setServices] = useState<AppServices>();
  const [hasFailed, setHasFailed] = useState(false);
  const [attemptNumber, setAttemptNumber] = useState(1);

  useEffect(() => {
    async function startApp() {
      const loadedServices = await loadServices();
      await prefetchHomeQueries(loadedServices);
      setServices(loadedServices);
    }
    startApp().catch((error: unknown) => {
      console.warn(`Opening the stored data failed on attempt ${attemptNumber}`, error);
      setHasFailed(true);
    });
  }, [loadServices, attemptNumber]);

  // iOS removes the splash screen at once, so hiding it before this render would show a blank window.
  useEffect(() => {
    if (services || hasFailed) hideSplashScreen();
  }, [services, hasFailed]);

  /** Hides Retry, so that a double tap cannot open the database twice. */
  function retryLoading() {
    setHasFailed(false);
    setAttemptNumber(attemptNumber + 1);
  }

  if (services) {
    return (
      <ServicesContext value={services}>
        <QueryClientProvider client={services.queryClient}>{children}</QueryClientProvider>
      </ServicesContext>
    );
  }
  if (!hasFailed) return null;
  return (
    <ErrorScreen
      title={t("common.startupErrorTitle")}
      message={t("common.startupErrorMessage")}
      onRetry={retryLoading}
    />
  );
}
