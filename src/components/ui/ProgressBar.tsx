import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { radii } from "@/src/theme/metrics";
import { useTheme } from "@/src/theme/useTheme";

type Props = {
  percent: number;
  /** Without a label the bar is decorative, and nearby text must give its value. */
  label?: string;
  color?: string;
  trackColor?: string;
  height?: number;
  style?: StyleProp<ViewStyle>;
};

export function ProgressBar({ percent, label, color, trackColor, height = 6, style }: Props) {
  const { colors } = useTheme();
  return (
    <View
      accessible={Boolean(label)}
      role="progressbar"
      aria-hidden={!label}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, { height, backgroundColor: trackColor ?? colors.divider }, style]}
    >
      <View
        style={[styles.fill, { width: `${percent}%`, backgroundColor: color ?? colors.brand }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.pill, overflow: "hidden" },
  fill: { height: "100%", borderRadius: radii.pill },
});
