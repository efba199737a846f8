import { Circle, Ellipse, G, Path } from "react-native-svg";

import { artColors } from "@/src/theme/artColors";

type ColorProps = { color: string };

export function Background({ color }: ColorProps) {
  return <Circle cx={32} cy={32} r={32} fill={color} />;
}

/** The lower edge follows the arc of `Background`, so the avatar needs no clip path. */
export function Torso({ color }: ColorProps) {
  return (
    <>
      <Path d="M14 58.46C16 52 23 49.5 32 49.5s16 2.5 18 8.96a32 32 0 0 1-36 0z" fill={color} />
      <Path d="M27 44h10v6a5 4 0 0 1-10 0z" fill={artColors.skinShadow} />
    </>
  );
}

export function Collar() {
  return <Path d="M26.5 49l5.5 5-5 4-4.5-7.5zm11 0L32 54l5 4 4.5-7.5z" fill={artColors.white} />;
}

export function RedScarf() {
  return (
    <>
      <Path
        d="M23 50.3l3.5-1.3 5.5 4 5.5-4 3.5 1.3 2 .9-4 7.3-7-2.5-7 2.5-4-7.3z"
        fill={artColors.white}
      />
      <Path
        d="M26.5 49l5.5 4 5.5-4 3.5 1.5-7 5.5 4 5-4 1.5-2-4.5-2 4.5-4-1.5 4-5-7-5.5z"
        fill={artColors.red}
      />
    </>
  );
}

export function Head() {
  return (
    <>
      <Circle cx={15.5} cy={35} r={3.4} fill={artColors.skinShadow} />
      <Circle cx={48.5} cy={35} r={3.4} fill={artColors.skinShadow} />
      <Path d="M16 29c0-20 32-20 32 0v5c0 10-7 15.5-16 15.5S16 44 16 34z" fill={artColors.skin} />
      <Ellipse cx={21.5} cy={40} rx={3} ry={2} fill={artColors.blush} />
      <Ellipse cx={42.5} cy={40} rx={3} ry={2} fill={artColors.blush} />
    </>
  );
}

export function Eyes() {
  return (
    <G fill={artColors.ink}>
      <Ellipse cx={25} cy={34.5} rx={1.9} ry={2.3} />
      <Ellipse cx={39} cy={34.5} rx={1.9} ry={2.3} />
    </G>
  );
}

export function Eyebrows({ color }: ColorProps) {
  return <Path d="M22 29.5q3-2 6-.5m8 0q3-1.5 6 .5" stroke={color} strokeWidth={1.8} />;
}

export function Glasses({ color }: ColorProps) {
  return (
    <G stroke={color} strokeWidth={1.6}>
      <Circle cx={24.5} cy={34.5} r={5.4} />
      <Circle cx={39.5} cy={34.5} r={5.4} />
      <Path d="M30 34q2-1.5 4 0m-15 0-3-1m29 1 3-1" />
    </G>
  );
}

export function ClosedSmile() {
  return <Path d="M28.5 42q3.5 3.5 7 0" stroke={artColors.mouth} strokeWidth={1.8} />;
}

export function OpenSmile() {
  return (
    <>
      <Path d="M27.5 40.5h9c0 7.5-9 7.5-9 0z" fill={artColors.mouth} />
      <Path d="M29.2 44.8q2.8-2.4 5.6 0-2.8 2.7-5.6 0z" fill={artColors.coral} />
    </>
  );
}
