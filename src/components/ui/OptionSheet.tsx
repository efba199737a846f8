import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/src/theme/metrics";

import { OptionRow } from "./OptionRow";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

type Option<Value> = {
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
  /** Shown below the options. */
  children?: ReactNode;
};

export function OptionSheet<Value>({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
  children,
}: Props<Value>) {
  return (
    <Sheet label={title} onClose={onClose}>
      <Text role="heading" variant="title" style={styles.title}>
        {title}
      </Text>
      <View role="radiogroup" aria-label={title}>
        {options.map(({ value, ...option }) => (
          <OptionRow
            key={option.label}
            {...option}
            isSelected={value === selectedValue}
            onPress={() => {
              onSelect(value);
              onClose();
            }}
          />
        ))}
      </View>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  title: { marginBottom: spacing.md },
});
