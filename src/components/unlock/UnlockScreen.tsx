import { useNavigation } from "@react-navigation/native";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "@/src/components/ui/Button";
import { EmptyState } from "@/src/components/ui/EmptyState";
import { IconButton } from "@/src/components/ui/IconButton";
import { Screen, screenStyles } from "@/src/components/ui/Screen";
import { useBook } from "@/src/hooks/useBook";
import { usePendingPurchaseAction } from "@/src/hooks/usePurchase";
import { useSetting } from "@/src/hooks/useSettings";
import { createThemedStyles } from "@/src/theme/createThemedStyles";
import { spacing } from "@/src/theme/metrics";
import { useLayout } from "@/src/theme/useLayout";

import { Benefits } from "./Benefits";
import { PurchasePanel } from "./PurchasePanel";
import { UnlockHero } from "./UnlockHero";

const MAX_CONTENT_WIDTH = 480;

export function UnlockScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { isCompact, isLandscapePhone, isTablet } = useLayout();
  const styles = useStyles();
  const { lessons } = useBook();
  const isUnlocked = useSetting("unlocked");
  // `unlocked` changes before it is saved, and changes back if saving fails.
  const isPending = usePendingPurchaseAction() !== null;

  if (isUnlocked && !isPending) {
    return (
      <Screen>
        <ScrollView contentContainerStyle={styles.content}>
          <EmptyState
            pose="cheering"
            title={t("unlock.successTitle")}
            message={t("unlock.successMessage", { count: lessons.length })}
          >
            <Button label={t("unlock.startLearning")} onPress={navigation.goBack} />
          </EmptyState>
        </ScrollView>
      </Screen>
    );
  }

  return (
    <Screen>
      <IconButton
        icon={X}
        size={26}
        label={t("common.close")}
        onPress={navigation.goBack}
        style={styles.closeButton}
      />
      <View
        style={[
          styles.body,
          isLandscapePhone && styles.landscapeBody,
          { paddingBottom: insets.bottom + spacing.md },
        ]}
      >
        <ScrollView
          style={[isTablet && styles.tabletOffer, isLandscapePhone && styles.landscapeHalf]}
          contentContainerStyle={[
            screenStyles.column,
            styles.column,
            styles.content,
            isCompact && styles.compactContent,
          ]}
        >
          <UnlockHero />
          <Benefits />
        </ScrollView>
        <View
          style={[
            screenStyles.column,
            styles.column,
            isLandscapePhone ? styles.landscapeHalf : isCompact && styles.compactPurchase,
          ]}
        >
          <PurchasePanel />
        </View>
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  closeButton: { marginLeft: spacing.xs, marginTop: spacing.xs },
  column: { maxWidth: MAX_CONTENT_WIDTH },
  content: { flexGrow: 1, justifyContent: "center", gap: spacing.xl, paddingBottom: spacing.sm },
  compactContent: { gap: spacing.md },
  body: { flex: 1, justifyContent: "center" },
  landscapeBody: { flexDirection: "row" },
  landscapeHalf: { flex: 1, width: "auto" },
  tabletOffer: { flexGrow: 0 },
  // The offer scrolls under this edge.
  compactPurchase: { borderTopWidth: 1, borderTopColor: colors.outline },
}));
