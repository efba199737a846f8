import Check from "lucide-react-native/icons/check";
import SquarePen from "lucide-react-native/icons/square-pen";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/src/components/ui/IconButton";
import { SegmentedControl } from "@/src/components/ui/SegmentedControl";
import { NEW_WORD_ORDERS, type NewWordOrder } from "@/src/domain/newWords";
import { spacing } from "@/src/theme/metrics";
import { useTheme } from "@/src/theme/useTheme";

type Props = {
  order: NewWordOrder;
  onChangeOrder: (order: NewWordOrder) => void;
  /** Editing shows a delete button on each row, for those who cannot swipe. */
  isEditing: boolean;
  onToggleEditing: () => void;
};

export function ListControls({ order, onChangeOrder, isEditing, onToggleEditing }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.controls}>
      <SegmentedControl
        label={t("newWords.sortBy")}
        values={NEW_WORD_ORDERS}
        selectedValue={order}
        getLabel={(value) => t(`newWords.orders.${value}`)}
        onChange={onChangeOrder}
      />
      <IconButton
        icon={isEditing ? Check : SquarePen}
        color={isEditing ? colors.text : colors.secondaryText}
        label={t(isEditing ? "common.done" : "newWords.edit")}
        onPress={onToggleEditing}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    marginTop: spacing.md,
    paddingRight: spacing.xs,
    flexDirection: "row",
    justifyContent: "space-between",
  },
});
