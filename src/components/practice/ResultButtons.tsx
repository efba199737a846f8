import { useEffect, useState, type ComponentProps } from "react";

import { ButtonRow } from "./ButtonRow";

/** Longer than the interval of a double tap. */
const ENABLE_DELAY_MS = 400;

type Props = ComponentProps<typeof ButtonRow>;

/** These replace the button that showed the result, so a double tap would dismiss it unseen. */
export function ResultButtons({ secondary, primary }: Props) {
  const [disabled, setDisabled] = useState(true);

  useEffect(() => {
    const timeout = setTimeout(() => setDisabled(false), ENABLE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);

  return <ButtonRow secondary={{ ...secondary, disabled }} primary={{ ...primary, disabled }} />;
}
