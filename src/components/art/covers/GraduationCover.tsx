import { Circle, Path, Rect } from "react-native-svg";

import type { CoverProps } from "@/src/components/art/covers/CoverProps";
import { artColors } from "@/src/theme/artColors";

export function GraduationCover({ colors, onAccentColor }: CoverProps) {
  return (
    <>
      <Path d="M14 36c10 6 32 4 34-10 1-11-14-11-13 0 1 14 30 16 50 6" strokeDasharray="2 6.5" />
      <Path d="M105 28l1 13 10-9 23-23z" fill={colors.tint} />
      <Path d="M139 9L91 21l14 7zm0 0-28 22 14 8z" fill={colors.paper} />
      <Path d="M30 78v22c8 12 42 12 50 0V78z" fill={colors.paper} />
      <Path d="M55 54l42 17-42 17-42-17z" fill={colors.tint} />
      <Path d="M55 71l-34 7v11" />
      <Circle cx={55} cy={71} r={1.5} fill={colors.strong} />
      <Path d="M21 89c-4 0-5 7-5 13h10c0-6-1-13-5-13z" fill={artColors.yellow} />
      <Rect x={120} y={48} width={7} height={62} rx={2} fill={colors.paper} />
      <Path d="M106 55h35l10 9-10 9h-35z" fill={artColors.yellow} />
      <Path d="M115 64h21" stroke={onAccentColor} />
      <Path d="M140 80h-31l-8 7.5 8 7.5h31z" fill={colors.tint} />
    </>
  );
}
