import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";

import { DictionaryScreen } from "@/src/components/dictionary/DictionaryScreen";
import { HomeScreen } from "@/src/components/home/HomeScreen";
import { NewWordsScreen } from "@/src/components/new-words/NewWordsScreen";
import { MiniPlayer } from "@/src/components/player/MiniPlayer";
import { ProgressPrefetcher } from "@/src/components/progress/ProgressPrefetcher";
import { ProgressScreen } from "@/src/components/progress/ProgressScreen";
import { SettingsScreen } from "@/src/components/settings/SettingsScreen";
import { usePreparedIndexes } from "@/src/hooks/usePreparedIndexes";

import type { TabParamList } from "./routes";
import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  const { t } = useTranslation();
  usePreparedIndexes();
  return (
    <>
      <Tab.Navigator
        tabBar={(props) => (
          <>
            <MiniPlayer />
            <TabBar {...props} />
          </>
        )}
        screenOptions={({ route }) => ({
          headerShown: false,
          title: t(`common.tabs.${route.name}`),
        })}
      >
        <Tab.Screen name="Home" component={HomeScreen} />
        <Tab.Screen name="NewWords" component={NewWordsScreen} />
        <Tab.Screen name="Dictionary" component={DictionaryScreen} />
        <Tab.Screen name="Progress" component={ProgressScreen} />
        <Tab.Screen name="Settings" component={SettingsScreen} />
      </Tab.Navigator>
      <ProgressPrefetcher />
    </>
  );
}
