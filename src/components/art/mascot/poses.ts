import type { ComponentType } from "react";

import {
  type AccessoryProps,
  Confetti,
  Magnifier,
  MusicNotes,
  OpenBook,
  QuestionMark,
  SleepSymbols,
} from "@/src/components/art/mascot/accessories";
import {
  ClosedBeak,
  ClosedEye,
  DownwardEye,
  EXTENDED_WING,
  FOLDED_WING,
  OpenBeak,
  OpenEye,
  RAISED_WING,
  SmilingEye,
  WideEye,
  type WingShape,
} from "@/src/components/art/mascot/bodyParts";

export type OriolePose =
  "perched" | "singing" | "cheering" | "reading" | "searching" | "sleeping" | "puzzled";

type PoseParts = {
  /** Clockwise rotation of the body around the top of the legs. */
  tiltDegrees: number;
  wing: WingShape;
  Eye: ComponentType;
  Beak: ComponentType;
  /** Drawn over the body, without the rotation. */
  Accessory?: ComponentType<AccessoryProps>;
};

const PERCHED: PoseParts = { tiltDegrees: 0, wing: FOLDED_WING, Eye: OpenEye, Beak: ClosedBeak };

export const POSES: Record<OriolePose, PoseParts> = {
  perched: PERCHED,
  singing: { ...PERCHED, tiltDegrees: -8, Eye: SmilingEye, Beak: OpenBeak, Accessory: MusicNotes },
  cheering: {
    tiltDegrees: -4,
    wing: RAISED_WING,
    Eye: SmilingEye,
    Beak: OpenBeak,
    Accessory: Confetti,
  },
  reading: {
    ...PERCHED,
    tiltDegrees: 7,
    wing: EXTENDED_WING,
    Eye: DownwardEye,
    Accessory: OpenBook,
  },
  searching: { ...PERCHED, wing: EXTENDED_WING, Accessory: Magnifier },
  sleeping: { ...PERCHED, tiltDegrees: 9, Eye: ClosedEye, Accessory: SleepSymbols },
  puzzled: { ...PERCHED, tiltDegrees: -10, Eye: WideEye, Accessory: QuestionMark },
};
