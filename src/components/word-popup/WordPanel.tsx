import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { IconButton } from "@/src/components/ui/IconButton";
import type { WordLookup } from "@/src/domain/wordLookup";
import { useLookupAudio } from "@/src/hooks/useLookupAudio";
import { useLookupHistory } from "@/src/hooks/useLookupHistory";
import { createThemedStyles } from "@/src/theme/createThemedStyles";
import { radii, spacing } from "@/src/theme/metrics";

import { LookupPage } from "./LookupPage";
import { WordActions } from "./WordActions";

type Props = {
  lookup: WordLookup;
  /** False keeps the card invisible and silent, while its word is still being held. */
  isOpen: boolean;
  onClose: () => void;
};

/** The popup's entry as a card. It takes its content's height, and scrolls if its parent is shorter. */
export function WordPanel({ lookup, isOpen, onClose }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const history = useLookupHistory(lookup);
  const { word } = history.entry;
  useLookupAudio(isOpen ? lookup : null);

  return (
    <View
      role="region"
      aria-label={word.text}
      aria-hidden={!isOpen}
      style={[styles.card, !isOpen && styles.invisible]}
    >
      <IconButton icon={X} label={t("common.close")} onPress={onClose} style={styles.close} />
      <ScrollView key={history.pageKey} style={styles.scroll} contentContainerStyle={styles.page}>
        <LookupPage history={history} onClose={onClose} />
      </ScrollView>
      <View style={styles.actions}>
        <WordActions word={word} onClose={onClose} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexShrink: 1,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  invisible: {
    position: "absolute",
    left: spacing.lg,
    right: spacing.lg,
    opacity: 0,
    pointerEvents: "none",
  },
  close: { alignSelf: "flex-end", marginRight: spacing.xs },
  scroll: { flexGrow: 0 },
  page: { paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
  actions: {
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
