import { Circle, Path, Rect } from "react-native-svg";

import type { CoverProps } from "@/src/components/art/covers/CoverProps";
import { artColors } from "@/src/theme/artColors";

export function GrowingCover({ colors, onAccentColor }: CoverProps) {
  return (
    <>
      <Path d="M33 34a6 6 0 0 1-1-12 9 9 0 0 1 17-2 7 7 0 1 1 2 14z" fill={colors.paper} />
      <Path d="M19 110V98" />
      <Path d="M19 101q-9 0-9-9 9 0 9 9zM19 98q0-10 10-10 0 10-10 10z" fill={colors.tint} />
      <Circle cx={42} cy={70} r={14} fill={colors.paper} />
      <Path d="M42 110V68m0 9 6-5" />
      <Path d="M89 19l15 24h-7l13 23h-8l14 25H62l14-25h-8l13-23h-7z" fill={colors.tint} />
      <Path d="M89 110V60m0 20-8-7m8-2 7-6" />
      <Path d="M99 19h20" strokeDasharray="2 6" />
      <Rect x={124} y={9} width={21} height={101} rx={4} fill={artColors.yellow} />
      <Path
        d="M128 19h9m-9 11.5h4m-4 11.5h9m-9 11.5h4m-4 11.5h9m-9 11.5h4m-4 11.5h9m-9 11.5h4"
        stroke={onAccentColor}
      />
    </>
  );
}
