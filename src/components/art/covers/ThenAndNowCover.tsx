import { Circle, Path, Rect } from "react-native-svg";

import type { CoverProps } from "@/src/components/art/covers/CoverProps";
import { artColors } from "@/src/theme/artColors";

export function ThenAndNowCover({ colors, onAccentColor }: CoverProps) {
  return (
    <>
      <Path d="M34 52q4-24 34-26" strokeDasharray="2 6.5" />
      <Path d="M68 20l7 6-7 6" />
      <Path d="M17 82h42v28H17z" fill={colors.paper} />
      <Path d="M7 74q12 0 15-11h32q3 11 15 11-2 9-10 9H17q-8 0-10-9z" fill={colors.tint} />
      <Path d="M19 60l3 3m35-3-3 3M30 70l-2 7m10-7v7m8-7 2 7" />
      <Path d="M31 110V99a7 7 0 0 1 14 0v11z" fill={artColors.yellow} />
      <Rect x={76} y={56} width={74} height={54} fill={colors.tint} />
      <Path d="M73 56h80M85 66v5m0 9v5m0 9v5m56-33v5m0 9v5m0 9v5" />
      <Path d="M94 110V29l19-19 19 19v81z" fill={colors.paper} />
      <Path d="M90 33l23-23 23 23" />
      <Circle cx={113} cy={43} r={12} fill={artColors.yellow} />
      <Path d="M113 37v6l5 3" stroke={onAccentColor} />
      <Path d="M104 66h18v14h-18zm9 0v14M103 110V91h20v19zm10-19v19" fill={colors.tint} />
    </>
  );
}
