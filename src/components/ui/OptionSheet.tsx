import type { LucideIcon } from "lucide-react-native";
import Check from "lucide-react-native/icons/check";
import { View } from "react-native";

import { createThemedStyles } from "@/src/theme/createThemedStyles";
import { MIN_TOUCH_TARGET, radii, spacing } from "@/src/theme/metrics";

import { Icon } from "./Icon";
import { Sheet } from "./Sheet";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export type Option<Value> = {
  value: Value;
  label: string;
  description?: string;
  icon?: LucideIcon;
};

type Props<Value> = {
  title: string;
  options: Option<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  /** Also called after a choice. */
  onClose: () => void;
};

export function OptionSheet<Value>({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
}: Props<Value>) {
  const styles = useStyles();

  function selectOption(value: Value) {
    onSelect(value);
    onClose();
  }

  return (
    <Sheet label={title} onClose={onClose}>
      <Text role="heading" variant="title" style={styles.title}>
        {title}
      </Text>
      <View role="radiogroup" aria-label={title}>
        {options.map(({ value, label, description, icon }) => (
          <Touchable
            key={label}
            role="radio"
            aria-checked={value === selectedValue}
            onPress={() => selectOption(value)}
            style={[styles.option, value === selectedValue && styles.selectedOption]}
          >
            {icon && <Icon icon={icon} />}
            <View style={styles.texts}>
              <Text variant="heading">{label}</Text>
              {description !== undefined && (
                <Text variant="caption" isSecondary>
                  {description}
                </Text>
              )}
            </View>
            {value === selectedValue && <Icon icon={Check} />}
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  title: { marginBottom: spacing.md },
  option: {
    minHeight: MIN_TOUCH_TARGET + spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
  },
  selectedOption: { backgroundColor: colors.brandSoft },
  texts: { flex: 1 },
}));
