import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Icon } from "@/src/components/ui/Icon";
import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";
import type { LookupHistory } from "@/src/hooks/useLookupHistory";
import { MIN_TOUCH_TARGET, spacing } from "@/src/theme/metrics";

import { EntryPage } from "./EntryPage";
import { SentencesPage } from "./SentencesPage";

type Props = { history: LookupHistory; onClose: () => void };

export function LookupPage({ history, onClose }: Props) {
  const { t } = useTranslation();
  const { pageKind, entry, previousEntry, openEntry, openSentences, goBack } = history;
  return (
    <>
      {previousEntry && (
        <Touchable
          aria-label={t("wordPopup.backTo", { text: previousEntry.word.text })}
          onPress={goBack}
          style={styles.back}
        >
          <Icon icon={ChevronLeft} />
          <Text variant="heading" style={styles.backLabel}>
            {previousEntry.word.text}
          </Text>
        </Touchable>
      )}
      {pageKind === "entry" ? (
        <EntryPage entry={entry} onOpenEntry={openEntry} onOpenSentences={openSentences} />
      ) : (
        <SentencesPage wordId={entry.word.id} onClose={onClose} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  back: {
    alignSelf: "flex-start",
    minHeight: MIN_TOUCH_TARGET,
    marginLeft: -spacing.xs,
    paddingRight: spacing.lg,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xxs,
  },
  backLabel: { flexShrink: 1 },
});
