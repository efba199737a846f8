import { StatusBar } from "expo-status-bar";
import type { i18n as I18n } from "i18next";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { KeepAwakeDuringLesson } from "./components/player/KeepAwakeDuringLesson";
import { CrashBoundary } from "./components/startup/CrashBoundary";
import { ServicesProvider } from "./components/startup/ServicesProvider";
import { InteractionObserver } from "./components/study-time/InteractionObserver";
import { AppNavigation } from "./navigation/AppNavigation";
import type { AppServices } from "./services/createAppServices";
import { ThemeProvider } from "./theme/ThemeProvider";

type Props = {
  i18n: I18n;
  loadServices: () => Promise<AppServices>;
};

export function App({ i18n, loadServices }: Props) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <StatusBar style="auto" />
          <ThemeProvider>
            <ServicesProvider loadServices={loadServices}>
              <CrashBoundary>
                <InteractionObserver>
                  <AppNavigation />
                </InteractionObserver>
                <KeepAwakeDuringLesson />
              </CrashBoundary>
            </ServicesProvider>
          </ThemeProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
