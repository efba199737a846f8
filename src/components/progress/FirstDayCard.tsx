import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button } from "@/src/components/ui/Button";
import { Card } from "@/src/components/ui/Card";
import { EmptyState } from "@/src/components/ui/EmptyState";

export function FirstDayCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card isFlush>
      <EmptyState
        pose="singing"
        title={t("progress.firstDayTitle")}
        message={t("progress.firstDayMessage")}
      >
        <Button
          label={t("progress.openBook")}
          onPress={() => navigation.navigate("Tabs", { screen: "Home" })}
        />
      </EmptyState>
    </Card>
  );
}
