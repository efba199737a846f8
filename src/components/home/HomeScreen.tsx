import { useTranslation } from "react-i18next";

import { Screen } from "@/src/components/ui/Screen";
import { ScreenTitle } from "@/src/components/ui/ScreenTitle";

export function HomeScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenTitle title={t("common.appName")} />
    </Screen>
  );
}
