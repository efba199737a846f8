import type { ComponentProps } from "react";

import { useIsWithinDoubleTap } from "@/src/hooks/useIsWithinDoubleTap";

import { ButtonRow } from "./ButtonRow";

type Props = ComponentProps<typeof ButtonRow>;

/** These replace the button that showed the result, so a double tap would dismiss it unseen. */
export function ResultButtons({ secondary, primary }: Props) {
  const disabled = useIsWithinDoubleTap();
  return <ButtonRow secondary={{ ...secondary, disabled }} primary={{ ...primary, disabled }} />;
}
