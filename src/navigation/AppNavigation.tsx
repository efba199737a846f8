import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useTranslation } from "react-i18next";

import { AboutScreen } from "@/src/components/about/AboutScreen";
import { LicencesScreen } from "@/src/components/about/LicencesScreen";
import { DictationScreen } from "@/src/components/dictation/DictationScreen";
import { DownloadsScreen } from "@/src/components/downloads/DownloadsScreen";
import { MistakesScreen } from "@/src/components/mistakes/MistakesScreen";
import { SpellingScreen } from "@/src/components/spelling/SpellingScreen";
import { ReaderScreen } from "@/src/components/reader/ReaderScreen";
import { ToastHost } from "@/src/components/toast/ToastHost";
import { UnitReviewScreen } from "@/src/components/unit-review/UnitReviewScreen";
import { UnlockScreen } from "@/src/components/unlock/UnlockScreen";
import { WordTestScreen } from "@/src/components/word-test/WordTestScreen";
import { useDeviceLanguage } from "@/src/hooks/useDeviceLanguage";
import { useTheme } from "@/src/theme/useTheme";

import type { RootStackParamList } from "./routes";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<RootStackParamList>();

export function AppNavigation() {
  const { t } = useTranslation();
  const { isDark, colors } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.canvas } };
  useDeviceLanguage();

  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={{ headerShown: false, title: t("common.appName") }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Reader" component={ReaderScreen} />
        <Stack.Screen name="Unlock" component={UnlockScreen} />
        <Stack.Screen name="Downloads" component={DownloadsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Licences" component={LicencesScreen} />
        <Stack.Screen name="WordTest" component={WordTestScreen} />
        <Stack.Screen name="Spelling" component={SpellingScreen} />
        <Stack.Screen name="Dictation" component={DictationScreen} />
        <Stack.Screen name="UnitReview" component={UnitReviewScreen} />
        <Stack.Screen name="Mistakes" component={MistakesScreen} />
      </Stack.Navigator>
      <ToastHost />
    </NavigationContainer>
  );
}
