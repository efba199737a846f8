import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { Button } from "@/src/components/ui/Button";
import { EmptyState } from "@/src/components/ui/EmptyState";
import { Screen } from "@/src/components/ui/Screen";

type Props = {
  title: string;
  message: string;
  onRetry: () => void;
};

export function ErrorScreen({ title, message, onRetry }: Props) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState pose="puzzled" title={title} message={message}>
          <Button label={t("common.retry")} onPress={onRetry} />
        </EmptyState>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center" },
});
