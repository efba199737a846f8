import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { LucideIcon } from "lucide-react-native";
import BookOpen from "lucide-react-native/icons/book-open";
import Bookmark from "lucide-react-native/icons/bookmark";
import ChartColumn from "lucide-react-native/icons/chart-column";
import Search from "lucide-react-native/icons/search";
import Settings from "lucide-react-native/icons/settings";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Highlight } from "@/src/components/ui/Highlight";
import { Icon } from "@/src/components/ui/Icon";
import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";
import { createThemedStyles } from "@/src/theme/createThemedStyles";
import { MAX_COLUMN_WIDTH, MIN_TOUCH_TARGET, radii, spacing } from "@/src/theme/metrics";
import { useLayout } from "@/src/theme/useLayout";
import { useTheme } from "@/src/theme/useTheme";

import type { TabParamList } from "./routes";

const TAB_ICONS: Record<keyof TabParamList, LucideIcon> = {
  Home: BookOpen,
  NewWords: Bookmark,
  Dictionary: Search,
  Progress: ChartColumn,
  Settings,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { isLandscapePhone } = useLayout();

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParamList;
          const isSelected = index === state.index;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              style={[styles.tab, isLandscapePhone && styles.landscapeTab]}
              onPress={() => {
                // A screen that calls useScrollToTop listens for this event.
                navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
                navigation.navigate(name);
              }}
            >
              <Highlight
                style={[
                  styles.pill,
                  isLandscapePhone && styles.landscapePill,
                  isSelected && styles.selectedPill,
                ]}
              >
                <Icon
                  icon={TAB_ICONS[name]}
                  color={isSelected ? colors.onBrand : colors.secondaryText}
                />
              </Highlight>
              <Text
                variant="tag"
                isSecondary={!isSelected}
                maxFontSizeMultiplier={1}
                numberOfLines={1}
              >
                {t(`common.tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.divider },
  tabs: { flexDirection: "row", width: "100%", maxWidth: MAX_COLUMN_WIDTH, alignSelf: "center" },
  tab: {
    flexGrow: 1,
    alignItems: "center",
    paddingVertical: spacing.sm,
    gap: spacing.xxs,
  },
  landscapeTab: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: "row",
    justifyContent: "center",
    gap: spacing.xs,
  },
  pill: {
    width: 54,
    height: 30,
    borderRadius: radii.pill,
    alignItems: "center",
    justifyContent: "center",
  },
  landscapePill: { width: 38 },
  selectedPill: { backgroundColor: colors.brand },
}));
