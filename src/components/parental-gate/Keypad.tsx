import { chunk } from "es-toolkit/array/chunk";
import { View } from "react-native";

import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";
import { GATE_DIGITS, type GateDigit } from "@/src/domain/parentalGate";
import { createThemedStyles } from "@/src/theme/createThemedStyles";
import { MIN_TOUCH_TARGET, radii, spacing } from "@/src/theme/metrics";
import { useLayout } from "@/src/theme/useLayout";

const PORTRAIT_COLUMN_COUNT = 3;

type Props = { onPressDigit: (digit: GateDigit) => void };

export function Keypad({ onPressDigit }: Props) {
  const styles = useStyles();
  const { isLandscapePhone } = useLayout();
  const columnCount = isLandscapePhone ? GATE_DIGITS.length : PORTRAIT_COLUMN_COUNT;
  return chunk(GATE_DIGITS, columnCount).map((digits) => (
    <View key={digits.join()} style={[styles.row, isLandscapePhone && styles.landscapeRow]}>
      {digits.map((digit) => (
        <Touchable key={digit} style={styles.key} onPress={() => onPressDigit(digit)}>
          <Text variant="title">{digit}</Text>
        </Touchable>
      ))}
    </View>
  ));
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: "row", gap: spacing.sm },
  landscapeRow: { gap: spacing.xs },
  key: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.md,
    backgroundColor: colors.inset,
  },
}));
