import { useEffect } from "react";
import { AccessibilityInfo, Keyboard, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";
import { usePlayerState } from "@/src/hooks/usePlayer";
import { useServices } from "@/src/hooks/useServices";
import { createThemedStyles } from "@/src/theme/createThemedStyles";
import { MIN_TOUCH_TARGET, radii, spacing } from "@/src/theme/metrics";
import { useLayout } from "@/src/theme/useLayout";
import { useTheme } from "@/src/theme/useTheme";

const TOAST_DURATION_MS = 5000;
/** Clears the player, and the tab bar with the mini-player. */
const BOTTOM_OFFSET = 144;
/** Clears a small phone's player, or its tab bar alone. */
const COMPACT_BOTTOM_OFFSET = 92;

export function ToastHost() {
  const { toast, hideToast } = useStore(useServices().toastStore);
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isSmallWindow } = useLayout();
  const isPlayerIdle = usePlayerState((state) => state.status === "idle");
  const bottomOffset = isSmallWindow && isPlayerIdle ? COMPACT_BOTTOM_OFFSET : BOTTOM_OFFSET;

  useEffect(() => {
    if (!toast) return;
    // The keyboard would cover the toast.
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast, hideToast]);

  if (!toast) return null;
  const { message, action } = toast;
  return (
    <View style={[styles.container, { bottom: insets.bottom + bottomOffset }]}>
      <View role="alert" style={styles.toast}>
        <Text variant="label" color={colors.onInverse} style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          >
            <Text variant="heading" color={colors.inverseAccent}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: "absolute",
    left: spacing.lg,
    right: spacing.lg,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  toast: {
    maxWidth: 480,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radii.md,
    backgroundColor: colors.inverse,
  },
  message: { flexShrink: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  action: { minHeight: MIN_TOUCH_TARGET, paddingHorizontal: spacing.lg, justifyContent: "center" },
}));
