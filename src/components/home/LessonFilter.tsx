import Star from "lucide-react-native/icons/star";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/src/components/ui/Chip";
import { spacing } from "@/src/theme/metrics";

type Props = {
  isFavouritesOnly: boolean;
  favouriteCount: number;
  onChange: (isFavouritesOnly: boolean) => void;
};

export function LessonFilter({ isFavouritesOnly, favouriteCount, onChange }: Props) {
  const { t } = useTranslation();
  const favouritesLabel = t("home.favourites");
  return (
    <View role="radiogroup" aria-label={t("home.filter")} style={styles.filter}>
      <Chip
        label={t("home.allLessons")}
        isSelected={!isFavouritesOnly}
        onPress={() => onChange(false)}
      />
      <Chip
        icon={Star}
        label={favouriteCount > 0 ? `${favouritesLabel} ${favouriteCount}` : favouritesLabel}
        isSelected={isFavouritesOnly}
        onPress={() => onChange(true)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  filter: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
  },
});
