import { Circle, Path } from "react-native-svg";

import { artColors } from "@/src/theme/artColors";

export const TAIL_PATH = "M34 66 6 78l6 8 30-6z";
export const BODY_PATH =
  "M30 66c8-6 18-12 22-26 4-16 18-22 29-17s14 17 11 31c-4 22-20 35-38 34-13-1-21-10-24-22z";
export const MASK_PATH = "M55 33q18-4 37 2l1 7q-20 4-40-2z";

export type WingShape = { outlinePath: string; stripePath: string };

export const FOLDED_WING: WingShape = {
  outlinePath: "M28 68c14-14 26-20 36-14s2 24-14 24c-8 0-16-4-22-10z",
  stripePath: "M42 68q9 3 16-3",
};

export const RAISED_WING: WingShape = {
  outlinePath: "M62 66C61 48 46 35 25 28q-3 8 4 14-5-1-9 0 1 8 10 12-4 1-6 3c9 12 32 22 38 9z",
  stripePath: "M38 47q9 4 14 13",
};

export const EXTENDED_WING: WingShape = {
  outlinePath: "M41 63c0-9 11-11 17-5q7 7 17 6 1 5-4 7 2 1 3 3c-10 9-33 5-33-11z",
  stripePath: "M49 65q5 7 14 6",
};

export function OpenEye() {
  return (
    <>
      <Circle cx={80} cy={37.5} r={4} fill={artColors.white} />
      <Circle cx={81} cy={37.5} r={2.1} fill={artColors.ink} />
    </>
  );
}

export function DownwardEye() {
  return (
    <>
      <Circle cx={80} cy={37.5} r={4} fill={artColors.white} />
      <Circle cx={81.1} cy={38.6} r={2.1} fill={artColors.ink} />
    </>
  );
}

export function WideEye() {
  return (
    <>
      <Circle
        cx={80}
        cy={37.5}
        r={5.5}
        fill={artColors.white}
        stroke={artColors.ink}
        strokeWidth={1.5}
      />
      <Circle cx={81} cy={36} r={2.3} fill={artColors.ink} />
    </>
  );
}

export function SmilingEye() {
  return <Path d="M76 39.5q4-6.5 8 0" stroke={artColors.white} strokeWidth={2.2} />;
}

export function ClosedEye() {
  return <Path d="M76 37q4 5 8 0" stroke={artColors.white} strokeWidth={2.2} />;
}

export function ClosedBeak() {
  return <Path d="M91 34l17 3-15 6z" fill={artColors.coral} />;
}

export function OpenBeak() {
  return <Path d="M91 34l16-4-11 8.5 10 6-13-1.5z" fill={artColors.coral} />;
}
