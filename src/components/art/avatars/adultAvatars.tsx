import { Circle, Path } from "react-native-svg";

import {
  Background,
  ClosedSmile,
  Collar,
  Eyebrows,
  Eyes,
  Glasses,
  Head,
  OpenSmile,
  Torso,
} from "@/src/components/art/avatars/avatarParts";
import { artColors, avatarBackgroundColors } from "@/src/theme/artColors";

export function WomanAvatar() {
  return (
    <>
      <Background color={avatarBackgroundColors.purple} />
      <Path
        d="M32 8C19 8 13 17 12 30c0 7-4 11-3 17s6 9 12 9h22c6 0 11-3 12-9s-3-10-3-17C51 17 45 8 32 8z"
        fill={artColors.brownHair}
      />
      <Torso color={artColors.coral} />
      <Head />
      <Path
        d="M12 39C11 18 20 10 32 10s21 8 20 29h-4.5C47 30 41 27 38 19c-4 7-13 8-19 11q-2 4-2.5 9z"
        fill={artColors.brownHair}
      />
      <Circle cx={16} cy={42} r={2.2} fill={artColors.yellow} />
      <Circle cx={48} cy={42} r={2.2} fill={artColors.yellow} />
      <Eyes />
      <Path d="M23.5 33.5l-2-1m19 1 2-1" stroke={artColors.ink} strokeWidth={1.2} />
      <Path
        d="M27.5 41.5h9c-1 5.5-8 5.5-9 0z"
        fill={artColors.white}
        stroke={artColors.red}
        strokeWidth={1.4}
      />
    </>
  );
}

export function ManAvatar() {
  return (
    <>
      <Background color={avatarBackgroundColors.cyan} />
      <Torso color={artColors.navy} />
      <Path d="M30 54h4l1 7-3 2.5-3-2.5z" fill={artColors.yellow} />
      <Collar />
      <Head />
      <Path
        d="M16 35c-3-8-3-18 4-21 4-7 17-6 27-6q1 4-1 7c5 4 4 13 2 20l-2.5-2-1.5-12c-6 2-15 1-20-2l-4 3-1.5 11z"
        fill={artColors.blackHair}
      />
      <Path d="M22 29q3-1.8 6-.6m8 0q3-1.2 6 .6" stroke={artColors.blackHair} strokeWidth={2.2} />
      <Eyes />
      <Path d="M32.5 35l1.5 4h-2.5" stroke={artColors.skinShadow} strokeWidth={1.5} />
      <ClosedSmile />
    </>
  );
}

export function GrandmaAvatar() {
  return (
    <>
      <Background color={avatarBackgroundColors.lime} />
      <Path d="M22 11l21-4" stroke={artColors.red} strokeWidth={2} />
      <Circle cx={32} cy={10.5} r={7} fill={artColors.greyHair} />
      <Torso color={artColors.purple} />
      <Path d="M32 55v8m-3-5h6m-6 3.5h6" stroke={artColors.yellow} strokeWidth={1.3} />
      <Head />
      <Path
        d="M15.5 34C11 21 20 12.5 32 12.5S53 21 48.5 34C46 27 37 27 32 20c-5 7-14 7-16.5 14z"
        fill={artColors.greyHair}
      />
      <Path d="M19 24q3-6 9-7m17 7q-3-6-9-7" stroke={artColors.whiteHair} strokeWidth={1.2} />
      <Path
        d="M22.3 35.5q2.2-3.4 4.4 0m10.6 0q2.2-3.4 4.4 0"
        stroke={artColors.ink}
        strokeWidth={1.7}
      />
      <Glasses color={artColors.brown} />
      <ClosedSmile />
    </>
  );
}

export function GrandpaAvatar() {
  return (
    <>
      <Background color={avatarBackgroundColors.slate} />
      <Torso color={artColors.brown} />
      <Collar />
      <Head />
      <Path
        d="M16.5 34c-6-3-5-14 3.5-16 1.5 6 0 12-3.5 16zm31 0c6-3 5-14-3.5-16-1.5 6 0 12 3.5 16z"
        fill={artColors.whiteHair}
      />
      <Path
        d="M27 20.5q5-1.5 10 0m-9 3.5q4-1 8 0"
        stroke={artColors.skinShadow}
        strokeWidth={1.3}
      />
      <Eyebrows color={artColors.greyHair} />
      <Eyes />
      <OpenSmile />
      <Path
        d="M32 38.5c-4-2-8 0-9 4.5q6 1.5 9-1.5 3 3 9 1.5c-1-4.5-5-6.5-9-4.5z"
        fill={artColors.greyHair}
      />
    </>
  );
}
