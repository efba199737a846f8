import Svg, { G, Path } from "react-native-svg";

import { BODY_PATH, MASK_PATH, TAIL_PATH } from "@/src/components/art/mascot/bodyParts";
import { type OriolePose, POSES } from "@/src/components/art/mascot/poses";
import { artColors, darkOrioleColors, lightOrioleColors } from "@/src/theme/artColors";
import { useTheme } from "@/src/theme/useTheme";

export type { OriolePose };

type Props = { size: number; pose?: OriolePose };

export function Oriole({ size, pose = "perched" }: Props) {
  const { isDark } = useTheme();
  const colors = isDark ? darkOrioleColors : lightOrioleColors;
  const { tiltDegrees, wing, Eye, Beak, Accessory } = POSES[pose];

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 120 120">
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d="M8 104Q60 94 114 102" stroke={colors.branch} strokeWidth={4} />
        <Path d="M96 100q6-14 18-14q-2 13-18 14z" fill={artColors.green} />
        <Path d="M54 86v12M66 86v12" stroke={colors.legs} strokeWidth={3} />
        <G transform={`rotate(${tiltDegrees} 60 86)`}>
          {/* The black plumage has no contrast with a dark background without this outline. */}
          {isDark && (
            <G stroke={artColors.yellow} strokeWidth={3}>
              <Path d={TAIL_PATH} />
              <Path d={BODY_PATH} />
              <Path d={wing.outlinePath} />
              <Path d={MASK_PATH} />
            </G>
          )}
          <Path d={TAIL_PATH} fill={colors.plumage} />
          <Path d={BODY_PATH} fill={artColors.yellow} />
          <Path d={wing.outlinePath} fill={colors.plumage} />
          <Path d={wing.stripePath} stroke={artColors.yellow} strokeWidth={2.5} />
          <Path d={MASK_PATH} fill={artColors.ink} />
          <Eye />
          <Beak />
        </G>
        {Accessory && <Accessory symbolColor={colors.symbol} />}
      </G>
    </Svg>
  );
}
