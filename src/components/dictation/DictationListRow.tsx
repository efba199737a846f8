import { useNavigation } from "@react-navigation/native";
import BookX from "lucide-react-native/icons/book-x";
import Bookmark from "lucide-react-native/icons/bookmark";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Lock from "lucide-react-native/icons/lock";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { UnitCover } from "@/src/components/art/UnitCover";
import { Icon } from "@/src/components/ui/Icon";
import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";
import { canDictateList, type DictationList } from "@/src/domain/dictation/dictationLists";
import { useBook } from "@/src/hooks/useBook";
import { radii, spacing } from "@/src/theme/metrics";
import { useTheme } from "@/src/theme/useTheme";

import { useSourceColors, useSourceName } from "./useSourceAppearance";

const SOURCE_ICONS = { newWords: Bookmark, mistakes: BookX };

type Props = { list: DictationList; isSelected: boolean; onSelect: () => void };

/** A choice when the list can be dictated, a link to Unlock when locked, and a note when empty. */
export function DictationListRow({ list, isSelected, onSelect }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const sourceColors = useSourceColors(list.source);
  const name = useSourceName(list.source);
  const description = useDescription(list);
  const label = `${name}, ${description}`;
  const { source } = list;

  const content = (
    <>
      <View style={[styles.thumbnail, { backgroundColor: sourceColors.soft }]}>
        {source.kind === "unit" ? (
          <UnitCover unitNumber={source.unitNumber} colors={sourceColors} width={48} />
        ) : (
          <Icon icon={SOURCE_ICONS[source.kind]} color={sourceColors.strong} />
        )}
      </View>
      <View style={styles.texts}>
        <Text variant="heading" isSecondary={!canDictateList(list)}>
          {name}
        </Text>
        <Text variant="caption" isSecondary>
          {description}
        </Text>
      </View>
    </>
  );

  if (list.isLocked) {
    return (
      <Touchable
        aria-label={`${label}, ${t("common.locked")}`}
        onPress={() => navigation.navigate("Unlock")}
        style={styles.row}
      >
        {content}
        <Icon icon={Lock} size={20} color={colors.secondaryText} />
      </Touchable>
    );
  }
  if (!canDictateList(list)) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      onPress={onSelect}
      style={[styles.row, isSelected && { backgroundColor: colors.brandSoft }]}
    >
      {content}
      {isSelected ? (
        <Icon icon={CircleCheck} size={26} color={colors.onBrand} fill={colors.brand} />
      ) : (
        <Icon icon={Circle} size={26} color={colors.secondaryText} />
      )}
    </Touchable>
  );
}

function useDescription({ source, taughtWords, isTruncated }: DictationList): string {
  const { t } = useTranslation();
  const book = useBook();
  const count = taughtWords.length;
  const wordCount = t("newWords.wordCount", { count });
  if (source.kind === "unit") return `${book.getUnit(source.unitNumber).title} · ${wordCount}`;
  if (count === 0) return t(`dictation.sources.${source.kind}.empty`);
  return isTruncated ? t(`dictation.sources.${source.kind}.truncated`, { count }) : wordCount;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    paddingVertical: spacing.sm + spacing.xxs,
  },
  thumbnail: {
    width: 56,
    height: 46,
    borderRadius: radii.md - spacing.xs,
    alignItems: "center",
    justifyContent: "center",
  },
  texts: { flex: 1 },
});
