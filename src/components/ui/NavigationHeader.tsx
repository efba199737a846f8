import { useNavigation } from "@react-navigation/native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MAX_COLUMN_WIDTH, spacing } from "@/src/theme/metrics";
import { REDUCED_MAX_FONT_SCALE } from "@/src/theme/typography";
import { useLayout } from "@/src/theme/useLayout";

import { IconButton } from "./IconButton";
import { Text } from "./Text";

type Props = {
  title: string;
  subtitle?: string;
  /** By default, the header is as wide as `screenStyles.column`. */
  isFullWidth?: boolean;
  /** Controls at the trailing edge. */
  children?: ReactNode;
};

/** The header of a pushed screen. */
export function NavigationHeader({ title, subtitle, isFullWidth, children }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isCompact } = useLayout();
  return (
    <View style={[styles.header, !isFullWidth && styles.column]}>
      <IconButton
        icon={ChevronLeft}
        size={26}
        label={t("common.back")}
        onPress={navigation.goBack}
      />
      <View style={styles.titles}>
        <Text
          role="heading"
          variant={isCompact ? "label" : "heading"}
          numberOfLines={2}
          maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text
            variant="caption"
            isSecondary
            numberOfLines={1}
            maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
          >
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    padding: spacing.xs,
    paddingRight: spacing.sm,
  },
  column: { width: "100%", maxWidth: MAX_COLUMN_WIDTH, alignSelf: "center" },
  titles: { flex: 1 },
});
