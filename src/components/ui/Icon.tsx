import type { LucideIcon } from "lucide-react-native";

import { useTheme } from "@/src/theme/useTheme";

type Props = {
  icon: LucideIcon;
  size?: number;
  color?: string;
  /** An icon is an outline unless it has a fill. */
  fill?: string;
};

export function Icon({ icon: Glyph, size = 22, color, fill = "none" }: Props) {
  const { colors } = useTheme();
  return <Glyph aria-hidden size={size} color={color ?? colors.text} fill={fill} />;
}
