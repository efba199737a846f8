import { Circle, Ellipse, G, Path } from "react-native-svg";

import { artColors } from "@/src/theme/artColors";

export type AccessoryProps = { symbolColor: string };

export function MusicNotes({ symbolColor }: AccessoryProps) {
  return (
    <>
      <G fill={symbolColor}>
        <Ellipse cx={101} cy={18} rx={3.6} ry={3} />
        <Ellipse cx={112} cy={15.5} rx={3.6} ry={3} />
      </G>
      <Path d="M103.6 18V6l11-2.5v12m-11-8 11-2.5" stroke={symbolColor} strokeWidth={2} />
      <Ellipse cx={105} cy={58} rx={3.6} ry={3} fill={artColors.green} />
      <Path d="M107.6 58V45q1 4 5 5" stroke={artColors.green} strokeWidth={2} />
    </>
  );
}

export function Confetti({ symbolColor }: AccessoryProps) {
  return (
    <G strokeWidth={3}>
      <Path
        d="M36 8l2.5 6.5L45 17l-6.5 2.5L36 26l-2.5-6.5L27 17l6.5-2.5zM106 50l2 5 5 2-5 2-2 5-2-5-5-2 5-2z"
        fill={artColors.amber}
      />
      <Path d="M14 22l3 4M100 73l4 3" stroke={artColors.coral} />
      <Path d="M91 10l3-4M8 56l4-2" stroke={symbolColor} />
      <Path d="M54 5l1 4" stroke={artColors.green} />
      <Circle cx={109} cy={13} r={2.2} fill={artColors.green} />
    </G>
  );
}

export function OpenBook() {
  return (
    <G transform="translate(2 -3)">
      <Path
        d="M91 66q-7-9-17-8l-1 22 18 6 20-5 1-22q-13-2-21 7z"
        fill={artColors.white}
        stroke={artColors.lightBlue}
        strokeWidth={1.5}
      />
      <Path d="M91 69l-20-6-1 23 20 7z" fill={artColors.blue} />
      <Path d="M91 69l24-5-1 23-24 6z" fill={artColors.lightBlue} />
      <Path d="M97 75l12-2.5m-12 8.5 8-1.7" stroke={artColors.white} strokeWidth={2.2} />
    </G>
  );
}

export function Magnifier({ symbolColor }: AccessoryProps) {
  return (
    <>
      <Path d="M75 51.5 69 67" stroke={artColors.brown} strokeWidth={5} />
      <Circle cx={80} cy={38} r={14} fill={artColors.yellow} />
      <Path d="M67.5 31.5h25q3 6.5 0 13h-25q-3-6.5 0-13z" fill={artColors.ink} />
      <Circle
        cx={80}
        cy={38}
        r={8}
        fill={artColors.white}
        stroke={artColors.ink}
        strokeWidth={1.5}
      />
      <Circle cx={82} cy={38.5} r={4.4} fill={artColors.ink} />
      <Circle cx={83.5} cy={36.8} r={1.4} fill={artColors.white} />
      <Circle cx={80} cy={38} r={14} stroke={symbolColor} strokeWidth={3.5} />
    </>
  );
}

export function SleepSymbols({ symbolColor }: AccessoryProps) {
  return (
    <>
      <Path d="M30 12a13 13 0 1 0 13 18 11 11 0 0 1-13-18z" fill={artColors.yellow} />
      <Path d="M98 20h6l-6 7h6m3-22h9l-9 10h9" stroke={symbolColor} strokeWidth={2.4} />
    </>
  );
}

export function QuestionMark({ symbolColor }: AccessoryProps) {
  return (
    <>
      <Path d="M21 22c0-10 15-11 15-1 0 5-6 6-6 12" stroke={symbolColor} strokeWidth={3.8} />
      <Circle cx={30.5} cy={40.5} r={2.4} fill={symbolColor} />
    </>
  );
}
