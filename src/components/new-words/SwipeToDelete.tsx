import Trash2 from "lucide-react-native/icons/trash-2";
import { useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";

import { Icon } from "@/src/components/ui/Icon";
import { Text } from "@/src/components/ui/Text";
import { createThemedStyles } from "@/src/theme/createThemedStyles";
import { spacing } from "@/src/theme/metrics";
import { useTheme } from "@/src/theme/useTheme";

const DELETE_THRESHOLD = 96;

type Props = {
  /** Resolves to false if the deletion failed, and the row then slides back. */
  onDelete: () => Promise<boolean>;
  children: ReactNode;
};

export function SwipeToDelete({ onDelete, children }: Props) {
  const swipeableRef = useRef<SwipeableMethods>(null);

  async function deleteRow() {
    if (!(await onDelete())) swipeableRef.current?.close();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={DELETE_THRESHOLD}
      overshootRight={false}
      renderRightActions={(progress) => <DeleteBackground progress={progress} />}
      onSwipeableOpen={deleteRow}
    >
      {children}
    </Swipeable>
  );
}

function DeleteBackground({ progress }: { progress: SharedValue<number> }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  // At rest its colour would show as a fringe at the card's rounded corners.
  const visibilityStyle = useAnimatedStyle(() => ({ opacity: progress.get() > 0 ? 1 : 0 }));
  return (
    <Animated.View aria-hidden style={[styles.background, visibilityStyle]}>
      <Icon icon={Trash2} color={colors.onStatus} />
      <Text variant="label" color={colors.onStatus}>
        {t("newWords.delete")}
      </Text>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  background: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: spacing.sm,
    paddingRight: spacing.lg,
    backgroundColor: colors.wrong,
  },
}));
