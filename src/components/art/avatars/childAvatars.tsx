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
  RedScarf,
  Torso,
} from "@/src/components/art/avatars/avatarParts";
import { artColors, avatarBackgroundColors } from "@/src/theme/artColors";

export function GirlPigtailsAvatar() {
  return (
    <>
      <Background color={avatarBackgroundColors.yellow} />
      <Path
        d="M17 21C6 17 2 31 5 42c7-2 11-9 12-21zm30 0c11-4 15 10 12 21-7-2-11-9-12-21z"
        fill={artColors.blackHair}
      />
      <Circle cx={15.5} cy={21.5} r={3.4} fill={artColors.red} />
      <Circle cx={48.5} cy={21.5} r={3.4} fill={artColors.red} />
      <Torso color={artColors.lightBlue} />
      <RedScarf />
      <Head />
      <Path
        d="M15.5 34C12 19 21 10.5 32 10.5S52 19 48.5 34C45 29 36 29 32 21c-4 8-13 8-16.5 13z"
        fill={artColors.blackHair}
      />
      <Eyes />
      <OpenSmile />
    </>
  );
}

export function GirlBobAvatar() {
  return (
    <>
      <Background color={avatarBackgroundColors.pink} />
      <Path
        d="M11.5 33C11.5 17 20 10 32 10s20.5 7 20.5 23c2 12-2 15-9 15h-23c-7 0-11-3-9-15z"
        fill={artColors.blackHair}
      />
      <Torso color={artColors.teal} />
      <Collar />
      <Head />
      <Path
        d="M11.5 40C11 18 20 11 32 11s21 7 20.5 29h-5q-1-6-2.5-11.5-3-.7-6-.9L38 24l-1 3.5q-10-.5-18 1Q17.5 34 16.5 40z"
        fill={artColors.blackHair}
      />
      <Path d="M41.5 19.5l5.5 4.5" stroke={artColors.yellow} strokeWidth={3} />
      <Eyes />
      <ClosedSmile />
    </>
  );
}

export function BoyShortHairAvatar() {
  return (
    <>
      <Background color={avatarBackgroundColors.blue} />
      <Torso color={artColors.green} />
      <RedScarf />
      <Head />
      <Path
        d="M16 34c-3-6-3-13 1-17l-2-4 7-.5 1-5 7 2.5 5-4 2.5 5C48 12 52 23 48 34q-3-4-3.5-10l-5 1.5-2-3.5-5 3.5-3-3.5-5 3.5-5-1.5Q19 30 16 34z"
        fill={artColors.blackHair}
      />
      <Eyebrows color={artColors.blackHair} />
      <Eyes />
      <OpenSmile />
    </>
  );
}

export function BoyGlassesAvatar() {
  return (
    <>
      <Background color={avatarBackgroundColors.green} />
      <Torso color={artColors.amber} />
      <Collar />
      <Head />
      <Path
        d="M15.5 33C11 20 19 11 31 11q-1-3 2-5 0 3 2 5c11 1 18 10 13.5 22q-4-4-5.5-11c-6 5-16 5.5-24 4.5q-1 4-3.5 6.5z"
        fill={artColors.brownHair}
      />
      <Eyes />
      <Glasses color={artColors.navy} />
      <ClosedSmile />
    </>
  );
}
