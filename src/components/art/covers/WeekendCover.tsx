import { Circle, Path, Rect } from "react-native-svg";

import type { CoverProps } from "@/src/components/art/covers/CoverProps";
import { artColors } from "@/src/theme/artColors";

export function WeekendCover({ colors, onAccentColor }: CoverProps) {
  return (
    <>
      <Circle cx={124} cy={30} r={14} fill={artColors.yellow} stroke="none" />
      <Rect x={25} y={90} width={87} height={20} rx={4} fill={colors.paper} />
      <Path d="M39 90v20m14-10h42" />
      <Rect x={33} y={70} width={75} height={20} rx={4} fill={colors.tint} />
      <Path d="M96 70v20M44 70v13l5-3.5 5 3.5V70" />
      <Rect x={20} y={52} width={82} height={18} rx={4} fill={artColors.yellow} />
      <Path d="M34 55v12m14-6h32" stroke={onAccentColor} />
      <Path d="M73 35h3a6 6 0 0 1 0 12h-4" />
      <Path d="M46 30h27v12a10 10 0 0 1-10 10h-7a10 10 0 0 1-10-10z" fill={colors.paper} />
      <Path d="M54 23c-5-5 4-7 0-13m11 13c-5-5 4-7 0-13" />
      <Path d="M133 91V73" />
      <Path d="M133 81q-14-1-14-15 14 1 14 15zM133 74q0-15 14-16 0 15-14 16z" fill={colors.tint} />
      <Path d="M122 91h22l-3 19h-16z" fill={colors.paper} />
    </>
  );
}
