import { Circle, Path } from "react-native-svg";

import type { CoverProps } from "@/src/components/art/covers/CoverProps";
import { artColors } from "@/src/theme/artColors";

export function TripCover({ colors, onAccentColor }: CoverProps) {
  return (
    <>
      <Circle cx={22} cy={26} r={13} fill={artColors.yellow} stroke="none" />
      <Path d="M112 17q5-4 9 2 4-6 9-2m6 13q4-3 7 2 3-5 7-2" />
      <Path d="M70 110l34-72 44 72z" fill={colors.tint} />
      <Path d="M104 38l12.2 20-8.2-2-6 6-7-5z" fill={colors.paper} />
      <Path d="M12 110l50-96 50 96z" fill={colors.tint} />
      <Path d="M62 14l15.6 30-8.6-4-7 8-7-8-8.6 4z" fill={colors.paper} />
      <Path d="M74 74h36l24 36H74z" fill={colors.paper} />
      <Path d="M50 110l24-36 24 36z" fill={artColors.yellow} />
      <Path d="M66 108l8-16 8 16z" fill={onAccentColor} stroke={onAccentColor} />
      <Path d="M70 68l4 6 4-6" />
      <Path d="M29 62l10 17h-5l10 19H14l10-19h-5z" fill={colors.paper} />
      <Path d="M29 90v20" />
    </>
  );
}
