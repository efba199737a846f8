import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { Button } from "@/src/components/ui/Button";
import { EmptyState } from "@/src/components/ui/EmptyState";

type Props = { reason: "locked" | "empty" };

export function UnavailableSession({ reason }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        pose={reason === "locked" ? "sleeping" : "searching"}
        title={t(`practice.${reason}Title`)}
        message={t(`practice.${reason}Message`)}
      >
        {reason === "locked" && (
          <Button label={t("practice.unlock")} onPress={() => navigation.navigate("Unlock")} />
        )}
        <Button variant="outline" label={t("common.back")} onPress={navigation.goBack} />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center" },
});
