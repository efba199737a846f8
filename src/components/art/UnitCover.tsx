import Svg, { G, Path } from "react-native-svg";

import { GraduationCover } from "@/src/components/art/covers/GraduationCover";
import { GrowingCover } from "@/src/components/art/covers/GrowingCover";
import { ThenAndNowCover } from "@/src/components/art/covers/ThenAndNowCover";
import { TripCover } from "@/src/components/art/covers/TripCover";
import { WeekendCover } from "@/src/components/art/covers/WeekendCover";
import type { UnitColors } from "@/src/theme/colors";
import { useTheme } from "@/src/theme/useTheme";

type Props = {
  /** 1-based. Covers repeat in order after the last one. */
  unitNumber: number;
  colors: UnitColors;
  width: number;
};

const COVERS = [GrowingCover, WeekendCover, TripCover, ThenAndNowCover, GraduationCover];
const ASPECT_RATIO = 4 / 3;

export function UnitCover({ unitNumber, colors, width }: Props) {
  const { isDark } = useTheme();
  const Cover = COVERS[(unitNumber - 1) % COVERS.length]!;

  return (
    <Svg aria-hidden width={width} height={width / ASPECT_RATIO} viewBox="0 0 160 120">
      <G
        fill="none"
        stroke={colors.strong}
        strokeWidth={2.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Cover colors={colors} onAccentColor={isDark ? colors.soft : colors.strong} />
        <Path d="M6 110h148" />
      </G>
    </Svg>
  );
}
