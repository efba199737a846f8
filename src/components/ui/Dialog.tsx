import type { ReactNode } from "react";
import { KeyboardAvoidingView, Modal, ScrollView, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createThemedStyles } from "@/src/theme/createThemedStyles";
import { radii, spacing } from "@/src/theme/metrics";
import { useLayout } from "@/src/theme/useLayout";

import { Text } from "./Text";

type Props = {
  isOpen: boolean;
  title: string;
  message?: string;
  /** Called by Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
};

export function Dialog({ isOpen, title, message, onClose, children }: Props) {
  const styles = useStyles();
  const { isLandscapePhone } = useLayout();
  const isMotionReduced = useReducedMotion();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isOpen}
      aria-label={title}
      animationType={isMotionReduced ? "none" : "fade"}
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim} onAccessibilityEscape={onClose}>
        <ScrollView contentContainerStyle={styles.centre} keyboardShouldPersistTaps="handled">
          <View
            style={[
              styles.dialog,
              isLandscapePhone && styles.landscapeDialog,
              { marginTop: top, marginBottom: bottom },
            ]}
          >
            <Text role="heading" variant="title">
              {title}
            </Text>
            {message !== undefined && <Text isSecondary>{message}</Text>}
            <View style={styles.content}>{children}</View>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  centre: { flexGrow: 1, justifyContent: "center", alignItems: "center", padding: spacing.lg },
  dialog: {
    width: "100%",
    maxWidth: 400,
    padding: spacing.xl,
    gap: spacing.sm,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  landscapeDialog: {
    maxWidth: 600,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
    gap: spacing.xs,
  },
  content: { marginTop: spacing.sm, gap: spacing.sm },
}));
