import type { ComponentType } from "react";
import Svg, { G } from "react-native-svg";

import {
  GrandmaAvatar,
  GrandpaAvatar,
  ManAvatar,
  WomanAvatar,
} from "@/src/components/art/avatars/adultAvatars";
import {
  BoyGlassesAvatar,
  BoyShortHairAvatar,
  GirlBobAvatar,
  GirlPigtailsAvatar,
} from "@/src/components/art/avatars/childAvatars";
import type { CharacterFace } from "@/src/domain/content";

type Props = { face: CharacterFace; size: number };

const AVATARS: Record<CharacterFace, ComponentType> = {
  girlPigtails: GirlPigtailsAvatar,
  girlBob: GirlBobAvatar,
  boyShortHair: BoyShortHairAvatar,
  boyGlasses: BoyGlassesAvatar,
  woman: WomanAvatar,
  man: ManAvatar,
  grandma: GrandmaAvatar,
  grandpa: GrandpaAvatar,
};

export function CharacterAvatar({ face, size }: Props) {
  const Avatar = AVATARS[face];

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Avatar />
      </G>
    </Svg>
  );
}
